/** Running totals are kept with each attempt, so the adult's page reads a few rows however many attempts there are. */
import * as v from 'valibot';

import type { Tag } from '@/grammar/tagging';
import { TAGS } from '@/grammar/tags';
import { isPerfect } from '@/learning/scoring';
import type { Sql } from '@/services/database/connection';
import { jsonColumn, selectRows } from '@/services/database/rows';
import type { Outcome } from '@/types/challenge';
import { AnswersSchema, TokensSchema } from '@/types/challenge-schemas';

export type Tally = { right: number; total: number };
export type Statistics = { sentences: Tally; byTag: Record<Tag, Tally>; latestMisses: Outcome[] };

const MISSES_SHOWN = 5;

export async function addToTallies(sql: Sql, profileId: string, outcome: Outcome): Promise<void> {
  const { tokens, tags } = outcome;
  const words = tokens.flatMap(({ category, scored }, index) =>
    scored ? [[profileId, category, Number(tags[index] === category)]] : [],
  );
  const rows = [[profileId, 'sentences', Number(isPerfect(outcome))], ...words];
  await sql.runAsync(
    `INSERT INTO tallies (profile_id, name, right_count, total_count) VALUES ${rows.map(() => '(?, ?, ?, 1)').join()}
    ON CONFLICT (profile_id, name)
    DO UPDATE SET right_count = right_count + excluded.right_count, total_count = total_count + 1`,
    rows.flat(),
  );
}

export async function readStatistics(sql: Sql, profileId: string): Promise<Statistics> {
  const tallies = await selectRows(
    sql,
    v.object({ name: v.string(), right: v.number(), total: v.number() }),
    'SELECT name, right_count AS "right", total_count AS total FROM tallies WHERE profile_id = ?',
    [profileId],
  );
  const misses = await selectRows(
    sql,
    v.object({ tokens: jsonColumn(TokensSchema), answers: jsonColumn(AnswersSchema) }),
    `SELECT tokens, answers FROM attempts AS a CROSS JOIN challenge_items AS i ON i.id = a.challenge_item_id
    WHERE a.profile_id = ? AND first_try_correct = 0 ORDER BY seq DESC LIMIT ${MISSES_SHOWN}`,
    [profileId],
  );

  function tally(name: string): Tally {
    const { right = 0, total = 0 } = tallies.find((row) => row.name === name) ?? {};
    return { right, total };
  }
  return {
    sentences: tally('sentences'),
    byTag: Object.fromEntries(TAGS.map((tag) => [tag, tally(tag)])) as Record<Tag, Tally>,
    latestMisses: misses.map(({ tokens, answers }) => ({
      tokens,
      tags: tokens.map((_, index) => answers.find(({ tokenIndex }) => tokenIndex === index)?.tag ?? null),
    })),
  };
}
