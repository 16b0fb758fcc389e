/** Reads and changes the app's database file from outside, while the app is closed. */
import { expect, type Page } from '@playwright/test';
import initSqlJs, { type Database as SqlJs } from 'sql.js';

import { writesDone } from '@/e2e/support/disk';

/** expo-sqlite's file has a random name, and its first 4096 bytes hold the real one. Bytes travel as Base64. */
async function exchangeFile(replacement: string | undefined): Promise<string> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const [name] of folder as unknown as AsyncIterable<[string]>) {
    const handle = await folder.getFileHandle(name);
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const header = bytes.slice(0, 4096);
    if (!new TextDecoder().decode(header).split('\0')[0].endsWith('.db')) continue;
    if (replacement === undefined) {
      return btoa(Array.from(bytes.subarray(4096), (byte) => String.fromCharCode(byte)).join(''));
    }
    const file = await handle.createWritable();
    await file.write(header);
    await file.write(Uint8Array.from(atob(replacement), (character) => character.charCodeAt(0)));
    await file.close();
    return replacement;
  }
  throw new Error('The app has no database.');
}

/** Closes the app, runs `work` on its database and opens the app again. */
export async function withDatabase<T>(page: Page, work: (database: SqlJs) => T | Promise<T>): Promise<T> {
  await writesDone(page);
  // A page of the app's origin that does not run the app.
  await page.goto('/manifest.json');
  const database = new (await initSqlJs()).Database(
    Buffer.from(await page.evaluate(exchangeFile, undefined), 'base64'),
  );
  const result = await work(database);
  const file = Buffer.from(database.export()).toString('base64');
  database.close();
  // The closed app's worker may hold the file for a moment longer.
  await expect(() => page.evaluate(exchangeFile, file)).toPass({ timeout: 15_000, intervals: [50] });
  await page.goto('/');
  return result;
}

/** How many rows each table has. The app is restarted. */
export function countRows(page: Page): Promise<Record<string, number>> {
  return withDatabase(page, (database) => {
    const column = (source: string): unknown[] => database.exec(source)[0].values.flat();
    const tables = column("SELECT name FROM sqlite_master WHERE type = 'table'");
    return Object.fromEntries(tables.map((table) => [table, column(`SELECT count(*) FROM ${table}`)[0]]));
  });
}
