import * as v from 'valibot';

import { promotion, WINDOW_SIZE, type AttemptWindow } from '@/learning/levelling';
import { scoreOf } from '@/learning/scoring';
import type { Sql } from '@/services/database/connection';
import { changeLevel, getProfile } from '@/services/database/profiles';
import { BooleanColumn, selectRows } from '@/services/database/rows';
import { addToTallies } from '@/services/database/statistics';
import type { Attempt, ChallengeItem, Tags } from '@/types/challenge';
import type { Profile } from '@/types/profile';

export async function readWindow(sql: Sql, profileId: string): Promise<AttemptWindow> {
  const rows = await selectRows(
    sql,
    v.object({ first_try_correct: v.fallback(BooleanColumn, false) }),
    `SELECT first_try_correct FROM attempts
    WHERE profile_id = ? AND level_changes = (SELECT level_changes FROM profiles WHERE id = ?)
    ORDER BY seq DESC LIMIT ${WINDOW_SIZE}`,
    [profileId, profileId],
  );
  return rows.map((row) => row.first_try_correct).reverse();
}

async function insertAttempt(sql: Sql, item: ChallengeItem, attempt: Attempt): Promise<void> {
  await sql.runAsync(
    'INSERT INTO challenge_items (id, profile_id, level, tree, tense, progressive, tokens) VALUES (?, ?, ?, ?, ?, ?, ?)',
    [
      item.id,
      item.profileId,
      item.level,
      JSON.stringify(item.tree),
      item.tense,
      Number(item.progressive),
      JSON.stringify(item.tokens),
    ],
  );
  await sql.runAsync(
    `INSERT INTO attempts (id, challenge_item_id, profile_id, level, level_changes, answers, correct_count, scored_count,
      first_try_correct, created_at)
    SELECT ?, ?, id, ?, level_changes, ?, ?, ?, ?, ? FROM profiles WHERE id = ?`,
    [
      attempt.id,
      attempt.challengeItemId,
      attempt.level,
      JSON.stringify(attempt.answers),
      attempt.correctCount,
      attempt.scoredCount,
      Number(attempt.firstTryCorrect),
      attempt.createdAt,
      attempt.profileId,
    ],
  );
}

/** Stores a first Check with any promotion that it earns. An item takes one attempt; a second is refused. */
export async function recordAttempt(
  sql: Sql,
  item: ChallengeItem,
  tags: Tags,
  stamp: Pick<Attempt, 'id' | 'createdAt'>,
): Promise<{ profile: Profile; window: AttemptWindow }> {
  const { profileId, level, tokens } = item;
  const outcome = { tokens, tags };
  await insertAttempt(sql, item, { ...stamp, challengeItemId: item.id, profileId, level, ...scoreOf(outcome) });
  await addToTallies(sql, profileId, outcome);

  const [profile, window] = await Promise.all([getProfile(sql, profileId), readWindow(sql, profileId)]);
  const earned = promotion(profile, window);
  if (!earned) return { profile, window };
  await changeLevel(sql, profileId, earned, true);
  return { profile: { ...profile, level: earned, levelUpPending: true }, window: [] };
}
