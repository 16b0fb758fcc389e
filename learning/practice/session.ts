/** Which practice comes next. */
import { pickWeighted, type Random } from '@/grammar/random';
import { wordSentence } from '@/grammar/wording';
import { isSkill, needOf, SKILLS, wordToRevisit, type Memory, type Observation, type Skill } from '@/learning/memory';
import { agreementItem, articleItem, pronounItem } from '@/learning/practice/form-drills';
import { DRILLS, type Drill, type PracticeItem } from '@/learning/practice/items';
import { orderItem, sortItem, wholeItem } from '@/learning/practice/word-drills';
import { missedIndexes } from '@/learning/scoring';
import type { Outcome } from '@/types/challenge';

export const PRACTICE_LENGTH = 6;

export type PracticePlan = Drill | 'mixed';

export const DRILL_FOR_SKILL: Record<Skill, Drill> = {
  noun: 'sort',
  verb: 'agreement',
  article: 'article',
  pronoun: 'pronoun',
};

const MAKERS = {
  order: orderItem,
  agreement: agreementItem,
  article: articleItem,
  pronoun: pronounItem,
  whole: wholeItem,
};

function drawItem(plan: PracticePlan, memory: Memory, random: Random): PracticeItem {
  const drill = plan === 'mixed' ? pickWeighted(random, DRILLS, (each) => needOf(memory, `drill:${each}`)) : plan;
  const make =
    drill === 'sort'
      ? sortItem(pickWeighted(random, SKILLS, (skill) => needOf(memory, `skill:${skill}`)))
      : MAKERS[drill];
  return make(random, wordToRevisit(memory, random));
}

function question(item: PracticeItem): string {
  return item.drill === 'order' ? wordSentence(item.source).text : item.shown;
}

/** Never a question that is among the `earlier` ones of this practice. */
export function nextPracticeItem(
  plan: PracticePlan,
  memory: Memory,
  random: Random,
  earlier: PracticeItem[] = [],
): PracticeItem {
  const item = drawItem(plan, memory, random);
  return earlier.map(question).includes(question(item)) ? nextPracticeItem(plan, memory, random, earlier) : item;
}

export function practiceObservations({ drill, skill, wordId }: PracticeItem, isRight: boolean): Observation[] {
  const topics: Observation['topic'][] = [`drill:${drill}`, `skill:${skill}`];
  if (wordId) topics.push(`word:${wordId}`);
  return topics.map((topic) => ({ topic, isRight }));
}

/** The practice that fits a round. A round never asks about pronouns, so a round with no miss leads there. */
export function practiceAfter(outcomes: Outcome[]): Drill[] {
  const missed = outcomes.flatMap((outcome) => missedIndexes(outcome).map((index) => outcome.tokens[index].category));
  const skills = missed.filter(isSkill);
  if (skills.length === 0) return ['pronoun'];
  const count = (skill: Skill): number => skills.filter((other) => other === skill).length;
  const weakest = [...skills].sort((a, b) => count(b) - count(a))[0];
  return ['sort', weakest === 'noun' ? 'order' : DRILL_FOR_SKILL[weakest]];
}
