import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { filesIn, root } from '@/scripts/assets/project-files';

export type OutputFile = { name: string; content: Buffer | string };

const folder = 'assets/generated';
const stampName = '.stamp';

function pathOf(name: string): string {
  return path.join(root, folder, name);
}

/** Whether the last build had this stamp and all its files are still there. */
export function isCurrent(stamp: string): boolean {
  if (!existsSync(pathOf(stampName))) return false;
  const [lastStamp, ...names] = readFileSync(pathOf(stampName), 'utf8').split('\n');
  return lastStamp === stamp && names.every((name) => existsSync(pathOf(name)));
}

/** Overwrites in place, so that a running Metro never finds the folder empty. */
export function replaceOutput(files: OutputFile[], stamp: string): void {
  rmSync(pathOf(stampName), { force: true });
  for (const { name, content } of files) {
    mkdirSync(path.dirname(pathOf(name)), { recursive: true });
    writeFileSync(pathOf(name), content);
  }

  const names = files.map(({ name }) => name);
  const wanted = new Set(names.map(pathOf));
  for (const file of filesIn(folder)) if (!wanted.has(file)) rmSync(file);

  // Written last, so that an interrupted build is done again.
  writeFileSync(pathOf(stampName), [stamp, ...names].join('\n'));
}
