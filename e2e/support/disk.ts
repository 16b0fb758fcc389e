/** Stands between the page and SQLite's worker, to see when it is idle and to make a statement fail or hang. */
import { expect, type BrowserContext, type Page } from '@playwright/test';

type Disk = { pending: number; failOn?: string; holdOn?: string; held: (() => void)[] };

declare const disk: Disk;

export async function installDisk(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const state: Disk = { pending: 0, held: [] };
    Object.assign(window, { disk: state });
    window.Worker = class extends Worker {
      constructor(url: string | URL, options?: WorkerOptions) {
        super(url, options);
        this.addEventListener('message', () => state.pending--);
      }

      postMessage(message: { id: number; data?: { source?: string } }): void {
        const isAbout = (words?: string): boolean => Boolean(words && message.data?.source?.includes(words));
        const refusal = { data: { id: message.id, error: 'database or disk is full' } };
        state.pending++;
        if (isAbout(state.failOn)) setTimeout(() => this.dispatchEvent(new MessageEvent('message', refusal)));
        else if (isAbout(state.holdOn)) state.held.push(() => super.postMessage(message));
        else super.postMessage(message);
      }
    };
  });
}

export async function writesDone(page: Page): Promise<void> {
  // Polled from outside the page, whose timers a test may have stopped.
  await expect.poll(() => page.evaluate(() => disk.pending), { intervals: [20] }).toBe(0);
}

/** Drafts and rounds are stored just behind the screen, so a restart lets that finish first. */
export async function restart(page: Page): Promise<void> {
  await writesDone(page);
  await page.reload();
}

/** From now on, any statement that holds these words fails as on a full disk. */
export async function failOn(page: Page, words: string): Promise<void> {
  await writesDone(page);
  await page.evaluate((failing) => void (disk.failOn = failing), words);
}

/** Runs `action`, and returns with its work stopped just before the statement that holds these words. */
export async function stallOn(page: Page, words: string, action: () => Promise<void>): Promise<void> {
  await writesDone(page);
  await page.evaluate((stalling) => void (disk.holdOn = stalling), words);
  await action();
  await page.waitForFunction(() => disk.held.length > 0);
}

export async function mendDisk(page: Page): Promise<void> {
  await page.evaluate(() => {
    disk.failOn = disk.holdOn = undefined;
    for (const send of disk.held.splice(0)) send();
  });
}
