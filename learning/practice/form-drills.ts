/** The drills that ask for the right form: run or runs, a or an, which pronoun. */
import type { Noun } from '@/grammar/entries';
import { wordFor, wordsAt } from '@/grammar/lexicon';
import { numberOf, pronounsFor } from '@/grammar/phrases';
import { chance, pick, shuffled } from '@/grammar/random';
import { isA } from '@/grammar/selection';
import { capitalized, wordSentence, type Token } from '@/grammar/wording';
import { explainForm } from '@/learning/explanations';
import { phrasePicture, wordPicture } from '@/learning/pictures';
import { BLANK, type Choice, type ChoiceItem } from '@/learning/practice/items';
import { drawSource, withSubjectWord, type Maker, type Source } from '@/learning/practice/sources';

function fillTheBlank(tokens: Token[], blank: Token, forms: string[]): Pick<ChoiceItem, 'shown' | 'choices' | 'why'> {
  const sentenceWith = (text: string): string =>
    capitalized(`${tokens.map((token) => (token === blank ? text : token.text)).join(' ')}.`);
  return {
    shown: sentenceWith(BLANK),
    choices: forms.map((label) => ({
      label,
      isRight: label === blank.text.toLowerCase(),
      result: sentenceWith(label),
    })),
    why: explainForm(blank)!,
  };
}

/** "The sheep run" and "the team run" are right too, and "the dog cut" is in the past. */
function hasPlainNumber({ noun, verb }: Source): boolean {
  return noun.kind === 'count' && !isOneOrMany(noun) && verb.forms.past !== verb.lemma;
}

/** Many speakers also use the bare name of a sea or herd animal for several: the squid swim, the zebra run. */
function isOneOrMany(noun: Noun): boolean {
  const isHerded = isA(noun, 'WILD_ANIMAL') && isA(noun, 'GRAZER');
  return noun.forms.plural === noun.lemma || isHerded || isA(noun, 'GROUP') || isA(noun, 'SEA_ANIMAL');
}

export const agreementItem: Maker<ChoiceItem> = (random, revisit) => {
  // Most subjects are singular, so half of those are passed over, or the form with an s would usually win.
  const source = drawSource(
    random,
    revisit,
    (each) => hasPlainNumber(each) && (numberOf(each.subject) === 'pl' || chance(random, 0.5)),
  );
  // "They" under a picture of one person would blur the one-or-many rule that this drill teaches.
  const unfit = numberOf(source.subject) === 'sg' ? ['it', 'they'] : ['it'];
  const pronouns = isA(source.noun, 'PERSON')
    ? wordsAt('pronoun', 1).filter(({ lemma }) => !unfit.includes(lemma))
    : pronounsFor(source.subject).slice(0, 1);
  const sentence = chance(random, 0.3) ? withSubjectWord(source, pick(random, pronouns)) : source.sentence;
  const { tokens } = wordSentence(sentence);
  const { id, lemma, forms } = source.verb;
  return {
    drill: 'agreement',
    source: sentence,
    skill: 'verb',
    wordId: id,
    picture: phrasePicture(sentence.tree.children[0]),
    ...fillTheBlank(tokens, tokens.at(-1)!, [lemma, forms.third]),
  };
};

export const articleItem: Maker<ChoiceItem> = (random, revisit) => {
  // Few nouns start with a vowel sound, so "a" would nearly always win a fair draw.
  const vowelSound = chance(random, 0.5);
  const source = drawSource(
    random,
    revisit,
    ({ noun, tokens }) => tokens[0].lemma === 'a' && (noun.id === revisit || noun.vowelSound === vowelSound),
    wordsAt('noun', 1).filter((noun) => noun.vowelSound === vowelSound && noun.kind === 'count'),
  );
  return {
    drill: 'article',
    source: source.sentence,
    skill: 'article',
    wordId: source.noun.id,
    picture: phrasePicture(source.subject),
    ...fillTheBlank(source.tokens, source.tokens[0], ['a', 'an']),
  };
};

/** Pronouns that a teacher might let pass though the lexicon does not list them. They are never offered as wrong. */
function arguablePronouns({ noun, subject }: Source): string[] {
  if (numberOf(subject) === 'pl') return ['we'];
  if (isA(noun, 'HUMAN')) return ['they', ...(isA(noun, 'ADULT') ? [] : ['it'])];
  // A ghost or a robot may be somebody, and a child's cow or kite may be a he.
  if (noun.pronouns?.includes('he') && noun.pronouns.includes('she')) return ['they'];
  return ['ANIMAL', 'VEHICLE', 'TOY', 'SKY'].some((name) => isA(noun, name)) ? ['he', 'she'] : [];
}

export const pronounItem: Maker<ChoiceItem> = (random, revisit) => {
  const source = drawSource(random, revisit, ({ noun }) => noun.kind === 'count' && !isOneOrMany(noun));
  const accepted = pronounsFor(source.subject).map(({ lemma }) => lemma);
  const arguable = arguablePronouns(source);
  // "We" teaches least, so it comes last.
  const wrong = [...shuffled(random, ['he', 'she', 'it', 'they']), 'we'].filter(
    (lemma) => ![...accepted, ...arguable].includes(lemma),
  );
  const offered = [...accepted, ...wrong.slice(0, Math.max(1, 3 - accepted.length))];

  const words = source.tokens.slice(0, -1).map(({ text }) => text);
  const shown = words.join(' ');
  const choices = shuffled(random, offered).map((label): Choice => {
    const pronoun = wordFor('pronoun', label);
    const result = wordSentence(withSubjectWord(source, pronoun)).text;
    return { label, isRight: accepted.includes(label), result, picture: wordPicture(pronoun.id) };
  });
  const options = accepted.length > 1 ? `${accepted.slice(0, -1).join(', ')} or ${accepted.at(-1)}` : accepted[0];
  return {
    drill: 'pronoun',
    source: source.sentence,
    skill: 'pronoun',
    wordId: source.noun.id,
    picture: phrasePicture(source.subject),
    shown,
    choices,
    why: `For “${shown.toLowerCase()}” we say ${options}.`,
  };
};
