import { perfectRunNeeded, promotion, standingOf, windowAfter } from '@/learning/levelling';

const windowOf = (marks) => [...marks].map((mark) => mark === '1');
const free = (level) => ({ level, paceMode: 'free' });
const assigned = { level: 1, paceMode: 'assigned' };
const EVERY_WINDOW = Array.from({ length: 2 ** 11 - 1 }, (_, count) => windowOf((count + 1).toString(2).slice(1)));

test.each([
  ['0011111111', 2],
  ['1111111100', 2],
  ['1111111111', 2],
  ['0111111100', undefined],
  ['111111111', undefined],
  ['', undefined],
])('the window "%s" at Level 1 earns %s', (marks, level) => {
  expect(promotion(free(1), windowOf(marks))).toBe(level);
});

test('a student moves one level at a time, never past 4, and never at an assigned pace', () => {
  const perfect = windowOf('1111111111');
  expect([1, 2, 3, 4].map((level) => promotion(free(level), perfect))).toEqual([2, 3, 4, undefined]);
  expect(promotion(assigned, perfect)).toBeUndefined();
});

test('the window is the last ten attempts', () => {
  expect(windowAfter(windowOf('1000000001'), false)).toEqual(windowOf('0000000010'));
});

test.each([
  ['', 10],
  ['11111111', 2],
  ['1111111000', 8],
  ['0001111111', 1],
  ['1111111111', 1],
])('after "%s", %i perfect sentences in a row earn the level', (marks, needed) => {
  expect(perfectRunNeeded(windowOf(marks))).toBe(needed);
});

test('the bar is never full while the level is still to be earned, and a right answer never lowers it', () => {
  const fraction = (window) => standingOf(free(1), window).fraction;
  expect(
    EVERY_WINDOW.filter((window) => fraction(window) >= 1 || fraction(windowAfter(window, true)) < fraction(window)),
  ).toEqual([]);
});

test.each([
  [free(1), '', '0 of 8 stars to Level 2'],
  [free(3), '10110', '3 of 8 stars to Level 4'],
  [free(1), '11111111', '2 more sentences to Level 2'],
  [free(1), '111111111', '1 more sentence to Level 2'],
  [free(1), '1111111111', '1 more sentence to Level 2'],
  [free(4), '1111111000', 'Top level! Mastery: 7 of 10'],
  [assigned, '1111111111', 'Your teacher sets your level'],
])('%j with "%s" reads "%s"', (pace, marks, summary) => {
  expect(standingOf(pace, windowOf(marks)).summary).toBe(summary);
});

test.each([
  ['', 'Play Challenge to earn stars.'],
  ['1', 'You got 1 of 1 sentence right on the first try.'],
  ['100', 'You got 1 of 3 sentences right on the first try.'],
])('at Level 4, "%s" is told truly', (marks, nextStep) => {
  expect(standingOf(free(4), windowOf(marks)).nextStep).toBe(nextStep);
});
