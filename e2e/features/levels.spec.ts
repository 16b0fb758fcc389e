import { STRUCTURES } from '@/constants/strings';
import { pickStudent } from '@/e2e/support/adult';
import { playQuickly } from '@/e2e/support/challenge';
import { button, dialog, group, labelsOf, openTab, tap, text } from '@/e2e/support/controls';
import { treeNode } from '@/e2e/support/create';
import { seedClass, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';
import { LEVEL_TABLE } from '@/grammar/levels';
import { wordsAt } from '@/grammar/lexicon';

const SIMPLE = ['Past', 'Present', 'Future'];
const PHRASE = 'Add prepositional phrase';
const OFFERS = [
  { level: 1, onNoun: [], onVerb: [], tenses: ['Present'] },
  { level: 2, onNoun: ['Add adjective'], onVerb: ['Add object'], tenses: SIMPLE },
  { level: 3, onNoun: ['Add adjective', PHRASE], onVerb: ['Add object', PHRASE], tenses: SIMPLE },
  {
    level: 4,
    onNoun: ['Add adjective', PHRASE],
    onVerb: ['Add object', PHRASE, 'Add adverb'],
    tenses: [...SIMPLE, ...SIMPLE.map((tense) => `${tense} progressive`)],
  },
];

test('one student climbs from Level 1 to Level 4, and each Level Up lists what is new', async ({ page }) => {
  test.slow();
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Challenge');
  for (const level of [2, 3, 4] as const) {
    for (let count = 0; count < 10; count++) await playQuickly(page);
    const overlay = dialog(page, 'Level Up!');
    await expect(text(overlay, `Level ${level}`)).toBeVisible();
    for (const structure of LEVEL_TABLE[level].adds)
      await expect(text(overlay, STRUCTURES[structure].name)).toBeVisible();
    await tap(page, 'Keep going', level < 4 ? 'Play again' : 'Done');
  }

  await expect(page.getByRole('progressbar', { name: /^Top level/ })).toBeVisible();
  await openTab(page, 'Levels');
  await expect(button(page, /You are here$/)).toHaveAccessibleName(/^Level 4/);
});

test('each slot, tense and word appears exactly at its level', async ({ page }) => {
  await seedClass(page, ...OFFERS.map(({ level }) => ({ name: `Child ${level}`, level })));
  const later = wordsAt('noun', 3).find(({ minLevel }) => minLevel === 3)!.lemma;

  for (const { level, onNoun, onVerb, tenses } of OFFERS) {
    await pickStudent(page, `Child ${level}`);
    await tap(page, 'Create');
    for (const [node, offers] of [
      ['verb: empty', onVerb],
      ['noun: empty', onNoun],
    ] as const) {
      await treeNode(page, node).click();
      await expect(treeNode(page, node)).toHaveAttribute('aria-pressed', 'true');
      await expect.poll(() => labelsOf(button(group(page, 'Slot menu'), /^Add /))).toEqual(offers);
    }

    await tap(page, 'Search');
    await page.getByRole('textbox', { name: 'Word' }).fill(later);
    await expect(level < 3 ? page.getByText('comes at Level 3') : button(page, `${later}, noun`)).toBeVisible();
    await tap(page, 'Close', /^Tense: /);
    await expect.poll(() => labelsOf(button(dialog(page, 'Tense'), /^(?!Close)/))).toEqual(tenses);
    await tap(page, 'Close', 'Back', 'Switch student');
  }
});
