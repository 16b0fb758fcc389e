import { prepareBrowserRun } from '@/scripts/tools/browser-run';
import { run } from '@/scripts/tools/run';

prepareBrowserRun();
run('playwright', ['test', ...process.argv.slice(2)]);
