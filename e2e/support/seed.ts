/** A class with a past, written by the app's own repositories, for tests that are about what comes next. */
import type { Page } from '@playwright/test';

import { pickStudent, setUpDevice, type Student } from '@/e2e/support/adult';
import { withDatabase } from '@/e2e/support/database';
import type { Level } from '@/grammar/entries';
import { readNotation } from '@/grammar/notation';
import { seededRandom } from '@/grammar/seeded-random';
import type { Tag } from '@/grammar/tagging';
import { wordSentence } from '@/grammar/wording';
import { checked, dealSentence } from '@/learning/round';
import { recordAttempt } from '@/services/database/attempts';
import { writeBookmarks } from '@/services/database/bookmarks';
import type { Sql } from '@/services/database/connection';
import { addProfile, assignLevel, setPace } from '@/services/database/profiles';
import { saveSentence, shareSentence } from '@/services/database/sentences';
import { sqlOver } from '@/tests/support/sql-js';
import { AVATARS } from '@/types/profile';

export type SeededStudent = Student & {
  /** In the notation of grammar/notation.ts. */
  saved?: string[];
  shared?: string[];
  /** The first tries of a paused round, whose next sentence is always the same one. */
  played?: boolean[];
};

export const DOG_RUNS = 'present (S (NP Det:the N:dog) (VP V:run))';
export const CAT_SLEEPS = 'present (S (NP Det:the N:cat) (VP V:sleep))';
export const BIRD_SINGS = 'present (S (NP Det:a N:bird) (VP V:sing))';

const NESTED_PHRASES = ['cat', 'bird', 'frog', 'pig', 'owl'].reduceRight(
  (inner, noun) => `(PP P:near (NP Det:the Adj:big Adj:old N:${noun} ${inner}))`,
  '',
);
/** The sentence that `buildLongestSentence` builds. */
export const LONGEST = `future+ing (S (NP Det:the N:dog ${NESTED_PHRASES}) (VP V:run))`;
export const LONGEST_TEXT =
  'The dog near the big old cat near the big old bird near the big old frog near the big old pig near the big old owl will be running.';

/** One more right sentence ends the round and earns the next level. */
export const ONE_FROM_LEVEL_UP = [false, false, true, true, true, true, true, true, true];

const NOW = '2026-09-01T09:00:00.000Z';

async function writeRound(sql: Sql, profileId: string, level: Level, played: boolean[]): Promise<void> {
  let count = 0;
  const dealer = { profileId, level, memory: {}, random: seededRandom(1), newId: () => `${profileId}-${count++}` };
  let round = dealSentence(dealer, []);
  for (const isRight of played) {
    const { item } = round;
    const tags = item.tokens.map(({ scored, category }) => (!scored ? null : isRight ? (category as Tag) : 'noun'));
    await recordAttempt(sql, item, tags, { id: item.id, createdAt: NOW });
    round = dealSentence(dealer, checked({ ...round, tags }).outcomes);
  }
  await writeBookmarks(sql, profileId, { round });
}

async function writeStudent(sql: Sql, student: SeededStudent, index: number): Promise<void> {
  const { name, isAssigned, saved = [], shared = [], played } = student;
  const level = (student.level ?? 1) as Level;
  const profileId = `student-${index}`;
  await addProfile(sql, { id: profileId, displayName: name, avatar: AVATARS[index % AVATARS.length] }, NOW);
  await assignLevel(sql, profileId, level);
  if (isAssigned) await setPace(sql, profileId, 'assigned');
  if (played) await writeRound(sql, profileId, level, played);

  for (const [place, notation] of [...saved, ...shared].entries()) {
    const sentence = readNotation(notation);
    const id = `${profileId}-sentence-${place}`;
    await saveSentence(sql, { ...sentence, id, profileId, level, text: wordSentence(sentence).text }, NOW);
    if (place >= saved.length) await shareSentence(sql, profileId, id);
  }
}

/** From a fresh install to the Profile Picker. */
export async function seedClass(page: Page, ...students: SeededStudent[]): Promise<void> {
  await setUpDevice(page);
  await withDatabase(page, async (database) => {
    for (const [index, student] of students.entries()) await writeStudent(sqlOver(database), student, index);
  });
}

/** From a fresh install to the first student's Home. */
export async function startAs(page: Page, ...students: SeededStudent[]): Promise<void> {
  await seedClass(page, ...students);
  await pickStudent(page, students[0].name);
}
