import type { Level } from '@/grammar/entries';
import type { TreeSentence } from '@/grammar/tree';
import type { Avatar } from '@/types/profile';

export type SavedSentence = {
  id: string;
  profileId: string;
  /** The tree, tense and progressive; null when they cannot be read, in which case `text` still shows. */
  structure: TreeSentence | null;
  text: string;
  level: Level;
  shared: boolean;
  hidden: boolean;
  createdAt: string;
  updatedAt: string;
};

/** A sentence in a list. `position` orders the list, and asks for the page that follows it. */
export type ListedSentence = SavedSentence & { position: number; authorName: string; authorAvatar: Avatar };

/** Work in Create. `id` is the one that Save gives it, so saving twice stores one sentence. */
export type Draft = { id: string; isEdit: boolean; sentence: TreeSentence };
