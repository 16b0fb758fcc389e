import type { Page } from '@playwright/test';

import { inspectStudent, pickStudent } from '@/e2e/support/adult';
import { chips, tagKey, tagSentence } from '@/e2e/support/challenge';
import {
  button,
  dialog,
  group,
  labelsOf,
  openSentence,
  openTab,
  sentenceRows,
  tap,
  text,
} from '@/e2e/support/controls';
import { expectSentence, findWords, treeNode } from '@/e2e/support/create';
import { restart, stallOn } from '@/e2e/support/disk';
import { DOG_RUNS, ONE_FROM_LEVEL_UP, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

async function expectSameAfterRestart(page: Page, signOfPhase: string | RegExp): Promise<void> {
  await expect(button(page, signOfPhase)).toBeEnabled();
  const before = await labelsOf(chips(page));
  await restart(page);
  await pickStudent(page, 'Sam');
  await tap(page, 'Challenge');
  await expect(button(page, signOfPhase)).toBeEnabled();
  expect(await labelsOf(chips(page))).toEqual(before);
}

test('a draft and an unfinished edit come back, and the edit has not touched the saved sentence', async ({ page }) => {
  await startAs(page, { name: 'Sam', saved: [DOG_RUNS] });
  await tap(page, 'Create');
  await findWords(page, 'a', 'owl');
  await tap(page, 'Back');
  await openTab(page, 'My Sentences');
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Edit');
  await treeNode(page, 'verb: runs').click();
  await findWords(page, 'jump');
  await restart(page);

  await pickStudent(page, 'Sam');
  await tap(page, 'Create');
  await expectSentence(page, /^An owl _+$/);
  await tap(page, 'Back');
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);
  await openSentence(page, 'The dog runs.');
  await tap(page, 'Edit');
  await expectSentence(page, 'The dog jumps.');
});

test('each phase of a challenge resumes as it was, with no second first try', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Challenge');
  await tagSentence(page, false);
  await expectSameAfterRestart(page, 'Check');
  await tap(page, 'Check');
  await expectSameAfterRestart(page, 'Show me');
  await tagKey(page, 'article').click();
  await expectSameAfterRestart(page, 'Check');
  await tap(page, 'Check');
  await expectSameAfterRestart(page, 'Next');
  await expect(group(page, 'Sentence tree')).toBeVisible();

  await restart(page);
  await inspectStudent(page, 'Sam');
  await expect(text(page, 'Right on the first try: 0% (0 of 1)')).toBeVisible();
});

test('killed at a promotion, the level and the overlay are both there or neither', async ({ page }) => {
  await startAs(page, { name: 'Sam', played: ONE_FROM_LEVEL_UP });
  await tap(page, 'Challenge');
  await tagSentence(page);
  await stallOn(page, 'COMMIT', () => tap(page, 'Check'));
  await page.reload();
  await tap(page, 'Sam, Level 1', 'Challenge');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tap(page, 'Check');
  await expect(button(page, 'Next')).toBeVisible();
  for (let restarts = 0; restarts < 2; restarts++) {
    await page.reload();
    await tap(page, 'Sam, Level 2');
    await expect(text(dialog(page, 'Level Up!'), 'Level 2')).toBeVisible();
  }
  await tap(page, 'Keep going');
  await restart(page);
  await tap(page, 'Sam, Level 2', 'Challenge', 'Next');
  await expect(text(page, '8 of 10')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
