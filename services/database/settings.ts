import * as v from 'valibot';

import type { Sql } from '@/services/database/connection';
import { selectRows } from '@/services/database/rows';

type SettingName = 'recoveryHash';

export async function readSetting(sql: Sql, name: SettingName): Promise<string | undefined> {
  const [row] = await selectRows(sql, v.object({ value: v.string() }), 'SELECT value FROM settings WHERE name = ?', [
    name,
  ]);
  return row?.value;
}

export async function writeSetting(sql: Sql, name: SettingName, value: string): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [name, value]);
}
