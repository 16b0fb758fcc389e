import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { MOTIONS, timingOf, type AppearProps } from '@/components/ui/motions';

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The browser runs these animations itself, so a dialog need not wait for Reanimated to load. */
export function Appear({ motion, delay = 0, style, ...props }: AppearProps): ReactElement {
  const animation = [keyframes[motion], timingOf(MOTIONS[motion], delay) as ViewStyle];
  return <Box {...props} style={[style, !lessMotion.matches && animation]} />;
}

const keyframes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOTIONS).map(([name, { frames }]) => [name, { animationKeyframes: frames } as ViewStyle]),
  ),
);
