import { openTab, tap } from '@/e2e/support/controls';
import { expectSentence, findWords } from '@/e2e/support/create';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test.use({ expectedError: /Planted fault/ });

test('a screen that throws offers a way back, with the draft kept', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'dog');
  await tap(page, 'Back');
  await openTab(page, 'Levels');

  // Every progress bar rounds its value as it renders, and a level's page has four.
  const round = await page.evaluateHandle(() => Math.round);
  await page.evaluate((real) => {
    Math.round = (value) => {
      if (value === 0) throw new Error('Planted fault');
      return real(value);
    };
  }, round);
  await tap(page, /^Level 1: /);
  await expect(page.getByRole('alert')).toContainText('Your work is safe');
  await page.evaluate((real) => void (Math.round = real), round);

  await tap(page, 'Go back', 'Create');
  await expectSentence(page, /^The dog _+$/);
});
