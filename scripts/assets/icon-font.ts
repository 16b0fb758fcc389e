import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import type { OutputFile } from '@/scripts/assets/output';
import { readJson } from '@/scripts/assets/project-files';

const source = '@expo/vector-icons/build/vendor/react-native-vector-icons';

export async function buildIconFont(names: string[]): Promise<OutputFile[]> {
  const allGlyphs = readJson<Record<string, number>>(require.resolve(`${source}/glyphmaps/Ionicons.json`));
  const unknown = names.filter((name) => !Object.hasOwn(allGlyphs, name));
  if (unknown.length > 0) throw new Error(`Ionicons has no icon named "${unknown.join('", "')}".`);

  const glyphs = Object.fromEntries(names.map((name) => [name, allGlyphs[name]]));
  const font = readFileSync(require.resolve(`${source}/Fonts/Ionicons.ttf`));
  const subset = await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), { noHinting: true });
  return [
    { name: 'ionicons.ttf', content: subset },
    { name: 'icon-glyphs.json', content: `${JSON.stringify(glyphs, null, 2)}\n` },
  ];
}
