import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';

import type { OutputFile } from '@/scripts/assets/output';
import { renameFont } from '@/scripts/assets/rename-font';

function range(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));
}

const characters = `${range(0x20, 0x7e)}${range(0xc0, 0xff)}\u00a0‘’“”–—…`;

/** The Open Font License asks that its notice travels with each copy. */
const licenseNameIds = [13, 14];

function subset(file: string): Promise<Buffer> {
  return subsetFont(readFileSync(require.resolve(file)), characters, {
    preserveNameIds: licenseNameIds,
    // No ligatures: an early reader should see "f" and "i" as two letters.
    keepFeatures: ['kern'],
    noHinting: true,
  });
}

export async function buildFonts(): Promise<OutputFile[]> {
  const andika = await subset('@expo-google-fonts/andika/Andika_700Bold.ttf');
  const kalam = await subset('@expo-google-fonts/kalam/700Bold/Kalam_700Bold.ttf');
  return [
    // "Andika" and "SIL" are Reserved Font Names, which a subset may not carry. Kalam reserves none.
    { name: 'andika.ttf', content: renameFont(andika, 'Twig Words', 'Bold') },
    { name: 'kalam.ttf', content: kalam },
  ];
}
