import { useEffect, useRef, type RefObject } from 'react';

export type ScrollHandle = { scrollTo(place: { x?: number; y?: number; animated: false }): void };

type Resetting = { ref: RefObject<ScrollHandle | null>; onScroll: () => void };

/** Props that take a scroller back to its start when `key` changes. Scrolling forces a layout, so only if it has moved. */
export function useScrollReset(key: unknown): Resetting {
  const ref = useRef<ScrollHandle>(null);
  const hasMoved = useRef(false);
  useEffect(() => {
    if (hasMoved.current) ref.current?.scrollTo({ x: 0, y: 0, animated: false });
    hasMoved.current = false;
  }, [key]);
  return { ref, onScroll: () => void (hasMoved.current = true) };
}
