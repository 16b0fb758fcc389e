import { useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { width: number; height: number };

/**
 * A view's size, known before it is first painted, so that what depends on it does not jump. Give the view
 * `onLayout`. A hidden screen measures zero on the web; the last real size is kept for its return.
 */
export function useSize(view: RefObject<View | null>): Size & { onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  useLayoutEffect(() => {
    const { offsetWidth: width, offsetHeight: height } = view.current ?? {};
    if (width && height) setSize({ width, height });
  }, [view]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasChanged = Math.abs(size.width - layout.width) >= 1 || Math.abs(size.height - layout.height) >= 1;
    if (layout.width > 0 && hasChanged) setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, onLayout };
}
