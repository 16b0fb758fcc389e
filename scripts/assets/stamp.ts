import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { filesIn, root } from '@/scripts/assets/project-files';

/** A hash of all that shapes the output: the given data, these scripts, the art and the packages' versions. */
export function stampOf(data: unknown): string {
  const sources = [
    'package-lock.json',
    'scripts/build-assets.ts',
    'constants/theme.ts',
    ...filesIn('scripts/assets'),
    ...filesIn('components/ui/art'),
  ];
  const hash = createHash('sha256').update(JSON.stringify(data));
  for (const source of sources) hash.update(readFileSync(path.resolve(root, source)));
  return hash.digest('hex');
}
