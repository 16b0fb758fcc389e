import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '@/components/ui/app-text';
import { Appear } from '@/components/ui/appear';
import { Box } from '@/components/ui/base/box';
import { CategoryLabel } from '@/components/ui/category-label';
import { Key } from '@/components/ui/key';
import { Picture } from '@/components/ui/picture';
import { RESULT_FILLS, ResultMark, resultOf } from '@/components/ui/result-mark';
import { surfaces } from '@/components/ui/surfaces';
import { WordedText } from '@/components/ui/worded-text';
import { space } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';
import { faceText, type LessonCard } from '@/learning/lessons';

type Props = { card: LessonCard; isTurned: boolean; isPointedAt: boolean; onPress: () => void };

/** Turned over, a card shows its new form with the changed letters lit, and what each word is. */
export function LessonCardView({ card, isTurned, isPointedAt, onPress }: Props): ReactElement {
  const { zoom } = useViewport();
  const isUpright = zoom > 1;
  const face = isTurned ? card.back : card.front;
  const pictureSize = isUpright ? 140 : 64;
  const result = isTurned ? resultOf(card.isRight) : undefined;
  return (
    <Key
      label={result ? `${faceText(face)}, ${result}` : faceText(face)}
      fill={result && RESULT_FILLS[result]}
      style={[styles.card, styles.face, isUpright && styles.upright]}
      onPress={onPress}
    >
      <Box style={[surfaces.centered, { height: pictureSize, width: 1.5 * pictureSize }]}>
        {face.picture && <Picture {...face.picture} size={pictureSize} />}
      </Box>
      <Box style={isUpright ? surfaces.centered : styles.words}>
        <WordedText
          variant="bigWord"
          zoom={isUpright ? 1.2 : 1}
          tokens={face.tokens}
          ending={face.ending}
          isLit={isTurned}
        />
        <Box style={styles.labels}>
          {isTurned && face.tokens.map(({ nodeId, category }) => <CategoryLabel key={nodeId} category={category} />)}
        </Box>
      </Box>
      {isPointedAt && (
        <Appear motion="bounce" style={styles.finger}>
          <Picture name="backhand-index-pointing-up" size={40} />
        </Appear>
      )}
      {result && <ResultMark result={result} />}
    </Key>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 280, flexGrow: 1, flexShrink: 1, maxWidth: 480 },
  face: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  upright: { flexDirection: 'column', flexWrap: 'nowrap', paddingVertical: space.xl },
  finger: { bottom: 0, position: 'absolute', right: space.sm },
  words: { flexBasis: 110 * TEXT_SCALE, flexGrow: 1, flexShrink: 1 },
  labels: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap', minHeight: 18 * TEXT_SCALE },
});
