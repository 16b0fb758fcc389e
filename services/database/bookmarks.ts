/** Where each student has got to: small values that are read when the student's turn starts. */
import * as v from 'valibot';

import { SKILLS, type Memory, type Skill } from '@/learning/memory';
import type { Sql } from '@/services/database/connection';
import { jsonColumn, parseStored, selectRows } from '@/services/database/rows';
import type { Round } from '@/types/challenge';
import { RoundSchema } from '@/types/challenge-schemas';

export type Bookmarks = {
  round: Round | null;
  memory: Memory;
  lessons: { done: Skill[]; skipped: boolean };
  recentWords: string[];
};

type BookmarkName = keyof Bookmarks;

export async function readBookmarks(sql: Sql, profileId: string): Promise<Bookmarks> {
  const rows = await selectRows(
    sql,
    v.object({ name: v.string(), body: jsonColumn(v.unknown()) }),
    'SELECT name, body FROM bookmarks WHERE profile_id = ?',
    [profileId],
  );
  const body = (name: BookmarkName): unknown => rows.find((row) => row.name === name)?.body ?? null;
  const lessons = v.object({ done: v.array(v.picklist(SKILLS)), skipped: v.boolean() });
  const round = body('round');
  return {
    round: round === null ? null : (parseStored(RoundSchema, round) ?? null),
    memory: parseStored(v.record(v.string(), v.string()), body('memory')) ?? {},
    lessons: parseStored(lessons, body('lessons')) ?? { done: [], skipped: false },
    recentWords: parseStored(v.array(v.string()), body('recentWords')) ?? [],
  };
}

export async function writeBookmarks(sql: Sql, profileId: string, bookmarks: Partial<Bookmarks>): Promise<void> {
  const rows = Object.entries(bookmarks).map(([name, body]) => [profileId, name, JSON.stringify(body)]);
  if (rows.length === 0) return;
  const values = rows.map(() => '(?, ?, ?)').join();
  await sql.runAsync(`INSERT OR REPLACE INTO bookmarks (profile_id, name, body) VALUES ${values}`, rows.flat());
}

export async function dropBookmarks(sql: Sql, profileId: string, names: BookmarkName[]): Promise<void> {
  const list = names.map(() => '?').join();
  await sql.runAsync(`DELETE FROM bookmarks WHERE profile_id = ? AND name IN (${list})`, [profileId, ...names]);
}
