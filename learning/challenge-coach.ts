/** What Challenge shows and says at each point of a sentence. */
import { TWIG_SAYS } from '@/constants/strings';
import { explainWord, hintFor } from '@/learning/explanations';
import { canCheck, firstTry, waitingIndexes } from '@/learning/round';
import { isPerfect, missedIndexes } from '@/learning/scoring';
import type { Round } from '@/types/challenge';

export type Line = { text: string; mood: 'happy' | 'thinking' | 'cheering' | 'oops' };

/** Whether a word's tag is right, once it has been checked. A tag changed in the correction is not checked yet. */
export function checkedTag(round: Round, index: number): boolean | undefined {
  const first = firstTry(round);
  const { scored, category } = round.item.tokens[index];
  const isUnchecked = round.phase === 'correcting' && round.tags[index] !== first?.tags[index];
  return !first || !scored || isUnchecked ? undefined : round.tags[index] === category;
}

/** After a tag, the next word that waits for one, going round to the start. */
export function nextToTag(round: Round, after: number): number | undefined {
  const waiting = waitingIndexes(round);
  return waiting.find((index) => index > after) ?? waiting[0];
}

export function challengeLine(round: Round, selected: number | undefined): Line {
  const { tokens } = round.item;
  const first = firstTry(round);
  if (!first) return { mood: 'happy', text: canCheck(round) ? TWIG_SAYS.readyToCheck : TWIG_SAYS.tagWords };
  if (round.phase === 'correcting') {
    const wrongTag = selected !== undefined && checkedTag(round, selected) === false && first.tags[selected];
    if (wrongTag) return { mood: 'oops', text: hintFor(tokens[selected].text, wrongTag) };
    return { mood: 'thinking', text: canCheck(round) ? TWIG_SAYS.readyToCheck : TWIG_SAYS.fixWords };
  }
  if (selected !== undefined) return { mood: 'happy', text: explainWord(tokens, selected) };
  if (isPerfect(first)) return { mood: 'cheering', text: TWIG_SAYS.allRight };
  const isMended = isPerfect({ tokens, tags: round.tags });
  return isMended ? { mood: 'cheering', text: TWIG_SAYS.corrected } : { mood: 'happy', text: TWIG_SAYS.showAnswer };
}

/** Level 1 explains every word. Above it, a reason is given for each word that was missed. */
export function indexesToExplain(round: Round): number[] {
  const first = firstTry(round);
  return round.item.level === 1 || !first ? round.item.tokens.map((_, index) => index) : missedIndexes(first);
}
