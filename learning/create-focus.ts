/** Where Create points the child next. */
import type { Edit } from '@/grammar/edits';
import type { Category } from '@/grammar/entries';
import { phraseAt } from '@/grammar/offers';
import { headOf, nounOf } from '@/grammar/phrases';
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

/** The root takes no word, so it passes the focus to the subject. */
export function focusOn(node: TreeNode): Focus {
  if (node.type === 'S') return focusOn(node.children[0]);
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
function firstGap(sentence: TreeSentence): Focus | undefined {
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

/** The slot where another word could end the first clash. With "the Pip", only another noun can. */
function firstClash({ tree }: TreeSentence, clashIds: string[]): Focus | undefined {
  const [node, parent] = clashIds.length > 0 ? lineageOf(tree, clashIds[0]) : [];
  if (!parent) return undefined;
  if (nounOf(parent)?.kind === 'proper') return focusOn(headOf(parent)!);
  return focusOn(node.type === 'NP' && parent.type === 'VP' ? parent.children[0] : node);
}

function focusAfterWord(placed: TreeNode, sentence: TreeSentence): Focus {
  const { tree } = sentence;
  const { problems } = judge(sentence);
  const idsOf = (kind: string): string[] => problems.filter((each) => each.kind === kind).map(({ nodeId }) => nodeId);
  const [gapIds, clashIds] = [idsOf('gap'), idsOf('clash')];
  // Twig may be asking for a new word, so the next tap must replace this one.
  if (clashIds.includes(placed.id)) return focusOn(placed);

  const article = childOf(phraseAt(tree, placed.id), 'Det');
  if (placed.type === 'N' && article && gapIds.includes(article.id)) return focusOn(article);

  // An article that the child has passed over is optional, and so is any slot to the left.
  const isPassedOver = (slot: TreeNode): boolean =>
    slot.type === 'Det' && !gapIds.includes(slot.id) && nounOf(phraseAt(tree, slot.id)) !== undefined;
  const nodes = nodesOf(tree);
  const next = nodes.slice(nodes.indexOf(placed)).find((node) => isSlot(node) && isEmpty(node) && !isPassedOver(node));
  return next ? focusOn(next) : (firstGap(sentence) ?? firstClash(sentence, clashIds) ?? focusOn(placed));
}

export function focusAfter(edit: Edit, before: TreeSentence, after: TreeSentence, focus: Focus): Focus {
  const nodes = nodesOf(after.tree);
  const old = new Map(nodesOf(before.tree).map((node) => [node.id, node]));

  if (edit.type === 'add') {
    const added = nodes.find((node) => isSlot(node) && !old.has(node.id));
    if (added) return focusOn(added);
  }
  if (edit.type === 'place') {
    const phraseId = phraseAt(before.tree, edit.nodeId)?.id;
    const slots = nodes.find(({ id }) => id === phraseId)?.children ?? [];
    const placed = [...slots.filter(({ id }) => id === edit.nodeId), ...slots].find(
      ({ lexId }) => lexId === edit.lexId,
    );
    return placed ? focusAfterWord(placed, after) : keptFocus(after, focus);
  }
  return keptFocus(after, focus);
}
