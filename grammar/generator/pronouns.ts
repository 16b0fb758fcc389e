import type { Pronoun, Selection } from '@/grammar/entries';
import type { Draft } from '@/grammar/generator/draft';
import { findWordIn, wordsAt } from '@/grammar/lexicon';
import { pick } from '@/grammar/random';

const ANYBODY = ['PERSON', 'CHILD', 'ADULT'];

/** A pronoun for a place that anybody could fill. No two in a sentence are of one person: "we saw me". */
export function pickPronoun({ level, random, plan, used }: Draft, selection: Selection): Pronoun | undefined {
  if (!selection.some((term) => ANYBODY.includes(term))) return undefined;
  const persons = [...used].map((id) => findWordIn('pronoun', id)?.person);
  // "You tape the picture to the door" reads as an order.
  const unfit = plan.tense === 'present' && !plan.wants.has('progressive') ? ['it', 'you'] : ['it'];
  const free = wordsAt('pronoun', level).filter(
    ({ lemma, person }) => !unfit.includes(lemma) && !persons.includes(person),
  );
  const pronoun: Pronoun | undefined = pick(random, free);
  if (pronoun) used.add(pronoun.id);
  return pronoun;
}
