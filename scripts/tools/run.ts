import spawn from 'cross-spawn';

import { root } from '@/scripts/assets/project-files';

/** Runs a program in the project's folder, on any shell. If it fails, this process ends with its status. */
export function run(program: string, args: string[], env: Partial<NodeJS.ProcessEnv> = {}): void {
  const { status, error } = spawn.sync(program, args, { cwd: root, stdio: 'inherit', env: { ...process.env, ...env } });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
