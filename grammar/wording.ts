/** The one function that turns a tree into English. */
import type { Category, GrammaticalNumber, Pronoun, Verb } from '@/grammar/entries';
import { findWord } from '@/grammar/lexicon';
import {
  countedPhrase,
  headOf,
  isUsedAsName,
  needsArticle,
  needsObject,
  nounOf,
  numberOf,
  prepositionOf,
  pronounOf,
  verbOf,
} from '@/grammar/phrases';
import { isA } from '@/grammar/selection';
import { categoryOf, childOf, isEmpty, type TreeNode, type TreeSentence } from '@/grammar/tree';

/** Why a word has the form that it has. */
export type FormReason =
  | 'asListed'
  | 'gap'
  | 'beforeVowel'
  | 'plural'
  | 'objectCase'
  | 'reflexive'
  | 'oneDoer'
  | 'otherDoers'
  | 'past'
  | 'afterWill'
  | 'ongoing'
  | 'helper';

export type Token = {
  text: string;
  category: Category;
  nodeId: string;
  lemma: string;
  reason: FormReason;
  /** The word that decided the form: the one after "a" or "an", or a verb's subject. */
  cause?: Token;
};

export type Wording = { text: string; tokens: Token[] };

type Subject = { token: Token | undefined; pronoun: Pronoun | undefined; number: GrammaticalNumber | undefined };

const GAP = '___';

/** "I talk to myself", but "I look behind me". */
const REFLEXIVE_PREPOSITIONS = new Set('about against among at by for from in into like of on onto to with'.split(' '));

const VERBS_OF_TAKING_ALONG = new Set('have take bring carry keep get need want pull drag'.split(' '));

/** An unfinished tree is worded too, with a gap for each word that it must still have and no full stop. */
export function wordSentence(sentence: TreeSentence): Wording {
  const { tree } = sentence;
  const tokens: Token[] = [];
  const subjectPhrase = childOf(tree, 'NP');
  const verbPhrase = childOf(tree, 'VP');
  if (subjectPhrase) wordNounPhrase(tokens, subjectPhrase, tree, 'asListed');
  if (verbPhrase) wordVerbPhrase(tokens, verbPhrase, subjectOf(subjectPhrase, tokens), sentence);
  if (tokens.length === 0) return { text: '', tokens };

  tokens[0].text = capitalized(tokens[0].text);
  const ending = tokens.some(({ reason }) => reason === 'gap') ? '' : '.';
  return { text: tokens.map(({ text }) => text).join(' ') + ending, tokens };
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function subjectOf(nounPhrase: TreeNode | undefined, tokens: Token[]): Subject {
  const counted = nounPhrase && countedPhrase(nounPhrase);
  const headId = headOf(counted)?.id;
  const isManyOfYou = counted !== nounPhrase && pronounOf(counted)?.person === 2;
  return {
    token: tokens.find(({ nodeId }) => nodeId === headId),
    pronoun: pronounOf(nounPhrase),
    number: isManyOfYou ? 'pl' : numberOf(counted),
  };
}

function tokenFor(slot: TreeNode, reason: FormReason = 'asListed', text?: string, cause?: Token): Token {
  const lemma = findWord(slot.lexId)?.lemma;
  const category = categoryOf(slot);
  if (lemma === undefined) return { text: GAP, category, nodeId: slot.id, lemma: '', reason: 'gap', cause };
  return { text: text ?? lemma, category, nodeId: slot.id, lemma, reason, cause };
}

type PronounCase = 'asListed' | 'objectCase' | 'reflexive';

/** `self` is the subject, where its pronoun can mean nobody else: I drew a picture of myself. */
function wordNounPhrase(
  tokens: Token[],
  nounPhrase: TreeNode,
  parent: TreeNode,
  pronounCase: PronounCase,
  self?: Pronoun,
): void {
  let article: Token | undefined;
  for (const child of nounPhrase.children) {
    if (child.type === 'PP') {
      const reflects = isSelf(childOf(child, 'NP'), self) && tellsWhatItShows(child, nounPhrase);
      wordPrepositionalPhrase(tokens, child, reflects ? 'reflexive' : 'objectCase', self);
      continue;
    }
    const word = findWord(child.lexId);
    if (!word && child.type === 'Adj') continue;
    if (!word && child.type === 'Det' && !needsArticle(nounPhrase, parent)) continue;

    let token: Token;
    if (word?.category === 'noun' && word.kind !== 'plural' && numberOf(nounPhrase) === 'pl') {
      token = tokenFor(child, 'plural', word.forms.plural);
    } else if (word?.category === 'noun' && word.usedAsName && isUsedAsName(nounPhrase)) {
      token = tokenFor(child, 'asListed', capitalized(word.lemma));
    } else if (word?.category === 'pronoun' && pronounCase !== 'asListed') {
      token = tokenFor(child, pronounCase, pronounCase === 'reflexive' ? word.forms.reflexive : word.forms.object);
    } else {
      token = tokenFor(child);
    }

    if (article?.lemma === 'a' && word && 'vowelSound' in word) {
      article.cause = token;
      if (word.vowelSound) Object.assign(article, { text: 'an', reason: 'beforeVowel' });
    }
    article = child.type === 'Det' ? token : undefined;
    tokens.push(token);
  }
}

function wordPrepositionalPhrase(
  tokens: Token[],
  prepositionalPhrase: TreeNode,
  pronounCase: PronounCase,
  self?: Pronoun,
): void {
  if (isEmpty(prepositionalPhrase)) return;
  for (const child of prepositionalPhrase.children) {
    if (child.type === 'NP') wordNounPhrase(tokens, child, prepositionalPhrase, pronounCase, self);
    else tokens.push(tokenFor(child));
  }
}

function wordVerbPhrase(tokens: Token[], verbPhrase: TreeNode, subject: Subject, sentence: TreeSentence): void {
  // "He sees him" may mean someone else, but "I see me" cannot.
  const self = subject.pronoun && subject.pronoun.person < 3 ? subject.pronoun : undefined;

  for (const child of verbPhrase.children) {
    if (child.type === 'V') {
      wordVerb(tokens, child, verbOf(verbPhrase), subject, sentence);
    } else if (child.type === 'PP') {
      const reflects = isSelf(childOf(child, 'NP'), self) && takesReflexive(child, verbPhrase);
      wordPrepositionalPhrase(tokens, child, reflects ? 'reflexive' : 'objectCase', self);
    } else if (child.type === 'NP') {
      if (isEmpty(child) && !needsObject(verbPhrase)) continue;
      wordNounPhrase(tokens, child, verbPhrase, isSelf(child, self) ? 'reflexive' : 'objectCase', self);
    } else if (child.lexId !== null) {
      tokens.push(tokenFor(child));
    }
  }
}

function isSelf(nounPhrase: TreeNode | undefined, self: Pronoun | undefined): boolean {
  return self !== undefined && pronounOf(nounPhrase) === self;
}

/** A picture of me or a story about me, but not the front of me. */
function tellsWhatItShows(prepositionalPhrase: TreeNode, nounPhrase: TreeNode): boolean {
  const preposition = prepositionOf(prepositionalPhrase)?.lemma;
  return preposition === 'about' || (preposition === 'of' && isA(nounOf(nounPhrase), 'ARTWORK'));
}

function takesReflexive(prepositionalPhrase: TreeNode, verbPhrase: TreeNode): boolean {
  const preposition = prepositionOf(prepositionalPhrase);
  if (!preposition || !REFLEXIVE_PREPOSITIONS.has(preposition.lemma)) return false;
  // What one has or takes along keeps the plain pronoun: "I have it on me", "I take it with me".
  const verb = verbOf(verbPhrase)?.lemma ?? '';
  if (preposition.lemma === 'with') return !VERBS_OF_TAKING_ALONG.has(verb);
  return !(preposition.place && verb === 'have');
}

function wordVerb(
  tokens: Token[],
  slot: TreeNode,
  verb: Verb | undefined,
  subject: Subject,
  { tense, progressive }: TreeSentence,
): void {
  if (!verb) return void tokens.push(tokenFor(slot));
  const add = (reason: FormReason, text: string): number => tokens.push(tokenFor(slot, reason, text, subject.token));
  const person = subject.pronoun?.person ?? 3;
  const isOne = subject.number === 'sg' && person !== 2;

  if (tense === 'future') add('helper', 'will');
  if (progressive) {
    if (tense === 'future') add('helper', 'be');
    else if (tense === 'past') add('helper', isOne ? 'was' : 'were');
    else add('helper', !isOne ? 'are' : person === 1 ? 'am' : 'is');
    add('ongoing', verb.forms.ing);
  } else if (tense === 'future') add('afterWill', verb.lemma);
  else if (tense === 'past') add('past', verb.forms.past);
  else if (isOne && person === 3) add('oneDoer', verb.forms.third);
  else add(subject.number ? 'otherDoers' : 'asListed', verb.lemma);
}
