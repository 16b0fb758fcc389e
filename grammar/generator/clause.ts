import type { GrammaticalNumber, Noun } from '@/grammar/entries';
import { pickAdverb } from '@/grammar/generator/adverbs';
import { couldHangOn, hostsIn, tellsWhere } from '@/grammar/generator/attachment';
import type { Draft } from '@/grammar/generator/draft';
import { buildNounPhrase, buildPhrase } from '@/grammar/generator/noun-phrase';
import { isIn } from '@/grammar/generator/sense';
import { wordFor } from '@/grammar/lexicon';
import { nounOf, numberOf, prepositionOf } from '@/grammar/phrases';
import { pick } from '@/grammar/random';
import { isA, selects } from '@/grammar/selection';
import { childOf, phrase, slotWith, type TreeNode } from '@/grammar/tree';

const FOR_ONE = ['INSTRUMENT', 'HANDHELD', 'FOOD', 'DRINK', 'chair', 'stool', 'hammock', '-BALL', '-READING'];

/** One try at a tree for a verb's use; undefined where the words ran out. */
export function buildClause(draft: Draft): TreeNode | undefined {
  const { random, plan, verb, use } = draft;
  const host = plan.wants.has('nounPhrasePP') && pick(random, hostsIn(draft));

  const subject = buildNounPhrase(draft, { selection: use.subjects, role: 'subject', withPhrase: host === 'subject' });
  if (!subject) return undefined;
  if (plan.tense === 'future' && !canBeForetold(draft, nounOf(subject))) return undefined;
  const doers = numberOf(subject);
  const isDoneAlone = use.objects ? !isIn('joint', verb) : isIn('solitary', verb);
  if (doers === 'pl' && isDoneAlone) return undefined;
  const onSubject = prepositionOf(childOf(subject, 'PP'));
  const isSubjectPlaced = onSubject !== undefined && tellsWhere(onSubject);

  const object =
    use.objects &&
    buildNounPhrase(draft, { selection: use.objects, role: 'object', doers, withPhrase: host === 'object' });
  if (use.objects && !object) return undefined;

  // A second phrase would fight the subject's place or hat, and one after the object's own could hang on either.
  const hasRoom = !isSubjectPlaced && !(onSubject && isA(nounOf(subject), 'PERSON')) && host !== 'object';
  // "The zoo will close" leaves the listener waiting, as "The boy goes" does.
  const needsMore = !use.objects && (plan.tense === 'future' || isIn('unfinishedAlone', verb));
  // Few adverbs can follow a phrase, so a wanted adverb finishes the verb instead.
  const needsPhrase = use.alwaysPhrase || (needsMore && !plan.wants.has('adverb'));
  const wantsPhrase = needsPhrase || plan.wants.has('verbPhrasePP') || host === 'phrase';
  const onVerb = hasRoom && wantsPhrase ? buildVerbsPhrase(draft, nounOf(object), doers, host === 'phrase') : undefined;

  if (use.alwaysPhrase && !onVerb) return undefined;
  if (doers === 'pl' && [object, childOf(onVerb, 'NP')].some(isForOne)) return undefined;

  const needsAdverb = needsMore && !onVerb;
  const surroundings = {
    hasObject: Boolean(object),
    preposition: prepositionOf(onVerb)?.lemma,
    isSubjectPlaced,
    areSeveral: doers === 'pl',
  };
  const adverb = needsAdverb || plan.wants.has('adverb') ? pickAdverb(draft, surroundings) : undefined;
  if (needsAdverb && !adverb) return undefined;

  const predicate = [slotWith(verb), object, onVerb, adverb && slotWith(adverb)].filter((node) => node !== undefined);
  return phrase('S', [subject, phrase('VP', predicate)]);
}

/** Only people make plans, which is also what the future progressive tells of. A pronoun comes as no noun. */
function canBeForetold({ verb, plan }: Draft, doer: Noun | undefined): boolean {
  if (!doer || isA(doer, 'HUMAN')) return isIn('planned', verb) || isIn('scheduled', verb);
  return isIn('foreseen', verb) && !plan.wants.has('progressive');
}

/** Several doers cannot share it: "The children played a cello", "They drew with a crayon". */
function isForOne(nounPhrase: TreeNode | undefined): boolean {
  const noun = nounOf(nounPhrase);
  return noun !== undefined && noun.kind !== 'mass' && numberOf(nounPhrase) === 'sg' && selects(FOR_ONE, noun);
}

function buildVerbsPhrase(
  draft: Draft,
  object: Noun | undefined,
  doers: GrammaticalNumber | undefined,
  withPhrase: boolean,
): TreeNode | undefined {
  const { random, level, use } = draft;
  const options = Object.entries(use.phrases ?? {})
    .map(([lemma, selection]) => ({ preposition: wordFor('preposition', lemma), selection }))
    .filter(({ preposition }) => preposition.minLevel <= level);
  if (options.length === 0) return undefined;

  const { preposition, selection } = pick(random, options);
  // A phrase that the verb needs is plainly the verb's: "put the cup on the table".
  const suits = (noun: Noun): boolean => !object || use.alwaysPhrase || !couldHangOn(object, preposition, noun);
  return buildPhrase(draft, preposition, { selection, on: 'verb', doers, withPhrase, suits });
}
