import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Appear } from '@/components/ui/appear';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius } from '@/constants/theme';

const SIZE = 34;

/** Bounces over a slot's corner. It waits for its screen to be in view, or the bouncing would be over unseen. */
export function HintArrow({ left, top }: { left: number; top: number }): ReactElement | null {
  if (!useIsFocused()) return null;
  return (
    <Appear
      motion="bounce"
      accessible
      role="img"
      aria-label="Start here"
      style={[surfaces.outlined, surfaces.centered, styles.arrow, { left: left - 2, top: top - SIZE + 4 }]}
    >
      <Icon name="arrow-down" />
    </Appear>
  );
}

const styles = StyleSheet.create({
  arrow: {
    backgroundColor: colors.mint,
    borderRadius: radius.round,
    height: SIZE,
    pointerEvents: 'none',
    position: 'absolute',
    width: SIZE,
  },
});
