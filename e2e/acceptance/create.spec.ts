import type { Locator, Page } from '@playwright/test';

import { startClass } from '@/e2e/support/adult';
import { button, group, tap } from '@/e2e/support/controls';
import {
  buildCatSeesBird,
  chooseTense,
  drawerWord,
  expectSentence,
  findWords,
  openThemeOf,
  treeNode,
} from '@/e2e/support/create';
import { dragByMouse, dragByTouch } from '@/e2e/support/gestures';
import { expect, test } from '@/e2e/support/test';

async function tapBoth(_: Page, word: Locator, slot: Locator): Promise<void> {
  await slot.tap();
  await word.tap();
}

for (const [way, place, hasTouch] of [
  ['tap', tapBoth, true],
  ['mouse drag', dragByMouse, false],
  ['touch drag', dragByTouch, true],
] as const) {
  test.describe(() => {
    test.use({ hasTouch });

    test(`acceptance 3: the verb agrees with its subject, by ${way}`, async ({ page }) => {
      await startClass(page, { name: 'Sam' });
      await tap(page, 'Create');
      await place(page, drawerWord(page, 'the'), treeNode(page, 'article: empty'));
      await openThemeOf(page, 'dog');
      await place(page, drawerWord(page, 'dog'), treeNode(page, 'noun: empty'));
      await place(page, drawerWord(page, 'run'), treeNode(page, 'verb: empty'));

      await expectSentence(page, 'The dog runs.');
      await expect(button(page, 'Save')).toBeEnabled();
    });
  });
}

test('acceptance 4: Level 1 offers no adjective, object or prepositional phrase', async ({ page }) => {
  await startClass(page, { name: 'Sam' });
  await tap(page, 'Create');
  const menu = group(page, 'Slot menu');
  for (const node of ['noun phrase', 'noun: empty', 'verb phrase']) {
    await treeNode(page, node).click();
    const offered = node === 'verb phrase' ? ['verb'] : ['article', 'noun', 'pronoun'];
    for (const category of offered) await expect(button(menu, category)).toBeVisible();
    await expect(button(page, /adjective|object|preposition|adverb/i)).toHaveCount(0);
  }
});

test('acceptance 5: Level 2 builds a sentence in the past tense', async ({ page }) => {
  await startClass(page, { name: 'Sam', level: 2 });
  await tap(page, 'Create');
  await buildCatSeesBird(page);
  await chooseTense(page, 'Past');

  await expectSentence(page, 'The big cat saw a bird.');
});

test('acceptance 6: an empty verb slot keeps Save off', async ({ page }) => {
  await startClass(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog');

  await expect(treeNode(page, 'noun: dog')).toBeVisible();
  await expect(treeNode(page, 'verb: empty')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});
