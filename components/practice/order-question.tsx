import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TreeDrawing } from '@/components/tree/tree-drawing';
import { layOutTree, type PlacedNode } from '@/components/tree/tree-layout';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { WordTile } from '@/components/ui/word-tile';
import { space } from '@/constants/theme';
import { isSlot } from '@/grammar/tree';
import { useSay } from '@/hooks/use-sound';
import { useViewport } from '@/hooks/use-viewport';
import type { OrderItem } from '@/learning/practice/items';

/** `placed` has, for each slot from the left, the tile in it or "". */
type Props = { item: OrderItem; placed: string[]; isChecked: boolean; onChange: (placed: string[]) => void };

export function OrderQuestion({ item, placed, isChecked, onChange }: Props): ReactElement {
  const say = useSay();
  const zoom = Math.min(useViewport().zoom, 1.2);
  const solved = layOutTree(item.source, { hasPictures: true, isEditable: true });
  const slots = solved.nodes.filter(({ node }) => isSlot(node));
  const placeOf = (id: string): number => slots.findIndex(({ node }) => node.id === id);
  // A capital letter would give the first word away.
  const wordOf = (tile: string): Pick<PlacedNode, 'text' | 'picture'> => {
    const slot = slots[placeOf(tile)];
    return { text: slot?.text.toLowerCase() ?? '', picture: slot?.picture };
  };
  // Any word must fit any slot, and a slot's width must not tell which is its own.
  const attempt = layOutTree(item.source, {
    hasPictures: true,
    isEditable: true,
    slotWidth: Math.max(...slots.map(({ width }) => width)),
  });
  const nodes = attempt.nodes.map((each) =>
    isSlot(each.node) ? { ...each, ...wordOf(placed[placeOf(each.node.id)]) } : each,
  );
  const open = slots.findIndex((_, place) => !placed[place]);
  const withTile = (place: number, tile: string): string[] =>
    slots.map((_, each) => (each === place ? tile : (placed[each] ?? '')));

  return (
    <>
      <Box style={surfaces.paper}>
        <Scroller horizontal contentContainerStyle={styles.tree}>
          {isChecked ? (
            <TreeDrawing layout={solved} zoom={zoom} />
          ) : (
            <TreeDrawing
              layout={{ ...attempt, nodes }}
              zoom={zoom}
              selectedId={slots[open]?.node.id}
              onPressNode={(id) => onChange(withTile(placeOf(id), ''))}
            />
          )}
        </Scroller>
      </Box>
      <Box role="group" aria-label="Choices" style={surfaces.wrap}>
        {item.tiles.map((tile) => {
          const { text, picture } = wordOf(tile);
          return (
            <WordTile
              key={tile}
              label={text}
              picture={picture}
              size="large"
              zoom={zoom}
              disabled={placed.includes(tile)}
              onPress={() => {
                say(text);
                onChange(withTile(open, tile));
              }}
            />
          );
        })}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  tree: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
});
