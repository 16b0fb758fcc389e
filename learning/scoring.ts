import type { TaggedWord } from '@/grammar/tagging';
import type { Answer, Outcome, Tags } from '@/types/challenge';

export type Score = { answers: Answer[]; correctCount: number; scoredCount: number; firstTryCorrect: boolean };

export function isFullyTagged(tokens: TaggedWord[], tags: Tags): boolean {
  return tokens.every(({ scored }, index) => !scored || tags[index] !== null);
}

/** The places of the scored words whose tag is wrong. */
export function missedIndexes({ tokens, tags }: Outcome): number[] {
  return tokens.flatMap(({ scored, category }, index) => (scored && tags[index] !== category ? [index] : []));
}

export function isPerfect(outcome: Outcome): boolean {
  return missedIndexes(outcome).length === 0;
}

export function scoreOf(outcome: Outcome): Score {
  const answers = outcome.tags.flatMap((tag, tokenIndex) => (tag ? [{ tokenIndex, tag }] : []));
  const scoredCount = outcome.tokens.filter(({ scored }) => scored).length;
  const missed = missedIndexes(outcome).length;
  return { answers, correctCount: scoredCount - missed, scoredCount, firstTryCorrect: missed === 0 };
}

export function textOf(tokens: TaggedWord[]): string {
  return `${tokens.map(({ text }) => text).join(' ')}.`;
}
