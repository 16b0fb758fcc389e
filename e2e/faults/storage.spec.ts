import { NOTICES } from '@/constants/strings';
import { inspectStudent, openAdultArea, pickStudent, setUpDevice } from '@/e2e/support/adult';
import { tagSentence } from '@/e2e/support/challenge';
import { button, dialog, group, openSentence, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { expectSentence, findWords } from '@/e2e/support/create';
import { countRows, withDatabase } from '@/e2e/support/database';
import { failOn, mendDisk } from '@/e2e/support/disk';
import { BIRD_SINGS, CAT_SLEEPS, DOG_RUNS, seedClass, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test('a failed save never says Saved, keeps the work on screen, and Retry stores it once', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog', 'run');
  await failOn(page, 'COMMIT');
  for (const action of ['Save', 'Retry']) {
    await tap(page, action);
    await expect(page.getByRole('alert')).toHaveText(NOTICES.writeFailed);
    await expect(page.getByText('Saved')).toHaveCount(0);
    await expectSentence(page, 'The dog runs.');
  }

  await mendDisk(page);
  await tap(page, 'Retry');
  await expect(dialog(page, 'Saved!')).toBeVisible();
  expect(await countRows(page)).toMatchObject({ sentences: 1, drafts: 0 });
});

test('a Check that fails half way shows no marks and leaves no partial rows', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Challenge');
  await tagSentence(page);
  // The item and the attempt are written before the tallies.
  await failOn(page, 'INTO tallies');
  await tap(page, 'Check');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(button(page, /, correct$/)).toHaveCount(0);
  await mendDisk(page);
  await tap(page, 'Retry');

  await expect(button(page, /, correct$/)).toHaveCount(3);
  expect(await countRows(page)).toMatchObject({ challenge_items: 1, attempts: 1 });
});

test('a failed Add keeps the typed name, with Retry in reach above the dialog', async ({ page }) => {
  await setUpDevice(page);
  await openAdultArea(page);
  await tap(page, 'Add student');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
  await failOn(page, 'COMMIT');
  await tap(page, 'Add');
  await expect(page.getByRole('alert')).toHaveText(NOTICES.writeFailed);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam');

  await mendDisk(page);
  await tap(page, 'Retry');
  await expect(button(page, /^Sam Level 1/)).toHaveCount(1);
});

test('a corrupt row or an unknown word still shows its stored text, and all else opens', async ({ page }) => {
  await seedClass(page, { name: 'Sam', shared: [DOG_RUNS, CAT_SLEEPS, BIRD_SINGS], played: [false] });
  await withDatabase(page, (database) =>
    database.run(`
      UPDATE sentences SET tree = '{"type": "S", "chil' WHERE text = 'The dog runs.';
      UPDATE sentences SET tree = replace(tree, 'noun-cat', 'noun-gone');
      UPDATE bookmarks SET body = '{"phase": 7}';
      UPDATE challenge_items SET tokens = '[null]';
      INSERT INTO drafts SELECT 'draft', id, '[]' FROM profiles`),
  );
  await inspectStudent(page, 'Sam');
  await expect(text(page, 'Attempts: 1')).toBeVisible();
  await page.reload();
  await pickStudent(page, 'Sam');
  await tap(page, 'Challenge');
  await expect(text(page, '1 of 10')).toBeVisible();
  await tap(page, 'Back', 'Create', 'Back');

  for (const tab of ['Gallery', 'My Sentences']) {
    await openTab(page, tab);
    await expect(sentenceRows(page)).toHaveText([/A bird sings\./, /The cat sleeps\./, /The dog runs\./]);
  }
  for (const sentence of ['The dog runs.', 'The cat sleeps.']) {
    await openSentence(page, sentence);
    await expect(text(page, sentence)).toBeVisible();
    await expect(page.getByText('tree cannot be shown')).toBeVisible();
    await tap(page, 'Edit');
    await expect(group(page, 'Sentence tree')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await tap(page, 'Back', 'Back');
  }
});

for (const [fault, version, message] of [
  ['a database from a newer release', 999, 'newer version'],
  // At format 0 the first migration meets tables that are there already.
  ['a failing migration', 0, 'could not be updated'],
] as const) {
  test(`${fault} stops the app with a message, and the data is kept`, async ({ page }) => {
    await seedClass(page, { name: 'Sam', saved: [DOG_RUNS] });
    const current = await withDatabase(page, (database) => {
      const [[found]] = database.exec('PRAGMA user_version')[0].values;
      database.run(`PRAGMA user_version = ${version}`);
      return found;
    });
    await expect(page.getByRole('alert')).toContainText(message);
    await tap(page, 'Try again');
    await expect(page.getByRole('alert')).toContainText(message);

    await withDatabase(page, (database) => database.run(`PRAGMA user_version = ${current}`));
    await pickStudent(page, 'Sam');
    await openTab(page, 'My Sentences');
    await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);
  });
}
