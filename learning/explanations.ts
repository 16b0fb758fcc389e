/** Twig's one-line reasons. They read the reasons that the wording left on its tokens. */
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { findWordIn, wordId } from '@/grammar/lexicon';
import type { Tag, TaggedWord } from '@/grammar/tagging';
import { capitalized, type FormReason, type Token } from '@/grammar/wording';

/** The word as it is written inside a sentence. */
function plain({ text, lemma }: Token): string {
  return lemma === lemma.toLowerCase() ? text.toLowerCase() : text;
}

/** A word's text in two parts: what its dictionary form shares, then the letters that the grammar changed. */
export function splitAtChange(token: Token): [kept: string, changed: string] {
  const { text, lemma, reason } = token;
  if (reason === 'asListed' || reason === 'gap') return [text, ''];
  if (reason === 'helper') return ['', text];
  const form = plain(token);
  let shared = 0;
  while (shared < form.length && form[shared] === lemma[shared]) shared++;
  // The "aw" of "saw" is no ending: that word changes whole.
  const isEnding = shared === lemma.length || /(s|ed|ing)$/.test(form.slice(shared));
  return isEnding ? [text.slice(0, shared), text.slice(shared)] : ['', text];
}

function doer({ cause }: Token): string {
  if (!cause) return '';
  if (cause.category === 'pronoun') return `With “${plain(cause)}”`;
  if (cause.reason === 'plural') return `Many ${plain(cause)}, so`;
  const noun = findWordIn('noun', wordId('noun', cause.lemma));
  const isName = noun?.kind === 'proper' || (noun?.usedAsName && cause.text !== cause.lemma);
  if (isName) return `${cause.text} is just one, so`;
  // "Cake" may not be one cake.
  return noun?.kind === 'count' && !noun.countOrMass ? `One ${plain(cause)}, so` : `With “${plain(cause)}”`;
}

function because(token: Token, result: string): string {
  const start = doer(token);
  return `${start}${start.endsWith('so') ? '' : ','} ${result}.`;
}

const FORM_LINES: Partial<Record<FormReason, (token: Token) => string>> = {
  beforeVowel: ({ cause }) => `${capitalized(cause!.text)} starts with a vowel sound, so “a” becomes “an”.`,
  plural: (token) => `More than one ${token.lemma} is ${plain(token) === token.lemma ? 'still ' : ''}${plain(token)}.`,
  oneDoer: (token) =>
    because(
      token,
      token.text === `${token.lemma}s` ? `“${token.lemma}” gets an s` : `“${token.lemma}” becomes “${token.text}”`,
    ),
  otherDoers: (token) =>
    because(token, `“${token.lemma}” ${token.lemma.endsWith('s') ? 'stays the same' : 'needs no s'}`),
  past: ({ lemma, text }) => `In the past, “${lemma}” ${text === lemma ? 'stays the same' : `becomes “${text}”`}.`,
  afterWill: ({ lemma }) => `It has not happened yet, so “will” helps “${lemma}”.`,
  ongoing: ({ lemma, text }) => `It keeps going, so “${lemma}” becomes “${text}”.`,
  objectCase: ({ lemma, text }) => (text === lemma ? '' : `As an object, “${lemma}” becomes “${text}”.`),
  reflexive: ({ text }) => `It is the same person again, so we say “${text}”.`,
};

/** Why a word has its form, where there is something to say. */
export function explainForm(token: Token): string | undefined {
  if (token.reason === 'asListed' && token.lemma === 'a' && token.cause) {
    return `${capitalized(token.cause.text)} has no vowel sound first, so we say “a”.`;
  }
  return FORM_LINES[token.reason]?.(token) || undefined;
}

/** What fits two lines of Twig's bubble on a phone. */
const BUBBLE_CHARACTERS = 70;

/** A regular plural is no surprise, and a verb is the news only when the word before it holds none. */
function newsIn({ reason, lemma, text }: Token): number {
  if (reason === 'plural') return text.toLowerCase() === `${lemma}s` ? 0 : 2;
  return reason === 'oneDoer' || reason === 'otherDoers' ? 1 : 2;
}

/** Why the forms changed between two wordings of a tree: two lines in reading order if they fit, or the more useful. */
export function explainChanges(before: Token[], after: Token[]): string[] {
  const sameWord = (token: Token): Token | undefined =>
    before.find((old) => old.nodeId === token.nodeId && old.lemma === token.lemma && old.reason !== 'helper');

  const changes = after
    .filter((token) => {
      if (token.reason === 'helper') return false;
      const old = sameWord(token);
      if (old) return old.reason !== token.reason;
      return token.reason !== 'asListed';
    })
    .filter(explainForm);
  const [best, second] = [...changes].sort((a, b) => newsIn(b) - newsIn(a));
  const lines = changes.filter((token) => token === best || token === second).map((token) => explainForm(token)!);
  return lines.join(' ').length <= BUBBLE_CHARACTERS ? lines : [explainForm(best)!];
}

function isHelper(tokens: TaggedWord[], index: number): boolean {
  return tokens[index].category === 'verb' && tokens[index + 1]?.category === 'verb';
}

/** What a word is and what it does in its sentence. It gives the answer. */
export function explainWord(tokens: TaggedWord[], index: number): string {
  const { text, category } = tokens[index];
  if (isHelper(tokens, index)) {
    const main = tokens.slice(index).find((_, offset) => !isHelper(tokens, index + offset))!;
    return `“${text}” is a helping verb. It helps “${main.text}”.`;
  }
  const { withArticle, job } = PARTS_OF_SPEECH[category];
  return `“${text}” is ${withArticle}. It ${job}.`;
}

const DOUBTS: Record<Tag, (word: string) => string> = {
  article: (word) => `Articles are a, an and the. Is “${word}” one?`,
  noun: (word) => `A noun names who or what. Does “${word}” do that here?`,
  verb: (word) => `A verb tells what happens. Does “${word}” do that here?`,
  adjective: (word) => `An adjective tells what kind. Does “${word}” do that here?`,
  preposition: (word) => `Prepositions are words like in and on. Is “${word}” one?`,
};

/** Questions the tag that was chosen, and says nothing of the right one. */
export function hintFor(word: string, wrongTag: Tag): string {
  return DOUBTS[wrongTag](word);
}
