import { TWIG_SAYS } from '@/constants/strings';
import { pickStudent } from '@/e2e/support/adult';
import { playSentence } from '@/e2e/support/challenge';
import { button, group, openSentence, tap } from '@/e2e/support/controls';
import { findWords, saveSentence } from '@/e2e/support/create';
import { restart } from '@/e2e/support/disk';
import { fakeSpeech, LOCAL_VOICE, NETWORK_VOICE } from '@/e2e/support/fakes';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

const SPEAKER = /^Hear/;
const NAME = 'Quillon';

test('speech uses only a local voice, never says a name, and stops when the student leaves', async ({ page }) => {
  const log = await fakeSpeech(page, [NETWORK_VOICE, LOCAL_VOICE]);
  await startAs(page, { name: NAME });
  await saveSentence(page, ['the', 'dog', 'run'], { isShared: true });
  await tap(page, 'Challenge', 'Hear the sentence');
  const sentence = (await group(page, /^Sentence: /).getAttribute('aria-label'))!.replace('Sentence: ', '');
  await playSentence(page);
  await tap(page, 'Back', 'Gallery');
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Hear: The dog runs.', 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await tap(page, `Hear: ${TWIG_SAYS.welcome}`, 'Switch student');
  await expect.poll(async () => (await log()).at(-1)?.text).toBe('(stop)');

  const spoken = (await log()).filter(({ text }) => text !== '(stop)');
  expect(spoken.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['dog', 'The dog runs.', sentence, TWIG_SAYS.tagWords, TWIG_SAYS.welcome]),
  );
  expect(spoken.filter(({ text, voice }) => text.includes(NAME) || voice !== LOCAL_VOICE.name)).toEqual([]);
});

test('with sound off nothing is spoken or played, also after a reload', async ({ page }) => {
  const log = await fakeSpeech(page, [LOCAL_VOICE]);
  await page.addInitScript(() => {
    Object.assign(window, { chimes: 0 });
    HTMLMediaElement.prototype.play = async () => void (window as unknown as { chimes: number }).chimes++;
  });
  await startAs(page, { name: NAME });
  await tap(page, 'Turn sound off');
  await restart(page);
  await pickStudent(page, NAME);
  await saveSentence(page, ['the', 'dog', 'run']);
  await tap(page, 'Challenge');
  await playSentence(page);
  await expect(button(page, SPEAKER)).toHaveCount(0);
  expect((await log()).filter(({ text }) => text !== '(stop)')).toEqual([]);
  expect(await page.evaluate('chimes')).toBe(0);

  await tap(page, 'Turn sound on');
  await playSentence(page);
  await expect.poll(() => page.evaluate('chimes')).toBe(1);
  expect(await log()).toContainEqual({ text: 'noun', voice: LOCAL_VOICE.name });
});

test('with only a network voice there is no speaker button and no speech', async ({ page }) => {
  const log = await fakeSpeech(page, [NETWORK_VOICE]);
  await startAs(page, { name: NAME });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog', 'run');
  await expect(button(page, 'Save')).toBeEnabled();

  await expect(button(page, SPEAKER)).toHaveCount(0);
  expect(await log()).toEqual([]);
});
