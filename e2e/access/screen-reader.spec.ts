import type { Locator, Page } from '@playwright/test';

import { TWIG_SAYS } from '@/constants/strings';
import { chips, tagKey, tagSentence } from '@/e2e/support/challenge';
import { group, labelsOf, tap } from '@/e2e/support/controls';
import { buildCatSeesBird, liveSentence } from '@/e2e/support/create';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';
import { hintFor } from '@/learning/explanations';

/** A screen reader announces a change inside a live region, and may miss a region that is itself new. */
async function expectAnnounced(page: Page, region: Locator, action: () => Promise<void>, words: string): Promise<void> {
  await expect(region).toHaveAttribute('aria-live', /polite|assertive/);
  const before = await region.elementHandle();
  await expect(region).not.toContainText(words);
  await action();
  await page.waitForFunction(
    ([element, said]) => element!.isConnected && element!.textContent.includes(said),
    [before, words] as const,
    { timeout: 10_000 },
  );
}

test('the tree reads in the order of its sentence, which is announced as it changes', async ({ page }) => {
  await startAs(page, { name: 'Sam', level: 2 });
  await tap(page, 'Create');
  await expectAnnounced(page, liveSentence(page), () => buildCatSeesBird(page), 'The big cat sees a bird.');

  expect(await labelsOf(group(page, 'Sentence tree').locator('[aria-label]'))).toEqual([
    'sentence',
    'noun phrase',
    'article: The',
    'adjective: big',
    'noun: cat',
    'verb phrase',
    'verb: sees',
    'noun phrase',
    'article: a',
    'noun: bird',
  ]);
});

test('a result in Challenge is announced, and each chip says its own in words', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Challenge');
  const twig = page.getByRole('status');
  await tagSentence(page, false);
  const [word] = (await labelsOf(chips(page)))[0].split(', ');
  await expectAnnounced(page, twig, () => tap(page, 'Check'), hintFor(word, 'verb'));
  expect((await labelsOf(chips(page))).map((label) => label.split(', ').slice(1).join())).toEqual([
    'verb,wrong',
    'noun,correct',
    'verb,correct',
  ]);

  await tagKey(page, 'article').click();
  await expectAnnounced(page, twig, () => tap(page, 'Check'), TWIG_SAYS.corrected);
  await tap(page, 'Next');
  await tagSentence(page);
  await expectAnnounced(page, twig, () => tap(page, 'Check'), TWIG_SAYS.allRight);
});
