import { loadFlags, localFlags } from '@/services/flags';

const DEFAULTS = { lessons: true, practice: true, imageSharing: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gives the bundled defaults, and leaves no timer behind', async () => {
  expect(await loadFlags(localFlags)).toEqual(DEFAULTS);
  expect(jest.getTimerCount()).toBe(0);
});

it('takes the flags that a source gives, and defaults for the rest', async () => {
  expect(await loadFlags({ read: () => ({ practice: false }) })).toEqual({ ...DEFAULTS, practice: false });
});

it.each<[string, () => any]>([
  ['is slow', () => new Promise((resolve) => setTimeout(resolve, 201, { lessons: false }))],
  ['never answers', () => new Promise(() => {})],
  ['throws', () => JSON.parse('{')],
  ['rejects', () => Promise.reject(new Error('Refused'))],
  ['gives nothing', () => null],
  ['gives nonsense', () => ({ lessons: undefined, practice: 0, other: true })],
])('gives the defaults within 200 ms when the source %s', async (_, read) => {
  const onLoaded = jest.fn();
  void loadFlags({ read }).then(onLoaded);
  await jest.advanceTimersByTimeAsync(200);
  expect(onLoaded.mock.calls).toEqual([[DEFAULTS]]);
});
