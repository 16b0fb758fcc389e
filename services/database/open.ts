import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/database/connection';
import { prepareDatabase } from '@/services/database/prepare';
import { keepingStatements } from '@/services/database/statements';

const FILE_NAME = 'grammar-learning-kids.db';

export async function openDatabase(): Promise<Database> {
  return prepareDatabase(keepingStatements(await openDatabaseAsync(FILE_NAME)));
}
