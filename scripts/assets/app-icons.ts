import sharp from 'sharp';

import { faces, mascotHead } from '@/components/ui/art/mascot-head';
import { mascotPoses } from '@/components/ui/art/mascot-poses';
import { canvas, flat, outlined, oval, placed, type Shape } from '@/components/ui/art/shapes';
import { artColors, colors } from '@/constants/theme';
import type { OutputFile } from '@/scripts/assets/output';
import { svgMarkup } from '@/components/ui/art/svg-markup';

type AppIcon = { name: string; pixels: number; shapes: Shape[]; background?: string };

const middle = canvas / 2;

/** Shrinks a drawing towards the middle of the square. */
function inset(scale: number, shapes: Shape[]): Shape[] {
  const margin = middle * (1 - scale);
  return placed(`translate(${margin} ${margin}) scale(${scale})`, shapes);
}

const centered = placed('translate(-9 -2)', mascotPoses.happy);
const scene: Shape[] = [
  flat(oval(middle, middle, 104), artColors.daySky),
  outlined(oval(middle, 300, 240, 128), artColors.meadow),
  ...centered,
];

// A launcher may crop a maskable icon to a circle of 80% of its side, and an adaptive one to 61%.
const maskable = inset(0.66, scene);

const appIcons: AppIcon[] = [
  { name: 'icon.png', pixels: 1024, shapes: inset(0.86, scene), background: colors.sky },
  { name: 'adaptive-icon.png', pixels: 1024, shapes: inset(0.5, centered) },
  { name: 'splash.png', pixels: 512, shapes: inset(0.9, mascotPoses.waving) },
  { name: 'favicon.png', pixels: 48, shapes: placed('translate(100 124) scale(1.6)', mascotHead(faces.content)) },
  { name: 'icon-192.png', pixels: 192, shapes: maskable, background: colors.sky },
  { name: 'icon-512.png', pixels: 512, shapes: maskable, background: colors.sky },
];

async function render({ name, pixels, shapes, background }: AppIcon): Promise<OutputFile> {
  const image = sharp(Buffer.from(svgMarkup(shapes, `0 0 ${canvas} ${canvas}`, pixels)));
  // The App Store refuses an icon with an alpha channel.
  if (background) image.flatten({ background });
  return { name, content: await image.png({ palette: true, dither: 0, compressionLevel: 9 }).toBuffer() };
}

export function buildAppIcons(): Promise<OutputFile[]> {
  return Promise.all(appIcons.map(render));
}
