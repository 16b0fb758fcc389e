import { expo } from '@/scripts/tools/expo';

expo(['start', ...process.argv.slice(2)]);
