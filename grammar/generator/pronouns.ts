import type { Pronoun, Selection } from '@/grammar/entries';
import type { Draft, Role } from '@/grammar/generator/draft';
import { findWordIn, wordsAt } from '@/grammar/lexicon';
import { pick } from '@/grammar/random';

const ANYBODY = ['PERSON', 'CHILD', 'ADULT'];

export function suitsAnybody(selection: Selection = []): boolean {
  return selection.some((term) => ANYBODY.includes(term));
}

/** A pronoun for a place that anybody could fill. No two in a sentence are of one person: "we saw me". */
export function pickPronoun(
  { level, random, plan, used }: Draft,
  selection: Selection,
  role: Role,
): Pronoun | undefined {
  if (!suitsAnybody(selection)) return undefined;
  const persons = [...used].map((id) => findWordIn('pronoun', id)?.person);
  // "You tape the picture to the door" reads as an order, and "you" has no object form to show.
  const isOrder = plan.tense === 'present' && !plan.wants.has('progressive');
  const unfit = isOrder || role !== 'subject' ? ['it', 'you'] : ['it'];
  const free = wordsAt('pronoun', level).filter(
    ({ lemma, person }) => !unfit.includes(lemma) && !persons.includes(person),
  );
  const pronoun: Pronoun | undefined = pick(random, free);
  if (pronoun) used.add(pronoun.id);
  return pronoun;
}
