/** What a phrase is made of, for the rules, the wording and the edits alike. */
import type { GrammaticalNumber, Noun, Preposition, Pronoun, Verb } from '@/grammar/entries';
import { findWordIn, wordFor } from '@/grammar/lexicon';
import { isA } from '@/grammar/selection';
import { childOf, filledChildren, isEmpty, type TreeNode } from '@/grammar/tree';

export function headOf(nounPhrase: TreeNode | undefined): TreeNode | undefined {
  return nounPhrase?.children.find((child) => child.type === 'N' || child.type === 'Pron');
}

export function nounOf(nounPhrase: TreeNode | undefined): Noun | undefined {
  return findWordIn('noun', headOf(nounPhrase)?.lexId);
}

export function pronounOf(nounPhrase: TreeNode | undefined): Pronoun | undefined {
  return findWordIn('pronoun', headOf(nounPhrase)?.lexId);
}

export function verbOf(verbPhrase: TreeNode | undefined): Verb | undefined {
  return findWordIn('verb', childOf(verbPhrase, 'V')?.lexId);
}

export function prepositionOf(prepositionalPhrase: TreeNode | undefined): Preposition | undefined {
  return findWordIn('preposition', childOf(prepositionalPhrase, 'P')?.lexId);
}

/** Whether the child may choose between one and many. */
export function hasBothNumbers(noun: Noun): boolean {
  return noun.kind !== 'plural' && noun.forms.plural !== undefined;
}

export function numberOf(nounPhrase: TreeNode | undefined): GrammaticalNumber | undefined {
  const noun = nounOf(nounPhrase);
  if (!noun) return pronounOf(nounPhrase)?.number;
  return hasBothNumbers(noun) ? (headOf(nounPhrase)?.number ?? noun.number) : noun.number;
}

export function isUsedAsName(nounPhrase: TreeNode): boolean {
  const isAlone = (): boolean => nounPhrase.children.every((child) => child.type === 'N' || isEmpty(child));
  return nounOf(nounPhrase)?.usedAsName === true && numberOf(nounPhrase) === 'sg' && isAlone();
}

/** `parent` matters because a few nouns go bare after a preposition: to bed, by bus. */
export function needsArticle(nounPhrase: TreeNode, parent: TreeNode): boolean {
  const noun = nounOf(nounPhrase);
  if (noun?.kind === 'proper' || isUsedAsName(nounPhrase)) return false;
  const adjectives = filledChildren(nounPhrase, 'Adj');
  if (adjectives.some((slot) => findWordIn('adjective', slot.lexId)?.needsThe)) return true;
  if (noun?.kind !== 'count' || noun.countOrMass || numberOf(nounPhrase) === 'pl') return false;
  return adjectives.length > 0 || !noun.bareAfter?.includes(prepositionOf(parent)?.lemma ?? '');
}

export function needsObject(verbPhrase: TreeNode): boolean {
  const verb = verbOf(verbPhrase);
  if (!verb?.needsObject) return false;
  const standIns = verb.phraseForObject;
  if (!standIns) return true;
  const hasPlace = findWordIn('adverb', childOf(verbPhrase, 'Adv')?.lexId)?.place;
  return !hasPlace && !verbPhrase.children.some((child) => standIns.includes(prepositionOf(child)?.lemma ?? ''));
}

/** Every pronoun that can stand for a noun phrase, likeliest first. */
export function pronounsFor(nounPhrase: TreeNode): Pronoun[] {
  const noun = nounOf(nounPhrase);
  if (!noun) return [];
  const usual = isA(noun, 'PERSON') ? ['he', 'she', 'they'] : isA(noun, 'ANIMAL') ? ['it', 'he', 'she'] : ['it'];
  const lemmas = numberOf(nounPhrase) === 'pl' ? ['they'] : (noun.pronouns ?? usual);
  return lemmas.map((lemma) => wordFor('pronoun', lemma));
}

/** The phrase that this one's pronoun was swapped in for, if the pronoun fits it. */
export function antecedentOf(nounPhrase: TreeNode): TreeNode | undefined {
  const replaced = headOf(nounPhrase)?.replaced;
  const earlier = replaced && { ...nounPhrase, children: replaced };
  return earlier && pronounsFor(earlier).includes(pronounOf(nounPhrase)!) ? earlier : undefined;
}
