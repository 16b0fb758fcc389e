import type { Locator } from '@playwright/test';

import { chips } from '@/e2e/support/challenge';
import { button, heading, tap } from '@/e2e/support/controls';
import { drawerWord, expectSentence, findWords, liveSentence, openThemeOf, treeNode } from '@/e2e/support/create';
import { dragByMouse, dragByTouch, longPress } from '@/e2e/support/gestures';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test.use({ viewport: { width: 1920, height: 1080 }, hasTouch: true });

/** The size on the glass of the first words inside an element, with any enlargement. */
function drawnFontSize(element: Locator): Promise<number> {
  return element.evaluate((root) => {
    const words = document.createTreeWalker(root, NodeFilter.SHOW_TEXT).nextNode()!.parentElement!;
    return (parseFloat(getComputedStyle(words).fontSize) * words.getBoundingClientRect().width) / words.offsetWidth;
  });
}

test('a whiteboard is filled, and its words are large', async ({ page }) => {
  await startAs(page, { name: 'Class 2' });
  const tab = (await page.getByRole('tablist').boundingBox())!;
  expect(tab.y + tab.height).toBeGreaterThan(1040);
  expect(tab.y + tab.height).toBeLessThanOrEqual(1081);
  expect(await drawnFontSize(heading(page, 'Class 2'))).toBeGreaterThan(28);

  await tap(page, 'Challenge');
  expect(await drawnFontSize(chips(page).first())).toBeGreaterThan(48);
  await expect(button(page, 'Check')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Back', 'Create');
  await findWords(page, 'the');
  expect(await drawnFontSize(liveSentence(page))).toBeGreaterThan(40);
  expect(await drawnFontSize(treeNode(page, 'article: The'))).toBeGreaterThan(34);
});

test('on a whiteboard a drag and a long press find the slot under the pointer', async ({ page }) => {
  await startAs(page, { name: 'Class 2', level: 2 });
  await tap(page, 'Create');
  await findWords(page, 'the', 'boy', 'see');
  if ((await treeNode(page, 'noun: empty').count()) === 0) await tap(page, 'Add object');
  await findWords(page, 'a', 'girl');
  await expectSentence(page, 'The boy sees a girl.');

  // Each word is dropped on the noun that is not selected, so only the drop's place can have chosen it.
  await openThemeOf(page, 'dog');
  await dragByMouse(page, drawerWord(page, 'dog'), treeNode(page, 'noun: boy'));
  await expectSentence(page, 'The dog sees a girl.');
  await dragByTouch(page, drawerWord(page, 'cat'), treeNode(page, 'noun: girl'));
  await expectSentence(page, 'The dog sees a cat.');
  await longPress(treeNode(page, 'noun: dog'));
  await expectSentence(page, /^The _+ sees? a cat$/);
});
