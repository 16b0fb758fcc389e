/** How the drawer finds a word: by its theme or by its first letters. */
import type { Category, Entry, Level } from '@/grammar/entries';
import { spellingsOf, THEMES, wordsAt, type Theme } from '@/grammar/lexicon';
import { searchable } from '@/grammar/searchable';

export function themesAt(category: Category, level: Level): Theme[] {
  return THEMES.filter((theme) => theme.category === category)
    .map((theme) => ({ ...theme, words: theme.words.filter(({ minLevel }) => minLevel <= level) }))
    .filter(({ words }) => words.length > 0);
}

/** Any form finds its word ("mice", "ran", "an"). Exact matches come first, then the easier words. */
export function searchWords(typed: string, categories: Category[], level: Level): Entry[] {
  // No word holds a space, so "rain bow" can only mean rainbow.
  const query = searchable(typed).replace(/\s/g, '');
  if (query === '') return [];
  const exact: Entry[] = [];
  const started: Entry[] = [];
  for (const word of categories.flatMap((category): Entry[] => wordsAt(category, level))) {
    const spellings = spellingsOf(word).map((spelling) => spelling.toLowerCase());
    if (spellings.includes(query)) exact.push(word);
    else if (spellings.some((spelling) => spelling.startsWith(query))) started.push(word);
  }
  const easiestFirst = (a: Entry, b: Entry): number => a.minLevel - b.minLevel || a.lemma.length - b.lemma.length;
  const lemmaFirst = (a: Entry, b: Entry): number => Number(b.lemma === query) - Number(a.lemma === query);
  return [...exact.sort(lemmaFirst), ...started.sort(easiestFirst)];
}
