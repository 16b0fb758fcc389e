import type { Adverb, Selection } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { isIn } from '@/grammar/generator/sense';
import { typicality, wordsIn } from '@/grammar/generator/word-choice';
import { pickWeighted } from '@/grammar/random';
import { selects } from '@/grammar/selection';

export type Surroundings = { hasObject: boolean; preposition?: string; isSubjectPlaced: boolean; areSeveral: boolean };

/** The verb forms that each adverb sounds natural with, which are fewer than Save allows. */
const NATURAL_FORMS: [Selection, string[]][] = [
  [['yesterday'], ['past']],
  [['recently', 'SUDDEN', 'accidentally', 'twice', 'immediately'], ['past']],
  [
    ['tomorrow', 'tonight', 'soon', 'later'],
    ['future', 'future+ing'],
  ],
  [['today'], ['past', 'future', 'present+ing', 'future+ing']],
  [['overnight'], ['past', 'future']],
  [['now'], ['present+ing']],
  [['again'], ['past', 'future', 'present+ing']],
  [
    ['quickly', 'briefly', 'gradually', 'thoroughly', 'clearly'],
    ['present', 'past'],
  ],
  [['HOW_OFTEN', 'daily', 'weekly', 'regularly'], ['present']],
  [
    ['early', 'late', 'easily', 'safely', 'completely', 'correctly', 'well'],
    ['present', 'past', 'future'],
  ],
  [
    ['GLAD', 'cheerfully', 'UNEASY', 'sleepily', 'hungrily', 'excitedly', 'shyly'],
    ['present', 'past', 'present+ing', 'past+ing'],
  ],
];
const HABIT = ['HOW_OFTEN', '-again'];
/** Their classes hold them, but they suit too few verbs: "will rake the lawn tonight". */
const ONLY_BY_NAME = ['again', 'tonight'];
const VAGUE_TIME = ['soon', 'later', 'again'];
const TELL_WHEN = ['before', 'during', 'after', 'until'];
const TIME = ['WHEN', 'HOW_OFTEN', 'early', 'late'];

function fits(
  adverb: Adverb,
  { plan, verb, use }: Draft,
  { hasObject, preposition, isSubjectPlaced, areSeveral }: Surroundings,
): boolean {
  const hasPhrase = preposition !== undefined;
  const form = plan.tense + (plan.wants.has('progressive') ? '+ing' : '');
  // "The girl under the tree" is there just now, so she does nothing often or tomorrow.
  if (isSubjectPlaced && selects(TIME, adverb)) return false;
  // Several doers are seldom sudden all at once: "The buses honked suddenly".
  if (areSeveral && selects(['SUDDEN'], adverb)) return false;
  const [, forms] = NATURAL_FORMS.find(([adverbs]) => selects(adverbs, adverb)) ?? [];
  if (forms && !forms.includes(form)) return false;
  // Nobody eats one apple often, and "often" is stiff after a phrase.
  if ((hasObject || hasPhrase) && selects(HABIT, adverb)) return false;
  if (selects(ONLY_BY_NAME, adverb) && !use.adverbs?.includes(adverb.lemma)) return false;
  if (hasPhrase && selects(VAGUE_TIME, adverb)) return false;
  // Only an outing or a project is worth both a place and a date, unlike "went into the kitchen yesterday".
  if (hasPhrase && !isIn('scheduled', verb)) return false;
  if (hasPhrase && TELL_WHEN.includes(preposition) && selects(['WHEN'], adverb)) return false;
  if (adverb.place) return !hasPhrase && !isSubjectPlaced;
  // After a phrase or in the future, only a time sounds natural: "waited at the station quietly" strands its adverb.
  return !(hasPhrase || plan.tense === 'future') || selects(TIME, adverb);
}

export function pickAdverb(draft: Draft, surroundings: Surroundings): Adverb | undefined {
  const selection = draft.use.adverbs;
  if (!selection) return undefined;
  const adverbs = wordsIn('adverb', selection, draft.level).filter((adverb) => fits(adverb, draft, surroundings));
  return pickWeighted(draft.random, adverbs, (adverb) => typicality(adverb, selection));
}
