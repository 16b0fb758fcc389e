import * as fc from 'fast-check';

import { LEVELS } from '@/grammar/levels';
import { ALL_WORDS, CATEGORIES, spellingsOf } from '@/grammar/lexicon';
import { searchWords, themesAt } from '@/grammar/word-finding';

const found = (typed, level = 4) => searchWords(typed, CATEGORIES, level).map(({ id }) => id);

test.each(LEVELS)('the themes of Level %i hold each of its words once, and no later word', (level) => {
  const inThemes = CATEGORIES.flatMap((category) => themesAt(category, level).flatMap(({ words }) => words));
  const ids = (words) => words.map(({ id }) => id).sort();
  expect(ids(inThemes)).toEqual(ids(ALL_WORDS.filter(({ minLevel }) => minLevel <= level)));
});

test('any form of a word finds it from its level on, whatever the case, spaces and accents', () => {
  const disguises = [(c) => c, (c) => c.toUpperCase(), (c) => ` ${c} `, (c) => `${c}\u0301`.normalize('NFC')];
  const disguise = fc.array(fc.constantFrom(...disguises), { minLength: 1 });
  const property = fc.property(
    fc.constantFrom(...ALL_WORDS),
    fc.nat(),
    disguise,
    fc.constantFrom(...LEVELS),
    (word, form, changes, level) => {
      const spellings = spellingsOf(word);
      const spelling = spellings[form % spellings.length];
      const typed = [...spelling].map((letter, place) => changes[place % changes.length](letter)).join('');
      const results = found(typed, level);
      expect(results).toEqual(found(spelling, level));
      expect(results.includes(word.id)).toBe(word.minLevel <= level);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['mice', 'noun-mouse'],
  ['ran', 'verb-run'],
  ['an', 'article-a'],
  ['i', 'pronoun-I'],
  ['cat', 'noun-cat'],
  ['Rain bow ', 'noun-rainbow'],
  ['elepha', 'noun-elephant'],
])('"%s" finds %s first', (typed, id) => {
  expect(found(typed)[0]).toBe(id);
});

test.each(['', '   ', '.*', '🐶', 'zzz'])('"%s" finds nothing', (typed) => {
  expect(found(typed)).toEqual([]);
});
