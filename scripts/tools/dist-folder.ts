import path from 'node:path';

import { root } from '@/scripts/assets/project-files';

/** Where the web app is exported to and tested from. */
export const distFolder: string = path.resolve(root, process.env.DIST || 'dist');
