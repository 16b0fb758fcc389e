import { keepingStatements } from '@/services/database/statements';

/** Like expo-sqlite's, a statement holds the rows of its last run. Each query gives back its parameters. */
function connect() {
  const statements = [];
  async function prepareAsync() {
    let rows;
    const statement = {
      finalizeAsync: jest.fn().mockRejectedValue(new Error('reported again')),
      async executeAsync(params) {
        if (params[0] === 'full') throw new Error('disk full');
        rows = params;
        return { changes: params.length, getAllAsync: async () => rows };
      },
    };
    statements.push(statement);
    return statement;
  }
  return { sql: keepingStatements({ prepareAsync }), statements };
}

test('a statement is prepared once', async () => {
  const { sql, statements } = connect();
  expect(await sql.getAllAsync('A', [1])).toEqual([1]);
  expect(await sql.runAsync('A', [2, 3])).toEqual({ changes: 2 });
  expect(statements).toHaveLength(1);
});

test('the same query twice at once gives each caller its own rows', async () => {
  const { sql } = connect();
  await sql.getAllAsync('A', []);
  expect(await Promise.all([sql.getAllAsync('A', ['Sam']), sql.getAllAsync('A', ['Ada'])])).toEqual([['Sam'], ['Ada']]);
});

test('a statement that fails is finalized and never used again', async () => {
  const { sql, statements } = connect();
  await expect(sql.runAsync('A', ['full'])).rejects.toThrow('disk full');
  await sql.runAsync('A', [1]);
  expect(statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 0]);
});
