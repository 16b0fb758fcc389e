/** Unfinished work has its own table, so it can never overwrite a saved sentence. */
import * as v from 'valibot';

import type { Sql } from '@/services/database/connection';
import { jsonColumn, selectRows } from '@/services/database/rows';
import type { Draft } from '@/types/sentence';
import { StoredSentenceSchema } from '@/types/sentence-schemas';

export async function listDrafts(sql: Sql, profileId: string): Promise<Draft[]> {
  const DraftRow = v.object({
    id: v.string(),
    body: jsonColumn(v.object({ isEdit: v.boolean(), sentence: StoredSentenceSchema })),
  });
  const rows = await selectRows(sql, DraftRow, 'SELECT id, body FROM drafts WHERE profile_id = ?', [profileId]);
  return rows.map(({ id, body }) => ({ id, ...body }));
}

export async function writeDraft(sql: Sql, profileId: string, { id, ...body }: Draft): Promise<void> {
  await sql.runAsync(
    `INSERT INTO drafts (id, profile_id, body) VALUES (?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET body = excluded.body WHERE profile_id = excluded.profile_id`,
    [id, profileId, JSON.stringify(body)],
  );
}

export async function dropDraft(sql: Sql, profileId: string, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM drafts WHERE id = ? AND profile_id = ?', [id, profileId]);
}
