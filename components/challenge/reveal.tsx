import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TreePanel } from '@/components/tree/tree-panel';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import { Hearable } from '@/components/ui/hearable';
import { surfaces } from '@/components/ui/surfaces';
import { measure, space } from '@/constants/theme';
import type { Category } from '@/grammar/entries';
import { pronounVersion } from '@/grammar/pronoun-version';
import { wordSentence } from '@/grammar/wording';
import { useViewport } from '@/hooks/use-viewport';
import { indexesToExplain } from '@/learning/challenge-coach';
import { explainWord } from '@/learning/explanations';
import type { Round } from '@/types/challenge';

function Reason({ category, text }: { category: Category; text: string }): ReactElement {
  const { zoom } = useViewport();
  return (
    <Hearable text={text} style={styles.reason}>
      <Box style={surfaces.row}>
        <CategoryShape category={category} size={26} />
        <AppText zoom={zoom > 1 ? 1.2 : 1}>{text}</AppText>
      </Box>
    </Hearable>
  );
}

/** The checked sentence's tree, and why its words are what they are. */
export function Reveal({ round }: { round: Round }): ReactElement {
  const { item } = round;
  const isFirstLevel = item.level === 1;
  const isBeside = useViewport().isWide && isFirstLevel;
  const withPronoun = isFirstLevel ? pronounVersion(item) : undefined;
  return (
    <Box style={[styles.reveal, isBeside && surfaces.row]}>
      <Box style={isBeside && surfaces.fill}>
        <TreePanel
          sentence={item}
          hasPictures={isFirstLevel}
          grows
          columnWidth={isBeside ? measure.wideColumn / 2 : measure.wideColumn}
        />
      </Box>
      <Box style={isBeside && surfaces.fill}>
        {withPronoun && <Reason category="pronoun" text={`With a pronoun: ${wordSentence(withPronoun).text}`} />}
        {indexesToExplain(round).map((index) => (
          <Reason key={index} category={item.tokens[index].category} text={explainWord(item.tokens, index)} />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  reveal: { gap: space.xs },
  reason: { paddingHorizontal: space.xs },
});
