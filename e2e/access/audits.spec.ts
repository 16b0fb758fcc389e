import { expect, test } from '@playwright/test';

import { clippingFaults, controlFaults } from '@/e2e/access/audits';

test('the audits of the tour find each kind of fault when it is planted', async ({ page }) => {
  await page.setContent(`
    <style>button { width: 60px; height: 60px; white-space: nowrap } div { width: 60px }</style>
    <button aria-label="Fine">ok</button>
    <button aria-label="Small" style="height: 50px">ok</button>
    <button>bare</button>
    <button aria-label="Tight">Overflowing words</button>
    <div aria-label="Plain" style="cursor: pointer; height: 60px"></div>
    <div style="overflow: hidden">Truncatedword</div>
    <div style="overflow: auto; height: 60px">Scrollableword</div>
    <div style="overflow-wrap: anywhere">Brokenlongword</div>
    <div style="margin-left: 380px">Beyond</div>`);

  expect(await controlFaults(page, 56)).toEqual([
    '"Small" is 60x50, under 56',
    '"bare" has no label',
    '"Plain" has no role',
  ]);
  expect(await clippingFaults(page)).toEqual([
    '"Overflowing words" spills out of its key (x)',
    '"Truncatedword" is clipped (x)',
    '"Brokenlongword" is broken across lines',
    '"Beyond" is off the screen (x)',
  ]);
});
