/** What a phrase is made of, for the rules, the wording and the edits alike. */
import type { Adjective, Adverb, GrammaticalNumber, Noun, Preposition, Pronoun, Verb } from '@/grammar/entries';
import { findWord, findWordIn, wordFor } from '@/grammar/lexicon';
import { isA, selects } from '@/grammar/selection';
import { childOf, filledChildren, isEmpty, type TreeNode } from '@/grammar/tree';

/** These go bare after "next" and "last": until next week. */
const CALENDAR_NOUNS = 'week weekend month year semester season spring summer fall autumn winter night time'.split(' ');
/** These go bare after an ordinal: third grade, first prize. */
const RANKED_NOUNS = ['grade', 'place', 'prize', 'base', 'period', 'class'];
const ORDINALS = 'first second third fourth fifth sixth seventh eighth last'.split(' ');

/** Before "of", these tell only how much: a lot of dogs. */
const QUANTITIES = new Set(['a lot', 'lots', 'a couple', 'a number', 'the rest', 'half']);

/** These are whole without the object that the verb alone needs. */
const WHOLE_WITH_PARTICLE = new Set(
  'find out,take off,take over,keep up,keep out,keep away,make up,cover up,wear off,wear out,let up'.split(','),
);

/** Here the preposition is part of the verb, and its noun is the verb's object: pick up the toys. */
const VERBS_BY_PARTICLE: Partial<Record<string, string[]>> = {
  up: 'put pick clean wake give make eat drink hang lift fill tie beat lock use wrap pack mix cheer tear chop'.split(
    ' ',
  ),
  down: 'put write set knock take chop'.split(' '),
  out: 'put take find hand pick clean'.split(' '),
  off: 'put take switch show shut'.split(' '),
  on: 'put try switch'.split(' '),
};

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

/** The noun phrases that follow a preposition on this very phrase. */
export function phrasesWith(parent: TreeNode, preposition: string): TreeNode[] {
  return parent.children
    .filter((child) => child.type === 'PP' && prepositionOf(child)?.lemma === preposition)
    .flatMap((child) => childOf(child, 'NP') ?? []);
}

/** The phrase that says who or what is meant: "dogs" in "a lot of dogs", and otherwise the phrase itself. */
export function countedPhrase(nounPhrase: TreeNode): TreeNode {
  if (nounPhrase.children.at(-1)?.type !== 'PP') return nounPhrase;
  const [counted] = phrasesWith(nounPhrase, 'of');
  const noun = nounOf(nounPhrase);
  if (!noun || !numberOf(counted)) return nounPhrase;
  const article = findWord(childOf(nounPhrase, 'Det')?.lexId)?.lemma ?? '';
  const words = `${article} ${numberOf(nounPhrase) === 'pl' ? noun.forms.plural : noun.lemma}`;
  return QUANTITIES.has(words.trim()) ? countedPhrase(counted) : nounPhrase;
}

export function isUsedAsName(nounPhrase: TreeNode): boolean {
  const isAlone = (): boolean => nounPhrase.children.every((child) => child.type === 'N' || isEmpty(child));
  return nounOf(nounPhrase)?.usedAsName === true && numberOf(nounPhrase) === 'sg' && isAlone();
}

/** Whether its one adjective does the work of an article: next week, third grade. */
function isPlacedInOrder(nounPhrase: TreeNode): boolean {
  const noun = nounOf(nounPhrase)?.lemma ?? '';
  const placing = CALENDAR_NOUNS.includes(noun) ? ['next', 'last'] : RANKED_NOUNS.includes(noun) && ORDINALS;
  if (!placing || numberOf(nounPhrase) !== 'sg') return false;
  const adjectives = adjectivesOf(nounPhrase);
  return adjectives.length === 1 && placing.includes(adjectives[0].lemma);
}

/** The adjective that makes this phrase wrong without "the". Some do without it: other dogs, a best friend, next week. */
export function adjectiveNeedingThe(nounPhrase: TreeNode): Adjective | undefined {
  const noun = nounOf(nounPhrase);
  const isBare = !findWord(childOf(nounPhrase, 'Det')?.lexId);
  return adjectivesOf(nounPhrase).find(({ lemma, needsThe }) => {
    if (lemma === 'other') return !isBare || (noun?.kind !== 'mass' && numberOf(nounPhrase) !== 'pl');
    if (lemma === 'best') return noun?.lemma !== 'friend';
    return needsThe && !(isBare && isPlacedInOrder(nounPhrase));
  });
}

/** `parent` matters because a few nouns go bare after a preposition: to bed, by bus. */
export function needsArticle(nounPhrase: TreeNode, parent: TreeNode): boolean {
  const noun = nounOf(nounPhrase);
  if (noun?.kind === 'proper' || isUsedAsName(nounPhrase) || isPlacedInOrder(nounPhrase)) return false;
  if (adjectiveNeedingThe(nounPhrase)) return true;
  if (noun?.kind !== 'count' || noun.countOrMass || numberOf(nounPhrase) === 'pl') return false;
  if (adjectivesOf(nounPhrase).length > 0) return true;
  // "Of" picks out one, so "to bed" becomes "to the bed of the king". Parts are different: half of it, on top of it.
  if (phrasesWith(nounPhrase, 'of').length > 0) {
    if (['half', 'part'].includes(noun.lemma)) return false;
    if (!['top', 'front', 'place'].includes(noun.lemma)) return true;
  }
  return !noun.bareAfter?.includes(prepositionOf(parent)?.lemma ?? '');
}

/** The phrase that comes straight after a verb with no object. */
export function phraseAfterVerb(verbPhrase: TreeNode): TreeNode | undefined {
  const next = verbPhrase.children.find((child) => child.type !== 'V' && !isEmpty(child));
  return next?.type === 'PP' ? next : undefined;
}

/** "The toys" in "pick up the toys", which a tree can hold only as a prepositional phrase. */
export function objectAfterParticle(verbPhrase: TreeNode): TreeNode | undefined {
  const phrase = phraseAfterVerb(verbPhrase);
  const particle = prepositionOf(phrase)?.lemma;
  if (!particle) return undefined;
  const verb = verbOf(verbPhrase)?.lemma ?? '';
  if (!VERBS_BY_PARTICLE[particle]?.includes(verb)) return undefined;
  const object = childOf(phrase, 'NP');
  if (verb !== 'put' || particle !== 'on') return object;
  // "I put on a coat" is whole, but "I put on the table" has lost its object.
  const noun = nounOf(object);
  return noun && selects(['CLOTHES', 'ACCESSORY', 'sunscreen', 'show', 'play'], noun) ? object : undefined;
}

export function needsObject(verbPhrase: TreeNode): boolean {
  const verb = verbOf(verbPhrase);
  if (!verb?.needsObject) return false;
  const adverb = adverbOf(verbPhrase);
  if (adverb && WHOLE_WITH_PARTICLE.has(`${verb.lemma} ${adverb.lemma}`)) return false;
  if (objectAfterParticle(verbPhrase)) return false;
  const standIns = verb.phraseForObject;
  if (!standIns) return true;
  // Only a verb of going, which takes "into", is whole with any place: get upstairs, but not trust upstairs.
  const hasPlace = adverb?.place && standIns.includes('into');
  return !hasPlace && !verbPhrase.children.some((child) => standIns.includes(prepositionOf(child)?.lemma ?? ''));
}

/** One puts a book "with" the toys, and puts nothing "from" anywhere. */
function tellsWhereToPut({ lemma, place }: Preposition | Adverb): boolean {
  return ['with', 'before', 'after', 'together', 'first'].includes(lemma) || (place === true && lemma !== 'from');
}

/** Whether this word gives a verb such as "put" or "rely" what it needs. */
export function completes({ needsPhrase, transitive }: Verb, word: Preposition | Adverb | undefined): boolean {
  // "I hand it in" is whole, but "I rely on" is not.
  if (!word || !needsPhrase || (word.category === 'adverb' && !transitive)) return false;
  return needsPhrase === 'place' ? tellsWhereToPut(word) : needsPhrase.includes(word.lemma);
}

export function needsPhrase(verbPhrase: TreeNode): boolean {
  const verb = verbOf(verbPhrase);
  if (!verb?.needsPhrase) return false;
  return ![...verbPhrase.children.map(prepositionOf), adverbOf(verbPhrase)].some((word) => completes(verb, word));
}

/** Every pronoun that can stand for a noun phrase, likeliest first. */
export function pronounsFor(nounPhrase: TreeNode): Pronoun[] {
  const counted = countedPhrase(nounPhrase);
  const noun = nounOf(counted);
  if (!noun) return [];
  const usual = isA(noun, 'PERSON') ? ['he', 'she', 'they'] : isA(noun, 'ANIMAL') ? ['it', 'he', 'she'] : ['it'];
  const lemmas = numberOf(counted) === 'pl' ? ['they'] : (noun.pronouns ?? usual);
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
