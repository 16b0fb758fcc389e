import { countGraphemes } from 'unicode-segmenter/grapheme';

import { searchable } from '@/grammar/searchable';

export const MOST_NAME_CHARACTERS = 20;

/** One visible character can hide any number of marks, so the stored length has a bound of its own. */
const MOST_CODE_UNITS = 400;
const INVISIBLE_ONLY = /^[\s\u00ad\u034f\u115f\u1160\u200b-\u200f\u2060-\u2069\u2800\u3164\ufe00-\ufe0f\uffa0]*$/;
// eslint-disable-next-line no-control-regex
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f]+/g;

export function cleanName(typed: string): string {
  return typed.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();
}

export function nameProblem(typed: string): string | undefined {
  const name = cleanName(typed);
  if (INVISIBLE_ONLY.test(name)) return 'Type a name first.';
  if (name.length > MOST_CODE_UNITS || countGraphemes(name) > MOST_NAME_CHARACTERS) {
    return `That name is too long. Use ${MOST_NAME_CHARACTERS} characters or fewer.`;
  }
  return undefined;
}

export function isSameName(a: string, b: string): boolean {
  return searchable(cleanName(a)) === searchable(cleanName(b));
}
