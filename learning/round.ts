/** A round of Challenge, as plain steps from one state to the next. */
import type { Level } from '@/grammar/entries';
import { generateSentence, type Wish } from '@/grammar/generator/generate';
import { LEVEL_TABLE } from '@/grammar/levels';
import { findWord, wordId } from '@/grammar/lexicon';
import type { Random } from '@/grammar/random';
import { taggedWords, type Tag } from '@/grammar/tagging';
import type { TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { isSkill, wordToRevisit, type Memory, type Observation } from '@/learning/memory';
import { isFullyTagged, isPerfect, missedIndexes, textOf } from '@/learning/scoring';
import type { ChallengeItem, Outcome, Round } from '@/types/challenge';

export const ROUND_LENGTH = 10;

export type Dealer = { profileId: string; level: Level; memory: Memory; random: Random; newId: () => string };

/** Sentences are dealt one at a time, so a student who moves up finishes the round at the new level. */
export function dealSentence({ profileId, level, memory, random, newId }: Dealer, outcomes: Outcome[]): Round {
  const { adds } = LEVEL_TABLE[level];
  // Level 1 has a single shape. Above it, taking the new structures in turn shows each at least twice.
  const structure = level > 1 ? adds[outcomes.length % adds.length] : undefined;
  const seen = new Set(outcomes.map(({ tokens }) => textOf(tokens)));

  let sentence: TreeSentence;
  do {
    const missed = findWord(wordToRevisit(memory, random));
    const wish: Wish = { structure, ...(missed && missed.minLevel <= level && { [missed.category]: missed.id }) };
    sentence = generateSentence(level, random, wish);
  } while (seen.has(wordSentence(sentence).text));

  const item: ChallengeItem = { ...sentence, id: newId(), profileId, level, tokens: taggedWords(sentence) };
  return { item, phase: 'tagging', tags: item.tokens.map(() => null), outcomes };
}

/** From 1. */
export function sentenceNumber({ phase, outcomes }: Round): number {
  return outcomes.length + (phase === 'tagging' ? 1 : 0);
}

export function firstTry(round: Round): Outcome | undefined {
  return round.phase === 'tagging' ? undefined : round.outcomes.at(-1);
}

/** The places of the words that take a tag now. */
export function openIndexes(round: Round): number[] {
  if (round.phase === 'correcting') return missedIndexes(firstTry(round)!);
  return round.phase === 'tagging' ? round.item.tokens.flatMap(({ scored }, index) => (scored ? [index] : [])) : [];
}

/** The open words that the student has not yet answered in this phase. */
export function waitingIndexes(round: Round): number[] {
  return openIndexes(round).filter((index) => round.tags[index] === (firstTry(round)?.tags[index] ?? null));
}

export function withTag(round: Round, index: number, tag: Tag): Round {
  if (!openIndexes(round).includes(index)) return round;
  return { ...round, tags: round.tags.map((other, place) => (place === index ? tag : other)) };
}

export function canCheck(round: Round): boolean {
  if (round.phase === 'tagging') return isFullyTagged(round.item.tokens, round.tags);
  return waitingIndexes(round).length < openIndexes(round).length;
}

/** The first Check fixes the outcome. A correction only leads on to the tree. */
export function checked(round: Round): Round {
  if (round.phase !== 'tagging') return { ...round, phase: 'revealed' };
  const outcome = { tokens: round.item.tokens, tags: round.tags };
  return { ...round, phase: isPerfect(outcome) ? 'revealed' : 'correcting', outcomes: [...round.outcomes, outcome] };
}

export function observationsOf({ item, tags }: Round): Observation[] {
  return wordSentence(item).tokens.flatMap(({ category, lemma, reason }, index): Observation[] => {
    if (!isSkill(category) || !item.tokens[index]?.scored) return [];
    const isRight = tags[index] === category;
    const skill: Observation = { topic: `skill:${category}`, isRight };
    const isOwnWord = category !== 'article' && reason !== 'helper';
    return isOwnWord ? [skill, { topic: `word:${wordId(category, lemma)}`, isRight }] : [skill];
  });
}
