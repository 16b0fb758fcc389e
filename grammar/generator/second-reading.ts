import type { Category, Entry } from '@/grammar/entries';
import { ALL_WORDS, spellingsOf } from '@/grammar/lexicon';
import { isTag } from '@/grammar/tagging';
import type { Token } from '@/grammar/wording';

const LETTERS: Record<Category, string> = {
  article: 'D',
  adjective: 'A',
  noun: 'N',
  pronoun: 'O',
  verb: 'V',
  preposition: 'P',
  adverb: 'R',
};
const HELPER = 'H';

// Looser than the app's own grammar, because a child also knows "the orange peel" and "the show is boring".
const NOUN_PHRASE = '(D?A*N+|O)';
const PHRASES = `(P${NOUN_PHRASE})*`;
const SENTENCE = `${NOUN_PHRASE}${PHRASES}(H*V${NOUN_PHRASE}?|H+A)${PHRASES}R?`;
/** "The orange flies" reads as a caption, with no verb at all. */
const CAPTION = `D?A+N${PHRASES}`;
const READING = new RegExp(`^(${SENTENCE}|${CAPTION})$`);

const spellingsByInitial = new Map<string, Map<string, Entry[]>>();

/** Indexed one initial at a time, on first use. */
function wordsSpelled(text: string): Entry[] {
  const [initial] = text;
  let index = spellingsByInitial.get(initial);
  if (!index) {
    index = new Map();
    for (const word of ALL_WORDS) {
      if (word.lemma[0] !== initial) continue;
      for (const spelling of spellingsOf(word)) index.set(spelling, [...(index.get(spelling) ?? []), word]);
    }
    spellingsByInitial.set(initial, index);
  }
  return index.get(text) ?? [];
}

/** The answer key's letter comes first. Unscored words are labelled on screen, so they have no other. */
function lettersOf({ text, category, reason }: Token): string[] {
  if (reason === 'helper') return [HELPER];
  const others = isTag(category) ? wordsSpelled(text.toLowerCase()).map((word) => word.category) : [];
  return [...new Set([category, ...others.filter(isTag)])].map((other) => LETTERS[other]);
}

/** Whether the same spellings also parse under other tags, so that a right answer could be marked wrong. */
export function hasSecondReading(tokens: Token[]): boolean {
  const [, ...otherTaggings] = tokens
    .map(lettersOf)
    .reduce((taggings, letters) => taggings.flatMap((start) => letters.map((letter) => start + letter)), ['']);
  return otherTaggings.some((tagging) => READING.test(tagging));
}
