/** Who does what to whom, as a reader of the sentence takes it, whichever branch each phrase hangs on. */
import type { Adverb, Selection, Verb } from '@/grammar/entries';
import {
  adverbOf,
  antecedentOf,
  countedPhrase,
  nounOf,
  objectAfterParticle,
  phraseAfterVerb,
  phrasesWith,
  prepositionOf,
  pronounOf,
  verbOf,
} from '@/grammar/phrases';
import { isA, selects } from '@/grammar/selection';
import { filledChildren, nodesOf, type TreeNode } from '@/grammar/tree';

export type Deed = {
  subject: TreeNode;
  isByPerson: boolean;
  verb: Verb;
  verbSlot: TreeNode;
  object: TreeNode | undefined;
  /** Every prepositional phrase after the verb, however deep. */
  phrases: { preposition: string; target: TreeNode }[];
  adverb: Adverb | undefined;
};

export function words(list: string): string[] {
  return list.split(' ');
}

/** "I stomped on Ben" does to Ben what "I stomped Ben" does. */
const VERBS_REACHING_THROUGH: Partial<Record<string, string[]>> = {
  on: words('stomp beat chew munch nibble'),
  at: words('kick hit'),
  into: words('bite cut slice'),
  up: words('cut blow burn gobble'),
  down: words('push burn'),
  over: words('push knock'),
  out: words('throw knock kick'),
  through: words('cut slice'),
};

/** An "of" phrase reads as part of the noun before it, even where it hangs on the verb. */
function objectOf(verbPhrase: TreeNode): TreeNode | undefined {
  const object = filledChildren(verbPhrase, 'NP').at(0);
  const phrase = filledChildren(verbPhrase, 'PP').at(0);
  if (!object || !phrase || prepositionOf(phrase)?.lemma !== 'of') return object;
  return { ...object, children: [...object.children, phrase] };
}

export function deedOf(subject: TreeNode, verbPhrase: TreeNode): Deed | undefined {
  const verb = verbOf(verbPhrase);
  if (!verb) return undefined;
  const first = phraseAfterVerb(verbPhrase);
  const reaches = first && VERBS_REACHING_THROUGH[prepositionOf(first)?.lemma ?? '']?.includes(verb.lemma);
  const object = reaches ? first.children[1] : (objectOf(verbPhrase) ?? objectAfterParticle(verbPhrase));
  return {
    subject: countedPhrase(subject),
    isByPerson: isPerson(subject),
    verb,
    verbSlot: verbPhrase.children[0],
    object: object && countedPhrase(object),
    phrases: nodesOf(verbPhrase)
      .filter((node) => node.type === 'PP' && prepositionOf(node))
      .map((node) => ({ preposition: prepositionOf(node)!.lemma, target: countedPhrase(node.children[1]) })),
    adverb: adverbOf(verbPhrase),
  };
}

/** The noun phrases that follow any of these prepositions. */
export function targetsOf({ phrases }: Deed, ...prepositions: string[]): TreeNode[] {
  return phrases.filter(({ preposition }) => prepositions.includes(preposition)).map(({ target }) => target);
}

export function isAmong(nouns: Selection, nounPhrase: TreeNode | undefined): boolean {
  const noun = nounOf(nounPhrase);
  return noun !== undefined && selects(nouns, noun);
}

export function isPerson(nounPhrase: TreeNode | undefined): boolean {
  if (!nounPhrase) return false;
  const counted = countedPhrase(nounPhrase);
  const pronoun = pronounOf(counted);
  if (!pronoun) return isA(nounOf(counted), 'HUMAN');
  return pronoun.lemma === 'they' ? isPerson(antecedentOf(counted)) : pronoun.lemma !== 'it';
}

/** "He sees him" may mean someone else, but "I see me" cannot. */
export function isSelf(subject: TreeNode, nounPhrase: TreeNode): boolean {
  const doer = pronounOf(subject);
  return doer !== undefined && doer.person < 3 && pronounOf(nounPhrase) === doer;
}

/** "The bottom of the class" is nobody's. */
export function hasABody(nounPhrase: TreeNode): boolean {
  return isPerson(nounPhrase) && !isAmong(['GROUP'], nounPhrase);
}

const PARTS = words('BODY SKIN breath voice smell life');

/** The face of Mia. */
export function isPartOfPerson(nounPhrase: TreeNode): boolean {
  return isAmong(PARTS, nounPhrase) && phrasesWith(nounPhrase, 'of').some(isPerson);
}

/** Whether the object is a part of a person whom the sentence names, or who is said to have it. */
export function isOnPartOfPerson(deed: Deed): boolean {
  if (!isAmong(PARTS, deed.object)) return false;
  return (deed.isByPerson && deed.verb.lemma === 'have') || targetsOf(deed, 'of', 'off').some(isPerson);
}
