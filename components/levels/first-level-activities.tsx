import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SkillBars } from '@/components/levels/skill-bars';
import { PracticeTiles } from '@/components/practice/practice-tiles';
import { Box } from '@/components/ui/base/box';
import { CategoryKey } from '@/components/ui/category-key';
import { Later } from '@/components/ui/later';
import { ResultMark } from '@/components/ui/result-mark';
import { Section } from '@/components/ui/section';
import { surfaces } from '@/components/ui/surfaces';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector, useFlag } from '@/hooks/use-store';
import { SKILLS } from '@/learning/memory';
import { DRILLS } from '@/learning/practice/items';

export function FirstLevelActivities(): ReactElement {
  const navigation = useAppNavigation();
  const memory = useAppSelector(({ student }) => student.memory);
  const done = useAppSelector(({ student }) => student.lessons.done);
  const hasLessons = useFlag('lessons');
  return (
    <>
      {hasLessons && (
        <Section title="Lessons">
          <Box style={[surfaces.wrap, styles.lessons]}>
            {SKILLS.map((skill) => (
              <CategoryKey
                key={skill}
                category={skill}
                label={`Lesson: ${PARTS_OF_SPEECH[skill].plural}${done.includes(skill) ? ', done' : ''}`}
                onPress={() => navigation.navigate('Lesson', { skill })}
              >
                {done.includes(skill) && <ResultMark result="correct" />}
              </CategoryKey>
            ))}
          </Box>
        </Section>
      )}
      <PracticeTiles title="Practice" plans={['mixed', ...DRILLS]} />
      <Later>
        <Section title="Your skills">
          <SkillBars memory={memory} />
        </Section>
      </Later>
    </>
  );
}

const styles = StyleSheet.create({
  lessons: { rowGap: space.md },
});
