import { test as base, expect, type BrowserContext } from '@playwright/test';

import { installDisk } from '@/e2e/support/disk';

/** Collects what must never happen: an error in the console, or a request to another origin. */
export function watchForTrouble(context: BrowserContext, origin: string): string[] {
  const trouble: string[] = [];
  context.on('weberror', (error) => trouble.push(`Uncaught: ${error.error().message}`));
  // A request that the page's own policy refuses is never sent, and shows here.
  context.on(
    'console',
    (message) => message.type() === 'error' && trouble.push(`Console: ${message.text()} ${message.location().url}`),
  );
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) trouble.push(`Request: ${url.href}`);
  });
  return trouble;
}

/** Every test also holds that its flow logs no error and sends nothing to another origin. */
export const test = base.extend<{ expectedError: RegExp | undefined }>({
  expectedError: [undefined, { option: true }],
  context: async ({ context, baseURL, expectedError }, use) => {
    const trouble = watchForTrouble(context, baseURL!);
    await installDisk(context);
    await use(context);
    expect(trouble.filter((line) => !expectedError?.test(line))).toEqual([]);
  },
});

export { expect };
