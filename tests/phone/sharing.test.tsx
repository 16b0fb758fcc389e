import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NOTICES } from '@/constants/strings';
import { ANDROID_READING_MS, share } from '@/services/sharing/share';
import { saveNew } from '@/tests/support/classroom';
import { PNG } from '@/tests/support/fakes/native-modules';
import { phone } from '@/tests/support/fakes/phone';
import { hasButton, launch, launchClass, tap, wait } from '@/tests/support/phone-app';

const files = () => [...phone.files].filter(([, content]) => content).map(([uri]) => uri);

async function openSentence() {
  await launchClass(saveNew);
  await tap('Sam, Level 1', 'My Sentences', /^The dog runs\./);
}

it('shares the sentence and its tree as text, with no name, and says nothing when the sheet closes', async () => {
  await openSentence();
  await tap('Share as text');
  const [{ uri, content, options }] = phone.shared;
  expect(content.toString()).toBe(
    'The dog runs.\n\nsentence\n  noun phrase\n    article: The\n    noun: dog\n  verb phrase\n    verb: runs',
  );
  expect(uri).toMatch(/^file:\/\/\/cache\/shared-sentences\/[\da-f-]+\/my-sentence\.txt$/);
  expect(options).toEqual({ mimeType: 'text/plain', UTI: 'public.plain-text' });
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shares a picture of the sentence and its tree, with no name', async () => {
  await openSentence();
  await tap('Share as image');
  expect(phone.shared).toEqual([
    {
      uri: expect.stringMatching(/my-sentence\.png$/),
      content: PNG,
      options: { mimeType: 'image/png', UTI: 'public.png' },
    },
  ]);
  const [{ view, options }] = phone.captures;
  expect(options).toEqual({ format: 'png', result: 'base64', useRenderInContext: true });
  // Android can only capture a view that it has not flattened away.
  expect(view.props.collapsable).toBe(false);
  const card = screen.UNSAFE_root.find(({ instance }) => instance === view);
  const words = card
    .findAll(({ type }) => String(type) === 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
  expect(words).toEqual(expect.arrayContaining(['The dog runs.', 'The', 'dog', 'runs']));
  expect(words.join()).not.toContain('Sam');
});

it('says so when there is no share target, and writes no file', async () => {
  phone.canShare = false;
  await openSentence();
  await tap('Share as image');
  expect(screen.getByText(NOTICES.noSharing)).toBeOnTheScreen();
  expect([files(), phone.shared]).toEqual([[], []]);
});

it.each(['drawing', 'the sheet'])('removes the file and offers Retry when %s fails', async (part) => {
  await openSentence();
  phone.isCaptureBroken = part === 'drawing';
  phone.onSheet = () => Promise.reject(new Error('Failed to share the file'));
  await tap('Share as image');
  expect(screen.getByText(NOTICES.shareFailed)).toBeOnTheScreen();
  expect(files()).toEqual([]);

  Object.assign(phone, { isCaptureBroken: false, onSheet: async () => {}, shared: [] });
  await tap('Retry');
  expect(phone.shared).toHaveLength(1);
  expect(hasButton('Retry')).toBe(false);
});

it('removes the file when the sheet closes on iOS, and after time to read it on Android', async () => {
  await share({ text: 'The dog runs.' });
  await share({ text: 'The cat runs.' });
  await jest.advanceTimersByTimeAsync(ANDROID_READING_MS - 1);
  const readable = phone.shared.map(({ uri }) => phone.files.get(uri)?.toString());
  expect(readable).toEqual(Platform.OS === 'android' ? ['The dog runs.', 'The cat runs.'] : [undefined, undefined]);
  await jest.advanceTimersByTimeAsync(1);
  expect(files()).toEqual([]);
});

it('opens one sheet for two taps, and clears at the next start what a kill left behind', async () => {
  let close = () => {};
  phone.onSheet = () => new Promise((resolve) => (close = resolve));
  const taps = [share({ text: 'The dog runs.' }), share({ text: 'The dog runs.' })];
  await wait();
  expect([files().length, phone.shared.length]).toEqual([1, 1]);
  await launch();
  expect(files()).toEqual([]);
  close();
  await Promise.all(taps);
});
