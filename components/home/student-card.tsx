import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelProgress } from '@/components/levels/level-progress';
import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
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
    <View style={[surfaces.card, styles.card]}>
      <View style={surfaces.row}>
        <AvatarBadge avatar={avatar} size={target.adult} />
        <View style={styles.name}>
          <AppText role="heading" variant="heading">
            {displayName}
          </AppText>
          <LevelBadge level={level} />
        </View>
      </View>
      <View style={styles.bottom}>
        <View style={styles.progress}>
          <LevelProgress />
        </View>
        <SoundSwitch />
        <Tool label="Switch student" caption="Switch" sign={<Icon name="people" />} onPress={onSwitch} />
      </View>
    </View>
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
