import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { HintArrow } from '@/components/create/hint-arrow';
import { LongPressArea } from '@/components/create/long-press-area';
import type { Point } from '@/components/create/use-word-drag';
import { TreeDrawing } from '@/components/tree/tree-drawing';
import { layOutTree, nodeAt, targetOf } from '@/components/tree/tree-layout';
import { useTreeZoom } from '@/components/tree/use-tree-zoom';
import { TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { colors, space } from '@/constants/theme';
import { isEmpty, isSlot, type TreeNode, type TreeSentence } from '@/grammar/tree';
import type { ScrollHandle } from '@/hooks/use-scroll-reset';
import { useSize } from '@/hooks/use-size';
import { useViewport } from '@/hooks/use-viewport';

export type CanvasHandle = { nodeUnder: (point: Point) => TreeNode | undefined };

type Props = {
  sentence: TreeSentence;
  hasPictures: boolean;
  selectedId: string;
  clashingIds: Set<string>;
  onSelect: (id: string) => void;
  onRemove: (id: string) => void;
  ref: Ref<CanvasHandle>;
};

const USUAL_SHARE = 0.33;

/** The editable tree. It scrolls both ways and keeps the selected node in view. */
export function TreeCanvas({
  sentence,
  hasPictures,
  selectedId,
  clashingIds,
  onSelect,
  onRemove,
  ref,
}: Props): ReactElement {
  const { scale, width, height } = useViewport();

  const drawing = useRef<View>(null);
  const across = useRef<ScrollHandle>(null);
  const down = useRef<ScrollHandle>(null);
  // A near guess gives the right zoom, and the tree is then drawn only once.
  const [view, { ref: frame, onLayout }] = useSize({ width, height: height * USUAL_SHARE });
  const layout = layOutTree(sentence, { hasPictures, isEditable: true });
  const { zoom, toggle } = useTreeZoom(layout, view, 'edit');

  function nodeUnder({ x, y }: Point): TreeNode | undefined {
    const visible = frame.current?.getBoundingClientRect();
    const origin = drawing.current?.getBoundingClientRect();
    if (!visible || !origin || x < visible.left || x > visible.right || y < visible.top || y > visible.bottom)
      return undefined;
    return nodeAt(layout, (x - origin.left) / scale / zoom, (y - origin.top) / scale / zoom);
  }
  useImperativeHandle(ref, () => ({ nodeUnder }));

  const selected = targetOf(layout.nodes.find(({ node }) => node.id === selectedId) ?? layout.nodes[0], zoom);
  const x = layout.width * zoom > view.width ? Math.max(0, selected.left + (selected.width - view.width) / 2) : 0;
  const y = layout.height * zoom > view.height ? Math.max(0, selected.top + (selected.height - view.height) / 2) : 0;
  const overflows = Math.max(layout.width * zoom - view.width, layout.height * zoom - view.height) > 0;
  useEffect(() => {
    if (!overflows) return;
    across.current?.scrollTo({ x, animated: false });
    down.current?.scrollTo({ y, animated: false });
  }, [x, y, overflows]);

  function removeAt(point: Point): void {
    const node = nodeUnder(point);
    if (node) onRemove(node.id);
  }

  const firstSlot = layout.nodes.find(({ node }) => isSlot(node))!;
  return (
    <View ref={frame} style={styles.frame} onLayout={onLayout}>
      <Scroller ref={down} tabIndex={-1} style={StyleSheet.absoluteFill} contentContainerStyle={styles.grow}>
        <Scroller
          ref={across}
          tabIndex={-1}
          horizontal
          persistentScrollbar
          contentContainerStyle={[surfaces.centered, styles.grow]}
        >
          <LongPressArea onHold={removeAt}>
            <TreeDrawing
              ref={drawing}
              layout={layout}
              zoom={zoom}
              selectedId={selectedId}
              clashingIds={clashingIds}
              onPressNode={onSelect}
            >
              {isEmpty(sentence.tree) && <HintArrow left={firstSlot.left * zoom} top={firstSlot.top * zoom} />}
            </TreeDrawing>
          </LongPressArea>
        </Scroller>
      </Scroller>
      {toggle && <Box style={styles.corner}>{toggle}</Box>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.paper, flex: 1, minHeight: 140 * TEXT_SCALE },
  grow: { flexGrow: 1 },
  corner: { left: space.xs, position: 'absolute', top: space.xs },
});
