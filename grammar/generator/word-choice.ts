import type { Adverb, Entry, EntryOf, Level, Noun, Selection } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { findWordIn, wordsAt } from '@/grammar/lexicon';
import { pickWeighted } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

/** By how many levels a word lies below the sentence, so that each level reads harder than the last. */
const WEIGHT_BY_LEVELS_BELOW = [4, 1.5, 1, 1];
/** A word that a selection names outright is its most typical member. */
const NAMED_WEIGHT = 4;
/** People suit nearly every verb, and would otherwise crowd out the animals and things. */
const PEOPLE_WEIGHT = 0.4;
/** A child or a plain person suits an everyday deed better than a pharmacist or a duke does. */
const CHILD_WEIGHT = 1.2;

const pools = new Map<Selection, Partial<Record<Level, (Noun | Adverb)[]>>>();

/** A selection's words at a level, worked out on first use so that the app starts with no tables to build. */
export function wordsIn<C extends 'noun' | 'adverb'>(category: C, selection: Selection, level: Level): EntryOf<C>[] {
  const byLevel = pools.get(selection) ?? {};
  pools.set(selection, byLevel);
  byLevel[level] ??= wordsAt<'noun' | 'adverb'>(category, level).filter((word) => selects(selection, word));
  return byLevel[level] as EntryOf<C>[];
}

export function levelWeight(word: Entry, level: Level): number {
  return WEIGHT_BY_LEVELS_BELOW[level - word.minLevel];
}

export function pickWord<W extends Entry>({ random, level }: Draft, words: W[]): W | undefined {
  return pickWeighted(random, words, (word) => levelWeight(word, level));
}

export function wishedNounIn({ wishedNoun, used, level }: Draft, selection: Selection): Noun | undefined {
  const noun = findWordIn('noun', wishedNoun);
  return noun && noun.minLevel <= level && !used.has(noun.id) && selects(selection, noun) ? noun : undefined;
}

export function pickNoun(
  draft: Draft,
  selection: Selection,
  suits: (noun: Noun) => boolean = () => true,
): Noun | undefined {
  const { random, level, used } = draft;
  const wished = wishedNounIn(draft, selection);
  const nouns = wished ? [wished] : wordsIn('noun', selection, level);
  const noun: Noun | undefined = pickWeighted(
    random,
    nouns.filter((candidate) => !used.has(candidate.id) && suits(candidate)),
    (candidate) => levelWeight(candidate, level) * typicality(candidate, selection),
  );
  if (noun) used.add(noun.id);
  return noun;
}

function typicality(noun: Noun, selection: Selection): number {
  if (selection.includes(noun.lemma)) return NAMED_WEIGHT;
  if (isA(noun, 'CHILD')) return CHILD_WEIGHT;
  return isA(noun, 'HUMAN') ? PEOPLE_WEIGHT : 1;
}
