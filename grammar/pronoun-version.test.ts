import { wordsAt } from '@/grammar/lexicon';
import { readNotation } from '@/grammar/notation';
import { pronounVersion } from '@/grammar/pronoun-version';
import { isA } from '@/grammar/selection';
import { wordSentence } from '@/grammar/wording';

const swapped = (noun) =>
  wordSentence(pronounVersion(readNotation(`present (S (NP Det:the N:${noun}) (VP V:run))`))).text;

test.each([
  ['king', 'He runs.'],
  ['queen', 'She runs.'],
  ['dog', 'It runs.'],
  ['girl+pl', 'They run.'],
])('the %s: %s', (noun, text) => expect(swapped(noun)).toBe(text));

test('jobs are "she" about as often as "he"', () => {
  const jobs = wordsAt('noun', 4).filter((noun) => isA(noun, 'WORKER') && !noun.pronouns);
  const share = jobs.filter(({ lemma }) => swapped(lemma) === 'She runs.').length / jobs.length;
  expect(share).toBeGreaterThan(0.35);
  expect(share).toBeLessThan(0.65);
});
