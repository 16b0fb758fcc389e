import type { Level, Noun, Selection, Verb, VerbUse } from '@/grammar/entries';
import { hostsIn } from '@/grammar/generator/attachment';
import type { Plan } from '@/grammar/generator/plan';
import { suitsAnybody } from '@/grammar/generator/pronouns';
import { isIn } from '@/grammar/generator/sense';
import { levelWeight, wordsIn } from '@/grammar/generator/word-choice';
import { allows, type Structure } from '@/grammar/levels';
import { wordsAt } from '@/grammar/lexicon';
import { chance, pick, pickWeighted, type Random } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

export type VerbChoice = { verb: Verb; use: VerbUse };

/** Weighing a handful of verbs is far less work than weighing them all, and draws much the same. */
const HANDFUL = 8;
/** How much likelier a use is when it has an object just as the plan does, or one that can be the plan's pronoun. */
const MATCH_WEIGHT = 4;
/** A use whose nouns combine in this many ways is worth a verb's whole share of the sentences. */
const AMPLE_VARIETY: Record<Level, number> = { 1: 20, 2: 100, 3: 60, 4: 30 };
/** "Mia sips the tea" and "Ben sips the tea" read as one sentence, so all the names count as this many nouns. */
const ANYBODY_COUNTS = 5;

function takesTense(verb: Verb, { tense, wants }: Plan): boolean {
  if (isIn('mishap', verb)) return tense === 'past' && !wants.has('progressive');
  if (!wants.has('progressive')) return tense !== 'future' || isIn('planned', verb) || isIn('foreseen', verb);
  if (tense === 'future') return isIn('scheduled', verb);
  return !verb.neverProgressive && !verb.rarelyProgressive && !isIn('instant', verb);
}

function isOffered(use: VerbUse, level: Level): boolean {
  if (use.objects && !allows(level, 'object')) return false;
  return !use.alwaysPhrase || allows(level, 'verbPhrasePP');
}

function canShow({ verb, use }: VerbChoice, focus: Structure): boolean {
  if (focus === 'nounPhrasePP') return hostsIn({ verb, use }).length > 0;
  if (focus === 'object') return use.objects !== undefined;
  if (focus === 'verbPhrasePP') return use.phrases !== undefined;
  return focus !== 'adverb' || use.adverbs !== undefined;
}

/** The uses of these verbs that a level offers. */
export function choicesAmong(verbs: Verb[], level: Level): VerbChoice[] {
  return verbs
    .filter((verb) => verb.minLevel <= level)
    .flatMap((verb) => verb.uses.filter((use) => isOffered(use, level)).map((use) => ({ verb, use })));
}

export function someChoices(level: Level, random: Random): VerbChoice[] {
  const verbs = Array.from({ length: HANDFUL }, () => pick(random, wordsAt('verb', level)));
  return choicesAmong(verbs, level);
}

/** About how many ways a use's nouns combine at a level. */
function varietyOf({ verb, use }: VerbChoice, level: Level): number {
  // Level 1 has no names, and gives a plain deed to people of every kind.
  const countsEverybody = level === 1 && isIn('plain', verb);
  const count = (selection: Selection): number => {
    const nouns = wordsIn('noun', selection, level);
    const distinct = nouns.filter((noun) => countsEverybody || !isA(noun, 'PERSON') || selection.includes(noun.lemma));
    return Math.min(nouns.length, distinct.length + ANYBODY_COUNTS);
  };
  const phrases = allows(level, 'verbPhrasePP') ? Object.values(use.phrases ?? {}) : [];
  const endings = phrases.reduce((sum, nouns) => sum + count(nouns), use.alwaysPhrase ? 0 : 1);
  return count(use.subjects) * (use.objects ? count(use.objects) : 1) * endings;
}

/** A use's part of its verb's share, which is no larger for a verb with many uses. */
function shareOf(choice: VerbChoice, level: Level): number {
  const worth = (each: VerbChoice): number => Math.min(1, varietyOf(each, level) / AMPLE_VARIETY[level]);
  const total = choicesAmong([choice.verb], level).reduce((sum, each) => sum + worth(each), 0);
  return worth(choice) / Math.max(1, total);
}

const shares = new Map<VerbUse, Partial<Record<Level, number>>>();

/** Only cows moo, so a use with few nouns is often passed over, or its few sentences would keep coming back. */
export function isPassedOver(choice: VerbChoice, level: Level, random: Random): boolean {
  const byLevel = shares.get(choice.use) ?? {};
  shares.set(choice.use, byLevel);
  byLevel[level] ??= shareOf(choice, level);
  return !chance(random, byLevel[level]);
}

export function hasRoomFor({ use }: VerbChoice, noun: Noun): boolean {
  return [use.subjects, use.objects ?? [], ...Object.values(use.phrases ?? {})].some((nouns) => selects(nouns, noun));
}

export function pickChoice(choices: VerbChoice[], level: Level, random: Random, plan: Plan): VerbChoice | undefined {
  const fitting = choices.filter((choice) => takesTense(choice.verb, plan) && canShow(choice, plan.focus));
  return pickWeighted(random, fitting, ({ verb, use }) => {
    const matches = Boolean(use.objects) === plan.wants.has('object');
    const showsCase = plan.wants.has('pronoun') && suitsAnybody(use.objects);
    return levelWeight(verb, level) * (matches ? MATCH_WEIGHT : 1) * (showsCase ? MATCH_WEIGHT : 1);
  });
}
