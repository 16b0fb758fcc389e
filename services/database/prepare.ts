import * as v from 'valibot';

import { queued, type Database, type Sql } from '@/services/database/connection';
import { MIGRATIONS } from '@/services/database/migrations';
import { StartupError } from '@/services/startup-error';

const VersionRows = v.tuple([v.object({ user_version: v.number() })]);

/** Brings a freshly opened connection to the current format. On any failure the data stays as it was. */
export async function prepareDatabase(sql: Sql, migrations: string[] = MIGRATIONS): Promise<Database> {
  // secure_delete overwrites a deleted student's rows, which would otherwise linger in the file.
  // Foreign keys stay off while migrating: rebuilding `profiles` would otherwise cascade into every table.
  await sql.execAsync('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON');
  const [{ user_version: version }] = v.parse(VersionRows, await sql.getAllAsync('PRAGMA user_version', []));
  if (version > migrations.length) {
    throw new StartupError('The data on this device comes from a newer version of the app. Update the app to open it.');
  }

  const database = queued(sql);
  if (version < migrations.length) {
    const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
    await database
      .write((open) => open.execAsync(steps.join(';\n')))
      .catch((cause: unknown) => {
        throw new StartupError('The stored data could not be updated. Free some space on the device and try again.', {
          cause,
        });
      });
  }
  await sql.execAsync('PRAGMA foreign_keys = ON');
  return database;
}
