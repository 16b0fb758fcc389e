/** Sentences that make a person the joke. Each rule gives the phrase or the word at fault. */
import { adjectivesOf, nounOf, phrasesWith } from '@/grammar/phrases';
import {
  hasABody,
  isAmong,
  isOnPartOfPerson,
  isPartOfPerson,
  isPerson,
  isSelf,
  targetsOf,
  words,
  type Deed,
} from '@/grammar/rules/deed';
import type { TreeNode } from '@/grammar/tree';

export const FILTH = words('toilet potty diaper trash garbage flea');
const VERBS_OF_LIVING_IN_FILTH = words('eat drink lick chew taste kiss marry wear have live sleep belong bathe swim');
const FILTH_BY_VERB: Partial<Record<string, string[]>> = { have: ['flea'], belong: [...FILTH, 'zoo', 'cage'] };

/** Likening a person to an animal for these is praise: She climbs like a monkey. */
const VERBS_OF_SKILL = words('climb swing gallop hop roar slither');
/** Harmless in themselves, but a taunt after "like": He throws like a girl. */
const BELITTLING = words('girl boy baby witch');
const SWEET_SMELLS = words('FLOWER FRUIT SWEET BAKED soap shampoo sunscreen cinnamon');
/** The preposition with which a verb likens one thing to another, besides "like". */
const LIKENING_PREPOSITIONS: Partial<Record<string, string>> = { remind: 'of', compare: 'to', see: 'as', know: 'as' };

const SLURS_ON_A_BODY = words('bad awful terrible yucky smelly stinky rotten slimy');
/** "A bad cough" and "a bad knee" tell of an ailment. */
const MOCKED_PARTS = words('face hair beard breath brain mouth smile voice smell');
const MOCKED_SIZES: Partial<Record<string, string[]>> = {
  belly: words('big large'),
  tummy: words('big large'),
  brain: words('tiny small little miniature'),
};

function likeness(deed: Deed): TreeNode | undefined {
  const { subject, verb, object } = deed;
  const { lemma } = verb;
  const others = targetsOf(deed, 'like', LIKENING_PREPOSITIONS[lemma] ?? 'like');
  if (object && lemma === 'resemble') others.push(object);
  // Ben has the face of a pig.
  if (lemma === 'have' && isOnPartOfPerson(deed)) others.push(...targetsOf(deed, 'of'));
  if (others.length === 0 || VERBS_OF_SKILL.includes(lemma)) return undefined;
  // "I want a pet like a dog" likens the pet.
  if (lemma !== 'resemble' && isAmong(['ANIMAL'], object)) return undefined;

  const likened = object && ['compare', 'see', 'know'].includes(lemma) ? object : subject;
  if (isPerson(likened) || isPartOfPerson(likened)) {
    const belittles = !['sleep', 'dress'].includes(lemma);
    return others.find((other) => isAmong(['TAUNT'], other) || (belittles && isAmong(BELITTLING, other)));
  }
  const isTurnedAround = ['look', 'smell', 'resemble', 'remind'].includes(lemma) && isAmong(['TAUNT'], likened);
  return isTurnedAround ? others.find(isPerson) : undefined;
}

function smell(deed: Deed): TreeNode | undefined {
  const { subject, verb, object } = deed;
  if (verb.lemma !== 'smell' || object || !(deed.isByPerson || isPartOfPerson(subject))) return undefined;
  const [scent] = targetsOf(deed, 'like', 'of');
  if (!scent) return deed.verbSlot;
  return isAmong(SWEET_SMELLS, scent) && !isSlurred(scent) ? undefined : scent;
}

function filth({ subject, isByPerson, verb, object, phrases }: Deed): TreeNode | undefined {
  if (!isByPerson || !VERBS_OF_LIVING_IN_FILTH.includes(verb.lemma) || isAmong(['BABY'], subject)) return undefined;
  const thing = object ?? phrases.at(0)?.target;
  return isAmong(FILTH_BY_VERB[verb.lemma] ?? FILTH, thing) ? thing : undefined;
}

function isSlurred(nounPhrase: TreeNode): boolean {
  return adjectivesOf(nounPhrase).some(({ lemma }) => SLURS_ON_A_BODY.includes(lemma));
}

/** Whether this phrase is an insult when it names a part of a person. */
export function mocksABody(nounPhrase: TreeNode): boolean {
  const part = nounOf(nounPhrase)?.lemma ?? '';
  if (part === 'bottom' || (MOCKED_PARTS.includes(part) && isSlurred(nounPhrase))) return true;
  const sizes = MOCKED_SIZES[part];
  return sizes !== undefined && adjectivesOf(nounPhrase).some(({ lemma }) => sizes.includes(lemma));
}

function looks({ subject, isByPerson, verb, object, phrases }: Deed): TreeNode | undefined {
  const ownsObject = isByPerson && verb.lemma === 'have' && !isAmong(['BABY', 'STORYFOLK'], subject);
  return [subject, object, ...phrases.map(({ target }) => target)].find(
    (node) => node && mocksABody(node) && ((ownsObject && node === object) || phrasesWith(node, 'of').some(hasABody)),
  );
}

function mockery(deed: Deed): TreeNode | undefined {
  const { verb, object } = deed;
  if (verb.lemma === 'make' && isAmong(['fun'], object)) return targetsOf(deed, 'of').find(isPerson);
  if (verb.lemma !== 'laugh') return undefined;
  const isInOnIt = (target: TreeNode): boolean => isSelf(deed.subject, target) || isAmong(['clown', 'jester'], target);
  return targetsOf(deed, 'at').find((target) => isPerson(target) && !isInOnIt(target));
}

export const TEASING_RULES = [likeness, smell, filth, looks, mockery];
