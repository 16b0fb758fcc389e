import { distFolder } from '@/scripts/tools/dist-folder';
import { expo } from '@/scripts/tools/expo';

expo(['export', '--platform', 'web', '--output-dir', distFolder, ...process.argv.slice(2)]);
