import type { Level } from '@/grammar/entries';
import type { Tag, TaggedWord } from '@/grammar/tagging';
import type { TreeSentence } from '@/grammar/tree';

export type ChallengeItem = TreeSentence & { id: string; profileId: string; level: Level; tokens: TaggedWord[] };

export type Answer = { tokenIndex: number; tag: Tag };

export type Attempt = {
  id: string;
  challengeItemId: string;
  profileId: string;
  level: Level;
  answers: Answer[];
  correctCount: number;
  scoredCount: number;
  firstTryCorrect: boolean;
  createdAt: string;
};

/** One tag, or none yet, for each word of a sentence. */
export type Tags = (Tag | null)[];

/** A checked sentence, with the tags of its first Check. */
export type Outcome = { tokens: TaggedWord[]; tags: Tags };

export type RoundPhase = 'tagging' | 'correcting' | 'revealed' | 'summary';

export type Round = {
  item: ChallengeItem;
  phase: RoundPhase;
  tags: Tags;
  /** The current sentence is among these from its first Check on. */
  outcomes: Outcome[];
};
