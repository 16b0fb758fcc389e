import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the worker that keeps every file of the export. A new one never cuts in on a child who is at work. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // A file with a hash in its name can come from the browser's cache and need not be fetched twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // A warning means that a file was left out, and the app would break offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
