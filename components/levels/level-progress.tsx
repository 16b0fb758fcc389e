import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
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
    <View style={styles.progress}>
      <ProgressBar label={summary} fraction={fraction} />
      <View style={styles.summary}>
        <Icon name="star" size={18} color={artColors.orange} />
        <AppText variant="label">{summary}</AppText>
      </View>
      {isExplained && <AppText variant="small">{nextStep}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  summary: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
});
