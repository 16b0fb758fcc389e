/** Every check, one after another, so that two cores are enough. */
import { exportPhoneBundles } from '@/scripts/tools/expo';
import { run } from '@/scripts/tools/run';
import { temporaryFolder } from '@/scripts/tools/temporary-folder';

const steps: Record<string, () => void> = {
  Assets: () => run('tsx', ['scripts/build-assets.ts']),
  ESLint: () => run('eslint', ['--max-warnings', '0']),
  TypeScript: () => run('tsc', ['--noEmit']),
  Jest: () => run('jest', ['--maxWorkers', '2']),
  'Web export': () => run('tsx', ['scripts/commands/build-web.ts']),
  'Browser tests': () => run('tsx', ['scripts/commands/test-e2e.ts']),
  'iOS and Android export': () => exportPhoneBundles(['ios', 'android'], temporaryFolder()),
};

for (const [name, step] of Object.entries(steps)) {
  console.log(`\n== ${name}`);
  step();
}
console.log('\nAll checks passed.');
