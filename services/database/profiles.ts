import * as v from 'valibot';

import type { Level } from '@/grammar/entries';
import { LEVELS } from '@/grammar/levels';
import { cleanName, nameProblem } from '@/learning/student-name';
import { dropBookmarks } from '@/services/database/bookmarks';
import type { Sql } from '@/services/database/connection';
import { BooleanColumn, selectRows, TextColumn } from '@/services/database/rows';
import { AVATARS, type PaceMode, type Profile } from '@/types/profile';

type Identity = Pick<Profile, 'id' | 'displayName' | 'avatar'>;

export const AvatarColumn = v.fallback(v.picklist(AVATARS), AVATARS[0]);

export const NameColumn = v.fallback(v.string(), 'Student');
export const LevelColumn = v.fallback(v.picklist(LEVELS), 1);

/** One damaged value must not hide a student, and all their work with them. */
const ProfileRow = v.object({
  id: v.string(),
  displayName: NameColumn,
  avatar: AvatarColumn,
  level: LevelColumn,
  paceMode: v.fallback(v.picklist(['free', 'assigned']), 'free'),
  createdAt: TextColumn,
  levelUpPending: v.fallback(BooleanColumn, false),
});

const SELECT_PROFILES = `
  SELECT id, display_name AS displayName, avatar, level, pace_mode AS paceMode, created_at AS createdAt,
    level_up_pending AS levelUpPending
  FROM profiles`;

/** In the order that they were added, so that a child's tile keeps its place. */
export function listProfiles(sql: Sql): Promise<Profile[]> {
  return selectRows(sql, ProfileRow, `${SELECT_PROFILES} ORDER BY seq`);
}

export async function getProfile(sql: Sql, id: string): Promise<Profile> {
  const [profile] = await selectRows(sql, ProfileRow, `${SELECT_PROFILES} WHERE id = ?`, [id]);
  if (!profile) throw new Error('No such student');
  return profile;
}

function validName(typed: string): string {
  const problem = nameProblem(typed);
  if (problem) throw new Error(problem);
  return cleanName(typed);
}

export async function addProfile(sql: Sql, { id, displayName, avatar }: Identity, createdAt: string): Promise<void> {
  await sql.runAsync('INSERT INTO profiles (id, display_name, avatar, created_at) VALUES (?, ?, ?, ?)', [
    id,
    validName(displayName),
    avatar,
    createdAt,
  ]);
}

export async function renameProfile(sql: Sql, { id, displayName, avatar }: Identity): Promise<void> {
  await sql.runAsync('UPDATE profiles SET display_name = ?, avatar = ? WHERE id = ?', [
    validName(displayName),
    avatar,
    id,
  ]);
}

/** Every other table follows by cascade. */
export async function deleteProfile(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM profiles WHERE id = ?', [id]);
}

export async function setPace(sql: Sql, id: string, paceMode: PaceMode): Promise<void> {
  await sql.runAsync('UPDATE profiles SET pace_mode = ? WHERE id = ?', [paceMode, id]);
}

/** Counting the change starts a new levelling window. */
export async function changeLevel(sql: Sql, id: string, level: Level, wasEarned: boolean): Promise<void> {
  await sql.runAsync(
    'UPDATE profiles SET level = ?, level_changes = level_changes + 1, level_up_pending = ? WHERE id = ?',
    [level, Number(wasEarned), id],
  );
}

export async function assignLevel(sql: Sql, id: string, level: Level): Promise<void> {
  if ((await getProfile(sql, id)).level === level) return;
  await changeLevel(sql, id, level, false);
  await dropBookmarks(sql, id, ['round']);
}

export async function dismissLevelUp(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('UPDATE profiles SET level_up_pending = 0 WHERE id = ?', [id]);
}

/** Sentences and drafts stay. */
export async function resetProgress(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM challenge_items WHERE profile_id = ?', [id]);
  await sql.runAsync('DELETE FROM tallies WHERE profile_id = ?', [id]);
  await dropBookmarks(sql, id, ['round', 'memory', 'lessons']);
  await changeLevel(sql, id, 1, false);
}
