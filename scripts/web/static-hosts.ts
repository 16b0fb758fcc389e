import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const METRO_NAME = 'assets/node_modules';
const SAFE_NAME = 'assets/packages';

/** Many hosts skip a folder named node_modules, where Metro puts SQLite. GitHub Pages also skips _expo unless told. */
export function suitStaticHosts(folder: string): void {
  renameSync(path.join(folder, METRO_NAME), path.join(folder, SAFE_NAME));
  const scripts = path.join(folder, '_expo/static/js/web');
  for (const script of readdirSync(scripts).map((name) => path.join(scripts, name))) {
    writeFileSync(script, readFileSync(script, 'utf8').replaceAll(`/${METRO_NAME}/`, `/${SAFE_NAME}/`));
  }
  writeFileSync(path.join(folder, '.nojekyll'), '');
  // Only Expo's update service reads this.
  rmSync(path.join(folder, 'metadata.json'));
}
