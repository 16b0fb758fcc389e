import { filesIn, readJson } from '@/scripts/assets/project-files';

type LexiconFile = { picture?: string; words?: { picture?: string }[] };

function distinct(names: (string | undefined)[]): string[] {
  return [...new Set(names)].filter((name) => typeof name === 'string').sort();
}

/** The pictures that the lexicon and the interface ask for. */
export function pictureNames(): string[] {
  const inLexicon = filesIn('assets/lexicon')
    .filter((file) => file.endsWith('.json'))
    .map((file) => readJson<LexiconFile>(file))
    .flatMap(({ picture, words = [] }) => [picture, ...words.map((word) => word.picture)]);
  return distinct([...inLexicon, ...readJson<string[]>('constants/interface-pictures.json')]);
}

export function iconNames(): string[] {
  return distinct(readJson<string[]>('constants/icons.json'));
}
