import type { Page } from '@playwright/test';

import { colors } from '@/constants/theme';
import { inspectStudent, startClass } from '@/e2e/support/adult';
import { chips, playSentence, tagSentence } from '@/e2e/support/challenge';
import { button, dialog, heading, tap, text } from '@/e2e/support/controls';
import { expect, test } from '@/e2e/support/test';

/** The tenth sentence is the eighth right one, so the threshold is met no sooner. */
async function getEightOfTen(page: Page): Promise<void> {
  await tap(page, 'Challenge');
  for (let number = 1; number <= 10; number++) await playSentence(page, number !== 2 && number !== 5);
}

function asRgb(hex: string): string {
  return `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;
}

test('acceptance 7: right tags turn green and are stored as right on the first try', async ({ page }) => {
  await startClass(page, { name: 'Sam' });
  await tap(page, 'Challenge');
  await expect(button(page, 'Check')).toBeDisabled();
  await tagSentence(page);
  await tap(page, 'Check');

  await expect(chips(page)).toHaveCount(3);
  for (const chip of await chips(page).all()) {
    await expect(chip).toHaveAccessibleName(/, correct$/);
    await expect(chip).toHaveCSS('background-color', asRgb(colors.mint));
  }

  await page.reload();
  await inspectStudent(page, 'Sam');
  await expect(text(page, 'Attempts: 1')).toBeVisible();
  await expect(text(page, 'Right on the first try: 100% (1 of 1)')).toBeVisible();
});

test('acceptance 8: eight of ten at a free pace moves the student up', async ({ page }) => {
  await startClass(page, { name: 'Sam' });
  await getEightOfTen(page);

  await expect(text(dialog(page, 'Level Up!'), 'Level 2')).toBeVisible();
  await tap(page, 'Keep going', 'Done');
  await expect(heading(page, 'Sam')).toBeVisible();
  await expect(text(page, 'Level 2')).toBeVisible();
});

test('acceptance 9: eight of ten at an assigned pace leaves the level', async ({ page }) => {
  await startClass(page, { name: 'Sam', isAssigned: true });
  await getEightOfTen(page);

  await expect(text(page, '8 of 10')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, 'Done');
  await expect(page.getByRole('progressbar', { name: 'Your teacher sets your level' })).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sam, Level 1')).toBeVisible();
});
