import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MOTIONS, timingOf, type AppearProps } from '@/components/ui/motions';

const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

/** The browser runs these animations itself, so a dialog need not wait for Reanimated to load. */
export function Appear({ motion, delay = 0, style, ...props }: AppearProps): ReactElement {
  const animation = [keyframes[motion], timingOf(MOTIONS[motion], delay) as ViewStyle];
  return <View {...props} style={[style, !lessMotion.matches && animation]} />;
}

const keyframes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(MOTIONS).map(([name, { frames }]) => [name, { animationKeyframes: frames } as ViewStyle]),
  ),
);
