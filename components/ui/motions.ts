import type { ViewProps } from 'react-native';
import type { CSSAnimationSettings } from 'react-native-reanimated';

import { duration } from '@/constants/theme';

type Pose = { opacity?: number; transform: ({ scale: number } | { translateY: number })[] };

export type Motion = {
  frames: Record<string, Pose>;
  milliseconds: number;
  /** It goes there and back this many times in all. */
  swings?: number;
};

/** All of the app's motion. */
export const MOTIONS = {
  spring: {
    frames: {
      '0%': { transform: [{ scale: 0.86 }] },
      '70%': { transform: [{ scale: 1.03 }] },
      '100%': { transform: [{ scale: 1 }] },
    },
    milliseconds: duration.medium,
  },
  grow: {
    frames: {
      '0%': { opacity: 0, transform: [{ translateY: -10 }] },
      '100%': { opacity: 1, transform: [{ translateY: 0 }] },
    },
    milliseconds: duration.medium,
  },
  bounce: {
    frames: { '0%': { transform: [{ translateY: 0 }] }, '100%': { transform: [{ translateY: -6 }] } },
    milliseconds: duration.slow,
    swings: 10,
  },
} satisfies Record<string, Motion>;

export type AppearProps = ViewProps & { motion: keyof typeof MOTIONS; delay?: number };

/** The CSS animation properties, beside the frames, that both Reanimated and the browser read. */
export function timingOf({ milliseconds, swings = 1 }: Motion, delay: number): CSSAnimationSettings {
  return {
    animationDelay: `${delay}ms`,
    animationDirection: 'alternate',
    animationDuration: `${milliseconds}ms`,
    animationFillMode: 'backwards',
    animationIterationCount: swings,
  };
}
