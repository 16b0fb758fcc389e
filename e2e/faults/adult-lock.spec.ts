import type { Page } from '@playwright/test';

import { enterPin, enterWrongPins, inspectStudent, leaveAdultArea, openAdultArea } from '@/e2e/support/adult';
import { button, heading, tap, text } from '@/e2e/support/controls';
import { seedClass } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

async function expectLocked(page: Page): Promise<void> {
  await expect(button(page, 'Sam, Level 1')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Recovery code')).toHaveCount(0);
  await tap(page, 'Adult');
  await expect(text(page, 'Enter the adult PIN')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await seedClass(page, { name: 'Sam' });
});

test('the adult area locks after two idle minutes, counted from the last tap', async ({ page }) => {
  await inspectStudent(page, 'Sam');
  await page.clock.fastForward('01:30');
  await tap(page, 'Delete student');
  await page.clock.fastForward('01:30');
  await expect(heading(page, 'Delete student?')).toBeVisible();
  await page.clock.fastForward('00:31');
  await expectLocked(page);
});

test('the adult area locks when the app goes to the background', async ({ page }) => {
  await openAdultArea(page);
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
  await expectLocked(page);
});

test('the browser’s Back and Forward do not re-enter the adult area', async ({ page }) => {
  await openAdultArea(page);
  await leaveAdultArea(page);
  await page.goBack();
  await expect(page.getByText('Add student')).toHaveCount(0);
  await page.goForward();
  await expectLocked(page);
});

test('setting the clock back does not stretch a lock past five minutes', async ({ page }) => {
  await tap(page, 'Adult');
  await enterWrongPins(page, 5);
  await page.clock.setSystemTime(new Date('2020-01-01'));
  await page.reload();
  await tap(page, 'Adult');
  await expect(page.getByRole('timer')).toHaveText(/in (5:00|4:\d\d)/);

  await page.clock.fastForward('05:00');
  await enterPin(page);
  await expect(button(page, 'Add student')).toBeVisible();
});
