import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';

import type { Sql, SqlValue } from '@/services/database/connection';

/** Keeps each statement prepared. Preparing and finalizing are each a trip to SQLite's thread, which a tap waits for. */
export function keepingStatements(database: Pick<SQLiteDatabase, 'execAsync' | 'prepareAsync'>): Sql {
  const idle = new Map<string, SQLiteStatement[]>();

  async function execute<T>(
    source: string,
    params: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<unknown>) => T | Promise<T>,
  ): Promise<T> {
    // A statement holds its own rows, so two queries at once each need one.
    const statement = idle.get(source)?.pop() ?? (await database.prepareAsync(source));
    try {
      const outcome = await read(await statement.executeAsync(params));
      idle.set(source, [...(idle.get(source) ?? []), statement]);
      return outcome;
    } catch (error) {
      // A statement that has failed reports that failure again, at its next use and when it is finalized.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, params) => execute(source, params, ({ changes }) => ({ changes })),
    getAllAsync: (source, params) => execute(source, params, (result) => result.getAllAsync()),
  };
}
