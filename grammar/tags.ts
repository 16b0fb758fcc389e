import type { Category } from '@/grammar/entries';

/** The five tags of Challenge, in the order of its palette. */
export const TAGS = ['article', 'noun', 'verb', 'adjective', 'preposition'] as const satisfies Category[];
