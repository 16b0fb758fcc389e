/** The one table of what each level unlocks. */
import type { Level } from '@/grammar/entries';

export type Structure =
  | 'article'
  | 'noun'
  | 'pronoun'
  | 'present'
  | 'adjective'
  | 'object'
  | 'past'
  | 'future'
  | 'nounPhrasePP'
  | 'verbPhrasePP'
  | 'adverb'
  | 'progressive';

type LevelPlan = {
  title: string;
  adds: Structure[];
  /** With more scored words than this, eight perfect sentences in ten would be out of a child's reach. */
  mostScored: number;
  /** In the notation of `notation.ts`. */
  example: string;
};

export const LEVELS: Level[] = [1, 2, 3, 4];
export const TOP_LEVEL: Level = 4;
export const LIMITS = { adjectives: 2, prepositionalPhrases: 2, words: 30, leastScored: 3 } as const;

export const LEVEL_TABLE: Record<Level, LevelPlan> = {
  1: {
    title: 'Sprout',
    adds: ['article', 'noun', 'pronoun', 'present'],
    mostScored: 3,
    example: 'present (S (NP Det:the N:dog) (VP V:run))',
  },
  2: {
    title: 'Sapling',
    adds: ['adjective', 'object', 'past', 'future'],
    mostScored: 6,
    example: 'past (S (NP Det:the Adj:big N:cat) (VP V:see (NP Det:a N:bird)))',
  },
  3: {
    title: 'Blossom',
    adds: ['nounPhrasePP', 'verbPhrasePP'],
    mostScored: 8,
    example: 'past (S (NP N:bird+pl (PP P:in (NP Det:the N:tree))) (VP V:sing (PP P:to (NP Pron:we))))',
  },
  4: {
    title: 'Treetop',
    adds: ['adverb', 'progressive'],
    mostScored: 9,
    example: 'present+ing (S (NP Det:the N:mouse+pl) (VP V:hide Adv:quietly))',
  },
};

export function levelThatAdds(structure: Structure): Level {
  return LEVELS.find((level) => LEVEL_TABLE[level].adds.includes(structure))!;
}

export function allows(level: Level, structure: Structure): boolean {
  return levelThatAdds(structure) <= level;
}

export function nextLevel(level: Level): Level | undefined {
  return LEVELS.find((other) => other > level);
}
