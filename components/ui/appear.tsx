import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { MOTIONS, timingOf, type AppearProps, type Motion } from '@/components/ui/motions';

/** A view that moves as it appears, unless the system asks for reduced motion. */
export function Appear({ motion, delay = 0, style, ...props }: AppearProps): ReactElement {
  const isStill = useReducedMotion();
  const chosen: Motion = MOTIONS[motion];
  return (
    <Animated.View
      {...props}
      style={[style, !isStill && { animationName: chosen.frames, ...timingOf(chosen, delay) }]}
    />
  );
}
