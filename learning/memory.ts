/**
 * What a student has lately got right and wrong. It counts answers, not days: a turn on a shared tablet
 * is short and irregular, and its clock cannot be trusted.
 */
import type { Category } from '@/grammar/entries';
import { chance, pick, type Random } from '@/grammar/random';

export const SKILLS = ['noun', 'verb', 'article', 'pronoun'] as const satisfies Category[];

export type Skill = (typeof SKILLS)[number];
export type Topic = `skill:${Skill}` | `drill:${string}` | `word:${string}`;
export type Observation = { topic: Topic; isRight: boolean };

/** For each topic, its last answers, oldest first: "1" for right and "0" for wrong. */
export type Memory = Partial<Record<Topic, string>>;

const SPAN = 10;
const RIGHT_RUN_TO_CLEAR_A_WORD = '11';
const SHARE_OF_MISSED_WORDS = 0.4;
const MISS_WEIGHT = 4;

export function isSkill(category: Category): category is Skill {
  return (SKILLS as readonly Category[]).includes(category);
}

/** A word is remembered only from a miss until it has been right twice running, so the memory stays small. */
export function remember(memory: Memory, observations: Observation[]): Memory {
  const next = { ...memory };
  for (const { topic, isRight } of observations) {
    const answers = `${next[topic] ?? ''}${isRight ? 1 : 0}`.slice(-SPAN);
    const isCleared = topic.startsWith('word:') && (answers === '1' || answers.endsWith(RIGHT_RUN_TO_CLEAR_A_WORD));
    if (isCleared) delete next[topic];
    else next[topic] = answers;
  }
  return next;
}

/** From 0 to 1: the right answers among the last ten, so a skill with few answers is not yet mastered. */
export function masteryOf(memory: Memory, skill: Skill): number {
  return (memory[`skill:${skill}`] ?? '').replaceAll('0', '').length / SPAN;
}

/** How strongly a topic asks to come back: 1 with no recent miss, up to 5 with nothing but misses. */
export function needOf(memory: Memory, topic: Topic): number {
  const answers = memory[topic];
  return answers ? 1 + (MISS_WEIGHT * answers.replaceAll('1', '').length) / answers.length : 1;
}

/** Now and then, the id of a word that the student has missed. */
export function wordToRevisit(memory: Memory, random: Random): string | undefined {
  const missed = Object.keys(memory).filter((topic) => topic.startsWith('word:'));
  if (missed.length === 0 || !chance(random, SHARE_OF_MISSED_WORDS)) return undefined;
  return pick(random, missed).slice('word:'.length);
}
