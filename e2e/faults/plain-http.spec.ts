import { expect, test } from '@/e2e/support/test';
import { launchOptions } from '@/scripts/tools/chromium';

/** A browser trusts localhost, so the test's own server is given another name. */
const HOST = 'classroom.test';

test.use({
  launchOptions: { ...launchOptions(), args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'] },
  baseURL: ({ baseURL }, use) => use(baseURL!.replace('localhost', HOST)),
});

test('plain http gets a message that names the cause', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('alert')).toContainText('Use https or localhost');
  await expect(page.getByRole('textbox', { name: 'PIN' })).toHaveCount(0);
});
