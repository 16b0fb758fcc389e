import { existsSync } from 'node:fs';
import path from 'node:path';

import { installChromiumIfMissing } from '@/scripts/tools/chromium';
import { distFolder } from '@/scripts/tools/dist-folder';
import { run } from '@/scripts/tools/run';

installChromiumIfMissing();
if (!existsSync(path.join(distFolder, 'index.html'))) run('tsx', ['scripts/commands/build-web.ts']);
run('playwright', ['test', ...process.argv.slice(2)]);
