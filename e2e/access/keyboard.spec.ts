import type { Locator, Page } from '@playwright/test';

import { PIN } from '@/e2e/support/adult';
import { chips, solveSentence, tagKey } from '@/e2e/support/challenge';
import { button, dialog, group, openTab, sentenceRows, tap } from '@/e2e/support/controls';
import { drawerWord, expectSentence, findWords, openThemeOf } from '@/e2e/support/create';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';
import { wordsAt } from '@/grammar/lexicon';
import { themesAt } from '@/grammar/word-finding';

const MOST_TABS = 80;

async function tabTo(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  const page = control.page();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((target) => target === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function press(control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

/** Types only if the field has taken the focus by itself. */
async function typeInto(page: Page, field: string, typed: string): Promise<void> {
  await expect(page.getByRole('textbox', { name: field })).toBeFocused();
  await page.keyboard.type(typed);
}

test('the keyboard alone goes from PIN set-up to a saved sentence and a checked challenge', async ({ page }) => {
  await page.goto('/');
  await typeInto(page, 'PIN', PIN + PIN);
  await press(button(page, 'Adult'));
  await typeInto(page, 'PIN', PIN);
  await expect(page.getByText(/^\w{4}-\w{4}-\w{4}$/)).toBeInViewport();
  await press(button(page, 'Add student'));
  await typeInto(page, 'Name', 'Sam\n');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(button(page, 'Leave the adult area'));
  await press(button(page, 'Sam, Level 1'), 'Space');

  await press(button(page, 'Create'));
  await press(drawerWord(page, 'the'));
  await expect(group(page, 'Themes')).toBeVisible();
  await expect(group(page, 'Words').getByRole('button').first()).toBeFocused();
  await press(button(page, 'Search'));
  await typeInto(page, 'Word', 'dog\n');
  await press(drawerWord(page, 'run'), 'Space');
  await expectSentence(page, 'The dog runs.');
  await press(button(page, /^Tense: /));
  await expect(dialog(page, 'Tense')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog(page, 'Tense')).toHaveCount(0);
  await press(button(page, 'Save'));
  await press(button(dialog(page, 'Saved!'), 'Done'));

  await press(page.getByRole('tab', { name: 'Gallery' }));
  await expect(group(page, 'Whose sentences')).toBeVisible();
  await press(page.getByRole('tab', { name: 'Home' }));
  await press(button(page, 'Challenge'));
  for (const [index, tag] of (await solveSentence(page)).entries()) {
    await press(chips(page).nth(index));
    await press(tagKey(page, tag!));
  }
  await press(button(page, 'Check'));
  await expect(button(page, /, correct$/)).toHaveCount(3);
});

test('Tab never reaches a covered screen or tab', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await openTab(page, 'Levels');
  await tap(page, /^Level 2: /);
  const reached = new Set<string | null>();
  for (let tabs = 0; tabs < 12; tabs++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate(() => document.activeElement!.ariaLabel));
  }
  expect([...reached]).toContain('Back');
  expect([...reached].filter((label) => /^(Create|Home|Level 1: )/.test(label ?? ''))).toEqual([]);
});

/** A list draws only what is near the screen, so each entry is awaited before Tab moves to it. */
async function expectTabOrder(page: Page, [first, ...rest]: Locator[]): Promise<void> {
  await first.focus();
  for (const next of rest) {
    await next.waitFor();
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
}

test('Tab goes through all the words of a theme in order', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'the');
  await openThemeOf(page, 'dog');
  const { words } = themesAt('noun', 1).find((theme) => theme.words.some(({ lemma }) => lemma === 'dog'))!;
  await expectTabOrder(
    page,
    words.map(({ lemma }) => drawerWord(page, lemma)),
  );
});

test('Tab goes through a gallery of several pages in order', async ({ page }) => {
  const nouns = wordsAt('noun', 1)
    .filter(({ kind }) => kind === 'count')
    .slice(0, 30)
    .map(({ lemma }) => lemma);
  await startAs(page, { name: 'Sam', shared: nouns.map((noun) => `present (S (NP Det:the N:${noun}) (VP V:run))`) });
  await tap(page, 'Gallery');
  await expectTabOrder(
    page,
    nouns.reverse().map((noun) => sentenceRows(page).filter({ hasText: `The ${noun} runs.` })),
  );
});
