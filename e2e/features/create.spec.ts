import { button, group, tap } from '@/e2e/support/controls';
import {
  buildCatSeesBird,
  buildLongestSentence,
  drawerWord,
  expectSentence,
  findWords,
  treeNode,
} from '@/e2e/support/create';
import { longPress } from '@/e2e/support/gestures';
import { LONGEST_TEXT, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';
import { TOO_LONG } from '@/grammar/rules/judge';

test('Remove, a long press and Start over can each be undone and redone', async ({ page }) => {
  const whole = 'The big cat sees a bird.';
  await startAs(page, { name: 'Sam', level: 2 });
  await tap(page, 'Create');
  await expect(button(page, 'Undo')).toBeDisabled();
  await buildCatSeesBird(page);

  await treeNode(page, 'adjective: big').click();
  await tap(page, 'Remove');
  await expectSentence(page, 'The cat sees a bird.');
  await tap(page, 'Undo');
  await expectSentence(page, whole);
  await tap(page, 'Redo');
  await expectSentence(page, 'The cat sees a bird.');
  await expect(button(page, 'Redo')).toBeDisabled();
  await tap(page, 'Undo');

  await longPress(treeNode(page, 'noun phrase').last());
  await expectSentence(page, /^The big cat sees[ _.]*$/);
  await tap(page, 'Undo');
  await expectSentence(page, whole);

  await tap(page, 'Start over');
  await expect(page.getByRole('img', { name: 'Start here' })).toBeVisible();
  await tap(page, 'Undo');
  await expectSentence(page, whole);
});

test('one or many, a clash with its one-tap fix, and the pronoun swap', async ({ page }) => {
  const twig = page.getByRole('status');
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'a', 'owl');
  await expect(twig).toContainText('vowel sound');
  await findWords(page, 'sing');
  await expectSentence(page, 'An owl sings.');

  await tap(page, 'Make it many');
  await expect(treeNode(page, /^article: .*needs a fix$/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await tap(page, 'Fix it');
  await expectSentence(page, 'The owls sing.');
  await expect(button(page, 'Save')).toBeEnabled();

  await tap(page, 'Swap for a pronoun');
  await expectSentence(page, 'They sing.');
  await tap(page, 'Swap back to the noun');
  await expectSentence(page, 'The owls sing.');
  await tap(page, 'Make it one');
  await expectSentence(page, 'The owl sings.');
  await expect(twig).toContainText('gets an s');
});

test('search forgives case, spaces and word forms, and used words are kept under Recent', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Create');
  await findWords(page, 'the', 'owl');
  await treeNode(page, 'noun: owl').click();
  await tap(page, 'Search');
  const field = page.getByRole('textbox', { name: 'Word' });
  const found = group(page, 'Found words').getByRole('button');
  await field.fill('zzz(');
  await expect(page.getByText('No word starts like that')).toBeVisible();
  await field.fill('  ELEph ');
  await expect(found.first()).toHaveAccessibleName('elephant, noun');
  await field.fill('Mice');
  await tap(page, 'mouse, noun');

  await treeNode(page, /^noun: m/).click();
  await tap(page, 'Recent');
  await expect(group(page, 'Words').getByRole('button')).toHaveText(['mouse', 'owl']);
  await drawerWord(page, 'owl').click();
  await expectSentence(page, /^The owl/);
});

test.describe('on a 320 px phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a 30-word tree can be built and saved, and takes no 31st word', async ({ page }) => {
    test.slow();
    await startAs(page, { name: 'Sam', level: 4 });
    await tap(page, 'Create');
    await buildLongestSentence(page);
    await expectSentence(page, LONGEST_TEXT);

    await treeNode(page, /^verb: /).click();
    await tap(page, 'Add adverb');
    await expect(page.getByRole('status')).toContainText(TOO_LONG);
    await expect(treeNode(page, /^adverb/)).toHaveCount(0);
    await expectSentence(page, LONGEST_TEXT);

    await treeNode(page, 'noun: owl').click();
    await findWords(page, 'duck');
    await expect(treeNode(page, 'noun: duck')).toBeInViewport();
    await tap(page, 'Save');
    await expect(page.getByRole('dialog')).toContainText(LONGEST_TEXT.replace('owl', 'duck'));
  });
});
