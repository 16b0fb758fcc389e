import type { Page } from '@playwright/test';

import { target } from '@/constants/theme';
import { axeFaults, clippingFaults, controlFaults } from '@/e2e/access/audits';
import { TOUR } from '@/e2e/access/tour';
import { fakeShareSheet, fakeSpeech, LOCAL_VOICE } from '@/e2e/support/fakes';
import { expect, test } from '@/e2e/support/test';

const DEVICES = [
  { name: 'a tablet, with axe', viewport: { width: 1180, height: 820 }, fontSize: 16, runsAxe: true },
  { name: '320x568, with axe', viewport: { width: 320, height: 568 }, fontSize: 16, runsAxe: true, hasTouch: true },
  { name: '200% text', viewport: { width: 390, height: 844 }, fontSize: 32, hasTouch: true },
];

/** Practice draws its words afresh, and a layout fault must show on every run or on none. */
async function fixRandomness(page: Page): Promise<void> {
  await page.addInitScript(() => {
    let state = 12_345;
    Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  });
}

for (const { name, viewport, fontSize, runsAxe, hasTouch = false } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport, hasTouch, contextOptions: { reducedMotion: 'reduce' } });

    for (const leg of TOUR) {
      test(`${leg.name}: controls are labelled and large enough, and nothing is clipped`, async ({ page }) => {
        test.slow();
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
        await Promise.all([fakeSpeech(page, [LOCAL_VOICE]), fakeShareSheet(page, 'missing'), fixRandomness(page)]);
        const faults: string[] = [];

        await leg.walk(page, async (place, sign) => {
          await sign.waitFor();
          await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
          const layoutFaults = async (): Promise<string[]> => [
            ...(await controlFaults(page, target[leg.audience])),
            ...(await clippingFaults(page)),
          ];
          // A list or a notice may still be sliding into place, so only a fault that lasts is one.
          let found = await layoutFaults();
          for (let tries = 0; tries < 4 && found.length > 0; tries++) {
            await page.waitForTimeout(250);
            found = await layoutFaults();
          }
          if (runsAxe) found.push(...(await axeFaults(page)));
          if (found.length > 0) await page.screenshot({ path: test.info().outputPath(`${place}.png`) });
          faults.push(...found.map((fault) => `${place}: ${fault}`));
        });

        expect(faults).toEqual([]);
      });
    }
  });
}
