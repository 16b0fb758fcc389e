import type { Category } from '@/grammar/entries';
import { TAGS } from '@/grammar/tags';
import type { TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

export type Tag = (typeof TAGS)[number];
export type TaggedWord = { text: string; category: Category; scored: boolean };

export function isTag(category: Category): category is Tag {
  return (TAGS as readonly Category[]).includes(category);
}

/** A sentence's answer key, which comes from its tree. */
export function taggedWords(sentence: TreeSentence): TaggedWord[] {
  return wordSentence(sentence).tokens.map(({ text, category }) => ({ text, category, scored: isTag(category) }));
}
