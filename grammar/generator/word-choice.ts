import type { Adverb, Entry, EntryOf, Level, Noun, Selection } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { TOP_LEVEL } from '@/grammar/levels';
import { findWordIn, wordId, wordsAt } from '@/grammar/lexicon';
import { pickWeighted } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

/** By how many levels a word lies below the sentence, so that each level reads harder than the last. */
const WEIGHT_BY_LEVELS_BELOW = [5, 2.2, 1, 0.55];
/** A word that a selection names outright is its most typical member. */
const NAMED_WEIGHT = 4;
/** Grown-ups far outnumber children in the lexicon, and would otherwise fill the sentences. */
const GROWN_UP_WEIGHT = 0.35;
/** Where anybody would do, a job is beside the point: "The vet pushed the door". Level 1 needs them for variety. */
const STRANGER_WEIGHT = 0.07;
const NAME_WEIGHT = 1.5;

const members = new Map<string, (Noun | Adverb)[]>();
const pools = new Map<Selection, Partial<Record<Level, (Noun | Adverb)[]>>>();

/** The word or the class that one term of a selection names. */
function wordsNamed(category: 'noun' | 'adverb', term: string): (Noun | Adverb)[] {
  const id = wordId(category, term);
  const word = findWordIn(category, id);
  if (word) return [word];
  const words = members.get(id) ?? wordsAt(category, TOP_LEVEL).filter((each) => isA(each, term));
  members.set(id, words);
  return words;
}

/** A selection's words at a level, worked out on first use so that the app starts with no tables to build. */
export function wordsIn<C extends 'noun' | 'adverb'>(category: C, selection: Selection, level: Level): EntryOf<C>[] {
  const byLevel = pools.get(selection) ?? {};
  if (!byLevel[level]) {
    const named = selection.filter((term) => term[0] !== '-').flatMap((term) => wordsNamed(category, term));
    byLevel[level] = [...new Set(named)].filter((word) => word.minLevel <= level && selects(selection, word));
    pools.set(selection, byLevel);
  }
  return byLevel[level] as EntryOf<C>[];
}

export function levelWeight(word: Entry, level: Level): number {
  return WEIGHT_BY_LEVELS_BELOW[level - word.minLevel];
}

/** How well a word stands for a selection that holds it. */
export function typicality(word: Noun | Adverb, selection: Selection): number {
  return selection.includes(word.lemma) ? NAMED_WEIGHT : 1;
}

function nounWeight(noun: Noun, selection: Selection, level: Level): number {
  const isNamed = selection.includes(noun.lemma);
  if (level > 1 && isA(noun, 'PERSON') && !isNamed) {
    if (noun.kind === 'proper' || noun.usedAsName) return NAME_WEIGHT;
    return isA(noun, 'CHILD') ? 1 : STRANGER_WEIGHT;
  }
  const isGrownUp = isA(noun, 'HUMAN') && !isA(noun, 'CHILD');
  return levelWeight(noun, level) * typicality(noun, selection) * (isGrownUp ? GROWN_UP_WEIGHT : 1);
}

/** A noun of the selection that the sentence does not hold yet: the wished one if it fits. */
export function pickNoun(draft: Draft, selection: Selection, suits: (noun: Noun) => boolean): Noun | undefined {
  const { random, level, used, wishedNoun } = draft;
  const nouns = wordsIn('noun', selection, level).filter(
    (noun) => !used.has(noun.id) && isUsable(noun, selection) && suits(noun),
  );
  // Level 1 must give an article, and nobody says "the grandpa".
  const natural = level === 1 ? nouns.filter(({ usedAsName }) => !usedAsName) : nouns;
  const noun: Noun | undefined =
    nouns.find(({ id }) => id === wishedNoun) ??
    pickWeighted(random, natural, (each) => nounWeight(each, selection, level));
  if (noun) used.add(noun.id);
  return noun;
}

function isUsable(noun: Noun, selection: Selection): boolean {
  // The generator gives every mass noun "the", which a bare one cannot take.
  return !isA(noun, 'BARE') && (!isA(noun, 'PARTICULAR') || selection.includes(noun.lemma));
}
