/** Every screen, state and dialog, in legs that each start from a fresh install. */
import type { Page } from '@playwright/test';

import {
  enterPin,
  enterWrongPins,
  openAdultArea,
  openStudentPage,
  pickStudent,
  setUpDevice,
} from '@/e2e/support/adult';
import { chips, tagKey, tagSentence } from '@/e2e/support/challenge';
import { button, dialog, group, heading, openSentence, openTab, sentenceRows, tap, text } from '@/e2e/support/controls';
import { findWords } from '@/e2e/support/create';
import { withDatabase } from '@/e2e/support/database';
import { failOn, mendDisk } from '@/e2e/support/disk';
import { answerAnyhow, playLesson, playPractice, PRACTICES } from '@/e2e/support/practice';
import { CAT_SLEEPS, DOG_RUNS, LONGEST, LONGEST_TEXT, ONE_FROM_LEVEL_UP, seedClass, startAs } from '@/e2e/support/seed';
import { PRACTICE_LENGTH } from '@/learning/practice/session';

/** Looks the screen over once the place has appeared. `sign` is something that only this place shows. */
export type Stop = (place: string, sign: { waitFor(): Promise<void> }) => Promise<void>;

export type Leg = { name: string; audience: 'child' | 'adult'; walk(page: Page, stop: Stop): Promise<void> };

const LONG_NAME = 'Maximiliana Woodward';

async function setUp(page: Page, stop: Stop): Promise<void> {
  await page.goto('/');
  await enterPin(page, '12341111');
  await stop('PIN set-up, mismatched', page.getByText('did not match'));
  await setUpDevice(page);
  await stop('empty picker', button(page, 'Adult'));
  await openAdultArea(page);
  await stop('empty adult area', page.getByText('No students yet'));
  await tap(page, 'Add student', 'Add');
  await stop('new student, no name', page.getByText('Type a name'));
  await tap(page, 'Close', 'Gallery moderation');
  await stop('empty moderation', page.getByText('No student has shared'));
  await tap(page, 'Back', 'Change PIN');
  await stop('change PIN', heading(page, 'Change PIN'));
  await tap(page, 'Back', 'Leave the adult area', 'Adult', 'Forgot the PIN?', 'Continue');
  await stop('recovery code', page.getByText('A recovery code has'));
  await tap(page, 'Back', 'Adult');
  await stop('PIN gate', text(page, 'Enter the adult PIN'));
  await enterWrongPins(page, 5);
  await stop('locked', page.getByRole('timer'));
  await withDatabase(page, (database) => database.run('PRAGMA user_version = 999'));
  await stop('cannot start', page.getByText('newer version'));
}

async function adultArea(page: Page, stop: Stop): Promise<void> {
  await seedClass(
    page,
    { name: LONG_NAME, level: 4, played: [false, true], shared: [LONGEST, DOG_RUNS] },
    { name: 'Sam' },
  );
  await openAdultArea(page);
  await stop('adult area', heading(page, 'Students'));
  await tap(page, 'Gallery moderation', 'Hide: The dog runs.');
  await stop('moderation', button(page, /^Unhide/));
  await tap(page, 'Back');
  await openStudentPage(page, LONG_NAME);
  await stop('student page', text(page, 'Attempts: 2'));
  for (const action of ['Rename', 'Reset progress', 'Delete student']) {
    await tap(page, action);
    await stop(action, page.getByRole('dialog'));
    await tap(page, 'Close');
  }
}

async function homeAndCreate(page: Page, stop: Stop): Promise<void> {
  await seedClass(page, { name: LONG_NAME }, { name: 'Sam' });
  await stop('picker', button(page, 'Sam, Level 1'));
  await pickStudent(page, LONG_NAME);
  await stop('Home', button(page, 'Create'));
  for (const tab of ['My Sentences', 'Gallery']) {
    await openTab(page, tab);
    await stop(`empty ${tab}`, button(page, 'Build a sentence'));
  }
  await tap(page, 'Build a sentence');
  await stop('blank Create', page.getByRole('img', { name: 'Start here' }));
  await findWords(page, 'a');
  await stop('Create, nouns', button(page, 'Recent'));
  await tap(page, 'Search');
  await page.getByRole('textbox').fill('bi');
  await stop('search', button(page, 'bird, noun'));
  await tap(page, 'bird, noun');
  await findWords(page, 'run');
  await tap(page, 'Make it many');
  await stop('Create, clash', button(page, 'Fix it'));
  await tap(page, 'Fix it');
  await failOn(page, 'COMMIT');
  await tap(page, 'Save');
  await stop('failed save', button(page, 'Retry'));
  await mendDisk(page);
  await tap(page, 'Retry');
  await stop('saved', dialog(page, 'Saved!'));
}

async function sentences(page: Page, stop: Stop): Promise<void> {
  await startAs(page, { name: 'Sam', level: 4, shared: [LONGEST] }, { name: LONG_NAME, shared: [CAT_SLEEPS] });
  await openTab(page, 'Gallery');
  await stop('Gallery', sentenceRows(page).first());
  await tap(page, 'Mine');
  await openSentence(page, LONGEST_TEXT);
  await stop('gallery entry', button(page, 'Delete from gallery'));
  await tap(page, 'Delete from gallery');
  await stop('delete from gallery', page.getByRole('dialog'));
  await tap(page, 'Close', 'Back');
  await openTab(page, 'My Sentences');
  await stop('My Sentences', sentenceRows(page));
  await openSentence(page, LONGEST_TEXT);
  await tap(page, 'Delete');
  await stop('delete a sentence', page.getByRole('dialog'));
  await tap(page, 'Close', 'Share as text');
  await stop('saved sentence, with a notice', heading(page, 'My sentence'));
  await tap(page, 'Edit');
  await stop('Create, 30 words', heading(page, 'Edit'));
  await tap(page, /^Tense: /);
  await stop('tenses', dialog(page, 'Tense'));
}

async function challenge(page: Page, stop: Stop): Promise<void> {
  const played = [false, true, true, true, true, true, true, true];
  await startAs(page, { name: 'Sam', played }, { name: 'Ava', level: 4, played: ONE_FROM_LEVEL_UP });
  await tap(page, 'Challenge');
  await stop('Challenge', group(page, 'Tags'));
  await tagSentence(page, false);
  await tap(page, 'Check');
  await stop('Challenge, correcting', button(page, 'Show me'));
  await tagKey(page, 'article').click();
  await tap(page, 'Check');
  await stop('Challenge, revealed', group(page, 'Sentence tree'));
  await tap(page, 'Next');
  await tagSentence(page);
  await tap(page, 'Check', 'Next');
  await stop('Level Up', dialog(page, 'Level Up!'));
  await tap(page, 'Keep going');
  await stop('round summary', heading(page, 'Round summary'));
  await tap(page, 'Done', 'Switch student');
  await pickStudent(page, 'Ava');
  await stop('Home, Level 4', button(page, 'Challenge'));
  await tap(page, 'Challenge');
  await tagSentence(page, false);
  await stop('Challenge, Level 4', chips(page).first());
  await tap(page, 'Check', 'Show me');
  await stop('Challenge, Level 4, revealed', group(page, 'Sentence tree'));
}

async function learning(page: Page, stop: Stop): Promise<void> {
  await startAs(page, { name: 'Sam' });
  await openTab(page, 'Levels');
  await stop('Levels', heading(page, 'Levels'));
  await tap(page, /^Level 3: /);
  await stop('Level 3 page', heading(page, 'Example'));
  await tap(page, 'Back', /^Level 1: /);
  await stop('Level 1 page', heading(page, 'Lessons'));
  await tap(page, 'Lesson: Articles');
  await group(page, 'Cards').getByRole('button').first().click();
  await stop('lesson', button(page, /, correct$/));
  await tap(page, 'Back', 'Lesson: Nouns');
  await playLesson(page, 'noun');
  await stop('lesson done', button(page, 'Done'));
  await tap(page, 'Done');
  for (const practice of PRACTICES) {
    await tap(page, practice);
    await stop(practice, group(page, 'Choices'));
    await answerAnyhow(page);
    await tap(page, 'Check');
    await stop(`${practice}, checked`, button(page, 'Next'));
    await tap(page, 'Back');
  }
  await tap(page, 'A or an');
  await playPractice(page, PRACTICE_LENGTH);
  await stop('practice summary', button(page, 'Play again'));
}

export const TOUR: Leg[] = [
  { name: 'set-up and the PIN', audience: 'adult', walk: setUp },
  { name: 'the adult area', audience: 'adult', walk: adultArea },
  { name: 'Home and Create', audience: 'child', walk: homeAndCreate },
  { name: 'saved and shared sentences', audience: 'child', walk: sentences },
  { name: 'Challenge', audience: 'child', walk: challenge },
  { name: 'levels, lessons and practice', audience: 'child', walk: learning },
];
