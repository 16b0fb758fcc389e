import type { Level, Verb, VerbUse } from '@/grammar/entries';
import type { Plan } from '@/grammar/generator/plan';
import type { Random } from '@/grammar/random';

/** What every step of one try at a sentence shares. */
export type Draft = {
  level: Level;
  random: Random;
  plan: Plan;
  verb: Verb;
  use: VerbUse;
  /** The id of a noun to use wherever it first fits. */
  wishedNoun?: string;
  /** The ids of the words so far, so that none comes twice. */
  used: Set<string>;
};

/** Where a noun phrase stands: as the subject, as the object, or after this preposition. */
export type Role = 'subject' | 'object' | { after: string; on: 'noun' | 'verb' };
