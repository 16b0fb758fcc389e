import { pickStudent, switchTo } from '@/e2e/support/adult';
import { chips, tagKey, tagSentence } from '@/e2e/support/challenge';
import { button, dialog, labelsOf, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { expectSentence, findWords } from '@/e2e/support/create';
import { mendDisk, stallOn } from '@/e2e/support/disk';
import { ONE_FROM_LEVEL_UP, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test('the next child sees no draft or round, and the first resumes both', async ({ page }) => {
  await startAs(page, { name: 'Sam', played: [true, true] }, { name: 'Ava' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog');
  await tap(page, 'Back', 'Challenge');
  await tagKey(page, 'article').click();
  await expect(button(page, /, article$/)).toBeVisible();
  const paused = await labelsOf(chips(page));
  await tap(page, 'Back');

  await switchTo(page, 'Ava');
  await tap(page, 'Create');
  await expect(page.getByRole('img', { name: 'Start here' })).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await tap(page, 'Back', 'Challenge');
  await expect(text(page, '1 of 10')).toBeVisible();
  await expect(button(page, /, no tag$/)).toHaveCount(3);
  await expect(page.getByText('Sam', { exact: true })).toHaveCount(0);
  await tap(page, 'Back');

  await switchTo(page, 'Sam');
  await tap(page, 'Create');
  await expectSentence(page, /^The dog _+$/);
  await tap(page, 'Back', 'Challenge');
  await expect(text(page, '3 of 10')).toBeVisible();
  expect(await labelsOf(chips(page))).toEqual(paused);
});

test('a save that ends after a switch goes to the student who began it', async ({ page }) => {
  await startAs(page, { name: 'Sam' }, { name: 'Ava' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog', 'run');
  await stallOn(page, 'INSERT INTO sentences', () => tap(page, 'Save'));
  await tap(page, 'Back', 'Switch student', 'Ava, Level 1');
  await mendDisk(page);

  await openTab(page, 'My Sentences');
  await expect(page.getByText('No sentences saved yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await openTab(page, 'Home');
  await switchTo(page, 'Sam');
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);
});

test('a promotion that ends after a switch is shown to the student who earned it', async ({ page }) => {
  await startAs(page, { name: 'Sam', played: ONE_FROM_LEVEL_UP }, { name: 'Ava' });
  await tap(page, 'Challenge');
  await tagSentence(page);
  await stallOn(page, 'COMMIT', () => tap(page, 'Check'));
  await tap(page, 'Back', 'Switch student', 'Ava, Level 1');
  await mendDisk(page);

  await expect(page.getByRole('progressbar', { name: '0 of 8 stars to Level 2' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Switch student');
  await expect(button(page, 'Sam, Level 2')).toBeVisible();
  await pickStudent(page, 'Sam');
  await expect(dialog(page, 'Level Up!')).toBeVisible();
});
