/** Good English that a classmate should not have to read in the gallery. */
import type { Selection } from '@/grammar/entries';
import { findWordIn } from '@/grammar/lexicon';
import { adverbOf, antecedentOf, headOf, nounOf, prepositionOf, pronounOf, verbOf } from '@/grammar/phrases';
import { clash, type Finding } from '@/grammar/rules/findings';
import { isA, selects } from '@/grammar/selection';
import { filledChildren, nodesOf, type TreeNode } from '@/grammar/tree';

const UNKIND = 'That is not kind. Pick a new word.';
const VERBS_OF_DINING = ['have', 'want', 'make', 'serve', 'prepare', 'order', 'like', 'catch', 'need'];
const VERBS_OF_HARM = 'eat bite chew cook boil roast burn cut chop slice break smash hit kick beat hurt'.split(' ');
const VERBS_OF_CRUELTY = 'kick hit beat hurt smash stomp'.split(' ');
const VERBS_OF_COOKING = 'eat cook boil roast bake fry grill chop slice'.split(' ');
const VERBS_OF_THROWING = ['throw', 'toss', 'kick', 'fling', 'hurl', 'aim'];
/** Unkind when a person does it to nothing else: the boy smells. */
const VERBS_THAT_BEFALL = ['smell', 'burn', 'boil', 'roast'];

/** A way to do a `notOnPeople` deed to a person kindly. Any other phrase could turn it cruel: "off the swing". */
type KindWay = { doers?: Selection; phrases: Record<string, Selection>; needsPhrase?: boolean };

const NUZZLE: KindWay = { doers: ['ANIMAL'], phrases: { on: ['face', 'cheek', 'chin', 'nose', 'hand'] } };
const KIND_WAYS: Partial<Record<string, KindWay>> = {
  lick: NUZZLE,
  sniff: NUZZLE,
  pat: { phrases: { on: ['back', 'shoulder', 'head', 'arm', 'hand'] } },
  push: { phrases: { in: ['stroller', 'wheelchair', 'wagon', 'swing'], on: ['swing', 'sled'] }, needsPhrase: true },
  pull: { phrases: { in: ['wagon', 'sled'], on: ['sled'] }, needsPhrase: true },
  wrap: { phrases: { in: ['blanket', 'towel'] }, needsPhrase: true },
  beat: { phrases: { at: ['chess', 'checkers'], in: ['race', 'contest'] }, needsPhrase: true },
};
const KIND_ADVERBS = ['GENTLE', 'CAREFUL', 'GLAD', 'WHEN', 'HOW_OFTEN', 'softly', 'playfully'];

export function isPerson(nounPhrase: TreeNode | undefined): boolean {
  if (!nounPhrase) return false;
  const antecedent = antecedentOf(nounPhrase);
  const pronoun = pronounOf(nounPhrase);
  if (antecedent && pronoun?.number === 'pl') return isPerson(antecedent);
  return pronoun ? !['it', 'they'].includes(pronoun.lemma) : isA(nounOf(nounPhrase), 'HUMAN');
}

export function phrasesWith(parent: TreeNode, preposition: string): TreeNode[] {
  return parent.children
    .filter((child) => prepositionOf(child)?.lemma === preposition)
    .map((child) => child.children[1]);
}

function taunts(likenesses: TreeNode[]): Finding[] {
  return likenesses
    .filter((likeness) => isA(nounOf(likeness), 'TAUNT'))
    .map((likeness) => clash(headOf(likeness)!, UNKIND));
}

function isDoneKindly(subject: TreeNode, verbPhrase: TreeNode, way: KindWay | undefined): boolean {
  if (!way) return false;
  const isAmong = (nouns: Selection | undefined, nounPhrase: TreeNode): boolean => {
    const noun = nounOf(nounPhrase);
    return noun !== undefined && selects(nouns ?? [], noun);
  };
  // A phrase on the object counts too, since a child may hang "in the stroller" on either branch.
  const phrases = nodesOf(verbPhrase).filter((node) => prepositionOf(node));
  const adverb = adverbOf(verbPhrase);
  return (
    (!way.doers || isAmong(way.doers, subject)) &&
    (!way.needsPhrase || phrases.length > 0) &&
    phrases.every((node) => isAmong(way.phrases[prepositionOf(node)!.lemma], node.children[1])) &&
    (!adverb || selects(KIND_ADVERBS, adverb))
  );
}

/** A person may swat a bug or cook a fish, but not kick a horse or cook a kitten. */
function isCruelTo(animal: TreeNode, lemma: string): boolean {
  const noun = nounOf(animal);
  if (!noun) return false;
  if (VERBS_OF_CRUELTY.includes(lemma)) return selects(['ANIMAL', '-BUG'], noun);
  return VERBS_OF_COOKING.includes(lemma) && selects(['HOUSE_DOG', 'HOUSE_CAT'], noun);
}

export function unkindDescriptions(nounPhrase: TreeNode): Finding[] {
  if (!isPerson(nounPhrase) && !isA(nounOf(nounPhrase), 'SKIN')) return [];
  const adjectives = filledChildren(nounPhrase, 'Adj').flatMap((slot) => {
    const adjective = findWordIn('adjective', slot.lexId);
    if (adjective?.order === 'color') return [clash(slot, 'We save color words for animals and things.')];
    const countsHeads = adjective?.order === 'size' && isA(nounOf(nounPhrase), 'GROUP');
    return adjective?.notOnPeople && !countsHeads ? [clash(slot, UNKIND)] : [];
  });
  return [...adjectives, ...taunts(phrasesWith(nounPhrase, 'like'))];
}

export function unkindActions(subject: TreeNode, verbPhrase: TreeNode): Finding[] {
  const verb = verbOf(verbPhrase);
  if (!verb) return [];
  const object: TreeNode | undefined = filledChildren(verbPhrase, 'NP')[0];
  const findings: Finding[] = [];

  if (isPerson(subject)) {
    const likenesses = [...phrasesWith(verbPhrase, 'like'), ...(object && verb.lemma === 'resemble' ? [object] : [])];
    findings.push(...taunts(likenesses));
    const smellsOfSomething = verb.lemma === 'smell' && [...likenesses, ...phrasesWith(verbPhrase, 'of')].length > 0;
    if (VERBS_THAT_BEFALL.includes(verb.lemma) && !object && !smellsOfSomething) {
      findings.push(clash(verbPhrase.children[0], UNKIND));
    }
    if (object && isCruelTo(object, verb.lemma) && !isDoneKindly(subject, verbPhrase, KIND_WAYS[verb.lemma])) {
      findings.push(clash(headOf(object)!, UNKIND));
    }
  }

  if (object && VERBS_OF_HARM.includes(verb.lemma) && isA(nounOf(object), 'BODY')) {
    const isSomebodys = [...phrasesWith(object, 'of'), ...phrasesWith(verbPhrase, 'of')].some(isPerson);
    if (isSomebodys && !['hair', 'beard'].includes(nounOf(object)!.lemma))
      findings.push(clash(verbPhrase.children[0], UNKIND));
  }

  if (object && isPerson(object)) {
    const occasions = [...phrasesWith(verbPhrase, 'for'), ...phrasesWith(object, 'for')];
    const isMeal = VERBS_OF_DINING.includes(verb.lemma) && occasions.some((node) => isA(nounOf(node), 'MEAL'));
    const isRough = verb.notOnPeople && !isDoneKindly(subject, verbPhrase, KIND_WAYS[verb.lemma]);
    if (isRough || isMeal) findings.push(clash(headOf(object)!, UNKIND));
  }

  const thrown = nounOf(object);
  if (VERBS_OF_THROWING.includes(verb.lemma) && thrown && !isA(thrown, 'TOY')) {
    const targets = [...phrasesWith(verbPhrase, 'at'), ...phrasesWith(object, 'at')].filter(isPerson);
    findings.push(...targets.map((target) => clash(headOf(target)!, UNKIND)));
  }
  return findings;
}
