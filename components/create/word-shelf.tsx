import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { WordDrag } from '@/components/create/use-word-drag';
import { IS_LARGE_TEXT, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { LongList, type LongListHandle } from '@/components/ui/base/long-list';
import { RoundButton } from '@/components/ui/button';
import { textWidth } from '@/components/ui/text-width';
import { WordTile } from '@/components/ui/word-tile';
import { fontSize, outline, space, target } from '@/constants/theme';
import type { Entry } from '@/grammar/entries';
import { useViewport } from '@/hooks/use-viewport';
import { wordPicture } from '@/learning/pictures';
import { hasMouse } from '@/services/pointer';

type Props = {
  words: Entry[];
  /** It has the room of the row of themes too, so the drawer keeps its height. */
  isTall: boolean;
  drag: WordDrag;
  onPick: (word: Entry) => void;
};

const shownText = ({ lemma }: Entry): string => (lemma === 'a' ? 'a / an' : lemma);

const LEAST_TILE_WIDTH = 82;
const FEW_WORDS = 2;
const FEW_WORDS_ZOOM = 1.8;
const FEW_WORDS_HEIGHT = 120;
const PAGE_SHARE = 0.6;

/** The drawer's words, in columns that scroll sideways. A mouse cannot drag a list along, so it gets arrows. */
export function WordShelf({ words, isTall, drag, onPick }: Props): ReactElement {
  const { width, isShort } = useViewport();
  const list = useRef<LongListHandle>(null);

  const usualRows = isShort || IS_LARGE_TEXT ? 1 : 2;
  const rowHeight = Math.round(26 * TEXT_SCALE) + (isShort ? 36 : 54) + space.xs;
  const height = usualRows * rowHeight + (isTall ? target.child + outline.lip + space.xs : 0) - space.xs;
  const isFew = usualRows > 1 && words.length <= FEW_WORDS && words[0]?.category === 'article';
  const rows = isFew ? 1 : usualRows;
  const tileHeight = isFew ? FEW_WORDS_HEIGHT : (height + space.xs) / rows - space.xs;
  const zoom = isFew ? FEW_WORDS_ZOOM : 1;
  const columns = Array.from({ length: Math.ceil(words.length / rows) }, (_, index) =>
    words.slice(index * rows, (index + 1) * rows),
  );

  // A new page of words is a new list, which starts at its beginning.
  const pageKey = words[0]?.id;

  function page(direction: 1 | -1): void {
    list.current?.scrollSideways(direction * width * PAGE_SHARE);
  }

  function renderColumn({ item: column, index }: { item: Entry[]; index: number }): ReactElement {
    const widest = Math.max(
      ...column.map((word) => textWidth(shownText(word), fontSize.heading) + (isShort && word.picture ? 36 : 0)),
    );
    return (
      <Box
        key={index}
        style={[
          styles.column,
          isFew && styles.middle,
          { height, width: Math.max(LEAST_TILE_WIDTH, widest + space.xl) * zoom + space.xs },
        ]}
      >
        {column.map((word, row) => (
          <WordTile
            key={row}
            label={word.lemma}
            text={shownText(word)}
            picture={wordPicture(word.id)}
            size={isShort ? 'low' : 'usual'}
            zoom={zoom}
            style={{ height: tileHeight - outline.lip }}
            onTouch={() => drag.touch(word)}
            onPress={() => !drag.isDragging() && onPick(word)}
          />
        ))}
      </Box>
    );
  }

  const arrows = hasMouse() && words.length > FEW_WORDS && (
    <Box style={[styles.arrows, rows === 1 && styles.arrowsInLine]}>
      <RoundButton label="Earlier words" icon="chevron-back" repeats onPress={() => page(-1)} />
      <RoundButton label="More words" icon="chevron-forward" repeats onPress={() => page(1)} />
    </Box>
  );

  return (
    <Box style={[styles.shelf, { height }]}>
      <GestureDetector gesture={drag.gesture} touchAction="pan-x">
        <View collapsable={false} role="group" aria-label="Words" style={styles.list}>
          {words.length <= FEW_WORDS ? (
            <Box style={[styles.content, styles.few]}>
              {columns.map((item, index) => renderColumn({ item, index }))}
            </Box>
          ) : (
            <LongList
              key={pageKey}
              ref={list}
              contentContainerStyle={styles.content}
              data={columns}
              horizontal
              renderItem={renderColumn}
              screenful={Math.ceil(width / (LEAST_TILE_WIDTH + space.xs))}
            />
          )}
        </View>
      </GestureDetector>
      {arrows}
    </Box>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row' },
  list: { flex: 1 },
  content: { paddingHorizontal: space.sm },
  few: { flexDirection: 'row', justifyContent: 'center' },
  column: { gap: space.xs, paddingRight: space.xs },
  middle: { justifyContent: 'center' },
  arrows: { alignItems: 'center', gap: space.xs, justifyContent: 'space-evenly', paddingHorizontal: space.xs },
  arrowsInLine: { flexDirection: 'row' },
});
