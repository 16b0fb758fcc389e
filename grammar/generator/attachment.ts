/** Which phrases may hang on a noun, so that no sentence has a second natural tree. */
import type { Noun, Preposition, Selection } from '@/grammar/entries';
import type { Draft, Role } from '@/grammar/generator/draft';
import { isIn, type VerbGroup } from '@/grammar/generator/sense';
import { wordsIn } from '@/grammar/generator/word-choice';
import { TOP_LEVEL } from '@/grammar/levels';
import { wordsAt } from '@/grammar/lexicon';
import { isA, selects } from '@/grammar/selection';

export type Link = { preposition: Preposition; objects: Selection };
type Host = 'subject' | 'object' | 'phrase';

/** "A picture of a horse" holds together wherever it stands. */
const BINDING = ['of', 'about'];
const HOLDERS = ['CONTAINER', 'DISHWARE', 'bucket', 'tray'];
const DESCRIBE_SUBJECT: VerbGroup[] = ['anywhere', 'onTheSpot', 'social'];

/** "From" names a home, and so leaves its noun free to be anywhere. */
export function tellsWhere({ place, lemma }: Preposition): boolean {
  return place === true && lemma !== 'from';
}

/** The noun phrases of a use that might take a phrase of their own. */
export function hostsIn({ verb, use }: Pick<Draft, 'verb' | 'use'>): Host[] {
  const hosts: Host[] = DESCRIBE_SUBJECT.some((group) => isIn(group, verb)) ? ['subject'] : [];
  return isIn('topical', verb) || isIn('conveys', verb) ? [...hosts, use.objects ? 'object' : 'phrase'] : hosts;
}

function mayHang(preposition: Preposition, noun: Noun, role: Role, { verb, use, plan }: Draft): boolean {
  // A plate of muffins can be carried, but not washed or filled.
  if (preposition.lemma === 'of' && selects(HOLDERS, noun)) return role === 'object' && isIn('conveys', verb);
  if (role === 'subject') {
    // Telling people apart by a place or a hat suits a meeting, not a nap or a chore.
    if (isA(noun, 'PERSON') && (!isIn('social', verb) || plan.tense === 'future')) return false;
    // "The boy with the drum called the plumber" makes the drum seem to matter.
    if (isA(noun, 'PERSON') && use.objects) return false;
    // The gift for Mom may arrive, but whom a cake is for is nothing to its baking.
    if (!tellsWhere(preposition)) return isIn('social', verb);
    // The cat on the bed can yawn or purr, but it cannot climb a tree.
    return plan.tense !== 'future' && (isIn('anywhere', verb) || isIn('onTheSpot', verb));
  }
  // "Saw the cat on the bed" has two trees.
  return BINDING.includes(preposition.lemma) && isIn('topical', verb) && !use.phrases?.[preposition.lemma];
}

const linksByNoun = new Map<Noun, Link[]>();

function allLinksOf(noun: Noun): Link[] {
  let links = linksByNoun.get(noun);
  if (!links) {
    links = wordsAt('preposition', TOP_LEVEL).flatMap((preposition) =>
      preposition.pairs.filter(({ nouns }) => selects(nouns, noun)).map(({ objects }) => ({ preposition, objects })),
    );
    linksByNoun.set(noun, links);
  }
  return links;
}

export function linksFor(draft: Draft, noun: Noun, role: Role): Link[] {
  if (noun.kind === 'proper' || noun.usedAsName || (typeof role === 'object' && role.on === 'noun')) return [];
  return allLinksOf(noun).filter(
    ({ preposition, objects }) =>
      preposition.minLevel <= draft.level &&
      mayHang(preposition, noun, role, draft) &&
      wordsIn('noun', objects, draft.level).some((place) => suitsTheDeed(draft, role, preposition, place)),
  );
}

/** A subject's place is one where the deed is done: "the dog on the rug snored", not "the dog at the gate snored". */
export function suitsTheDeed({ verb, use }: Draft, role: Role, preposition: Preposition, noun: Noun): boolean {
  if (role !== 'subject' || !tellsWhere(preposition) || isIn('anywhere', verb)) return true;
  return selects(use.phrases?.[preposition.lemma] ?? [], noun);
}

/** Whether a verb's phrase could be read as the object's: "fed the duck in the pond". */
export function couldHangOn(object: Noun, preposition: Preposition, noun: Noun): boolean {
  return preposition.pairs.some(({ nouns, objects }) => selects(nouns, object) && selects(objects, noun));
}
