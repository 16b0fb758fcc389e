import {
  addStudent,
  enterPin,
  enterWrongPins,
  leaveAdultArea,
  openAdultArea,
  pickStudent,
  setUpDevice,
  startClass,
  switchTo,
} from '@/e2e/support/adult';
import { button, group, openSentence, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { saveSentence } from '@/e2e/support/create';
import { seedClass } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test('acceptance 1: setting the PIN leads to the empty Profile Picker', async ({ page }) => {
  await page.goto('/');
  await enterPin(page, '1234');
  await expect(text(page, 'Enter the same PIN again')).toBeVisible();
  await enterPin(page, '1234');

  await expect(text(page, 'Ask an adult to add students')).toBeVisible();
  await expect(button(page, 'Adult')).toBeVisible();
});

test('acceptance 2: an added student gets a tile at Level 1', async ({ page }) => {
  await setUpDevice(page);
  await openAdultArea(page);
  await addStudent(page, { name: 'Sam' });
  await leaveAdultArea(page);

  await expect(text(button(page, 'Sam, Level 1'), 'Sam')).toBeVisible();
  await expect(text(button(page, 'Sam, Level 1'), 'Level 1')).toBeVisible();
});

test('acceptance 10: another student sees a shared sentence and cannot delete it', async ({ page }) => {
  await startClass(page, { name: 'Sam' }, { name: 'Ava' });
  await saveSentence(page, ['the', 'dog', 'run'], { isShared: true });
  await tap(page, 'Gallery');
  await openSentence(page, 'The dog runs.');
  await expect(button(page, /Delete/)).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Home');

  await switchTo(page, 'Ava');
  await tap(page, 'Gallery');
  await expect(sentenceRows(page)).toHaveText([/The dog runs\..*Sam.*Level 1/]);
  await openSentence(page, 'The dog runs.');
  await expect(group(page, 'Sentence tree').getByRole('img', { name: 'noun: dog' })).toBeVisible();
  await expect(group(page, 'Sentence tree').getByRole('button')).toHaveCount(0);
  await expect(button(page, /Delete/)).toHaveCount(0);
});

test('acceptance 11: five wrong PINs lock the adult area for five minutes', async ({ page }) => {
  await page.clock.install();
  await seedClass(page, { name: 'Sam' });
  await tap(page, 'Adult');
  await enterWrongPins(page, 5);
  const lockNotice = text(page, 'The adult area is locked for 5 minutes.');
  await expect(lockNotice).toBeVisible();

  await page.reload();
  await pickStudent(page, 'Sam');
  await tap(page, 'Switch student', 'Adult');
  await expect(lockNotice).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'PIN' })).toHaveCount(0);

  await page.clock.fastForward('04:00');
  await expect(page.getByRole('timer')).toHaveText(/Try again in 0:\d\d/);
  await page.clock.fastForward('01:00');
  await enterPin(page);
  await expect(button(page, 'Add student')).toBeVisible();
});
