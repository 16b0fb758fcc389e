import { TWIG_SAYS } from '@/constants/strings';
import { playSentence } from '@/e2e/support/challenge';
import { button, dialog, heading, openTab, tap, text } from '@/e2e/support/controls';
import { drawerWord, openThemeOf } from '@/e2e/support/create';
import { restart } from '@/e2e/support/disk';
import { pickStudent } from '@/e2e/support/adult';
import { playLesson, playPractice, PRACTICES } from '@/e2e/support/practice';
import { startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';
import { PRACTICE_LENGTH } from '@/learning/practice/session';

test('a new student plays a lesson, a sentence, a round and each kind of practice by taps alone', async ({ page }) => {
  test.slow();
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Learn nouns');
  await playLesson(page, 'noun');
  await expect(text(page, TWIG_SAYS.lessonDone)).toBeVisible();
  await tap(page, 'Done');
  await expect(button(page, 'Learn verbs')).toBeVisible();

  await tap(page, 'Create');
  await drawerWord(page, 'the').click();
  await openThemeOf(page, 'dog');
  for (const word of ['dog', 'run']) await drawerWord(page, word).click();
  await tap(page, 'Save');
  await expect(text(dialog(page, 'Saved!'), 'The dog runs.')).toBeVisible();
  await tap(page, 'Done', 'Challenge');

  // Seven of ten stays at Level 1, where the practice is.
  for (let number = 1; number <= 10; number++) await playSentence(page, number > 3);
  await expect(text(page, '7 of 10')).toBeVisible();
  await expect(text(page, /is an article, not a verb\.$/)).toHaveCount(3);
  await expect(button(page, 'A or an')).toBeVisible();
  await tap(page, 'Done');

  await openTab(page, 'Levels');
  await tap(page, /^Level 1: /);
  await expect(button(page, 'Lesson: Nouns, done')).toBeVisible();
  for (const practice of PRACTICES) {
    await tap(page, practice);
    await expect(heading(page, practice)).toBeVisible();
    const right = await playPractice(page, PRACTICE_LENGTH);
    await expect(button(page, 'Play again')).toBeVisible();
    await expect(text(page, `${right} of ${PRACTICE_LENGTH}`)).toBeVisible();
    await tap(page, 'Done');
  }
  await tap(page, 'Back');
  await expect(page.getByRole('progressbar', { name: '7 of 8 stars to Level 2' })).toBeVisible();
});

test('skipped lessons stay skipped', async ({ page }) => {
  await startAs(page, { name: 'Sam' });
  await tap(page, 'Skip');
  await restart(page);
  await pickStudent(page, 'Sam');

  await expect(button(page, 'Create')).toBeVisible();
  await expect(button(page, /^Learn /)).toHaveCount(0);
});
