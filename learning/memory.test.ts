import { seededRandom } from '@/grammar/seeded-random';
import { masteryOf, needOf, remember, wordToRevisit } from '@/learning/memory';

const after = (topic, marks) =>
  remember(
    {},
    [...marks].map((mark) => ({ topic, isRight: mark === '1' })),
  );

test.each([
  ['1', undefined],
  ['0', '0'],
  ['01', '01'],
  ['0101', '0101'],
  ['011', undefined],
  ['0110', '0'],
])('a word answered "%s" is kept as %s', (marks, kept) => {
  expect(after('word:noun-dog', marks)['word:noun-dog']).toBe(kept);
});

test.each([
  ['', 0, 1],
  ['111', 0.3, 1],
  ['10', 0.1, 3],
  ['0000', 0, 5],
  ['000001111111111', 1, 1],
])('a skill answered "%s" has mastery %d and need %d', (marks, mastery, need) => {
  const memory = after('skill:verb', marks);
  expect([masteryOf(memory, 'verb'), needOf(memory, 'skill:verb')]).toEqual([mastery, need]);
});

test('remembering leaves the old memory as it was', () => {
  const memory = { 'skill:noun': '1' };
  expect(remember(memory, [{ topic: 'skill:noun', isRight: false }])).toEqual({ 'skill:noun': '10' });
  expect(memory).toEqual({ 'skill:noun': '1' });
});

test('about two turns in five revisit a missed word', () => {
  const random = seededRandom(1);
  const turns = Array.from({ length: 1000 }, () => wordToRevisit({ 'word:noun-dog': '0', 'skill:noun': '0' }, random));
  expect(new Set(turns)).toEqual(new Set(['noun-dog', undefined]));
  expect(turns.filter(Boolean).length / 1000).toBeCloseTo(0.4, 1);
});
