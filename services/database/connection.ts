import { serial } from '@/services/serial';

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

/** Statements run one by one and stop at a failure or at `end`, so that none can land after the rollback. */
function transactionOn(sql: Sql): Sql & { end(): Promise<void> } {
  let last: Promise<unknown> = Promise.resolve();
  function next<T>(statement: () => Promise<T>): Promise<T> {
    const result = last.then(statement);
    last = result;
    return result;
  }
  return {
    execAsync: (source) => next(() => sql.execAsync(source)),
    runAsync: (source, params) => next(() => sql.runAsync(source, params)),
    getAllAsync: (source, params) => next(() => sql.getAllAsync(source, params)),
    end: () => next(() => Promise.reject(new Error('The transaction has ended'))).catch(() => undefined),
  };
}

/** One queue on one connection: expo-sqlite's own transactions let overlapping work run inside each other. */
export function queued(sql: Sql): Database {
  const inTurn = serial();
  let mayBeOpen = false;

  // On a full disk SQLite has rolled back already, and refuses to do it again. Any other refusal leaves the
  // transaction open, where it would block every write, so the next piece of work asks once more.
  const rollBack = (): Promise<boolean> =>
    sql.execAsync('ROLLBACK').then(
      () => true,
      () => false,
    );

  function read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return inTurn(async () => {
      if (mayBeOpen && (await rollBack())) mayBeOpen = false;
      return work(sql);
    });
  }

  async function inTransaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    await sql.execAsync('BEGIN IMMEDIATE');
    mayBeOpen = false;
    const transaction = transactionOn(sql);
    try {
      const result = await work(transaction);
      await transaction.execAsync('COMMIT');
      return result;
    } catch (error) {
      await transaction.end();
      mayBeOpen = !(await rollBack());
      throw error;
    }
  }

  return { read, write: (work) => read(() => inTransaction(work)) };
}
