import type { Level } from '@/grammar/entries';
import { levelThatAdds, type Structure } from '@/grammar/levels';
import { findWord } from '@/grammar/lexicon';
import { nodesOf, type TreeSentence } from '@/grammar/tree';

/** The structure that a node stands for, by its parent's type and its own. */
const STRUCTURE_AT: Record<string, Structure | undefined> = {
  'NP Det': 'article',
  'NP N': 'noun',
  'NP Pron': 'pronoun',
  'NP Adj': 'adjective',
  'NP PP': 'nounPhrasePP',
  'VP NP': 'object',
  'VP PP': 'verbPhrasePP',
  'VP Adv': 'adverb',
};

export function structuresOf({ tree, tense, progressive }: TreeSentence): Set<Structure> {
  const inTree = nodesOf(tree).flatMap(({ type, children }) =>
    children.flatMap((child) => STRUCTURE_AT[`${type} ${child.type}`] ?? []),
  );
  return new Set<Structure>([...inTree, tense, ...(progressive ? (['progressive'] as const) : [])]);
}

/** The lowest level that offers all of a sentence's words and structures. */
export function levelOf(sentence: TreeSentence): Level {
  const ofWords = nodesOf(sentence.tree).map((node) => findWord(node.lexId)?.minLevel ?? 1);
  return Math.max(...ofWords, ...[...structuresOf(sentence)].map(levelThatAdds)) as Level;
}
