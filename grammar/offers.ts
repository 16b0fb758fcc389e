/** What Create offers at a node of the tree, for a level. */
import type { Category, Level, Tense } from '@/grammar/entries';
import { allows, LIMITS, type Structure } from '@/grammar/levels';
import { nounOf, pronounOf, verbOf } from '@/grammar/phrases';
import { categoryOf, isSlot, lineageOf, type NodeType, type TreeNode } from '@/grammar/tree';

export type OptionalPart = Extract<Structure, 'adjective' | 'object' | 'nounPhrasePP' | 'verbPhrasePP' | 'adverb'>;

export const OPTIONAL_PARTS: Record<OptionalPart, { within: NodeType; type: NodeType; most: number }> = {
  adjective: { within: 'NP', type: 'Adj', most: LIMITS.adjectives },
  nounPhrasePP: { within: 'NP', type: 'PP', most: LIMITS.prepositionalPhrases },
  object: { within: 'VP', type: 'NP', most: 1 },
  verbPhrasePP: { within: 'VP', type: 'PP', most: LIMITS.prepositionalPhrases },
  adverb: { within: 'VP', type: 'Adv', most: 1 },
};

const PHRASE_CATEGORIES: Partial<Record<NodeType, Category[]>> = {
  NP: ['article', 'noun', 'pronoun'],
  VP: ['verb'],
  PP: ['preposition'],
};

/** A slot's own phrase, or the phrase itself. */
export function phraseAt(tree: TreeNode, nodeId: string): TreeNode | undefined {
  return lineageOf(tree, nodeId).find((node) => !isSlot(node));
}

/** Any word of a phrase's core can be given to any of its slots, and goes to the one that it belongs in. */
export function categoriesAt(tree: TreeNode, nodeId: string): Category[] {
  const [node] = lineageOf(tree, nodeId);
  if (!node) return [];
  const core = PHRASE_CATEGORIES[phraseAt(tree, nodeId)!.type] ?? [];
  return isSlot(node) && !core.includes(categoryOf(node)) ? [...core, categoryOf(node)] : core;
}

export function optionalPartsAt(phrase: TreeNode, level: Level): OptionalPart[] {
  if (pronounOf(phrase) || nounOf(phrase)?.kind === 'proper') return [];
  return (Object.keys(OPTIONAL_PARTS) as OptionalPart[]).filter((part) => {
    const { within, type, most } = OPTIONAL_PARTS[part];
    if (within !== phrase.type || !allows(level, part)) return false;
    if (part === 'object' && verbOf(phrase)?.transitive === false) return false;
    return phrase.children.filter((child) => child.type === type).length < most;
  });
}

export function tensesAt(level: Level): Tense[] {
  return (['past', 'present', 'future'] as const).filter((tense) => allows(level, tense));
}
