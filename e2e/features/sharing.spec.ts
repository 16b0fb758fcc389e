import { writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { NOTICES } from '@/constants/strings';
import { artColors } from '@/constants/theme';
import { group, openTab, sentenceRows, tap } from '@/e2e/support/controls';
import { fakeShareSheet } from '@/e2e/support/fakes';
import { DOG_RUNS, LONGEST, startAs } from '@/e2e/support/seed';
import { expect, test } from '@/e2e/support/test';

async function openSaved(page: Page, notation: string, level = 1): Promise<void> {
  await startAs(page, { name: 'Sam', level, saved: [notation] });
  await openTab(page, 'My Sentences');
  await sentenceRows(page).click();
}

/** The share of a picture's width that its branches span. */
async function branchSpan(png: Buffer): Promise<number> {
  const { data, info } = await sharp(png).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const bark = Buffer.from(artColors.bark.slice(1), 'hex');
  const columns = new Set<number>();
  for (let at = data.indexOf(bark); at >= 0; at = data.indexOf(bark, at + 1))
    columns.add(Math.floor(at / 3) % info.width);
  return (Math.max(...columns) - Math.min(...columns)) / info.width;
}

for (const [size, notation, level, leastSpan] of [
  ['3-word', DOG_RUNS, 1, 0.3],
  ['30-word', LONGEST, 4, 0.85],
] as const) {
  test(`the shared image of a ${size} tree is drawn whole`, async ({ page }) => {
    const shared = await fakeShareSheet(page, 'accepts');
    await openSaved(page, notation, level);
    await tap(page, 'Share as image');
    await expect
      .poll(shared, { timeout: 30_000 })
      .toEqual([{ file: { name: 'my-sentence.png', type: 'image/png', base64: expect.any(String) } }]);

    const png = Buffer.from((await shared())[0].file!.base64, 'base64');
    writeFileSync(test.info().outputPath('shared.png'), png);
    const { width, height } = await sharp(png).metadata();
    const tree = (await group(page, 'Sentence tree').boundingBox())!;
    // A small tree is enlarged on the screen, by half at most.
    const zoom = level === 1 ? 1.5 : 1;
    expect(width).toBeGreaterThan(tree.width / zoom);
    expect(height).toBeGreaterThan(tree.height / zoom);
    expect(await branchSpan(png)).toBeGreaterThan(leastSpan);
  });
}

test('the shared text holds the sentence and its tree, and no name', async ({ page }) => {
  const shared = await fakeShareSheet(page, 'accepts');
  await openSaved(page, DOG_RUNS);
  await tap(page, 'Share as text');

  const lines = [
    'The dog runs.',
    '',
    'sentence',
    '  noun phrase',
    '    article: The',
    '    noun: dog',
    '  verb phrase',
    '    verb: runs',
  ];
  await expect.poll(shared).toEqual([{ text: lines.join('\n') }]);
});

test('cancelling the share sheet is silent, and sharing works again', async ({ page }) => {
  const shared = await fakeShareSheet(page, 'cancels');
  await openSaved(page, DOG_RUNS);
  await tap(page, 'Share as text', 'Share as text');

  await expect.poll(shared).toHaveLength(2);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const way of ['text', 'image']) {
  test(`with no share target, sharing as ${way} says so`, async ({ page }) => {
    await fakeShareSheet(page, 'missing');
    await openSaved(page, DOG_RUNS);
    await tap(page, `Share as ${way}`);

    await expect(page.getByRole('alert')).toHaveText(NOTICES.noSharing);
  });
}
