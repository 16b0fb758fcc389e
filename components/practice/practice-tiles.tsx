import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { Picture } from '@/components/ui/picture';
import { Section } from '@/components/ui/section';
import { surfaces } from '@/components/ui/surfaces';
import { colors, space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFlag } from '@/hooks/use-store';
import type { PracticePlan } from '@/learning/practice/session';

export const PLANS: Record<PracticePlan, { title: string; picture: string }> = {
  mixed: { title: 'Mix it up', picture: 'game-die' },
  sort: { title: 'Sort words', picture: 'basket' },
  order: { title: 'Fix the tree', picture: 'puzzle-piece' },
  agreement: { title: 'Run or runs', picture: 'person-running' },
  article: { title: 'A or an', picture: 'red-apple' },
  pronoun: { title: 'Pick the pronoun', picture: 'index-pointing-at-the-viewer' },
  whole: { title: 'Sentence or not', picture: 'thinking-face' },
};

export function PracticeTiles({ title, plans }: { title: string; plans: PracticePlan[] }): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useFlag('practice')) return null;
  return (
    <Section title={title}>
      <Box style={surfaces.wrap}>
        {plans.map((plan) => (
          <Tool
            key={plan}
            label={PLANS[plan].title}
            sign={<Picture name={PLANS[plan].picture} size={44} />}
            fill={plan === 'mixed' ? colors.mint : undefined}
            style={[styles.tile, plan === 'mixed' && styles.wholeRow, styles.face]}
            onPress={() => navigation.navigate('Practice', { plan })}
          />
        ))}
      </Box>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: 88 * TEXT_SCALE, flexGrow: 1 },
  wholeRow: { flexBasis: '100%' },
  face: { gap: space.xs, paddingVertical: space.sm },
});
