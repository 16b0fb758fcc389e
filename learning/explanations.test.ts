import { readNotation } from '@/grammar/notation';
import { taggedWords } from '@/grammar/tagging';
import { TAGS } from '@/grammar/tags';
import { wordSentence } from '@/grammar/wording';
import { explainChanges, explainForm, explainWord, hintFor, splitAtChange } from '@/learning/explanations';

const tokensOf = (subject, predicate, tense = 'present') =>
  wordSentence(readNotation(`${tense} (S (NP ${subject}) (VP ${predicate}))`)).tokens;

test.each([
  ['Det:the N:dog', 'V:run', 2, 'One dog, so “run” gets an s.'],
  ['Det:a N:owl', 'V:fly', 0, 'Owl starts with a vowel sound, so “a” becomes “an”.'],
  ['Det:the N:mouse+pl', 'V:run', 1, 'More than one mouse is mice.'],
  ['Det:a N:unicorn', 'V:run', 0, 'Unicorn has no vowel sound first, so we say “a”.'],
  ['Det:a Adj:old N:dog', 'V:run', 0, 'Old starts with a vowel sound, so “a” becomes “an”.'],
  ['N:sheep+pl', 'V:run', 0, 'More than one sheep is still sheep.'],
  ['N:dog+pl', 'V:run', 1, 'Many dogs, so “run” needs no s.'],
  ['N:snake+pl', 'V:hiss', 1, 'Many snakes, so “hiss” stays the same.'],
  ['Det:a N:baby', 'V:cry', 2, 'One baby, so “cry” becomes “cries”.'],
  ['N:Pip', 'V:go', 1, 'Pip is just one, so “go” becomes “goes”.'],
  ['N:mom', 'V:run', 1, 'Mom is just one, so “run” gets an s.'],
  ['N:water', 'V:drip', 1, 'With “water”, “drip” gets an s.'],
  ['N:cake', 'V:bake', 1, 'With “cake”, “bake” gets an s.'],
  ['Pron:I', 'V:run', 1, 'With “I”, “run” needs no s.'],
  ['Pron:she', 'V:see (NP Pron:I)', 2, 'As an object, “I” becomes “me”.'],
  ['Pron:I', 'V:see (NP Pron:I)', 2, 'It is the same person again, so we say “myself”.'],
  ['Pron:I', 'V:see (NP Pron:it)', 2, undefined],
])('%s %s: word %i is explained', (subject, predicate, index, line) => {
  expect(explainForm(tokensOf(subject, predicate)[index])).toBe(line);
});

test.each([
  ['past', 'V:go', 'In the past, “go” becomes “went”.'],
  ['past', 'V:cut', 'In the past, “cut” stays the same.'],
  ['future', 'V:go', 'It has not happened yet, so “will” helps “go”.'],
  ['present+ing', 'V:run', 'It keeps going, so “run” becomes “running”.'],
])('a change to %s is explained once', (tense, verb, line) => {
  expect(explainChanges(tokensOf('Pron:we', verb), tokensOf('Pron:we', verb, tense))).toEqual([line]);
});

test.each([
  ['dog', 'run', ['More than one dog is dogs.', 'Many dogs, so “run” needs no s.']],
  ['elephant', 'splash', ['Many elephants, so “splash” needs no s.']],
  ['butterfly', 'fly', ['More than one butterfly is butterflies.']],
])('making the %s plural gets both remarks if they fit, or else the more useful', (noun, verb, lines) => {
  const [one, many] = [noun, `${noun}+pl`].map((form) => tokensOf(`Det:the N:${form}`, `V:${verb}`));
  expect(explainChanges(one, many)).toEqual(lines);
  expect(explainChanges(many, many)).toEqual([]);
});

test('only the changed letters light up', () => {
  expect(tokensOf('Det:a N:owl', 'V:fly').map(splitAtChange)).toEqual([
    ['A', 'n'],
    ['owl', ''],
    ['fl', 'ies'],
  ]);
  expect(tokensOf('N:dog+pl', 'V:run', 'future').map(splitAtChange)).toEqual([
    ['Dog', 's'],
    ['', 'will'],
    ['run', ''],
  ]);
});

test('a word that changes inside lights up whole', () => {
  expect(tokensOf('N:mouse+pl', 'V:run', 'past').map(splitAtChange)).toEqual([
    ['', 'Mice'],
    ['', 'ran'],
  ]);
  expect(tokensOf('N:child+pl', 'V:cry', 'past').map(splitAtChange)).toEqual([
    ['Child', 'ren'],
    ['cr', 'ied'],
  ]);
});

test('each word of a sentence is explained, and helping verbs as such', () => {
  const words = taggedWords(readNotation('future+ing (S (NP Det:a N:dog) (VP V:run))'));
  expect(words.map((_, index) => explainWord(words, index))).toEqual([
    '“A” is an article. It points to a noun.',
    '“dog” is a noun. It names who or what.',
    '“will” is a helping verb. It helps “running”.',
    '“be” is a helping verb. It helps “running”.',
    '“running” is a verb. It tells what happens.',
  ]);
});

test.each(TAGS)('the hint for a wrong "%s" names that tag and no other', (wrongTag) => {
  const hint = hintFor('word', wrongTag).toLowerCase();
  expect(TAGS.filter((tag) => hint.includes(tag))).toEqual([wrongTag]);
});
