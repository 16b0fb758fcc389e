/** What a phrase is made of, for the rules, the wording and the edits alike. */
import type { Adjective, Adverb, GrammaticalNumber, Noun, Preposition, Pronoun, Verb } from '@/grammar/entries';
import { findWord, findWordIn, wordFor } from '@/grammar/lexicon';
import { isA } from '@/grammar/selection';
import { childOf, filledChildren, isEmpty, type TreeNode } from '@/grammar/tree';

/** These go bare after "next" and "last": until next week. */
const CALENDAR_NOUNS = 'week weekend month year semester season spring summer fall autumn winter night time'.split(' ');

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

export function adverbOf(verbPhrase: TreeNode): Adverb | undefined {
  return findWordIn('adverb', childOf(verbPhrase, 'Adv')?.lexId);
}

export function adjectivesOf(nounPhrase: TreeNode): Adjective[] {
  return filledChildren(nounPhrase, 'Adj').flatMap(({ lexId }) => findWordIn('adjective', lexId) ?? []);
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

function isNextOrLastTime(nounPhrase: TreeNode): boolean {
  const adjectives = adjectivesOf(nounPhrase).map(({ lemma }) => lemma);
  const isOneTime = numberOf(nounPhrase) === 'sg' && CALENDAR_NOUNS.includes(nounOf(nounPhrase)?.lemma ?? '');
  return isOneTime && ['next', 'last'].includes(adjectives.join());
}

/** The adjective that makes this phrase wrong without "the". Some do without it: other dogs, a best friend, next week. */
export function adjectiveNeedingThe(nounPhrase: TreeNode): Adjective | undefined {
  const noun = nounOf(nounPhrase);
  const isBare = !findWord(childOf(nounPhrase, 'Det')?.lexId);
  return adjectivesOf(nounPhrase).find(({ lemma, needsThe }) => {
    if (lemma === 'other') return !isBare || (noun?.kind !== 'mass' && numberOf(nounPhrase) !== 'pl');
    if (lemma === 'best') return noun?.lemma !== 'friend';
    return needsThe && !(isBare && isNextOrLastTime(nounPhrase));
  });
}

/** `parent` matters because a few nouns go bare after a preposition: to bed, by bus. */
export function needsArticle(nounPhrase: TreeNode, parent: TreeNode): boolean {
  const noun = nounOf(nounPhrase);
  if (noun?.kind === 'proper' || isUsedAsName(nounPhrase) || isNextOrLastTime(nounPhrase)) return false;
  if (adjectiveNeedingThe(nounPhrase)) return true;
  if (noun?.kind !== 'count' || noun.countOrMass || numberOf(nounPhrase) === 'pl') return false;
  return adjectivesOf(nounPhrase).length > 0 || !noun.bareAfter?.includes(prepositionOf(parent)?.lemma ?? '');
}

export function needsObject(verbPhrase: TreeNode): boolean {
  const verb = verbOf(verbPhrase);
  if (!verb?.needsObject) return false;
  const standIns = verb.phraseForObject;
  if (!standIns) return true;
  const hasPlace = adverbOf(verbPhrase)?.place;
  return !hasPlace && !verbPhrase.children.some((child) => standIns.includes(prepositionOf(child)?.lemma ?? ''));
}

/** One puts a book "with" the toys, and puts nothing "from" anywhere. */
function tellsWhereToPut({ lemma, place }: Preposition | Adverb): boolean {
  return ['with', 'before', 'after', 'together', 'first'].includes(lemma) || (place === true && lemma !== 'from');
}

/** Whether this word gives a verb such as "put" or "rely" what it needs. */
export function completes({ needsPhrase }: Verb, word: Preposition | Adverb | undefined): boolean {
  if (!word || !needsPhrase) return false;
  return needsPhrase === 'place' ? tellsWhereToPut(word) : needsPhrase.includes(word.lemma);
}

export function needsPhrase(verbPhrase: TreeNode): boolean {
  const verb = verbOf(verbPhrase);
  if (!verb?.needsPhrase) return false;
  return ![...verbPhrase.children.map(prepositionOf), adverbOf(verbPhrase)].some((word) => completes(verb, word));
}

/** Every pronoun that can stand for a noun phrase, likeliest first. */
export function pronounsFor(nounPhrase: TreeNode): Pronoun[] {
  const noun = nounOf(nounPhrase);
  if (!noun) return [];
  const usual = isA(noun, 'PERSON') ? ['he', 'she', 'they'] : isA(noun, 'ANIMAL') ? ['it', 'he', 'she'] : ['it'];
  const lemmas = numberOf(nounPhrase) === 'pl' ? ['they'] : (noun.pronouns ?? usual);
  return lemmas.map((lemma) => wordFor('pronoun', lemma));
}

/** The one to show. A person who may be either is "she" as often as "he", and always the same for one noun. */
export function likelyPronoun(nounPhrase: TreeNode): Pronoun | undefined {
  const [first, second] = pronounsFor(nounPhrase);
  const { lemma = '', picture = '' } = nounOf(nounPhrase) ?? {};
  if (first?.lemma !== 'he' || second?.lemma !== 'she' || picture.startsWith('man-')) return first;
  return picture.startsWith('woman-') || lemma.length % 2 === 0 ? second : first;
}

/** The phrase that this one's pronoun was swapped in for, if the pronoun fits it. */
export function antecedentOf(nounPhrase: TreeNode): TreeNode | undefined {
  const replaced = headOf(nounPhrase)?.replaced;
  const earlier = replaced && { ...nounPhrase, children: replaced };
  return earlier && pronounsFor(earlier).includes(pronounOf(nounPhrase)!) ? earlier : undefined;
}
