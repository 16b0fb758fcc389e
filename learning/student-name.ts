import { countGraphemes } from 'unicode-segmenter/grapheme';

import { searchable } from '@/grammar/searchable';

const MOST_NAME_CHARACTERS = 20;

/** One visible character can hide any number of marks, so the stored length has a bound of its own. */
const MOST_CODE_UNITS = 400;
/** Joiners, selectors, fillers and accents: each is of use beside a letter, and shows nothing alone. */
const INVISIBLE_ONLY =
  /^(?:[\s\u0300-\u036f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200c-\u200f\u2800\u3164\ufe00-\ufe0f\uffa0]|\udb40[\udc00-\uddef])*$/;
/** These come along with pasted text. They would count as characters, or turn the text after the name around. */
const STRAY_FORMATTING = /[\u00ad\u200b\u202a-\u202e\u2060-\u206f\ufeff]/g;
const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;

export function cleanName(typed: string): string {
  return typed.replace(STRAY_FORMATTING, '').normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();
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
  // A phone's keyboard curls the apostrophe of O'Neil.
  const key = (name: string): string => searchable(cleanName(name)).replace(/[‘’ʼ]/g, "'");
  return key(a) === key(b);
}
