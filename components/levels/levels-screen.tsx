import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LevelTree } from '@/components/home/level-tree';
import { LevelProgress } from '@/components/levels/level-progress';
import { AppText, IS_LARGE_TEXT } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon, type IconName } from '@/components/ui/icon';
import { Key } from '@/components/ui/key';
import { surfaces } from '@/components/ui/surfaces';
import { Page } from '@/components/ui/window';
import { STRUCTURES } from '@/constants/strings';
import { artColors, colors, radius, space } from '@/constants/theme';
import type { Level } from '@/grammar/entries';
import { LEVEL_TABLE, LEVELS } from '@/grammar/levels';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useStudent } from '@/hooks/use-store';

type Status = { text: string; icon: IconName; fill: string };

const TREE_SIZE = IS_LARGE_TEXT ? 48 : 88;

function statusOf(level: Level, current: Level): Status {
  if (level === current) return { text: 'You are here', icon: 'star', fill: colors.paleSun };
  if (level < current) return { text: 'Open', icon: 'checkmark', fill: colors.paleMint };
  return { text: 'Still to come', icon: 'lock-closed', fill: colors.white };
}

export function LevelsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const student = useStudent();
  return (
    <Page title="Levels" isTab>
      <Box style={surfaces.card}>
        <LevelProgress isExplained />
      </Box>
      <Box>
        {LEVELS.map((level) => {
          const { title, adds } = LEVEL_TABLE[level];
          const { text, icon, fill } = statusOf(level, student.level);
          return (
            <Fragment key={level}>
              {level > 1 && <Box style={[styles.trail, level <= student.level && styles.walked]} />}
              <Key
                label={`Level ${level}: ${title}. ${text}`}
                fill={fill}
                style={styles.stop}
                onPress={() => navigation.navigate('Level', { level })}
              >
                <LevelTree level={level} size={TREE_SIZE} />
                <Box style={surfaces.fill}>
                  <AppText variant="heading">{`Level ${level}: ${title}`}</AppText>
                  <AppText variant="small">{adds.map((structure) => STRUCTURES[structure].name).join(' · ')}</AppText>
                  <Box style={styles.status}>
                    <Icon name={icon} size={18} />
                    <AppText variant="label">{text}</AppText>
                  </Box>
                </Box>
                <Icon name="chevron-forward" />
              </Key>
            </Fragment>
          );
        })}
      </Box>
    </Page>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.sm },
  status: { alignItems: 'center', flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  trail: {
    backgroundColor: colors.midGrey,
    borderRadius: radius.chip,
    height: space.lg,
    marginLeft: TREE_SIZE / 2 + space.xs,
    marginVertical: 2,
    width: space.md,
  },
  walked: { backgroundColor: artColors.bark },
});
