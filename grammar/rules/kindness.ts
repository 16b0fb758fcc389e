/** Good English that a classmate should not have to read in the gallery. */
import { findWordIn } from '@/grammar/lexicon';
import { antecedentOf, headOf, nounOf, prepositionOf, pronounOf, verbOf } from '@/grammar/phrases';
import { clash, type Finding } from '@/grammar/rules/findings';
import { isA } from '@/grammar/selection';
import { childOf, filledChildren, type TreeNode } from '@/grammar/tree';

const UNKIND = 'That is not kind. Pick a new word.';
const VERBS_OF_DINING = ['have', 'want', 'make', 'serve', 'prepare', 'order', 'like'];

function isPerson(nounPhrase: TreeNode | undefined): boolean {
  if (!nounPhrase) return false;
  const antecedent = antecedentOf(nounPhrase);
  const pronoun = pronounOf(nounPhrase);
  if (antecedent && pronoun?.number === 'pl') return isPerson(antecedent);
  return pronoun ? !['it', 'they'].includes(pronoun.lemma) : isA(nounOf(nounPhrase), 'HUMAN');
}

function phrasesWith(parent: TreeNode, preposition: string): TreeNode[] {
  return parent.children
    .filter((child) => prepositionOf(child)?.lemma === preposition)
    .map((child) => child.children[1]);
}

function taunts(parent: TreeNode): Finding[] {
  return phrasesWith(parent, 'like')
    .filter((likeness) => isA(nounOf(likeness), 'TAUNT'))
    .map((likeness) => clash(headOf(likeness)!, UNKIND));
}

export function unkindDescriptions(nounPhrase: TreeNode): Finding[] {
  if (!isPerson(nounPhrase) && !isA(nounOf(nounPhrase), 'SKIN')) return [];
  const adjectives = filledChildren(nounPhrase, 'Adj').flatMap((slot) => {
    const adjective = findWordIn('adjective', slot.lexId);
    if (adjective?.order === 'color') return [clash(slot, 'We save color words for animals and things.')];
    return adjective?.notOnPeople ? [clash(slot, UNKIND)] : [];
  });
  return [...adjectives, ...taunts(nounPhrase)];
}

export function unkindActions(subject: TreeNode, verbPhrase: TreeNode): Finding[] {
  const verb = verbOf(verbPhrase);
  if (!verb) return [];
  const object = childOf(verbPhrase, 'NP');
  const findings = isPerson(subject) ? taunts(verbPhrase) : [];

  if (object && isPerson(object)) {
    const occasions = [...phrasesWith(verbPhrase, 'for'), ...phrasesWith(object, 'for')];
    const isMeal = VERBS_OF_DINING.includes(verb.lemma) && occasions.some((node) => isA(nounOf(node), 'MEAL'));
    if (verb.notOnPeople || isMeal) findings.push(clash(headOf(object)!, UNKIND));
  }

  // Its reflexive has a second meaning.
  const doer = pronounOf(subject);
  const self = phrasesWith(verbPhrase, 'with').find((node) => doer && doer.person < 3 && pronounOf(node) === doer);
  if (self && verb.lemma === 'play') findings.push(clash(headOf(self)!, 'Pick a friend or a toy to play with.'));
  return findings;
}
