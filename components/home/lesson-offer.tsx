import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { Hearable } from '@/components/ui/hearable';
import { surfaces } from '@/components/ui/surfaces';
import { PARTS_OF_SPEECH, TWIG_SAYS } from '@/constants/strings';
import { outline, space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector, useFlag, useStudent } from '@/hooks/use-store';
import { SKILLS } from '@/learning/memory';
import { skipLessons } from '@/store/practice-actions';

/** Offers a Level 1 student the next lesson, beside Create and Challenge and never in front of them. */
export function LessonOffer({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { level } = useStudent();
  const hasLessons = useFlag('lessons');
  const { done, skipped } = useAppSelector(({ student }) => student.lessons);
  const skill = SKILLS.find((each) => !done.includes(each));
  if (!hasLessons || level > 1 || skipped || !skill) return null;

  const line = done.length === 0 ? TWIG_SAYS.welcome : TWIG_SAYS.nextLesson;
  return (
    <Box style={[surfaces.card, styles.offer, style]}>
      <Hearable text={line} style={styles.line}>
        <AppText variant="note">{line}</AppText>
      </Hearable>
      <Box style={styles.buttons}>
        <Button
          label={`Learn ${PARTS_OF_SPEECH[skill].plural.toLowerCase()}`}
          icon="play"
          tone="main"
          style={styles.start}
          onPress={() => navigation.navigate('Lesson', { skill })}
        />
        <Button label="Skip" onPress={() => dispatch(skipLessons())} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  offer: { borderWidth: outline.thick, gap: 0, justifyContent: 'center', padding: space.md, paddingTop: 0 },
  line: { paddingHorizontal: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  start: { flexGrow: 1, flexShrink: 1 },
});
