import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { duration } from '@/constants/theme';

const MOTIONS = {
  spring: {
    animationName: {
      '0%': { transform: [{ scale: 0.86 }] },
      '70%': { transform: [{ scale: 1.03 }] },
      '100%': { transform: [{ scale: 1 }] },
    },
    animationDuration: duration.medium,
  },
  grow: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: -10 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: duration.medium,
    animationFillMode: 'backwards',
  },
  bounce: {
    animationName: { from: { transform: [{ translateY: 0 }] }, to: { transform: [{ translateY: -6 }] } },
    animationDuration: duration.slow,
    animationDirection: 'alternate',
    animationIterationCount: 10,
  },
} satisfies Record<string, CSSAnimationProperties>;

type Props = ViewProps & { motion: keyof typeof MOTIONS; delay?: number };

/** All of the app's motion, and none where the system asks for less. */
export function Appear({ motion, delay = 0, style, ...props }: Props): ReactElement {
  const isStill = useReducedMotion();
  return <Animated.View {...props} style={[style, !isStill && { ...MOTIONS[motion], animationDelay: delay }]} />;
}
