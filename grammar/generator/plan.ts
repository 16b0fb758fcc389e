import type { Level, Tense } from '@/grammar/entries';
import { allows, LEVEL_TABLE, type Structure } from '@/grammar/levels';
import { chance, pick, pickWeighted, type Random } from '@/grammar/random';

/** The structures that one sentence aims for. `focus` is the one that it must show. */
export type Plan = { focus: Structure; tense: Tense; wants: Set<Structure> };

/** How often a structure comes along when it is not the focus. */
const SHARES: [Structure, number][] = [
  ['pronoun', 0.2],
  ['adjective', 0.55],
  ['object', 0.5],
  ['nounPhrasePP', 0.2],
  ['verbPhrasePP', 0.35],
  ['adverb', 0.25],
  ['progressive', 0.15],
];
/** Far fewer phrases suit a noun than a verb, and the future reads flatter than the past. */
const FOCUS_WEIGHTS: Partial<Record<Structure, number>> = { nounPhrasePP: 0.18, future: 0.45 };
const TENSES: Tense[] = ['present', 'past', 'future'];
/** The past tells of one happening, so it sounds natural with the most verbs. */
const TENSE_DRAW: Tense[] = ['present', 'present', 'past', 'past', 'past', 'past', 'future'];
const PROGRESSIVE_TENSE_DRAW: Tense[] = ['present', 'present', 'past', 'past', 'future'];

/** A pronoun is not scored, so Level 1's three scored words leave it no room. */
function canShow(level: Level, structure: Structure): boolean {
  return allows(level, structure) && (structure !== 'pronoun' || level > 1);
}

/** The wished structure if the level can show it, or else one that the level adds. */
export function pickFocus(level: Level, random: Random, wished?: Structure): Structure {
  if (wished && canShow(level, wished)) return wished;
  const added = LEVEL_TABLE[level].adds.filter((structure) => canShow(level, structure));
  return pickWeighted(random, added, (structure) => FOCUS_WEIGHTS[structure] ?? 1);
}

export function planSentence(level: Level, random: Random, focus: Structure): Plan {
  const extras = SHARES.filter(([structure, share]) => canShow(level, structure) && chance(random, share));
  const wants = new Set([focus, ...extras.map(([structure]) => structure)]);

  const draw = wants.has('progressive') ? PROGRESSIVE_TENSE_DRAW : TENSE_DRAW;
  const offered = draw.filter((tense) => allows(level, tense));
  return { focus, wants, tense: TENSES.find((tense) => tense === focus) ?? pick(random, offered) };
}
