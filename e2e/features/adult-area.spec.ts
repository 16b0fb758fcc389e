import {
  addStudent,
  enterPin,
  handBackTo,
  inspectStudent,
  leaveAdultArea,
  openAdultArea,
  openStudentPage,
  pickStudent,
  PIN,
  setUpDevice,
} from '@/e2e/support/adult';
import { button, dialog, heading, labelsOf, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { findWords } from '@/e2e/support/create';
import { countRows } from '@/e2e/support/database';
import { restart } from '@/e2e/support/disk';
import { DOG_RUNS, seedClass, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

const AWKWARD_NAMES = ["O'Neil", 'José', '李明', 'ليلى', '👨‍👩‍👧‍👦', "<b>'; DROP"];

test('a mismatched PIN, an empty name and a 21-character name each get a message', async ({ page }) => {
  const alert = page.getByRole('alert');
  await page.goto('/');
  await enterPin(page, '1111');
  await enterPin(page, '2222');
  await expect(alert).toContainText('did not match');
  await enterPin(page, PIN + PIN);

  await openAdultArea(page);
  await tap(page, 'Add student');
  const name = page.getByRole('textbox', { name: 'Name' });
  for (const [typed, message] of [
    ['   ', 'Type a name'],
    ['n'.repeat(21), '20 characters or fewer'],
  ]) {
    await name.fill(typed);
    await tap(page, 'Add');
    await expect(alert).toContainText(message);
  }
  await name.fill('n'.repeat(20));
  await tap(page, 'Add');
  await expect(button(page, /Free pace$/)).toHaveText([/n{20}Level 1/]);

  await tap(page, 'Add student');
  await name.fill('N'.repeat(20));
  await expect(page.getByRole('status')).toContainText('Another student has this name');
});

test('awkward names are stored and shown as typed', async ({ page }) => {
  await setUpDevice(page);
  await openAdultArea(page);
  for (const name of AWKWARD_NAMES) await addStudent(page, { name });
  await restart(page);

  for (const name of AWKWARD_NAMES) await expect(text(page, name)).toBeVisible();
  expect(await labelsOf(button(page, /, Level 1$/))).toEqual(AWKWARD_NAMES.map((name) => `${name}, Level 1`));
});

test('a new name shows on the tile and in the gallery', async ({ page }) => {
  await seedClass(page, { name: 'Sam', shared: [DOG_RUNS] });
  await inspectStudent(page, 'Sam');
  await tap(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('  Samira ');
  await tap(page, 'Save');
  await expect(heading(page, 'Samira')).toBeVisible();

  await handBackTo(page, 'Samira');
  await tap(page, 'Gallery');
  await expect(sentenceRows(page)).toHaveText([/Samira/]);
});

test('a reset clears attempts, level and the paused round, and keeps sentences', async ({ page }) => {
  await seedClass(page, { name: 'Sam', level: 3, played: [true, false, true, true], saved: [DOG_RUNS] });
  await inspectStudent(page, 'Sam');
  await expect(text(page, 'Right on the first try: 75% (3 of 4)')).toBeVisible();
  await expect(page.getByText(/, not a noun\.$/).first()).toBeVisible();
  await tap(page, 'Reset progress', 'Reset');
  await expect(page.getByText('No attempts yet')).toBeVisible();

  await handBackTo(page, 'Sam');
  await expect(text(page, 'Level 1')).toBeVisible();
  await tap(page, 'Challenge');
  await expect(text(page, '1 of 10')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'My Sentences');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\./]);
});

test('lowering a level drops the paused round', async ({ page }) => {
  await seedClass(page, { name: 'Sam', level: 3, played: [true, true] });
  await inspectStudent(page, 'Sam');
  await tap(page, 'Level 1');
  await expect(button(page, 'Level 1')).toHaveAttribute('aria-pressed', 'true');
  await handBackTo(page, 'Sam');
  await tap(page, 'Challenge');

  await expect(text(page, '1 of 10')).toBeVisible();
  await expect(button(page, /, no tag$/)).toHaveCount(3);
});

test('deleting a student asks first, and leaves nothing of theirs in any table', async ({ page }) => {
  await startAs(page, { name: 'Sam', played: [true, false], shared: [DOG_RUNS] }, { name: 'Ava' });
  await tap(page, 'Create');
  await findWords(page, 'the');
  const { settings, ...before } = await countRows(page);
  expect(Object.values(before)).not.toContain(0);

  await inspectStudent(page, 'Sam');
  await tap(page, 'Delete student', 'Cancel', 'Back');
  await openStudentPage(page, 'Sam');
  await tap(page, 'Delete student');
  await tap(dialog(page, 'Delete student?'), 'Delete');
  await expect(button(page, /Free pace$/)).toHaveText([/Ava/]);
  await leaveAdultArea(page);
  await pickStudent(page, 'Ava');

  const empty = Object.fromEntries(Object.keys(before).map((table) => [table, 0]));
  expect(await countRows(page)).toEqual({ ...empty, settings, profiles: 1 });
});
