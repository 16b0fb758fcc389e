import { cleanName, isSameName, nameProblem } from '@/learning/student-name';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  "O'Neil",
  'José',
  '李明',
  'محمد',
  'علی\u200cرضا',
  'Mary Ann',
  'J',
  FAMILY,
  'a'.repeat(20),
  FAMILY.repeat(20),
])('"%s" is a name, and is kept as typed', (name) => {
  expect([nameProblem(name), cleanName(name)]).toEqual([undefined, name]);
});

test.each([
  ['  Mary \t Ann\n', 'Mary Ann'],
  ['Jose\u0301', 'José'],
  ['\u202eSam\u200b', 'Sam'],
  [`${'a'.repeat(20)}\u200b `, 'a'.repeat(20)],
])('%j is stored as "%s"', (typed, name) => {
  expect([nameProblem(typed), cleanName(typed)]).toEqual([undefined, name]);
});

test.each(['a'.repeat(21), '李'.repeat(21), FAMILY.repeat(21), `a${'\u0301'.repeat(500)}`])(
  'case %# is too long',
  (name) => {
    expect(nameProblem(name)).toMatch(/too long/);
  },
);

test.each([
  '',
  '   ',
  '\u200b',
  '\u200d\u200c',
  '\u3164',
  '\u2800',
  '\u202e',
  '\u061c',
  '\u0301',
  '\u0085',
  '\ufe0f',
  '\u{e0041}',
])('case %# shows nothing, so it is no name', (name) => {
  expect(nameProblem(name)).toBe('Type a name first.');
});

test.each([
  ['Sam', ' sam ', true],
  ['José', 'Jose', true],
  ["O'Neil", 'O’Neil', true],
  ['Sam', 'Sam B', false],
  ['李明', '李朋', false],
])('"%s" and "%s" are the same name: %s', (a, b, isSame) => {
  expect(isSameName(a, b)).toBe(isSame);
});
