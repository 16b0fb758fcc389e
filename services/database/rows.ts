import * as v from 'valibot';

import type { Sql, SqlValue } from '@/services/database/connection';

export const BooleanColumn = v.pipe(
  v.number(),
  v.transform((value) => value !== 0),
);

export const TextColumn = v.fallback(v.string(), '');

export function jsonColumn<Schema extends v.GenericSchema>(
  schema: Schema,
): v.GenericSchema<string, v.InferOutput<Schema>> {
  return v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema<unknown, v.InferOutput<Schema>>);
}

export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  stored: unknown,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(schema, stored);
  return result.success ? result.output : undefined;
}

/** A row that cannot be read is left out, so that it cannot take its list down with it. */
export async function selectRows<Schema extends v.GenericSchema>(
  sql: Sql,
  schema: Schema,
  source: string,
  params: SqlValue[] = [],
): Promise<v.InferOutput<Schema>[]> {
  const rows = await sql.getAllAsync(source, params);
  return rows.map((row) => parseStored(schema, row)).filter((row) => row !== undefined);
}
