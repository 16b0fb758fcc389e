import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/components/create/use-word-drag';

const LONG_PRESS_MS = 600;

/** One gesture for all that it holds, which still scrolls and takes taps. */
export function LongPressArea({
  onHold,
  children,
}: {
  onHold: (at: Point) => void;
  children: ReactNode;
}): ReactElement {
  const gesture = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(({ absoluteX, absoluteY }) => onHold({ x: absoluteX, y: absoluteY }));
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
