import { existsSync } from 'node:fs';
import path from 'node:path';

import { installChromiumIfMissing } from '@/scripts/tools/chromium';
import { distFolder } from '@/scripts/tools/dist-folder';
import { run } from '@/scripts/tools/run';

/** Makes sure that there is a browser, and an export for it to open. */
export function prepareBrowserRun(): void {
  installChromiumIfMissing();
  if (!existsSync(path.join(distFolder, 'index.html'))) run('tsx', ['scripts/commands/build-web.ts']);
}
