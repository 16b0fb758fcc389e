import type { Category, Entry, EntryOf, Level } from '@/grammar/entries';
import { LEXICON_FILES } from '@/grammar/lexicon-files';

export type Theme = { category: Category; title: string; picture: string; words: Entry[] };

export const CATEGORIES = Object.keys(LEXICON_FILES) as Category[];

export function wordId(category: Category, lemma: string): string {
  return `${category}-${lemma}`;
}

/** The files are bundled and `lexicon.test.ts` checks every entry, so they are not parsed again here. */
export const THEMES: Theme[] = CATEGORIES.flatMap((category) =>
  LEXICON_FILES[category].map(({ theme, picture, words }) => ({
    category,
    title: theme,
    picture,
    words: words.map((word) => Object.assign(word, { id: wordId(category, word.lemma), category, theme }) as Entry),
  })),
);

export const ALL_WORDS: Entry[] = THEMES.flatMap(({ words }) => words);

const wordsById = new Map<string | null | undefined, Entry>(ALL_WORDS.map((word) => [word.id, word]));
const wordsByCategoryAndLevel = new Map<string, Entry[]>();

export function findWord(id: string | null | undefined): Entry | undefined {
  return wordsById.get(id);
}

export function findWordIn<C extends Category>(category: C, id: string | null | undefined): EntryOf<C> | undefined {
  const word = wordsById.get(id);
  return word?.category === category ? (word as EntryOf<C>) : undefined;
}

/** For a word that the code itself names. */
export function wordFor<C extends Category>(category: C, lemma: string): EntryOf<C> {
  const word = findWordIn(category, wordId(category, lemma));
  if (!word) throw new Error(`The lexicon has no ${category} "${lemma}"`);
  return word;
}

/** A category's words up to a level, in the order of their files. */
export function wordsAt<C extends Category>(category: C, level: Level): EntryOf<C>[] {
  const key = `${category} ${level}`;
  let words = wordsByCategoryAndLevel.get(key);
  if (!words) {
    words = ALL_WORDS.filter((word) => word.category === category && word.minLevel <= level);
    wordsByCategoryAndLevel.set(key, words);
  }
  return words as EntryOf<C>[];
}

/** Every way that a word is spelled in a sentence. */
export function spellingsOf(word: Entry): string[] {
  if (word.id === wordId('article', 'a')) return ['a', 'an'];
  return 'forms' in word ? [word.lemma, ...Object.values(word.forms)] : [word.lemma];
}
