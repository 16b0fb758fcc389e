/** The article and number that sound natural for a noun where it stands. */
import type { GrammaticalNumber, Noun } from '@/grammar/entries';
import type { Draft, Role } from '@/grammar/generator/draft';
import { isIn, type VerbGroup } from '@/grammar/generator/sense';
import { wordFor } from '@/grammar/lexicon';
import { hasBothNumbers } from '@/grammar/phrases';
import { pick } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';

export type NounForm = { article?: 'a' | 'the'; number: GrammaticalNumber };
/** The subject's number, and whether an adjective gives an opinion of the noun. */
type Setting = { doers: GrammaticalNumber; isJudged: boolean };

const A: NounForm = { article: 'a', number: 'sg' };
const THE: NounForm = { article: 'the', number: 'sg' };
const THE_MANY: NounForm = { article: 'the', number: 'pl' };
const MANY: NounForm = { number: 'pl' };

const COME_IN_NUMBERS = ['LIVING', 'HANDHELD', 'PLANT', 'VEHICLE', 'FRUIT', 'SEVERAL', '-GROUP', '-BABY', '-GADGET'];
const UNKNOWN = ['UNKNOWN', 'RELATION'];
const TAKE_ANY: VerbGroup[] = ['wantsAny', 'bringsNew', 'inBulk', 'attitude'];
/** "Played the flute", "watched the clown". */
const NEVER_EITHER = ['HUMAN', 'INSTRUMENT'];
/** "A picture of a castle", but "a map of the town". */
const DEPICTED = ['LIVING', 'VEHICLE', 'FLOWER', 'castle', 'lighthouse'];
/** After a preposition, anything else is part of the scene and so already known: "on the bus", "to the collie". */
const NEW_TO_THE_SCENE = ['TREE', 'FLOWER', 'rock', 'log', 'bush', 'puddle', 'branch'];
/** "Drew with a crayon". */
const IMPLEMENTS = ['HANDHELD', '-GADGET'];

/** Names need no article, nor does "Mom" once a sentence has room to lose one, nor "in bed". */
export function goesBare({ level }: Draft, noun: Noun, role: Role): boolean {
  if (noun.kind === 'proper' || (noun.usedAsName && level > 1)) return true;
  if (typeof role === 'string' || role.on === 'noun') return false;
  return isA(noun, 'DAILY_PLACE') && noun.bareAfter?.includes(role.after) === true;
}

function subjectForms(noun: Noun, { level, use, plan }: Draft): NounForm[] {
  if (isA(noun, 'RELATION')) return [THE_MANY];
  if (!selects(COME_IN_NUMBERS, noun)) return level === 1 ? [THE, A] : [THE];
  if (level === 1) return [THE, A, THE_MANY];
  if (use.objects) return selects(['ANIMAL', 'CHILD'], noun) ? [THE, THE, THE, THE, THE, THE_MANY] : [THE];
  // "A fox crept by" brings something onto the scene. "A vet will wait" only sounds bare.
  const mayBeNew = plan.tense !== 'future' && selects(['ANIMAL', 'VEHICLE'], noun);
  return mayBeNew ? [THE, THE, THE, A, THE_MANY, THE_MANY] : [THE, THE, THE_MANY];
}

function objectForms(noun: Noun, { verb }: Draft, { doers, isJudged }: Setting): NounForm[] {
  if (isIn('inBulk', verb)) return [MANY];
  if (isIn('attitude', verb)) return selects(['SEVERAL', 'FRUIT', 'ANIMAL'], noun) ? [MANY] : [THE];
  // An opinion is news: "hummed a great song".
  const isNew = isIn('bringsNew', verb) || (isJudged && isIn('takesEither', verb));
  if (isA(noun, 'SEVERAL') && (doers === 'pl' || isIn('inBatches', verb))) return isNew ? [MANY] : [THE_MANY];
  if (isNew || selects(UNKNOWN, noun)) return [A];
  return isIn('takesEither', verb) && !selects(NEVER_EITHER, noun) ? [THE, A] : [THE];
}

function formsAfter(
  noun: Noun,
  { after, on }: Exclude<Role, string>,
  { verb, use }: Draft,
  doers: GrammaticalNumber,
): NounForm[] {
  if (wordFor('preposition', after).needsPlural) return [THE_MANY];
  if (doers === 'pl' && noun.lemma === 'egg') return [THE_MANY];
  const isTopic = after === 'about' || verb.lemma === 'believe';
  if (isTopic && selects(['LIVING', 'planet', 'volcano'], noun)) return [MANY];
  if (after === 'of' && selects(['SEVERAL', '-FLOWER'], noun)) return [MANY];
  if (selects(UNKNOWN, noun) || (after === 'for' && isIn('bringsNew', verb) && !use.objects)) return [A];
  if (on === 'noun') return after === 'of' && selects(DEPICTED, noun) ? [A] : [THE];
  if (after === 'with' && selects(IMPLEMENTS, noun)) return [A];
  return selects(NEW_TO_THE_SCENE, noun) ? [THE, THE, A] : [THE];
}

export function pickForm(draft: Draft, noun: Noun, role: Role, setting: Setting): NounForm {
  if (noun.kind === 'plural' || noun.usuallyPlural) {
    // "Wanted crackers", "a box of crackers".
    const isAny =
      typeof role === 'string'
        ? role === 'object' && TAKE_ANY.some((group) => isIn(group, draft.verb))
        : role.after === 'of' && role.on === 'noun';
    return isAny ? MANY : THE_MANY;
  }
  if (noun.kind === 'mass' || noun.unique || !hasBothNumbers(noun)) return THE;
  if (isA(noun, 'KNOWN')) return THE;
  if (role === 'subject') return pick(draft.random, subjectForms(noun, draft));
  return pick(
    draft.random,
    role === 'object' ? objectForms(noun, draft, setting) : formsAfter(noun, role, draft, setting.doers),
  );
}
