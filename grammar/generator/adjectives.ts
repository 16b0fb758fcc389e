import type { Adjective, AdjectiveOrder, Noun } from '@/grammar/entries';
import type { Draft, Role } from '@/grammar/generator/draft';
import { deedsOf, isIn } from '@/grammar/generator/sense';
import { levelWeight, typicality } from '@/grammar/generator/word-choice';
import { wordsAt } from '@/grammar/lexicon';
import { chance, pickWeighted } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

const SECOND_ADJECTIVE_SHARE = 0.3;
/** A trait that explains the deed makes the liveliest sentence. */
const MOTIVE_WEIGHT = 5;

/** Far narrower than the order of adjectives allows: these pairs cannot contradict, and need no comma. */
const MAY_FOLLOW: Partial<Record<AdjectiveOrder, string[]>> = {
  opinion: ['little', 'old', 'young', 'new', 'color', 'material'],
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

/** A trait tells why someone acts. It has no point on a bystander ("raced the thirsty student") or in a mishap. */
function hasAPoint(adjective: Adjective, noun: Noun, role: Role, { verb }: Draft): boolean {
  const deeds = deedsOf(adjective);
  // Neither a topic ("about enormous whales") nor a landmark ("the hens near the squeaky gate") needs describing.
  if (typeof role === 'object' && role.on === 'noun') return false;
  if (!isA(noun, 'LIVING')) {
    // A thing's state is the reason for a deed (mopped the dirty floor), and praise is idle in a chore.
    if (deeds) return deeds.includes(verb.lemma) && role === 'object';
    if (adjective.order === 'color' && role === 'object') return isIn('appraising', verb) || isIn('showy', verb);
    return !['opinion', 'shape'].includes(adjective.order) || role === 'subject' || isIn('appraising', verb);
  }
  if (deeds) return role === 'subject' && deeds.includes(verb.lemma);
  if (role !== 'subject' && adjective.order === 'opinion' && !isIn('appraising', verb)) return false;
  if (!isA(noun, 'PERSON') || (role === 'subject' && isA(noun, 'STORYFOLK'))) return true;
  if (role !== 'subject' || isIn('involuntary', verb)) return false;
  return adjective.order !== 'opinion' || isIn('social', verb);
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
