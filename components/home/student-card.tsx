import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LevelProgress } from '@/components/levels/level-progress';
import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { LevelBadge } from '@/components/ui/level-badge';
import { SoundSwitch } from '@/components/ui/sound-switch';
import { surfaces } from '@/components/ui/surfaces';
import { outline, space, target } from '@/constants/theme';
import { useStudent } from '@/hooks/use-store';

export function StudentCard({ onSwitch }: { onSwitch: () => void }): ReactElement {
  const { avatar, displayName, level } = useStudent();
  return (
    <Box style={[surfaces.card, styles.card]}>
      <Box style={surfaces.row}>
        <AvatarBadge avatar={avatar} size={target.adult} />
        <Box style={styles.name}>
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <LevelBadge level={level} />
        </Box>
      </Box>
      <Box style={styles.bottom}>
        <Box style={styles.progress}>
          <LevelProgress />
        </Box>
        <SoundSwitch />
        <Tool label="Switch student" caption="Switch" sign={<Icon name="people" />} onPress={onSwitch} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: outline.thick, gap: 0, paddingHorizontal: space.md, paddingVertical: space.sm },
  name: {
    alignItems: 'center',
    columnGap: space.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  bottom: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'flex-end' },
  progress: { flexBasis: 130 * TEXT_SCALE, flexGrow: 1, flexShrink: 1 },
});
