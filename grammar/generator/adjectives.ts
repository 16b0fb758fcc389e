import type { Adjective, AdjectiveOrder, Noun, Verb } from '@/grammar/entries';
import type { Draft, Role } from '@/grammar/generator/draft';
import { deedsOf, isIn } from '@/grammar/generator/sense';
import { levelWeight, typicality } from '@/grammar/generator/word-choice';
import { wordsAt } from '@/grammar/lexicon';
import { chance, pickWeighted } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

const SECOND_ADJECTIVE_SHARE = 0.5;
/** A trait that explains the deed makes the liveliest sentence. */
const MOTIVE_WEIGHT = 5;
const LOOKS: AdjectiveOrder[] = ['size', 'color', 'age'];

/** Far narrower than the order of adjectives allows: these pairs cannot contradict, and need no comma. */
const MAY_FOLLOW: Partial<Record<AdjectiveOrder, string[]>> = {
  opinion: ['little', 'old', 'young'],
  size: ['color', 'material'],
  condition: ['color', 'material'],
  age: ['color', 'material'],
  shape: ['color', 'material'],
};

function mayFollow(first: Adjective, second: Adjective): boolean {
  // Before another adjective, "pretty" reads as an adverb.
  if (first.lemma === 'pretty') return false;
  return MAY_FOLLOW[first.order]?.some((name) => name === second.order || name === second.lemma) ?? false;
}

/** An adjective must explain the deed, or tell apart something that is seen, chosen or made. */
function hasAPoint(adjective: Adjective, noun: Noun, role: Role, draft: Draft): boolean {
  // One ornament is enough: "The hungry boys munched the crunchy crackers happily".
  if (draft.plan.wants.has('adverb')) return false;
  // A plan needs no portrait of its maker: "The sleepy boy will rest".
  if (role === 'subject') return draft.plan.tense !== 'future' && suitsSubject(adjective, noun, draft);
  if (role === 'object') return suitsObject(adjective, noun, draft);
  // "Hiked up the steep hill", but not "knocked at the wooden door" or "wiped it with a dirty towel".
  return role.on === 'verb' && !draft.use.objects && invitesDeed(adjective, draft.verb);
}

function suitsSubject(adjective: Adjective, noun: Noun, { verb, use }: Draft): boolean {
  // What a thing is like has nothing to do with what it does: "The green vans honked".
  if (!isA(noun, 'LIVING')) return false;
  const deeds = deedsOf(adjective);
  if (deeds) return deeds.includes(verb.lemma);
  if (isA(noun, 'HUMAN')) {
    const suitsTheYoung = isIn('plain', verb) || !use.subjects.includes('PERSON');
    return adjective.lemma === 'little' && suitsTheYoung && !isIn('involuntary', verb);
  }
  // With an object to think of, a color is beside the point: "The brown goat wanted an apple".
  return use.objects ? adjective.order === 'size' : LOOKS.includes(adjective.order);
}

function suitsObject(adjective: Adjective, noun: Noun, { verb, plan }: Draft): boolean {
  if (isA(noun, 'HUMAN')) return false;
  // Only what is still to be made or bought is described ahead: "will knit a red hat", not "will brush the soft kitten".
  if (plan.tense === 'future' && (!isIn('bringsNew', verb) || noun.kind === 'mass')) return false;
  if (deedsOf(adjective)) return invitesDeed(adjective, verb);
  // "The" leaves a mass noun nothing to be told apart from: "munched the green grass".
  if (noun.kind === 'mass') return false;

  // Size is no reason for liking: "loved the small pond".
  if (isIn('appraising', verb)) return adjective.order !== 'size' || !isIn('attitude', verb);
  return isIn('showy', verb) && ['color', 'material'].includes(adjective.order);
}

/** A trait explains its owner's deed, not somebody else's: "pulled the strong rope". */
function invitesDeed(adjective: Adjective, verb: Verb): boolean {
  const isTrait = adjective.order === 'opinion' && adjective.lemma !== 'extra';
  return !isTrait && (deedsOf(adjective)?.includes(verb.lemma) ?? false);
}

/** One or two adjectives that suit the noun, in order; none where the lexicon has none for it. */
export function pickAdjectives(draft: Draft, noun: Noun, role: Role): Adjective[] {
  const { level, random, used } = draft;
  const suitable = wordsAt('adjective', level).filter(
    (adjective) => !used.has(adjective.id) && selects(adjective.nouns, noun) && hasAPoint(adjective, noun, role, draft),
  );
  const weightOf = (adjective: Adjective): number =>
    levelWeight(adjective, level) *
    typicality(noun, adjective.nouns) *
    (isA(noun, 'LIVING') && deedsOf(adjective) ? MOTIVE_WEIGHT : 1);
  const pickFrom = (adjectives: Adjective[]): Adjective | undefined => pickWeighted(random, adjectives, weightOf);

  const first = pickFrom(suitable);
  if (!first) return [];
  const second = chance(random, SECOND_ADJECTIVE_SHARE) && pickFrom(suitable.filter((next) => mayFollow(first, next)));
  const adjectives = second ? [first, second] : [first];
  for (const { id } of adjectives) used.add(id);
  return adjectives;
}
