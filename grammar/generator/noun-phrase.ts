import type { GrammaticalNumber, Noun, Preposition, Selection } from '@/grammar/entries';
import { pickAdjectives } from '@/grammar/generator/adjectives';
import { goesBare, pickForm } from '@/grammar/generator/articles';
import { linksFor, suitsTheDeed, type Link } from '@/grammar/generator/attachment';
import type { Draft, Role } from '@/grammar/generator/draft';
import { pickPronoun, suitsAnybody } from '@/grammar/generator/pronouns';
import { isIn } from '@/grammar/generator/sense';
import { levelWeight, pickNoun, wordsIn } from '@/grammar/generator/word-choice';
import { wordFor } from '@/grammar/lexicon';
import { chance, pickWeighted } from '@/grammar/random';
import { isA } from '@/grammar/selection';
import { phrase, slotWith, type TreeNode } from '@/grammar/tree';

export type NounPhraseOrder = {
  selection: Selection;
  role: Role;
  /** The subject's number, once it is known. */
  doers?: GrammaticalNumber;
  /** Hang a prepositional phrase on the noun. */
  withPhrase?: boolean;
  suits?: (noun: Noun) => boolean;
};

/** Of the noun phrases in a sentence that is to have such a word, the share that gets one. */
const PRONOUN_SHARE = 0.85;
const ADJECTIVE_SHARE = 0.6;
/** Where fewer nouns than this can take a phrase, most tries are dropped, or "The movie about…" would keep coming back. */
const AMPLE_HOSTS = 12;
const ANY_CHILD = ['boy', 'girl', 'child'];

/** Undefined where the lexicon has no words for it. */
export function buildNounPhrase(draft: Draft, order: NounPhraseOrder): TreeNode | undefined {
  const { random, plan } = draft;
  const { selection, role, doers = 'sg', withPhrase = false, suits } = order;

  const mayBePronoun = plan.wants.has('pronoun') && !withPhrase && isPlaceForPronoun(draft, role);
  const pronoun = mayBePronoun && chance(random, PRONOUN_SHARE) && pickPronoun(draft, selection, role);
  if (pronoun) return phrase('NP', [slotWith(pronoun)]);

  const fits = (candidate: Noun): boolean =>
    (suits?.(candidate) ?? true) &&
    (selection.includes(candidate.lemma) || belongsUnnamed(draft, candidate, order)) &&
    !(role === 'object' && candidate.kind === 'mass' && isIn('wantsAny', draft.verb)) &&
    (!withPhrase || linksFor(draft, candidate, role).length > 0);
  if (withPhrase && !chance(random, wordsIn('noun', selection, draft.level).filter(fits).length / AMPLE_HOSTS))
    return undefined;

  const noun = pickNoun(draft, selection, fits);
  if (!noun) return undefined;
  if (!withPhrase && goesBare(draft, noun, role)) return phrase('NP', [slotWith(noun, 'sg')]);

  // A phrase describes its noun already: "the small beagle on the porch" says too much.
  const isDescribed = plan.wants.has('adjective') && !withPhrase && chance(random, ADJECTIVE_SHARE);
  const adjectives = isDescribed ? pickAdjectives(draft, noun, role) : [];
  const isJudged = adjectives.some(({ order }) => order === 'opinion');
  const form = pickForm(draft, noun, role, { doers, isJudged });
  const link = withPhrase && pickWeighted(random, linksFor(draft, noun, role), (each) => linkWeight(each, draft));
  const hanging =
    link &&
    buildPhrase(draft, link.preposition, {
      selection: link.objects,
      on: 'noun',
      suits: (place) => suitsTheDeed(draft, role, link.preposition, place),
    });
  if (withPhrase && !hanging) return undefined;
  // "The boys with the hat" would have to share it.
  if (link && link.preposition.lemma === 'with' && form.number === 'pl') return undefined;

  // A phrase that picks its noun out makes it a known one: "the cat on the bed".
  const isPickedOut = link && role === 'subject';
  const article = isPickedOut || adjectives.some(({ needsThe }) => needsThe) ? 'the' : form.article;
  return phrase('NP', [
    ...(article ? [slotWith(wordFor('article', article))] : []),
    ...adjectives.map((adjective) => slotWith(adjective)),
    slotWith(noun, form.number),
    ...(hanging ? [hanging] : []),
  ]);
}

export function buildPhrase(
  draft: Draft,
  preposition: Preposition,
  { on, ...order }: Omit<NounPhraseOrder, 'role'> & { on: 'noun' | 'verb' },
): TreeNode | undefined {
  const nounPhrase = buildNounPhrase(draft, { ...order, role: { after: preposition.lemma, on } });
  return nounPhrase && phrase('PP', [slotWith(preposition), nounPhrase]);
}

/** Few verbs take a person as their object, so those that do keep the pronoun for it, to show "him" and "them". */
function isPlaceForPronoun({ use }: Draft, role: Role): boolean {
  if (role === 'subject') return !suitsAnybody(use.objects);
  return role === 'object' || role.on === 'verb';
}

/** Whether a noun that the verb allows only by its class needs no explaining in this place. */
function belongsUnnamed(draft: Draft, noun: Noun, order: NounPhraseOrder): boolean {
  if (isA(noun, 'ROLE') || isA(noun, 'WORKER')) return isPlainDeed(draft, order);
  // Level 1 needs every person for variety.
  if (draft.level === 1 || !isA(noun, 'PERSON') || noun.id === draft.wishedNoun) return true;
  if (noun.kind === 'proper' || noun.usedAsName) return true;
  // "The girl reminded the student" leaves the reader asking who they are to each other.
  return order.role === 'subject' && (ANY_CHILD.includes(noun.lemma) || isPlainDeed(draft, order));
}

/** A knight or a dentist may smile, but does not go shopping for socks. */
function isPlainDeed({ verb, use, plan }: Draft, { role, withPhrase }: NounPhraseOrder): boolean {
  if (plan.tense === 'future' || (plan.wants.has('nounPhrasePP') && !withPhrase)) return false;
  // An adverb would start a story that is never told: "The judges ran outside".
  if (plan.wants.has('adverb')) return false;
  return role === 'subject' && isIn('plain', verb) && !use.objects && !plan.wants.has('verbPhrasePP');
}

function linkWeight({ preposition }: Link, { level }: Draft): number {
  return levelWeight(preposition, level);
}
