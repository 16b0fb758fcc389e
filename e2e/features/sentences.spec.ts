import { NOTICES } from '@/constants/strings';
import { leaveAdultArea, openAdultArea, pickStudent } from '@/e2e/support/adult';
import { button, openSentence, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { findWords, saveSentence, treeNode } from '@/e2e/support/create';
import { restart } from '@/e2e/support/disk';
import { BIRD_SINGS, CAT_SLEEPS, DOG_RUNS, seedClass, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test('My Sentences keeps a sentence over a reload, edits it in place and deletes it', async ({ page }) => {
  await startAs(page, { name: 'Sam' }, { name: 'Ava', saved: [CAT_SLEEPS] });
  await saveSentence(page, ['the', 'dog', 'run']);
  await page.reload();
  await pickStudent(page, 'Sam');
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);

  await openSentence(page, 'The dog runs.');
  await tap(page, 'Edit');
  await treeNode(page, 'verb: runs').click();
  await findWords(page, 'jump');
  await tap(page, 'Save', 'Done');
  await expect(page.getByRole('img', { name: 'verb: jumps' })).toBeVisible();
  await tap(page, 'Back');
  await expect(sentenceRows(page)).toHaveText([/The dog jumps\./]);

  await openSentence(page, 'The dog jumps.');
  await tap(page, 'Delete', 'Cancel', 'Delete', 'Delete it');
  await expect(page.getByText('No sentences saved yet')).toBeVisible();
});

test('the gallery is newest first, filters to Mine, and unshares without deleting', async ({ page }) => {
  await startAs(page, { name: 'Sam', saved: [BIRD_SINGS], shared: [DOG_RUNS] }, { name: 'Ava', shared: [CAT_SLEEPS] });
  await openTab(page, 'My Sentences');
  await openSentence(page, 'A bird sings.');
  await tap(page, 'Share to gallery');
  await expect(page.getByRole('status')).toContainText('In the gallery');
  await tap(page, 'Back');
  await openTab(page, 'Gallery');
  await expect(sentenceRows(page)).toHaveText([/A bird sings\..*Sam/, /The cat sleeps\..*Ava/, /The dog runs\..*Sam/]);

  await tap(page, 'Mine');
  await expect(sentenceRows(page)).toHaveText([/bird/, /dog/]);
  for (const sentence of ['A bird sings.', 'The dog runs.']) {
    await openSentence(page, sentence);
    await tap(page, 'Delete from gallery', 'Delete it');
  }
  await expect(text(page, NOTICES.emptyGallery)).toBeVisible();
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveCount(2);
});

test('a hidden entry stays hidden when it is shared again, until an adult unhides it', async ({ page }) => {
  async function moderate(action: string, next: string): Promise<void> {
    await openAdultArea(page);
    await tap(page, 'Gallery moderation', `${action}: The dog runs.`);
    await expect(button(page, `${next}: The dog runs.`)).toBeVisible();
    await tap(page, 'Back');
    await leaveAdultArea(page);
  }
  await seedClass(page, { name: 'Sam', shared: [DOG_RUNS] }, { name: 'Ava', shared: [CAT_SLEEPS] });
  await moderate('Hide', 'Unhide');

  await pickStudent(page, 'Sam');
  await tap(page, 'Gallery', 'Mine');
  await expect(sentenceRows(page)).toHaveText([/Not showing in the gallery/]);
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Delete from gallery', 'Delete it');
  await openTab(page, 'My Sentences');
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Share to gallery');
  await expect(page.getByRole('status')).toContainText('Not showing');
  await tap(page, 'Back');
  await openTab(page, 'Gallery');
  await tap(page, 'Everyone');
  await expect(sentenceRows(page)).toHaveText([/The cat sleeps\./]);

  await restart(page);
  await moderate('Unhide', 'Hide');
  await pickStudent(page, 'Ava');
  await tap(page, 'Gallery');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./, /The cat sleeps\./]);
});
