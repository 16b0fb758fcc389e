import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { artColors, space } from '@/constants/theme';
import { useAppSelector, useStudent } from '@/hooks/use-store';
import { standingOf } from '@/learning/levelling';

export function LevelProgress({ isExplained }: { isExplained?: boolean }): ReactElement {
  const student = useStudent();
  const window = useAppSelector((state) => state.student.window);
  const { fraction, summary, nextStep } = standingOf(student, window);
  return (
    <Box style={styles.progress}>
      <ProgressBar label={summary} fraction={fraction} />
      <Box style={styles.summary}>
        <Icon name="star" size={18} color={artColors.orange} />
        <AppText variant="label">{summary}</AppText>
      </Box>
      {isExplained && <AppText variant="small">{nextStep}</AppText>}
    </Box>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  summary: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
});
