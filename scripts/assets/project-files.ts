import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const root: string = path.resolve(__dirname, '../..');

/** Every file below a folder of the project, in an order that is the same on every machine. */
export function filesIn(folder: string): string[] {
  return readdirSync(path.join(root, folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

export function readJson<T>(file: string): T {
  const text = readFileSync(path.resolve(root, file), 'utf8');
  try {
    return JSON.parse(text) as T;
  } catch (error) {
    // The parser's own message does not say which file it was reading.
    throw new Error(`${file} is not valid JSON. ${String(error)}`);
  }
}
