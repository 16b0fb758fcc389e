import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius, space } from '@/constants/theme';
import type { Level } from '@/grammar/entries';

/** One color for all levels, so that no child's tile stands out as behind. */
export function LevelBadge({ level }: { level: Level }): ReactElement {
  return (
    <Box style={[surfaces.outlined, styles.badge]}>
      <AppText variant="label">{`Level ${level}`}</AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.paleSun,
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
});
