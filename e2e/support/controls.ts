import type { Locator, Page } from '@playwright/test';

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function group(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('group', { name, exact: true });
}

export function heading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens beneath the current one stay in the page, hidden. */
export function text(within: Page | Locator, words: string | RegExp): Locator {
  return within.getByText(words, { exact: true }).filter({ visible: true });
}

export async function tap(within: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(within, name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export const dialog = (page: Page, title: string): Locator => page.getByRole('dialog', { name: title, exact: true });

/** The rows of My Sentences or of the Gallery. */
export const sentenceRows = (page: Page): Locator => button(page, /\. .*Level \d/);

export async function openSentence(page: Page, sentence: string): Promise<void> {
  await sentenceRows(page).filter({ hasText: sentence }).click();
}

export function labelsOf(found: Locator): Promise<string[]> {
  return found.evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label') ?? ''));
}
