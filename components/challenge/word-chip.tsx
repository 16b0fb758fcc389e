import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryLabel } from '@/components/ui/category-label';
import { Key } from '@/components/ui/key';
import { RESULT_FILLS, ResultMark, type Result } from '@/components/ui/result-mark';
import { zoomToFit } from '@/components/ui/text-width';
import { colors, fontSize, space } from '@/constants/theme';
import type { Tag, TaggedWord } from '@/grammar/tagging';
import { useViewport } from '@/hooks/use-viewport';

type Props = {
  word: TaggedWord;
  isLast: boolean;
  tag: Tag | null;
  result: Result | undefined;
  isSelected: boolean;
  /** Of the word; its tag grows less. */
  zoom: number;
  onPress: () => void;
};

/** What the page's, the panel's and the chip's own padding take from the window's width. */
const MARGINS = 80;

export function WordChip({ word, isLast, tag, result, isSelected, zoom, onPress }: Props): ReactElement {
  const { width } = useViewport();
  const text = isLast ? `${word.text}.` : word.text;
  const shownTag = word.scored ? tag : word.category;
  const label = [word.text, shownTag ?? 'no tag', word.scored ? result : 'not scored'].filter(Boolean).join(', ');
  const tagZoom = zoom > 1 ? 1.2 : 1;
  const fill = !word.scored ? colors.grey : result && RESULT_FILLS[result];
  return (
    <Key
      label={label}
      corner="chip"
      fill={fill}
      isSelected={isSelected}
      // A wrong chip stays coral while it is the one to correct, and a heavy outline shows that it is selected.
      style={[styles.face, isSelected && styles.selected]}
      selectedFill={result && fill}
      onPress={onPress}
    >
      <AppText variant="bigWord" zoom={Math.min(zoom, zoomToFit(text, fontSize.title, width - MARGINS))}>
        {text}
      </AppText>
      <Box style={[styles.tag, { height: 20 * TEXT_SCALE * tagZoom }]}>
        {shownTag ? (
          <CategoryLabel category={shownTag} zoom={tagZoom} isStruck={result === 'wrong'} />
        ) : (
          <AppText variant="label" isSoft>
            ?
          </AppText>
        )}
      </Box>
      {result && <ResultMark result={result} />}
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { maxWidth: '100%', minWidth: 80, paddingBottom: space.xs, paddingHorizontal: space.sm },
  selected: { borderWidth: 4, paddingBottom: space.xs - 2, paddingHorizontal: space.sm - 2, marginTop: -2 },
  tag: { justifyContent: 'center' },
});
