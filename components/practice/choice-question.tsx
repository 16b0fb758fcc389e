import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { CategoryKey } from '@/components/ui/category-key';
import { RESULT_FILLS, ResultMark, resultOf } from '@/components/ui/result-mark';
import { Scene } from '@/components/ui/scene';
import { SentenceText } from '@/components/ui/sentence-text';
import { surfaces } from '@/components/ui/surfaces';
import { WordTile } from '@/components/ui/word-tile';
import { space } from '@/constants/theme';
import { useSay } from '@/hooks/use-sound';
import { useViewport } from '@/hooks/use-viewport';
import type { ChoiceItem } from '@/learning/practice/items';

type Props = { item: ChoiceItem; chosen: string | undefined; isChecked: boolean; onChoose: (label: string) => void };

export function ChoiceQuestion({ item, chosen, isChecked, onChoose }: Props): ReactElement {
  const say = useSay();
  const { isShort, zoom } = useViewport();
  // Only a right answer is ever written into the sentence, so the panel never shows wrong English.
  const right = item.choices.filter(({ isRight }) => isRight);
  const answer = right.find(({ label }) => label === chosen) ?? right[0];
  const text = (isChecked ? answer.result : undefined) ?? item.shown;

  return (
    <>
      <Box style={[surfaces.paper, styles.panel]}>
        <Scene pictures={item.picture ? [item.picture] : []} height={isShort ? 72 : 124 * zoom} />
        <SentenceText text={text} zoom={zoom} />
      </Box>
      <Box role="group" aria-label="Choices" style={[surfaces.wrap, styles.choices]}>
        {item.choices.map(({ label, isRight, category, picture }) => {
          const result = isChecked && (isRight || label === chosen) ? resultOf(isRight) : undefined;
          const props = {
            label: result ? `${label}, ${result}` : label,
            fill: result && RESULT_FILLS[result],
            isSelected: !isChecked && label === chosen,
            onPress: (): void => {
              say(label);
              if (!isChecked) onChoose(label);
            },
            children: result && <ResultMark result={result} />,
          };
          return category ? (
            <CategoryKey key={label} category={category} {...props} />
          ) : (
            <WordTile key={label} text={label} picture={picture} size="large" zoom={zoom} {...props} />
          );
        })}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs, padding: space.sm },
  choices: { gap: space.md, paddingTop: space.xs },
});
