import type { Page } from '@playwright/test';

import { button, group, openSentence, openTab, tap } from '@/e2e/support/controls';
import { LONGEST, LONGEST_TEXT, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

const SIX_WORDS = 'past (S (NP Det:the Adj:big N:cat) (VP V:see (NP Det:a N:bird)))';

const expectWhole = (page: Page) => expect(group(page, 'Sentence tree')).toBeInViewport({ ratio: 0.99 });
const expectScrolling = (page: Page) => expect(group(page, 'Sentence tree')).not.toBeInViewport({ ratio: 0.9 });

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(async ({ page }) => {
  await startAs(page, { name: 'Sam', level: 4, shared: [SIX_WORDS, LONGEST] });
  await openTab(page, 'My Sentences');
});

test('a six-word tree opens whole on a phone, to read and to edit', async ({ page }) => {
  await openSentence(page, 'The big cat saw a bird.');
  await expectWhole(page);
  await tap(page, 'Zoom in');
  await expectScrolling(page);

  await tap(page, 'Edit');
  await expect(button(page, 'Undo')).toBeVisible();
  await expectWhole(page);
});

test('a tree too wide to read whole opens at full size, and a button shows all of it', async ({ page }) => {
  await openSentence(page, LONGEST_TEXT);
  await tap(page, 'Edit');
  await expect(button(page, 'Undo')).toBeVisible();
  await expectScrolling(page);
  await tap(page, 'See the whole tree');
  await expectWhole(page);
});
