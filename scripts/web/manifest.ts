import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import config from '@/app.config';
import { root } from '@/scripts/assets/project-files';

const icons = [192, 512].map((side) => ({
  src: `icon-${side}.png`,
  sizes: `${side}x${side}`,
  type: 'image/png',
  purpose: 'any maskable',
}));

/** What a browser needs to add the app to a home screen. */
export function writeManifest(folder: string): void {
  const manifest = {
    name: config.name,
    short_name: config.web?.shortName,
    description: config.description,
    lang: config.web?.lang,
    start_url: '.',
    display: 'standalone',
    theme_color: config.web?.themeColor,
    background_color: config.web?.backgroundColor,
    icons,
  };
  writeFileSync(path.join(folder, 'manifest.json'), JSON.stringify(manifest));
  for (const { src } of icons) copyFileSync(path.join(root, 'assets/generated', src), path.join(folder, src));
}
