import { pickStudent } from '@/e2e/support/adult';
import { openTab, sentenceRows } from '@/e2e/support/controls';
import { saveSentence } from '@/e2e/support/create';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

test('a second tab says why it waits, and starts when the first is closed', async ({ page, context }) => {
  await startAs(page, { name: 'Sam' });
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');

  await page.bringToFront();
  await saveSentence(page, ['the', 'dog', 'run']);
  await page.close();
  await pickStudent(second, 'Sam');
  await openTab(second, 'My Sentences');
  await expect(sentenceRows(second)).toHaveText([/The dog runs\./]);
});
