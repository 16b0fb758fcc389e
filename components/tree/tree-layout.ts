import { cluster, hierarchy, type HierarchyNode } from 'd3-hierarchy';

import { TEXT_SCALE } from '@/components/ui/app-text';
import { LABEL_SHAPE_SIZE } from '@/components/ui/category-label';
import { textWidth } from '@/components/ui/text-width';
import { PHRASE_NAMES } from '@/constants/strings';
import { fontSize, space, target } from '@/constants/theme';
import { categoryOf, isSlot, type PhraseType, type TreeNode, type TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { treePictures, type Illustration } from '@/learning/pictures';

export type Box = { left: number; top: number; width: number; height: number };

export type PlacedNode = Box & {
  node: TreeNode;
  depth: number;
  /** A slot's words, empty until it has one; a phrase's name. */
  text: string;
  picture: Illustration | undefined;
  /** The SVG path of the branch that leads to it. */
  branch: string;
};

/** `nodes` are in reading order. */
export type TreeLayout = { nodes: PlacedNode[]; width: number; height: number };

/** The phrases of an editable tree are targets, which need taller rows. */
export type TreeStyle = { hasPictures: boolean; isEditable: boolean; slotWidth?: number };

export const PICTURE_SIZE = 40;
export const PILL_HEIGHT = 10 + Math.round(18 * TEXT_SCALE);

const MARGIN = space.sm;
const GAP = 6;
const BRANCH_HEIGHT = 18;

/** Phrases go down by depth, and all the words stand on the bottom line. */
export function layOutTree(sentence: TreeSentence, { hasPictures, isEditable, slotWidth }: TreeStyle): TreeLayout {
  const words = new Map<string, string>();
  for (const { nodeId, text, reason } of wordSentence(sentence).tokens) {
    if (reason !== 'gap') words.set(nodeId, words.has(nodeId) ? `${words.get(nodeId)} ${text}` : text);
  }
  const pictures = hasPictures ? treePictures(sentence.tree) : undefined;
  const textOf = (node: TreeNode): string =>
    isSlot(node) ? (words.get(node.id) ?? '') : PHRASE_NAMES[node.type as PhraseType];

  function widthOf(node: TreeNode): number {
    if (!isSlot(node)) return textWidth(textOf(node), fontSize.small) + space.lg;
    const label = textWidth(categoryOf(node), fontSize.small) + LABEL_SHAPE_SIZE;
    return slotWidth ?? Math.max(textWidth(textOf(node), fontSize.word), label, hasPictures ? 76 : 0) + space.md;
  }
  // A phrase's only word makes room for the phrase's name above it.
  const spanOf = ({ data, parent }: HierarchyNode<TreeNode>): number =>
    Math.max(widthOf(data), parent?.children?.length === 1 ? widthOf(parent.data) : 0);

  const root = cluster<TreeNode>()
    .nodeSize([1, 1])
    .separation((a, b) => (spanOf(a) + spanOf(b)) / 2 + GAP)(hierarchy(sentence.tree));
  const leaves = root.leaves();
  const shift = MARGIN + spanOf(leaves[0]) / 2 - leaves[0].x;
  const rowHeight = Math.max(PILL_HEIGHT + BRANCH_HEIGHT, isEditable ? target.child : 0);
  const pillTop = (depth: number): number => MARGIN + depth * rowHeight;
  const wordsTop = pillTop(root.height);
  const wordHeight = Math.round(50 * TEXT_SCALE) + space.md + (hasPictures ? PICTURE_SIZE : 0);

  const nodes: PlacedNode[] = [];
  root.eachBefore(({ data: node, depth, parent, x }) => {
    const middle = Math.round(x + shift);
    const width = widthOf(node);
    const top = isSlot(node) ? wordsTop : pillTop(depth);
    const fork = parent && `M${Math.round(parent.x + shift)} ${pillTop(depth - 1) + PILL_HEIGHT - 2}`;
    nodes.push({
      node,
      depth,
      text: textOf(node),
      picture: pictures?.get(node.id),
      branch: fork ? `${fork}L${middle} ${pillTop(depth)}V${top + 2}` : '',
      left: middle - width / 2,
      top,
      width,
      height: isSlot(node) ? wordHeight : PILL_HEIGHT,
    });
  });
  const last = leaves.at(-1)!;
  return {
    nodes,
    width: Math.ceil(last.x + shift + spanOf(last) / 2 + MARGIN),
    height: wordsTop + wordHeight + MARGIN,
  };
}

/** The area that takes a tap or a drop: a phrase's is taller than its pill. */
export function targetOf({ left, top, width, height }: Box, zoom = 1): Box {
  const extra = Math.max(0, target.child - height);
  return { left: left * zoom, top: (top - extra / 2) * zoom, width: width * zoom, height: (height + extra) * zoom };
}

export function nodeAt({ nodes }: TreeLayout, x: number, y: number): TreeNode | undefined {
  return nodes.find((placed) => {
    const { left, top, width, height } = targetOf(placed);
    return x >= left - GAP / 2 && x <= left + width + GAP / 2 && y >= top && y <= top + height;
  })?.node;
}
