import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

type Resetting = { ref: RefObject<ScrollView | null>; onScroll: () => void };

/** Props that take a scroller back to its start when `key` changes. Scrolling forces a layout, so only if it has moved. */
export function useScrollReset(key: unknown): Resetting {
  const ref = useRef<ScrollView>(null);
  const hasMoved = useRef(false);
  useEffect(() => {
    if (hasMoved.current) ref.current?.scrollTo({ x: 0, y: 0, animated: false });
    hasMoved.current = false;
  }, [key]);
  return { ref, onScroll: () => void (hasMoved.current = true) };
}
