/** Where Create points the child next. */
import type { Edit } from '@/grammar/edits';
import type { Category } from '@/grammar/entries';
import { findWord } from '@/grammar/lexicon';
import { phraseAt } from '@/grammar/offers';
import { headOf } from '@/grammar/phrases';
import { judge } from '@/grammar/rules/judge';
import {
  categoryOf,
  childOf,
  isEmpty,
  isSlot,
  lineageOf,
  nodesOf,
  type TreeNode,
  type TreeSentence,
} from '@/grammar/tree';

/** The selected node, and the category that the drawer shows for it. */
export type Focus = { nodeId: string; category: Category };

export function focusOn(node: TreeNode): Focus {
  const slot = isSlot(node) ? node : (headOf(node) ?? node.children[0]);
  return { nodeId: node.id, category: isSlot(slot) ? categoryOf(slot) : 'noun' };
}

/** Choosing a category in the drawer moves to the slot of this phrase that takes it. */
export function focusOnCategory(tree: TreeNode, { nodeId }: Focus, category: Category): Focus {
  const [node] = lineageOf(tree, nodeId);
  const phrase = phraseAt(tree, nodeId)!;
  const slot = [node, ...phrase.children].find((child) => isSlot(child) && categoryOf(child) === category);
  return { nodeId: (slot ?? headOf(phrase) ?? phrase).id, category };
}

/** The first slot that Save is waiting for. A phrase not yet begun starts at its article. */
export function firstGap(sentence: TreeSentence): Focus | undefined {
  const gap = judge(sentence).problems.find(({ kind }) => kind === 'gap');
  if (!gap) return undefined;
  const [node, parent] = lineageOf(sentence.tree, gap.nodeId);
  return focusOn(node.type === 'N' && isEmpty(parent) ? (childOf(parent, 'Det') ?? node) : node);
}

export function openingFocus(sentence: TreeSentence): Focus {
  return firstGap(sentence) ?? focusOn(nodesOf(sentence.tree).find(isSlot) ?? sentence.tree);
}

/** The same focus if its node is still there. */
export function keptFocus(sentence: TreeSentence, focus: Focus): Focus {
  const [node] = lineageOf(sentence.tree, focus.nodeId);
  return node ? focusOn(node) : openingFocus(sentence);
}

export function focusAfter(edit: Edit, before: TreeSentence, after: TreeSentence, focus: Focus): Focus {
  const nodes = nodesOf(after.tree);
  const old = new Map(nodesOf(before.tree).map((node) => [node.id, node]));

  if (edit.type === 'add') {
    const added = nodes.find((node) => isSlot(node) && !old.has(node.id));
    if (added) return focusOn(added);
  }
  if (edit.type === 'place') {
    const category = findWord(edit.lexId)?.category;
    const phraseId = phraseAt(before.tree, edit.nodeId)?.id;
    const slots = nodes.find(({ id }) => id === phraseId)?.children ?? [];
    const placed = [...slots.filter(({ id }) => id === edit.nodeId), ...slots].find(
      ({ lexId }) => lexId === edit.lexId,
    );
    // An article that the child has passed over is optional, so only slots to the right are offered unasked.
    const next = placed && nodes.slice(nodes.indexOf(placed)).find((node) => isSlot(node) && isEmpty(node));
    const gap = firstGap(after);
    const isArticleOwed =
      category === 'noun' && gap?.category === 'article' && slots.some(({ id }) => id === gap.nodeId);
    if (isArticleOwed) return gap;
    if (next) return focusOn(next);
    return gap ?? (placed ? focusOn(placed) : keptFocus(after, focus));
  }
  return keptFocus(after, focus);
}
