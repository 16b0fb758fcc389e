import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TreeDrawing, type TreeDrawingProps } from '@/components/tree/tree-drawing';
import { layOutTree } from '@/components/tree/tree-layout';
import { useTreeZoom } from '@/components/tree/use-tree-zoom';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { measure, outline, space, target } from '@/constants/theme';
import type { TreeSentence } from '@/grammar/tree';
import { useViewport } from '@/hooks/use-viewport';

type Props = Pick<TreeDrawingProps, 'grows'> & {
  sentence: TreeSentence;
  hasPictures: boolean;
  /** Of the padded column that it stands in. */
  columnWidth?: number;
};

const HEIGHT_TO_GROW_TO = 300;

/** A read-only tree at its full height on paper. A wide one scrolls sideways. */
export function TreePanel({ sentence, hasPictures, grows, columnWidth = measure.column }: Props): ReactElement {
  const viewport = useViewport();
  const layout = layOutTree(sentence, { hasPictures, isEditable: false });
  const width = Math.min(viewport.width, columnWidth) - 2 * (space.lg + outline.thick);
  const room = { width, height: Math.max(layout.height, HEIGHT_TO_GROW_TO) };
  const { zoom, toggle } = useTreeZoom(layout, room, 'read');
  return (
    <Box style={[surfaces.paper, styles.panel, toggle && styles.belowToggle]}>
      <Scroller horizontal persistentScrollbar contentContainerStyle={styles.content}>
        <TreeDrawing layout={layout} zoom={zoom} grows={grows} />
      </Scroller>
      {toggle && <Box style={styles.corner}>{toggle}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  belowToggle: { paddingTop: target.child - space.lg },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
  corner: { left: space.xs, position: 'absolute', top: space.xs },
});
