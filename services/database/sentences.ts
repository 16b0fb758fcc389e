/** Every change to a sentence names its author, and is refused for anyone else. Only `setHidden` is the adult's. */
import type { Level } from '@/grammar/entries';
import type { TreeSentence } from '@/grammar/tree';
import type { Sql, SqlValue } from '@/services/database/connection';
import { dropDraft } from '@/services/database/drafts';

type NewSentence = TreeSentence & { id: string; profileId: string; text: string; level: Level };

async function asAuthor(sql: Sql, source: string, params: SqlValue[]): Promise<void> {
  const { changes } = await sql.runAsync(source, params);
  if (changes === 0) throw new Error('Only its author can change a sentence');
}

/** Lists go by counters, not by the clock, which can be set back. */
export async function saveSentence(sql: Sql, sentence: NewSentence, now: string): Promise<void> {
  const { id, profileId, tree, tense, progressive, text, level } = sentence;
  await asAuthor(
    sql,
    `INSERT INTO sentences (id, profile_id, tree, tense, progressive, text, level, saved_order, created_at, updated_at)
    VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(saved_order), 0) + 1 FROM sentences WHERE profile_id = ?), ?, ?)
    ON CONFLICT (id) DO UPDATE SET tree = excluded.tree, tense = excluded.tense, progressive = excluded.progressive,
      text = excluded.text, level = excluded.level, saved_order = excluded.saved_order, updated_at = excluded.updated_at
    WHERE profile_id = excluded.profile_id`,
    [id, profileId, JSON.stringify(tree), tense, Number(progressive), text, level, profileId, now, now],
  );
  await dropDraft(sql, profileId, id);
}

export function shareSentence(sql: Sql, profileId: string, id: string): Promise<void> {
  return asAuthor(
    sql,
    `UPDATE sentences SET shared_order = coalesce(shared_order, (SELECT max(shared_order) FROM sentences) + 1, 1)
    WHERE id = ? AND profile_id = ?`,
    [id, profileId],
  );
}

export function unshareSentence(sql: Sql, profileId: string, id: string): Promise<void> {
  return asAuthor(sql, 'UPDATE sentences SET shared_order = NULL WHERE id = ? AND profile_id = ?', [id, profileId]);
}

export async function deleteSentence(sql: Sql, profileId: string, id: string): Promise<void> {
  await asAuthor(sql, 'DELETE FROM sentences WHERE id = ? AND profile_id = ?', [id, profileId]);
  await dropDraft(sql, profileId, id);
}

export async function setHidden(sql: Sql, id: string, hidden: boolean): Promise<void> {
  await sql.runAsync('UPDATE sentences SET hidden = ? WHERE id = ?', [Number(hidden), id]);
}
