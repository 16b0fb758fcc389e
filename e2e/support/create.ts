import { expect, type Locator, type Page } from '@playwright/test';

import { button, group, heading, tap } from '@/e2e/support/controls';
import { wordFor } from '@/grammar/lexicon';

export const liveSentence = (page: Page): Locator => group(page, 'Your sentence');
export const drawerWord = (page: Page, word: string): Locator => button(group(page, 'Words'), word);
export const treeNode = (page: Page, name: string | RegExp): Locator => button(group(page, 'Sentence tree'), name);

/** Gives each word to the selected slot, through the drawer's search. */
export async function findWords(page: Page, ...words: string[]): Promise<void> {
  for (const word of words) {
    await tap(page, 'Search');
    await page.getByRole('textbox', { name: 'Word' }).fill(word);
    await button(group(page, 'Found words'), new RegExp(`^${word}, `))
      .first()
      .click();
  }
}

export async function chooseTense(page: Page, name: string): Promise<void> {
  await tap(page, /^Tense: /);
  await tap(page.getByRole('dialog'), new RegExp(`^${name}(?! progressive)`));
}

/** From Home and back to it. */
export async function saveSentence(page: Page, words: string[], { isShared = false } = {}): Promise<void> {
  await tap(page, 'Create');
  await findWords(page, ...words);
  await tap(page, 'Save');
  await heading(page, 'Saved!').waitFor();
  if (isShared) {
    await tap(page, 'Share to gallery');
    await page.getByText('In the gallery').last().waitFor();
  }
  await tap(page, 'Done');
}

/** At Level 4, in an empty Create: a sentence of 30 words, its phrases nested five deep. */
export async function buildLongestSentence(page: Page): Promise<void> {
  await findWords(page, 'the', 'dog');
  for (const [index, noun] of ['cat', 'bird', 'frog', 'pig', 'owl'].entries()) {
    await treeNode(page, /^noun: /)
      .nth(index)
      .click();
    // The drawer turns to the noun phrase a moment after the tree is painted.
    await button(group(page, 'Slot menu'), 'pronoun').waitFor();
    await tap(page, 'Add prepositional phrase');
    await findWords(page, 'near', 'the');
    for (const adjective of ['big', 'old']) {
      await tap(page, 'Add adjective');
      await findWords(page, adjective);
    }
    await findWords(page, noun);
  }
  await findWords(page, 'run');
  await chooseTense(page, 'Future progressive');
}

/** The live sentence's words, without the speaker icon that a device with a voice shows beside them. */
export async function expectSentence(page: Page, sentence: string | RegExp): Promise<void> {
  await expect(liveSentence(page).locator('[dir]:not([aria-hidden])')).toHaveText(sentence);
}

/** At Level 2, in an empty Create: "The big cat sees a bird." */
export async function buildCatSeesBird(page: Page): Promise<void> {
  await findWords(page, 'the');
  await tap(page, 'Add adjective');
  await findWords(page, 'big', 'cat', 'see');
  if ((await treeNode(page, 'noun: empty').count()) === 0) await tap(page, 'Add object');
  await findWords(page, 'a', 'bird');
}

/** Turns the drawer to the theme that holds a noun. */
export async function openThemeOf(page: Page, noun: string): Promise<void> {
  await tap(group(page, 'Word drawer'), wordFor('noun', noun).theme);
}
