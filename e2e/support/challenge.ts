import type { Locator, Page } from '@playwright/test';

import { button, group, tap } from '@/e2e/support/controls';
import { ALL_WORDS, spellingsOf } from '@/grammar/lexicon';

const HELPING_VERBS = ['will', 'be', 'am', 'is', 'are', 'was', 'were'];
const LETTERS: Record<string, string> = {
  article: 'D',
  noun: 'N',
  pronoun: 'R',
  verb: 'V',
  adjective: 'J',
  preposition: 'P',
  adverb: 'A',
};
const NOUN_PHRASE = '(D?J{0,2}N|R)';
const SENTENCE = new RegExp(`^${NOUN_PHRASE}(P${NOUN_PHRASE})*H*V${NOUN_PHRASE}?(P${NOUN_PHRASE})*A?$`);

export const chips = (page: Page): Locator => group(page, /^Sentence: /).getByRole('button', { name: /, / });
export const tagKey = (page: Page, tag: string): Locator => button(group(page, 'Tags'), tag);

/** Works out the tags from the words on the screen, as a student must: by a dictionary and word order. */
export async function solveSentence(page: Page): Promise<(string | null)[]> {
  await chips(page).first().waitFor();
  const labels = await chips(page).evaluateAll((found) =>
    found.map((chip) => chip.getAttribute('aria-label')!.split(', ')),
  );
  let readings: { pattern: string; tags: (string | null)[] }[] = [{ pattern: '', tags: [] }];
  for (const [text, shown, state] of labels) {
    const word = text.toLowerCase();
    const entries = ALL_WORDS.filter((entry) => spellingsOf(entry).some((spelling) => spelling.toLowerCase() === word));
    const options: [string, string | null][] =
      state === 'not scored'
        ? [[LETTERS[shown], null]]
        : HELPING_VERBS.includes(word)
          ? [['H', 'verb']]
          : entries
              .filter(({ category }) => category !== 'adverb')
              .map(({ category }) => [LETTERS[category], category]);
    readings = readings.flatMap(({ pattern, tags }) =>
      options.map(([letter, tag]) => ({ pattern: pattern + letter, tags: [...tags, tag] })),
    );
  }
  const [reading, ...others] = readings.filter(({ pattern }) => SENTENCE.test(pattern));
  if (!reading || others.length > 0) throw new Error(`Not one reading of: ${labels.map(([text]) => text).join(' ')}`);
  return reading.tags;
}

/** Tags every scored word. With `isRight` false, the first of them gets a wrong tag. Gives the right tags. */
export async function tagSentence(page: Page, isRight = true): Promise<(string | null)[]> {
  const tags = await solveSentence(page);
  const first = tags.findIndex(Boolean);
  for (const [index, tag] of tags.entries()) {
    if (!tag) continue;
    await chips(page).nth(index).click();
    await tagKey(page, isRight || index !== first ? tag : tag === 'verb' ? 'noun' : 'verb').click();
  }
  return tags;
}

/** From an untagged sentence to whatever follows it. */
export async function playSentence(page: Page, isRight = true): Promise<void> {
  await tagSentence(page, isRight);
  await tap(page, 'Check', ...(isRight ? [] : ['Show me']), 'Next');
}

/** A right sentence with the fewest taps: each tag moves the selection on to the next word by itself. */
export async function playQuickly(page: Page): Promise<void> {
  await group(page, 'Tags').waitFor();
  for (const tag of await solveSentence(page)) if (tag) await tagKey(page, tag).click();
  await tap(page, 'Check', 'Next');
}
