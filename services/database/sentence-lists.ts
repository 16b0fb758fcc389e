import * as v from 'valibot';

import type { Sql, SqlValue } from '@/services/database/connection';
import { AvatarColumn, LevelColumn, NameColumn } from '@/services/database/profiles';
import { BooleanColumn, jsonColumn, parseStored, selectRows, TextColumn } from '@/services/database/rows';
import type { ListedSentence } from '@/types/sentence';
import { StoredSentenceSchema } from '@/types/sentence-schemas';

export type SentenceList = 'saved' | 'gallery' | 'myGallery' | 'moderation';

const LISTS: Record<SentenceList, { order: string; filter: string; isOwn: boolean }> = {
  saved: { order: 'saved_order', filter: 'profile_id = ?', isOwn: true },
  gallery: { order: 'shared_order', filter: 'hidden = 0', isOwn: false },
  myGallery: { order: 'shared_order', filter: 'profile_id = ?', isOwn: true },
  moderation: { order: 'shared_order', filter: 'TRUE', isOwn: false },
};

/** A damaged row stays in its page: its text still shows, and a short page would be taken for the last. */
const SentenceRow = v.object({
  id: v.string(),
  profileId: v.string(),
  tree: v.fallback(jsonColumn(v.unknown()), null),
  tense: v.unknown(),
  progressive: v.fallback(BooleanColumn, false),
  text: TextColumn,
  level: LevelColumn,
  shared: BooleanColumn,
  hidden: v.fallback(BooleanColumn, true),
  createdAt: TextColumn,
  updatedAt: TextColumn,
  position: v.number(),
  authorName: NameColumn,
  authorAvatar: AvatarColumn,
});

async function selectSentences(sql: Sql, order: string, rest: string, params: SqlValue[]): Promise<ListedSentence[]> {
  const rows = await selectRows(
    sql,
    SentenceRow,
    `SELECT s.id, profile_id AS profileId, tree, tense, progressive, text, s.level, shared_order IS NOT NULL AS shared,
      hidden, s.created_at AS createdAt, updated_at AS updatedAt, ${order} AS position,
      display_name AS authorName, avatar AS authorAvatar
    FROM sentences AS s CROSS JOIN profiles AS p ON p.id = s.profile_id
    WHERE ${rest}`,
    params,
  );
  return rows.map(({ tree, tense, progressive, ...row }) => ({
    ...row,
    structure: parseStored(StoredSentenceSchema, { tree, tense, progressive }) ?? null,
  }));
}

type Page = { profileId?: string; before?: number; count: number };

/** Newest first. A page starts from an index, so it costs the same however much is stored. */
export function listSentences(
  sql: Sql,
  list: SentenceList,
  { profileId, before, count }: Page,
): Promise<ListedSentence[]> {
  const { order, filter, isOwn } = LISTS[list];
  const params = [...(isOwn ? [profileId ?? null] : []), before ?? Number.MAX_SAFE_INTEGER, count];
  return selectSentences(sql, order, `${filter} AND ${order} < ? ORDER BY ${order} DESC LIMIT ?`, params);
}

export async function findOwnSentence(sql: Sql, profileId: string, id: string): Promise<ListedSentence | undefined> {
  const [sentence] = await selectSentences(sql, 'saved_order', 's.id = ? AND profile_id = ?', [id, profileId]);
  return sentence;
}
