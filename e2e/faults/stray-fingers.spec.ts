import type { Locator } from '@playwright/test';

import { button, heading, openTab, sentenceRows, tap } from '@/e2e/support/controls';
import { drawerWord, expectSentence, findWords, openThemeOf, treeNode } from '@/e2e/support/create';
import { above, centerOf, dragByTouch, fingersOn, swipe, withTimeStopped } from '@/e2e/support/gestures';
import { LONGEST, LONGEST_TEXT, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

/** Longer than the long press that removes a node. */
const REST_MS = 1000;

const leftOf = async (element: Locator): Promise<number> => (await element.boundingBox())!.x;

test.describe('with "The boy runs." in Create', () => {
  test.beforeEach(async ({ page }) => {
    await startAs(page, { name: 'Sam' });
    await tap(page, 'Create');
    await findWords(page, 'the', 'boy', 'run');
    await treeNode(page, 'noun: boy').click();
    await openThemeOf(page, 'dog');
  });

  test('a drop outside a slot, or on one that cannot take the word, changes nothing', async ({ page }) => {
    for (const target of [heading(page, 'Create'), button(page, 'Save'), treeNode(page, 'verb: runs')]) {
      await dragByTouch(page, drawerWord(page, 'dog'), target);
    }
    await dragByTouch(page, drawerWord(page, 'cat'), treeNode(page, 'noun: boy'));
    await expectSentence(page, 'The cat runs.');
    await tap(page, 'Undo');
    await expectSentence(page, 'The boy runs.');
  });

  test('a second finger during a drag loses nothing, and the next drag works', async ({ page }) => {
    const [slot, verb, word] = [
      await centerOf(treeNode(page, 'noun: boy')),
      await centerOf(treeNode(page, 'verb: runs')),
      await centerOf(drawerWord(page, 'dog')),
    ];
    const fingers = await fingersOn(page);
    await fingers.down(0, word);
    await fingers.slide(0, above(word));
    await fingers.down(1, { x: verb.x, y: word.y });
    await fingers.slide(0, slot);
    await fingers.up(0);
    await fingers.up(1);
    await expectSentence(page, /^The (boy|dog) runs\.$/);

    await dragByTouch(page, drawerWord(page, 'cat'), treeNode(page, /^noun: /));
    await expectSentence(page, 'The cat runs.');
  });

  test('what a resting finger removes can be undone, and one resting elsewhere removes nothing', async ({ page }) => {
    const fingers = await fingersOn(page);
    for (const place of [heading(page, 'Create'), treeNode(page, 'verb: runs')]) {
      await expectSentence(page, 'The boy runs.');
      await fingers.down(0, await centerOf(place));
      await page.clock.runFor(REST_MS);
      await fingers.up(0);
    }
    await expectSentence(page, /^The boy _+$/);
    await tap(page, 'Undo');
    await expectSentence(page, 'The boy runs.');
  });

  test('a sideways swipe scrolls the drawer and places no word', async ({ page }) => {
    const from = await centerOf(drawerWord(page, 'dog'));
    const start = { x: 330, y: from.y };
    await swipe(page, start, { x: 40, y: from.y });

    await expect(drawerWord(page, 'dog')).not.toBeInViewport();
    await expectSentence(page, 'The boy runs.');
  });
});

test('a slow swipe that starts on a node scrolls the tree and removes nothing', async ({ page }) => {
  await startAs(page, { name: 'Sam', level: 4, saved: [LONGEST] });
  await openTab(page, 'My Sentences');
  await sentenceRows(page).click();
  await tap(page, 'Edit');
  const node = treeNode(page, 'noun: dog');
  const from = await centerOf(node);
  const before = await leftOf(node);

  const fingers = await fingersOn(page);
  await withTimeStopped(page, async () => {
    await fingers.down(0, from);
    await fingers.slide(0, { x: 5, y: from.y });
    await expect.poll(() => leftOf(node)).toBeLessThan(before - 40);
    await page.clock.runFor(REST_MS);
    await fingers.up(0);
  });

  await expectSentence(page, LONGEST_TEXT);
  await expect(button(page, 'Undo')).toBeDisabled();
});
