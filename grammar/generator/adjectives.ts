import type { Adjective, AdjectiveOrder, Noun } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { levelWeight, typicality } from '@/grammar/generator/word-choice';
import { wordsAt } from '@/grammar/lexicon';
import { chance, pickWeighted } from '@/grammar/random';
import { selects } from '@/grammar/selection';

const SECOND_ADJECTIVE_SHARE = 0.3;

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

/** One or two adjectives that suit the noun, in order; none where the lexicon has none for it. */
export function pickAdjectives({ level, random, used }: Draft, noun: Noun): Adjective[] {
  const suitable = wordsAt('adjective', level).filter(({ id, nouns }) => !used.has(id) && selects(nouns, noun));
  const pickFrom = (adjectives: Adjective[]): Adjective | undefined =>
    pickWeighted(random, adjectives, (adjective) => levelWeight(adjective, level) * typicality(noun, adjective.nouns));

  const first = pickFrom(suitable);
  if (!first) return [];
  const second = chance(random, SECOND_ADJECTIVE_SHARE) && pickFrom(suitable.filter((next) => mayFollow(first, next)));
  const adjectives = second ? [first, second] : [first];
  for (const { id } of adjectives) used.add(id);
  return adjectives;
}
