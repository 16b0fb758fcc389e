import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_SCALE } from '@/components/ui/app-text';
import { Appear } from '@/components/ui/appear';
import { CategoryLabel } from '@/components/ui/category-label';
import { Icon } from '@/components/ui/icon';
import { Key } from '@/components/ui/key';
import { Picture } from '@/components/ui/picture';
import { RESULT_FILLS, ResultMark, resultOf } from '@/components/ui/result-mark';
import { surfaces } from '@/components/ui/surfaces';
import { WordedText } from '@/components/ui/worded-text';
import { space } from '@/constants/theme';
import { faceText, type LessonCard } from '@/learning/lessons';

type Props = { card: LessonCard; isTurned: boolean; isPointedAt: boolean; onPress: () => void };

/** Turned over, a card shows its new form with the changed letters lit, and what each word is. */
export function LessonCardView({ card, isTurned, isPointedAt, onPress }: Props): ReactElement {
  const face = isTurned ? card.back : card.front;
  const result = isTurned ? resultOf(card.isRight) : undefined;
  return (
    <Key
      label={result ? `${faceText(face)}, ${result}` : faceText(face)}
      fill={result && RESULT_FILLS[result]}
      style={styles.card}
      faceStyle={styles.face}
      onPress={onPress}
    >
      <View style={[surfaces.centered, styles.picture]}>{face.picture && <Picture {...face.picture} size={64} />}</View>
      <View style={styles.words}>
        <WordedText variant="bigWord" tokens={face.tokens} ending={face.ending} isLit={isTurned} />
        <View style={styles.labels}>
          {isTurned && face.tokens.map(({ nodeId, category }) => <CategoryLabel key={nodeId} category={category} />)}
        </View>
      </View>
      {isPointedAt && (
        <Appear motion="bounce">
          <Icon name="hand-left" size={32} />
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
  picture: { height: 64, width: 96 },
  words: { flexBasis: 110 * TEXT_SCALE, flexGrow: 1, flexShrink: 1 },
  labels: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
