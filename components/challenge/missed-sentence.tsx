import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import { surfaces } from '@/components/ui/surfaces';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { space } from '@/constants/theme';
import { missedIndexes, textOf } from '@/learning/scoring';
import type { Outcome } from '@/types/challenge';

export function MissedSentence({ outcome }: { outcome: Outcome }): ReactElement {
  const { tokens, tags } = outcome;
  return (
    <Box style={[surfaces.card, styles.card]}>
      <AppText variant="smallWord">{textOf(tokens)}</AppText>
      {missedIndexes(outcome).map((index) => {
        const { text, category } = tokens[index];
        const chosen = tags[index];
        const contrast = chosen ? `, not ${PARTS_OF_SPEECH[chosen].withArticle}` : '';
        return (
          <Box key={index} style={surfaces.row}>
            <CategoryShape category={category} size={22} />
            <AppText>{`“${text}” is ${PARTS_OF_SPEECH[category].withArticle}${contrast}.`}</AppText>
          </Box>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
});
