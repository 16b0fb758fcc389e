import type { Page } from '@playwright/test';

import { enterPin, enterWrongPins, leaveAdultArea, openAdultArea, PIN } from '@/e2e/support/adult';
import { button, tap, text } from '@/e2e/support/controls';
import { seedClass } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

const CODE = /^\w{4}-\w{4}-\w{4}$/;

async function noteRecoveryCode(page: Page): Promise<string> {
  await openAdultArea(page);
  await expect(button(page, 'Add student')).toBeVisible();
  await expect(text(page, CODE)).toHaveCount(0);
  await tap(page, 'Show the recovery code');
  const code = await text(page, CODE).innerText();
  await tap(page, 'Close');
  await leaveAdultArea(page);
  return code;
}

async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await tap(page, 'Continue');
}

async function expectOnlyPin(page: Page, pin: string): Promise<void> {
  await expect(button(page, 'Add student')).toBeVisible();
  await page.reload();
  await tap(page, 'Adult');
  await enterPin(page, PIN);
  await expect(page.getByRole('alert')).toContainText('not the PIN');
  await enterPin(page, pin);
  await expect(button(page, /^Sam Level 1/)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await seedClass(page, { name: 'Sam' });
  await button(page, 'Sam, Level 1').waitFor();
});

test('after a change only the new PIN works', async ({ page }) => {
  await openAdultArea(page);
  await tap(page, 'Change PIN');
  await enterPin(page, '5678' + '5678');
  await expectOnlyPin(page, '5678');
});

test('the recovery code resets a forgotten PIN, and a wrong one uses up a try', async ({ page }) => {
  const code = await noteRecoveryCode(page);
  await tap(page, 'Adult');
  await enterWrongPins(page, 2);
  await page.reload();
  await tap(page, 'Adult', 'Forgot the PIN?');
  await enterCode(page, 'AAAA-AAAA-AAAA');
  await expect(page.getByRole('alert')).toContainText('2 tries left');

  await enterCode(page, code.toLowerCase().replaceAll('-', ' '));
  await enterPin(page, '2580' + '2580');
  await expectOnlyPin(page, '2580');
});

test('the recovery screen leads back to the PIN pad', async ({ page }) => {
  await tap(page, 'Adult', 'Forgot the PIN?', 'Try the PIN again');
  await enterPin(page, PIN);
  await expect(button(page, 'Add student')).toBeVisible();
});

test('an unreadable PIN offers Retry or the recovery code, and never open set-up', async ({ page }) => {
  const code = await noteRecoveryCode(page);
  await page.evaluate(() => Object.keys(localStorage).forEach((key) => localStorage.setItem(key, '{"torn')));
  await page.reload();
  await expect(button(page, 'Sam, Level 1')).toBeVisible();
  await tap(page, 'Adult', 'Retry');
  await expect(page.getByText('The PIN cannot be read')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'PIN' })).toHaveCount(0);

  await tap(page, 'Use the recovery code');
  await enterCode(page, code);
  await enterPin(page, '2580' + '2580');
  await expectOnlyPin(page, '2580');
});

test('a reinstall that keeps the old PIN but no database runs set-up again', async ({ page }) => {
  await page.goto('/manifest.json');
  // The closed app's worker may hold its files for a moment longer.
  await expect(() =>
    page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true })),
  ).toPass();
  await page.goto('/');

  await expect(text(page, 'Choose a 4-digit adult PIN')).toBeVisible();
  await enterPin(page, '2580' + '2580');
  await openAdultArea(page, '2580');
});
