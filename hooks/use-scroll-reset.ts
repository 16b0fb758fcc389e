import { useEffect, useRef, type RefObject } from 'react';

export type ScrollHandle = { scrollTo(place: { x?: number; y?: number; animated: false }): void };

type Resetting = { ref: RefObject<ScrollHandle | null>; onScroll: () => void };

/** Further than any page is long. A scroller stops at its end. */
const FOOT = 10_000;

/** Props that take a scroller back to its start, or to its foot, when `key` changes. */
export function useScrollReset(key: unknown, toFoot = false): Resetting {
  const ref = useRef<ScrollHandle>(null);
  const hasMoved = useRef(false);
  useEffect(() => {
    // Scrolling forces a layout, so a scroller that is at its start is left alone.
    if (hasMoved.current || toFoot) ref.current?.scrollTo({ x: 0, y: toFoot ? FOOT : 0, animated: false });
    hasMoved.current = toFoot;
  }, [key, toFoot]);
  return { ref, onScroll: () => void (hasMoved.current = true) };
}
