import { openAdultArea, setUpDevice } from '@/e2e/support/adult';
import { chips, tagKey, tagSentence } from '@/e2e/support/challenge';
import { button, dialog, group, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { drawerWord, expectSentence, findWords, treeNode } from '@/e2e/support/create';
import { countRows } from '@/e2e/support/database';
import { fakeShareSheet } from '@/e2e/support/fakes';
import { tapFrantically } from '@/e2e/support/gestures';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

for (const [way, times] of [
  ['a double tap', 2],
  ['a flurry', 6],
] as const) {
  test(`${way} on a tag, Check or Next has one effect`, async ({ page }) => {
    await startAs(page, { name: 'Sam' });
    await tap(page, 'Challenge');
    await tapFrantically(page, tagKey(page, 'noun'), times);
    await expect(button(page, /, no tag$/)).toHaveCount(2);

    await tagSentence(page);
    await tapFrantically(page, button(page, 'Check'), times);
    await expect(group(page, 'Sentence tree')).toBeVisible();
    await expect(text(page, '1 of 10')).toBeVisible();
    await tapFrantically(page, button(page, 'Next'), times);
    await expect(text(page, '2 of 10')).toBeVisible();

    await tagSentence(page, false);
    await tapFrantically(page, button(page, 'Check'), times);
    await expect(button(page, 'Show me')).toBeVisible();
    await expect(chips(page).first()).toHaveAccessibleName(/, wrong$/);
    expect(await countRows(page)).toMatchObject({ attempts: 2 });
  });
}

test('a flurry on a drawer word, Add, Save or Share has one effect', async ({ page }) => {
  const shared = await fakeShareSheet(page, 'accepts');
  await startAs(page, { name: 'Sam', level: 2 });
  await tap(page, 'Create');
  // After each word the drawer turns to the next slot's words, one of which is then under the finger.
  await tapFrantically(page, drawerWord(page, 'the'));
  await expectSentence(page, /^The _+ _+$/);
  await tapFrantically(page, drawerWord(page, 'boy'));
  await expectSentence(page, /^The boy _+$/);
  await treeNode(page, 'noun: boy').click();
  await tapFrantically(page, button(page, 'Add adjective'));
  await expect(treeNode(page, 'adjective: empty')).toHaveCount(1);
  await findWords(page, 'big', 'run');

  await tapFrantically(page, button(page, 'Save'));
  await expect(button(dialog(page, 'Saved!'), 'Share to gallery')).toBeVisible();
  await tapFrantically(page, button(page, 'Share to gallery'));
  await expect(text(dialog(page, 'Saved!'), 'In the gallery')).toBeVisible();
  await tap(page, 'Done');
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveText([/The big boy runs\./]);

  await sentenceRows(page).click();
  await tapFrantically(page, button(page, 'Share as text'));
  expect(await shared()).toHaveLength(1);
});

test('a flurry on Add makes one student', async ({ page }) => {
  await setUpDevice(page);
  await openAdultArea(page);
  await tap(page, 'Add student');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await tapFrantically(page, button(page, 'Add'));

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /^Sam Level 1/)).toBeVisible();
  expect(await countRows(page)).toMatchObject({ profiles: 1 });
});
