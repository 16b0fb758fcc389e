export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. Tests give the same over sql.js. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync(source: string, params: SqlValue[]): Promise<unknown[]>;
};

export type Database = {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** All of `work` is stored, or none of it. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
};

/** One queue on one connection: expo-sqlite's own transactions let overlapping work run inside each other. */
export function queued(sql: Sql): Database {
  let last: Promise<unknown> = Promise.resolve();

  function read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = last.then(() => work(sql));
    last = result.catch(() => undefined);
    return result;
  }

  async function inTransaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await sql.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(sql);
      await sql.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and refuses to do it again.
      await sql.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return { read, write: (work) => read(() => inTransaction(work)) };
}
