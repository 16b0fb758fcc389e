import type { Level, Noun, Selection, Verb, VerbUse } from '@/grammar/entries';
import type { Plan } from '@/grammar/generator/plan';
import { isIn } from '@/grammar/generator/sense';
import { levelWeight, wordsIn } from '@/grammar/generator/word-choice';
import { allows, type Structure } from '@/grammar/levels';
import { wordsAt } from '@/grammar/lexicon';
import { chance, pick, pickWeighted, type Random } from '@/grammar/random';
import { selects } from '@/grammar/selection';

export type VerbChoice = { verb: Verb; use: VerbUse };

/** Weighing a handful of verbs is far less work than weighing them all, and draws much the same. */
const HANDFUL = 8;
/** How much likelier a use is when it has an object just as the plan does. */
const MATCH_WEIGHT = 4;
const AMPLE_VARIETY: Record<Level, number> = { 1: 70, 2: 200, 3: 150, 4: 80 };
/** A use that allows anybody seldom gets one of these, so they add nothing to its variety. */
const STRANGERS = ['ROLE', 'WORKER', 'PARTICULAR'];
/** Longer sentences vary by their other words. */
const LEAST_KEPT: Record<Level, number> = { 1: 0.025, 2: 0.04, 3: 0.1, 4: 0.2 };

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

function canShow(use: VerbUse, focus: Structure): boolean {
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

const varieties = new Map<VerbUse, Partial<Record<Level, number>>>();

/** About how many ways a use's nouns combine at a level. */
function varietyOf({ verb, use }: VerbChoice, level: Level): number {
  const takesStrangers = level === 1 && isIn('plain', verb);
  const count = (nouns: Selection): number =>
    wordsIn('noun', nouns, level).filter(
      (noun) => takesStrangers || nouns.includes(noun.lemma) || !selects(STRANGERS, noun),
    ).length;
  const phrases = allows(level, 'verbPhrasePP') ? Object.values(use.phrases ?? {}) : [];
  const endings = phrases.reduce((sum, nouns) => sum + count(nouns), use.alwaysPhrase ? 0 : 1);
  return count(use.subjects) * (use.objects ? count(use.objects) : 1) * endings;
}

/** Only cows moo, so a use with few nouns is often passed over, or its few sentences would keep coming back. */
export function isPassedOver(choice: VerbChoice, level: Level, random: Random): boolean {
  const byLevel = varieties.get(choice.use) ?? {};
  varieties.set(choice.use, byLevel);
  byLevel[level] ??= varietyOf(choice, level);
  return !chance(random, LEAST_KEPT[level] + byLevel[level] / AMPLE_VARIETY[level]);
}

export function hasRoomFor({ use }: VerbChoice, noun: Noun): boolean {
  return [use.subjects, use.objects ?? [], ...Object.values(use.phrases ?? {})].some((nouns) => selects(nouns, noun));
}

export function pickChoice(choices: VerbChoice[], level: Level, random: Random, plan: Plan): VerbChoice | undefined {
  const fitting = choices.filter(({ verb, use }) => takesTense(verb, plan) && canShow(use, plan.focus));
  return pickWeighted(random, fitting, ({ verb, use }) => {
    const matches = Boolean(use.objects) === plan.wants.has('object');
    return levelWeight(verb, level) * (matches ? MATCH_WEIGHT : 1);
  });
}
