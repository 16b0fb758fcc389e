/** Every change that Create can make to a sentence. An edit that the level does not offer changes nothing. */
import type { Entry, GrammaticalNumber, Level, Tense } from '@/grammar/entries';
import { allows } from '@/grammar/levels';
import { findWord } from '@/grammar/lexicon';
import { categoriesAt, OPTIONAL_PARTS, optionalPartsAt, phraseAt, type OptionalPart } from '@/grammar/offers';
import { hasBothNumbers, headOf, needsObject, needsPhrase, nounOf, numberOf, verbOf } from '@/grammar/phrases';
import {
  childOf,
  emptyNounPhrase,
  emptySlot,
  isEmpty,
  isSlot,
  lineageOf,
  nodesOf,
  phrase,
  slotWith,
  withChildren,
  withIds,
  withoutIds,
  type NodeType,
  type SlotType,
  type TreeNode,
  type TreeSentence,
} from '@/grammar/tree';

/** `nodeId` names a phrase or any slot in it; `remove` takes that very node. */
export type Edit =
  | { type: 'place'; nodeId: string; lexId: string }
  | { type: 'add'; nodeId: string; part: OptionalPart }
  | { type: 'remove'; nodeId: string }
  | { type: 'number'; nodeId: string; number: GrammaticalNumber }
  | { type: 'swapAdjectives'; nodeId: string }
  | { type: 'swapBack'; nodeId: string }
  | { type: 'tense'; tense: Tense; progressive: boolean };

type TreeEdit = Exclude<Edit, { type: 'tense' }>;

const READING_ORDER: NodeType[] = ['Det', 'Adj', 'N', 'Pron', 'V', 'P', 'NP', 'PP', 'Adv'];

export function applyEdit(sentence: TreeSentence, edit: Edit, level: Level): TreeSentence {
  if (edit.type === 'tense') {
    const { tense, progressive } = edit;
    const isTenseOffered = tense === sentence.tense || allows(level, tense);
    const isAspectOffered = !progressive || sentence.progressive || allows(level, 'progressive');
    return isTenseOffered && isAspectOffered ? { ...sentence, tense, progressive } : sentence;
  }
  const tree = editTree(sentence.tree, edit, level);
  return tree ? readyToEdit({ ...sentence, tree }) : sentence;
}

/** Gives each phrase the empty slots that its words call for, and drops those that no word could rightly fill. */
export function readyToEdit(sentence: TreeSentence): TreeSentence {
  function completed(node: TreeNode): TreeNode {
    let children = node.children.map(completed);
    if (nounOf(node)?.kind === 'proper') children = children.filter((child) => !isEmpty(child));
    else if (childOf(node, 'N') && !childOf(node, 'Det')) children = inserted(children, emptySlot('Det'));
    if (verbOf(node)?.transitive === false)
      children = children.filter((child) => child.type !== 'NP' || !isEmpty(child));
    if (needsObject(node) && !childOf(node, 'NP')) children = inserted(children, emptyNounPhrase());
    if (needsPhrase(node) && !nodesOf(node).some(({ type }) => type === 'PP'))
      children = inserted(children, emptied('PP'));
    return { ...node, children };
  }
  return { ...sentence, tree: withIds(completed(sentence.tree)) };
}

function editTree(tree: TreeNode, edit: TreeEdit, level: Level): TreeNode | undefined {
  const [node, parent] = lineageOf(tree, edit.nodeId);
  if (!parent) return undefined;
  if (edit.type === 'remove') return withChildren(tree, parent.id, withoutNode(parent, node));

  const target = phraseAt(tree, edit.nodeId)!;
  const head = headOf(target);
  const become = (children: TreeNode[] | undefined): TreeNode | undefined =>
    children && withChildren(tree, target.id, children);

  switch (edit.type) {
    case 'place': {
      const word = findWord(edit.lexId);
      const isOffered = word && word.minLevel <= level && categoriesAt(tree, node.id).includes(word.category);
      return isOffered ? become(withWord(target, node, word)) : undefined;
    }
    case 'add':
      if (!optionalPartsAt(target, level).includes(edit.part)) return undefined;
      return become(inserted(target.children, emptied(OPTIONAL_PARTS[edit.part].type)));
    case 'number': {
      const noun = nounOf(target);
      if (!head || !noun || !hasBothNumbers(noun)) return undefined;
      return become(replaced(target.children, head, { ...head, number: edit.number }));
    }
    case 'swapAdjectives': {
      const [first, second] = target.children.filter((child) => child.type === 'Adj');
      return (
        second && become(target.children.map((child) => (child === first ? second : child === second ? first : child)))
      );
    }
    case 'swapBack':
      return become(head?.replaced);
  }
}

function withWord(target: TreeNode, node: TreeNode, word: Entry): TreeNode[] {
  const head = headOf(target);
  if (word.category === 'pronoun') {
    const words = head?.type === 'Pron' ? head.replaced : isEmpty(target) ? undefined : target.children.map(withoutIds);
    return [{ ...slotWith(word), id: head?.id ?? '', ...(words && { replaced: words }) }];
  }

  // A noun or an article given to a pronoun's phrase brings back the words that the pronoun stood for.
  const children = head?.type === 'Pron' ? (head.replaced ?? emptyNounPhrase().children) : target.children;
  const staysMany =
    word.category === 'noun' && hasBothNumbers(word) && head?.number === 'pl' && numberOf(target) === 'pl';
  const filled = slotWith(word, staysMany ? 'pl' : undefined);
  const slot = node.type === filled.type ? node : children.find((child) => child.type === filled.type);
  return slot ? replaced(children, slot, { ...filled, id: slot.id }) : inserted(children, filled);
}

/** An optional part goes with its subtree; a part that its phrase cannot do without is left empty. */
function withoutNode(parent: TreeNode, node: TreeNode): TreeNode[] {
  if (node.type === 'Pron') return [emptySlot('Det'), { ...emptySlot('N'), id: node.id }];
  const isOptional = Object.values(OPTIONAL_PARTS).some(
    ({ within, type }) => within === parent.type && type === node.type,
  );
  if (isOptional) return parent.children.filter((child) => child !== node);
  return isEmpty(node) && isSlot(node)
    ? parent.children
    : replaced(parent.children, node, { ...emptied(node.type), id: node.id });
}

function emptied(type: NodeType): TreeNode {
  if (type === 'NP') return emptyNounPhrase();
  if (type === 'VP') return phrase('VP', [emptySlot('V')]);
  if (type === 'PP') return phrase('PP', [emptySlot('P'), emptyNounPhrase()]);
  return emptySlot(type as SlotType);
}

function replaced(children: TreeNode[], old: TreeNode, node: TreeNode): TreeNode[] {
  return children.map((child) => (child === old ? node : child));
}

function inserted(children: TreeNode[], node: TreeNode): TreeNode[] {
  const rank = ({ type }: TreeNode): number => READING_ORDER.indexOf(type);
  return [
    ...children.filter((child) => rank(child) <= rank(node)),
    node,
    ...children.filter((child) => rank(child) > rank(node)),
  ];
}
