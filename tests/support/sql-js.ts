import type { Database as SqlJs } from 'sql.js';

import type { Sql } from '@/services/database/connection';

/** The app's connection over sql.js, which like the real thing starts with foreign keys off. */
export function sqlOver(database: SqlJs): Sql {
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => ({ changes: database.run(source, params).getRowsModified() }),
    async getAllAsync(source, params) {
      const [result] = database.exec(source, params);
      return (result?.values ?? []).map((row) => Object.fromEntries(result.columns.map((name, at) => [name, row[at]])));
    },
  };
}
