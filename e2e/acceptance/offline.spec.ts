import { expect } from '@playwright/test';

import { inspectStudent, pickStudent, startClass } from '@/e2e/support/adult';
import { playSentence } from '@/e2e/support/challenge';
import { button, heading, openSentence, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { saveSentence } from '@/e2e/support/create';
import { fakeShareSheet } from '@/e2e/support/fakes';
import { offlineCopyKept, test } from '@/e2e/support/own-device';
import { answerAnyhow, playLesson } from '@/e2e/support/practice';

test('acceptance 12: a cold start with no network has every mode and the default flags', async ({ device }) => {
  const firstVisit = await device.boot();
  await startClass(firstVisit, { name: 'Sam' });
  await offlineCopyKept(firstVisit);
  device.stopServer();

  const page = await device.boot({ offline: true });
  const shared = await fakeShareSheet(page, 'accepts');
  const response = await page.goto('/');
  expect(response?.fromServiceWorker()).toBe(true);
  await pickStudent(page, 'Sam');

  await saveSentence(page, ['the', 'dog', 'run'], { isShared: true });
  await tap(page, 'Challenge');
  await playSentence(page);
  await tap(page, 'Back', 'Gallery');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);

  // Image sharing, lessons and practice are the three flags, all on by default.
  await openTab(page, 'My Sentences');
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Share as image');
  await expect.poll(shared, { timeout: 30_000 }).toMatchObject([{ file: { type: 'image/png' } }]);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await tap(page, 'Learn nouns');
  await playLesson(page, 'noun');
  await tap(page, 'Sort words');
  await expect(heading(page, 'Sort words')).toBeVisible();
  await answerAnyhow(page);
  await tap(page, 'Check');
  await expect(button(page, 'Next')).toBeEnabled();

  await page.reload();
  await inspectStudent(page, 'Sam');
  await expect(text(page, 'Attempts: 1')).toBeVisible();
});
