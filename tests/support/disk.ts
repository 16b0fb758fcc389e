/** A device's storage, real SQLite and a keystore, that can fail or lose power at any chosen operation. */
import initSqlJs from 'sql.js';

import type { Sql } from '@/services/database/connection';
import type { SecretStore } from '@/services/pin/secret-store';
import { sqlOver } from '@/tests/support/sql-js';

export type Fault = 'fail' | 'kill';
export type Disk = Awaited<ReturnType<typeof openDisk>>;

export async function openDisk(file?: Uint8Array) {
  const { Database } = await initSqlJs();
  let database = new Database(file);
  let run = { isAlive: true };
  let planned: { left: number; fault: Fault } | undefined;

  const disk = {
    secrets: new Map<string, string>(),
    /** Every statement since this was last emptied. */
    statements: [] as { source: string; params?: (string | number | null)[] }[],
    /** While set, it decides which statements and keystore calls ("get adult-pin") are refused. */
    refuses: undefined as ((operation: string) => boolean) | undefined,
    wasStruck: false,

    /** Strikes the operation that comes after `skipped` others. */
    plan(fault: Fault, skipped: number) {
      planned = { left: skipped, fault };
      disk.wasStruck = false;
    },
    heal() {
      planned = undefined;
      disk.refuses = undefined;
    },
    rows(source: string, params: (string | number | null)[] = []): any[] {
      const [result] = database.exec(source, params);
      return (result?.values ?? []).map((row) => Object.fromEntries(result.columns.map((name, at) => [name, row[at]])));
    },
    tables: () => disk.rows("SELECT name FROM sqlite_master WHERE type = 'table'").map(({ name }) => name as string),
    dump: () => Object.fromEntries(disk.tables().map((table) => [table, disk.rows(`SELECT * FROM ${table}`)])),

    /** Ends the run as a kill does: an open transaction is lost, and so are the pragmas. Gives the file. */
    close() {
      run.isAlive = false;
      disk.heal();
      // What SQLite's journal would do at the next open. It is refused when no transaction is open.
      try {
        database.exec('ROLLBACK');
      } catch {}
      const bytes = database.export();
      database.close();
      database = new Database(bytes.slice());
      return bytes;
    },

    connect(): { sql: Sql; secrets: SecretStore } {
      const thisRun = (run = { isAlive: true });
      const real = sqlOver(database);

      function admit(operation: string) {
        if (!thisRun.isAlive) throw new Error('The app is no longer running');
        if (disk.refuses?.(operation)) throw new Error('disk I/O error');
        if (!planned || planned.left-- > 0) return;
        thisRun.isAlive = planned.fault !== 'kill';
        planned = undefined;
        disk.wasStruck = true;
        throw new Error('disk I/O error');
      }

      // expo-sqlite prepares a statement before it runs it, which leaves room for other calls to overtake.
      async function statement(source: string, params?: (string | number | null)[]) {
        for (let hop = 0; hop < (params ? 8 : 1); hop++) await undefined;
        admit(source);
        if (disk.statements.push({ source, params }) > 1000) disk.statements.splice(0, 500);
      }

      return {
        sql: {
          execAsync: (source) => statement(source).then(() => real.execAsync(source)),
          runAsync: (source, params) => statement(source, params).then(() => real.runAsync(source, params)),
          getAllAsync: (source, params) => statement(source, params).then(() => real.getAllAsync(source, params)),
        },
        secrets: {
          async getItem(key) {
            admit(`get ${key}`);
            return disk.secrets.get(key) ?? null;
          },
          async setItem(key, value) {
            admit(`set ${key}`);
            disk.secrets.set(key, value);
          },
        },
      };
    },
  };
  return disk;
}
