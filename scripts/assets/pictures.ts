import sharp from 'sharp';

import type { OutputFile } from '@/scripts/assets/output';
import { readJson } from '@/scripts/assets/project-files';

type Emoji = { body: string; width?: number; height?: number };
type EmojiSet = {
  icons: Record<string, Emoji>;
  aliases: Record<string, { parent: string; hFlip?: boolean }>;
  width: number;
  height: number;
};

const source = '@iconify-json/fluent-emoji-flat';
const pixels = 144;

function find(set: EmojiSet, name: string): Required<Emoji> {
  if (Object.hasOwn(set.icons, name)) return { width: set.width, height: set.height, ...set.icons[name] };
  const { parent, hFlip } = set.aliases[name];
  const emoji = find(set, parent);
  return hFlip ? { ...emoji, body: `<g transform="matrix(-1 0 0 1 ${emoji.width} 0)">${emoji.body}</g>` } : emoji;
}

function render({ body, width, height }: Required<Emoji>): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${width} ${height}">${body}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true, quality: 90, dither: 0, compressionLevel: 9 }).toBuffer();
}

function fileOf(name: string): string {
  return `pictures/${name}.png`;
}

/** Metro bundles only the files that a literal `require` names. */
function indexOf(names: string[]): string {
  return [
    '// Written by scripts/build-assets.ts. The pictures are Fluent Emoji, by Microsoft (MIT).',
    'export const pictures: Record<string, number> = {',
    ...names.map((name) => `  '${name}': require('./${fileOf(name)}'),`),
    '};\n',
  ].join('\n');
}

export async function buildPictures(names: string[]): Promise<OutputFile[]> {
  const set = readJson<EmojiSet>(require.resolve(`${source}/icons.json`));
  const unknown = names.filter((name) => !Object.hasOwn(set.icons, name) && !Object.hasOwn(set.aliases, name));
  if (unknown.length > 0) throw new Error(`${source} has no picture named "${unknown.join('", "')}".`);

  const images = await Promise.all(
    names.map(async (name) => ({ name: fileOf(name), content: await render(find(set, name)) })),
  );
  return [...images, { name: 'pictures.ts', content: indexOf(names) }];
}
