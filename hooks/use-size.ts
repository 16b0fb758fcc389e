import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { width: number; height: number };

const UNKNOWN: Size = { width: 0, height: 0 };

type Measuring = { ref: RefObject<View | null>; onLayout: (event: LayoutChangeEvent) => void };

/**
 * A view's size, and the props that measure it. The size is known before the first paint, so what depends on it
 * does not jump. A hidden screen measures zero on the web; its last real size is kept for its return.
 */
export function useSize(guess: Size = UNKNOWN): [Size, Measuring] {
  const view = useRef<View>(null);
  const [size, setSize] = useState(guess);

  useLayoutEffect(() => {
    const { offsetWidth: width, offsetHeight: height } = view.current ?? {};
    if (width && height) setSize({ width, height });
  }, []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasChanged = Math.abs(size.width - layout.width) >= 1 || Math.abs(size.height - layout.height) >= 1;
    if (layout.width > 0 && hasChanged) setSize({ width: layout.width, height: layout.height });
  }

  return [size, { ref: view, onLayout }];
}
