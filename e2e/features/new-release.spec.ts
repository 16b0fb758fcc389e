import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import { openAdultArea, pickStudent, startClass } from '@/e2e/support/adult';
import { openTab, sentenceRows } from '@/e2e/support/controls';
import { saveSentence } from '@/e2e/support/create';
import { offlineCopyKept, test } from '@/e2e/support/own-device';
import { writeServiceWorker } from '@/scripts/web/service-worker';

const NEXT_RELEASE = 'meta[name="next-release"]';

async function publishNextRelease(folder: string): Promise<void> {
  const file = path.join(folder, 'index.html');
  writeFileSync(file, readFileSync(file, 'utf8').replace('</head>', '<meta name="next-release" /></head>'));
  await writeServiceWorker(folder);
}

test('a new release waits for the next start, and keeps the work and the PIN', async ({ device }) => {
  const page = await device.boot();

  await startClass(page, { name: 'Sam' });
  await offlineCopyKept(page);

  await publishNextRelease(device.folder);
  // A browser looks for a new worker at a time of its own choosing.
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const isWaiting = (): Promise<boolean> =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await expect.poll(isWaiting, { timeout: 30_000 }).toBe(true);
  await saveSentence(page, ['the', 'dog', 'run']);
  await expect(page.locator(NEXT_RELEASE)).toHaveCount(0);

  const restarted = await device.boot();
  await restarted.goto('/');
  await expect(restarted.locator(NEXT_RELEASE)).toHaveCount(1);
  await pickStudent(restarted, 'Sam');
  await openTab(restarted, 'My Sentences');
  await expect(sentenceRows(restarted)).toHaveText([/The dog runs\./]);
  await restarted.reload();
  await openAdultArea(restarted);
});
