import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { targetOf, type PlacedNode, type TreeLayout } from '@/components/tree/tree-layout';
import { TreeNodeView } from '@/components/tree/tree-node-view';
import { Appear } from '@/components/ui/appear';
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

function Branches({
  layout: { width, height },
  nodes,
  zoom,
}: {
  layout: TreeLayout;
  nodes: PlacedNode[];
  zoom: number;
}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width * zoom}
      height={height * zoom}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.layer}
    >
      <Path
        d={nodes.map(({ branch }) => branch).join('')}
        fill="none"
        stroke={artColors.bark}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={4}
      />
    </Svg>
  );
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
          <View key={node.id} style={place}>
            {view}
          </View>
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
