import type { Adverb, Selection } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { isIn } from '@/grammar/generator/sense';
import { typicality, wordsIn } from '@/grammar/generator/word-choice';
import { pickWeighted } from '@/grammar/random';
import { selects } from '@/grammar/selection';

export type Surroundings = { hasObject: boolean; preposition?: string; isSubjectPlaced: boolean };

/** The verb forms that each adverb sounds natural with, which are fewer than Save allows. */
const NATURAL_FORMS: [Selection, string[]][] = [
  [['yesterday'], ['past', 'past+ing']],
  [['recently', 'SUDDEN', 'accidentally'], ['past']],
  [
    ['tomorrow', 'tonight', 'soon', 'later'],
    ['future', 'future+ing'],
  ],
  [['today'], ['past', 'future', 'present+ing', 'future+ing']],
  [['now'], ['present+ing']],
  [['again'], ['past', 'future', 'present+ing', 'past+ing']],
  [['sometimes', 'occasionally'], ['present']],
  [['HOW_OFTEN'], ['present', 'past']],
  [
    ['early', 'late', 'immediately', 'easily', 'completely', 'correctly'],
    ['present', 'past', 'future'],
  ],
  [
    ['GLAD', 'cheerfully', 'UNEASY', 'sleepily', 'hungrily', 'excitedly', 'shyly'],
    ['present', 'past', 'present+ing', 'past+ing'],
  ],
];
const HABIT = ['HOW_OFTEN', '-again'];
/** Nobody says "studied for the test hard". */
const CLINGS_TO_VERB = [
  'BRIGHT',
  'SKILLED',
  'GLAD',
  'cheerfully',
  'LOUD',
  'SUDDEN',
  'hard',
  'softly',
  'aloud',
  'beautifully',
  'sweetly',
  'deeply',
];
const TELL_WHEN = ['before', 'during', 'after', 'until'];
const TIME = ['WHEN', 'HOW_OFTEN', 'early', 'late'];

function fits(
  adverb: Adverb,
  { plan, verb }: Draft,
  { hasObject, preposition, isSubjectPlaced }: Surroundings,
): boolean {
  const hasPhrase = preposition !== undefined;
  const form = plan.tense + (plan.wants.has('progressive') ? '+ing' : '');
  const [, forms] = NATURAL_FORMS.find(([adverbs]) => selects(adverbs, adverb)) ?? [];
  if (forms && !forms.includes(form)) return false;
  // Nobody eats one apple often.
  if (hasObject && selects(HABIT, adverb)) return false;
  if (hasPhrase && (selects(CLINGS_TO_VERB, adverb) || isIn('involuntary', verb))) return false;
  if (hasPhrase && TELL_WHEN.includes(preposition) && selects(['WHEN'], adverb)) return false;
  if (adverb.place) return !hasPhrase && !isSubjectPlaced;
  // So far from its verb, or after "will be", only a time still sounds natural.
  return !((hasObject && hasPhrase) || form === 'future+ing') || selects(TIME, adverb);
}

export function pickAdverb(draft: Draft, surroundings: Surroundings): Adverb | undefined {
  const selection = draft.use.adverbs;
  if (!selection) return undefined;
  const adverbs = wordsIn('adverb', selection, draft.level).filter((adverb) => fits(adverb, draft, surroundings));
  return pickWeighted(draft.random, adverbs, (adverb) => typicality(adverb, selection));
}
