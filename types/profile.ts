import type { Level } from '@/grammar/entries';

export const AVATARS = [
  'paw',
  'rocket',
  'star',
  'heart',
  'planet',
  'flower',
  'football',
  'musical-notes',
  'fish',
  'ice-cream',
  'balloon',
  'bug',
] as const;

export type Avatar = (typeof AVATARS)[number];
export type PaceMode = 'free' | 'assigned';

export type Profile = {
  id: string;
  displayName: string;
  avatar: Avatar;
  level: Level;
  paceMode: PaceMode;
  createdAt: string;
  /** The student has moved up and has not yet dismissed the Level Up overlay. */
  levelUpPending: boolean;
};
