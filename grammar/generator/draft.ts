import type { Level } from '@/grammar/entries';
import type { Plan } from '@/grammar/generator/plan';
import type { Random } from '@/grammar/random';

/** What every step of one try at a sentence shares. */
export type Draft = {
  level: Level;
  random: Random;
  plan: Plan;
  /** The id of a noun to use wherever it first fits. */
  wishedNoun?: string;
  /** The ids of the nouns and adjectives so far, so that none comes twice. */
  used: Set<string>;
};
