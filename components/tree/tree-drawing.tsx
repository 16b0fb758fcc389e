import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { targetOf, type PlacedNode, type TreeLayout } from '@/components/tree/tree-layout';
import { TreeNodeView } from '@/components/tree/tree-node-view';
import { Appear } from '@/components/ui/appear';
import { Drawing } from '@/components/ui/art/drawing';
import { line } from '@/components/ui/art/shapes';
import { Box } from '@/components/ui/base/box';
import { artColors, duration } from '@/constants/theme';
import { categoryOf, isSlot } from '@/grammar/tree';

export type TreeDrawingProps = {
  layout: TreeLayout;
  /** Draws it larger or smaller than it is laid out. */
  zoom?: number;
  selectedId?: string;
  clashingIds?: Set<string>;
  /** Without it the tree is read-only. */
  onPressNode?: (id: string) => void;
  /** Draws it a row at a time. */
  grows?: boolean;
  ref?: Ref<View>;
  children?: ReactNode;
};

const BRANCH_WIDTH = 4;

function Branches({
  layout: { width, height },
  nodes,
  zoom,
}: {
  layout: TreeLayout;
  nodes: PlacedNode[];
  zoom: number;
}): ReactElement {
  const branches = line(nodes.map(({ branch }) => branch).join(''), BRANCH_WIDTH, artColors.bark);
  return <Drawing shapes={[branches]} width={width} height={height} scale={zoom} />;
}

/** The one drawing of a tree. Labels are native text over SVG branches, so they keep their font in a shared image. */
export function TreeDrawing({
  layout,
  zoom = 1,
  selectedId,
  clashingIds,
  onPressNode,
  grows,
  ref,
  children,
}: TreeDrawingProps): ReactElement {
  const { nodes, width, height } = layout;
  const depths = [...new Set(nodes.map(({ depth }) => depth))];

  return (
    <View
      ref={ref}
      collapsable={false}
      role="group"
      aria-label="Sentence tree"
      style={{ width: width * zoom, height: height * zoom }}
    >
      {grows ? (
        depths.map((depth) => (
          <Appear key={depth} motion="grow" delay={depth * duration.quick} style={styles.layer}>
            <Branches layout={layout} zoom={zoom} nodes={nodes.filter((placed) => placed.depth === depth)} />
          </Appear>
        ))
      ) : (
        <Branches layout={layout} zoom={zoom} nodes={nodes} />
      )}
      {nodes.map((placed) => {
        const { node, text, picture, depth } = placed;
        const place = [styles.node, targetOf(placed, zoom)];
        const view = (
          <TreeNodeView
            id={node.id}
            category={isSlot(node) ? categoryOf(node) : undefined}
            text={text}
            picture={picture?.name}
            isMany={picture?.isMany ?? false}
            isSelected={node.id === selectedId}
            clashes={clashingIds?.has(node.id) ?? false}
            zoom={zoom}
            onPress={depth > 0 ? onPressNode : undefined}
          />
        );
        return grows ? (
          <Appear key={node.id} motion="grow" delay={depth * duration.quick} style={place}>
            {view}
          </Appear>
        ) : (
          <Box key={node.id} style={place}>
            {view}
          </Box>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { left: 0, pointerEvents: 'none', position: 'absolute', top: 0 },
  node: { position: 'absolute' },
});
