/** For tests that close the browser, stop the server or publish a release: their own copy of each. */
import { cpSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { chromium, test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { serve } from '@/bin/serve';
import { installDisk } from '@/e2e/support/disk';
import { watchForTrouble } from '@/e2e/support/test';
import { distFolder } from '@/scripts/tools/dist-folder';

type Device = {
  /** The export that the server reads from. */
  folder: string;
  /** Closes the browser if it is open, and starts it with an empty HTTP cache and all else that it had stored. */
  boot(options?: { offline: boolean }): Promise<Page>;
  stopServer(): void;
};

export const test = base.extend<{ device: Device }>({
  device: async ({ launchOptions, viewport }, use, testInfo) => {
    const [folder, profile] = ['export', 'profile'].map((name) => testInfo.outputPath(name));
    cpSync(distFolder, folder, { recursive: true });
    const server = await serve(folder, 0);
    const baseURL = `http://localhost:${(server.address() as AddressInfo).port}`;
    const trouble: string[][] = [];
    let browser: BrowserContext | undefined;

    async function boot(options?: { offline: boolean }): Promise<Page> {
      await browser?.close();
      const settings = { ...launchOptions, ...options, baseURL, viewport, serviceWorkers: 'allow' } as const;
      browser = await chromium.launchPersistentContext(profile, settings);
      trouble.push(watchForTrouble(browser, baseURL));
      await installDisk(browser);
      const [page] = browser.pages();
      await (await browser.newCDPSession(page)).send('Network.clearBrowserCache');
      return page;
    }
    const stopServer = (): void => server.close().closeAllConnections();

    await use({ folder, boot, stopServer });
    await browser?.close();
    stopServer();
    for (const each of [folder, profile]) rmSync(each, { recursive: true, force: true, maxRetries: 5 });
    expect(trouble.flat()).toEqual([]);
  },
});

export async function offlineCopyKept(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
}
