import type { Category, Entry, GrammaticalNumber, Tense } from '@/grammar/entries';

export const SLOT_CATEGORIES = {
  Det: 'article',
  N: 'noun',
  Pron: 'pronoun',
  V: 'verb',
  Adj: 'adjective',
  P: 'preposition',
  Adv: 'adverb',
} as const satisfies Record<string, Category>;

export const PHRASE_TYPES = ['S', 'NP', 'VP', 'PP'] as const;

export type SlotType = keyof typeof SLOT_CATEGORIES;
export type PhraseType = (typeof PHRASE_TYPES)[number];
export type NodeType = SlotType | PhraseType;

export const SLOT_TYPES = Object.keys(SLOT_CATEGORIES) as SlotType[];

/** Children are in reading order: S[NP VP], NP[Det? Adj* N PP*], NP[Pron], VP[V NP? PP* Adv?], PP[P NP]. */
export type TreeNode = {
  id: string;
  type: NodeType;
  lexId: string | null;
  children: TreeNode[];
  /** On a noun; its entry's number where absent. */
  number?: GrammaticalNumber;
  /** On a pronoun: the words that it took the place of, so that they can be swapped back. */
  replaced?: TreeNode[];
};

export type TreeSentence = { tree: TreeNode; tense: Tense; progressive: boolean };

export function isSlot(node: TreeNode): boolean {
  return node.type in SLOT_CATEGORIES;
}

export function categoryOf(slot: TreeNode): Category {
  return SLOT_CATEGORIES[slot.type as SlotType];
}

/** New nodes have no id until `withIds` sees them in their tree. */
export function phrase(type: PhraseType, children: TreeNode[]): TreeNode {
  return { id: '', type, lexId: null, children };
}

export function emptySlot(type: SlotType): TreeNode {
  return { id: '', type, lexId: null, children: [] };
}

export function slotWith(word: Entry, number?: GrammaticalNumber): TreeNode {
  const type = SLOT_TYPES.find((slotType) => SLOT_CATEGORIES[slotType] === word.category)!;
  return { id: '', type, lexId: word.id, children: [], ...(number && { number }) };
}

export function emptyNounPhrase(): TreeNode {
  return phrase('NP', [emptySlot('Det'), emptySlot('N')]);
}

export function withIds(tree: TreeNode): TreeNode {
  const taken = new Set(nodesOf(tree).map((node) => node.id));
  let count = 0;
  const freeId = (): string => (taken.has(`n${++count}`) ? freeId() : `n${count}`);
  const named = (node: TreeNode): TreeNode => ({
    ...node,
    id: node.id || freeId(),
    children: node.children.map(named),
  });
  return named(tree);
}

export function withoutIds(node: TreeNode): TreeNode {
  return { ...node, id: '', children: node.children.map(withoutIds) };
}

function presentTense(tree: TreeNode): TreeSentence {
  return { tree: withIds(tree), tense: 'present', progressive: false };
}

export function blankSentence(): TreeSentence {
  return presentTense(phrase('S', [emptyNounPhrase(), phrase('VP', [emptySlot('V')])]));
}

/** A node and all below it, in reading order. */
export function nodesOf(node: TreeNode, found: TreeNode[] = []): TreeNode[] {
  found.push(node);
  for (const child of node.children) nodesOf(child, found);
  return found;
}

export function isEmpty(node: TreeNode): boolean {
  return node.lexId === null && node.children.every(isEmpty);
}

export function childOf(node: TreeNode | undefined, type: NodeType): TreeNode | undefined {
  return node?.children.find((child) => child.type === type);
}

/** The children of a type that hold at least one word. */
export function filledChildren(node: TreeNode, type: NodeType): TreeNode[] {
  return node.children.filter((child) => child.type === type && !isEmpty(child));
}

/** The node with this id, then its parent and so on up to the root; empty if there is none. */
export function lineageOf(tree: TreeNode, id: string): TreeNode[] {
  if (tree.id === id) return [tree];
  for (const child of tree.children) {
    const lineage = lineageOf(child, id);
    if (lineage.length > 0) return [...lineage, tree];
  }
  return [];
}

export function withChildren(tree: TreeNode, id: string, children: TreeNode[]): TreeNode {
  if (tree.id === id) return { ...tree, children };
  return { ...tree, children: tree.children.map((child) => withChildren(child, id, children)) };
}

/** The tree as it is saved and shown: with no empty optional slot. */
export function pruned(node: TreeNode): TreeNode {
  return { ...node, children: node.children.filter((child) => !isEmpty(child)).map(pruned) };
}
