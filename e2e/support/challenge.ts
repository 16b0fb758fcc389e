import type { Locator, Page } from '@playwright/test';

import { button, group, labelsOf, tap } from '@/e2e/support/controls';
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

/** A set, since two words of one category can share a spelling: "lay" is a verb, and the past of "lie". */
const TAGS_BY_SPELLING = new Map<string, Set<string>>();
for (const word of ALL_WORDS.filter(({ category }) => category !== 'adverb')) {
  for (const spelling of spellingsOf(word).map((each) => each.toLowerCase())) {
    TAGS_BY_SPELLING.set(spelling, new Set(TAGS_BY_SPELLING.get(spelling)).add(word.category));
  }
}

export const chips = (page: Page): Locator => group(page, /^Sentence: /).getByRole('button', { name: /, / });
export const tagKey = (page: Page, tag: string): Locator => button(group(page, 'Tags'), tag);

/** Works out the tags from the chips' labels, as a student must: by a dictionary and word order. */
function solveChips(chipLabels: string[]): (string | null)[] {
  const labels = chipLabels.map((label) => label.split(', '));
  let readings: { pattern: string; tags: (string | null)[] }[] = [{ pattern: '', tags: [] }];
  for (const [text, shown, state] of labels) {
    const word = text.toLowerCase();
    const options: [string, string | null][] =
      state === 'not scored'
        ? [[LETTERS[shown], null]]
        : HELPING_VERBS.includes(word)
          ? [['H', 'verb']]
          : [...(TAGS_BY_SPELLING.get(word) ?? [])].map((category) => [LETTERS[category], category]);
    readings = readings.flatMap(({ pattern, tags }) =>
      options.map(([letter, tag]) => ({ pattern: pattern + letter, tags: [...tags, tag] })),
    );
  }
  const [reading, ...others] = readings.filter(({ pattern }) => SENTENCE.test(pattern));
  if (!reading || others.length > 0) throw new Error(`Not one reading of: ${labels.map(([text]) => text).join(' ')}`);
  return reading.tags;
}

export async function solveSentence(page: Page): Promise<(string | null)[]> {
  // The tags are there only while a sentence takes them, so the last sentence's chips are never read.
  await group(page, 'Tags').waitFor();
  return solveChips(await labelsOf(chips(page)));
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
  for (const tag of await solveSentence(page)) if (tag) await tagKey(page, tag).click();
  await tap(page, 'Check', 'Next');
}
