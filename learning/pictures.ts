import { findWord } from '@/grammar/lexicon';
import { antecedentOf, headOf, nounOf, numberOf, pronounOf } from '@/grammar/phrases';
import { isSlot, nodesOf, type TreeNode } from '@/grammar/tree';

export type Illustration = { name: string; isMany: boolean };

export function wordPicture(id: string | null): Illustration | undefined {
  const word = findWord(id);
  const isMany = word?.category === 'pronoun' && word.number === 'pl';
  return word?.picture === undefined ? undefined : { name: word.picture, isMany };
}

/** A plural shows several, and a pronoun shows the noun that it was swapped in for. */
export function phrasePicture(nounPhrase: TreeNode): Illustration | undefined {
  const shown = antecedentOf(nounPhrase) ?? nounPhrase;
  const noun = nounOf(shown);
  if (noun?.picture === undefined) return wordPicture(pronounOf(nounPhrase)?.id ?? null);
  return { name: noun.picture, isMany: noun.kind !== 'plural' && numberOf(shown) === 'pl' };
}

/** The pictures of a tree's words, in reading order, by the id of their slot. */
export function treePictures(tree: TreeNode): Map<string, Illustration> {
  const nodes = nodesOf(tree);
  return new Map(
    nodes.filter(isSlot).flatMap((slot) => {
      const nounPhrase = nodes.find((node) => node.type === 'NP' && headOf(node) === slot);
      const picture = nounPhrase ? phrasePicture(nounPhrase) : wordPicture(slot.lexId);
      return picture ? [[slot.id, picture] as const] : [];
    }),
  );
}
