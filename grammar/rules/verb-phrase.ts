import { PARTS_OF_SPEECH } from '@/constants/strings';
import type { Verb } from '@/grammar/entries';
import { wordsAt } from '@/grammar/lexicon';
import { TOP_LEVEL } from '@/grammar/levels';
import {
  adverbOf,
  completes,
  needsObject,
  needsPhrase,
  nounOf,
  prepositionOf,
  pronounOf,
  verbOf,
} from '@/grammar/phrases';
import { clash, gap, tip, type Finding } from '@/grammar/rules/findings';
import { isA, selects } from '@/grammar/selection';
import { childOf, isEmpty, nodesOf, type TreeNode, type TreeSentence } from '@/grammar/tree';

export function judgeVerbPhrase(verbPhrase: TreeNode, sentence: TreeSentence): Finding[] {
  const [slot] = verbPhrase.children;
  const verb = verbOf(verbPhrase);
  if (!verb) return [gap(slot, PARTS_OF_SPEECH.verb.prompt)];
  return [
    ...judgeObject(verbPhrase, verb),
    ...judgePrepositions(verbPhrase, verb),
    ...judgeNeededPhrase(verbPhrase, verb),
    ...judgeTense(verbPhrase, verb, sentence),
    ...judgeSense(slot, verb, sentence),
  ];
}

function judgeObject(verbPhrase: TreeNode, verb: Verb): Finding[] {
  const { lemma } = verb;
  const object = childOf(verbPhrase, 'NP');
  if (object && !isEmpty(object)) return judgeGivenObject(object, verb);
  if (!needsObject(verbPhrase)) return [];
  const message = `“${lemma}” needs an object. Who or what?`;
  if (object) return [gap(childOf(object, 'N') ?? object, message)];
  return [gap(verbPhrase, message, { type: 'add', nodeId: verbPhrase.id, part: 'object' })];
}

function judgeGivenObject(object: TreeNode, { lemma, transitive, onlyObjects }: Verb): Finding[] {
  if (!transitive) return [clash(object, `“${lemma}” does not take an object.`)];
  const head = nounOf(object) ?? pronounOf(object);
  if (!onlyObjects || !head || [...onlyObjects, 'it'].includes(head.lemma)) return [];
  return [clash(object, `“${lemma}” takes an object such as “${onlyObjects[0]}”, or none.`)];
}

/** "I drink a cup of milk" is good English wherever its phrase hangs, so a phrase on the wrong branch gets only a tip. */
function judgePrepositions(verbPhrase: TreeNode, verb: Verb): Finding[] {
  const parts = verbPhrase.children.filter((child) => !isEmpty(child));
  return parts.flatMap((node, place) => {
    const preposition = prepositionOf(node);
    if (!preposition) return [];
    const { lemma, onlyAfterVerbs } = preposition;
    if ((onlyAfterVerbs?.includes(verb.lemma) ?? true) && !verb.neverWith?.includes(lemma)) return [];
    const noun = nounOf(
      nodesOf(parts[place - 1])
        .filter(({ type }) => type === 'NP')
        .at(-1),
    );
    return noun && noun.kind !== 'proper'
      ? [tip(node.children[0], `This phrase fits better on “${noun.lemma}”.`)]
      : [clash(node.children[0], `“${lemma}” does not go with “${verb.lemma}”.`)];
  });
}

function judgeNeededPhrase(verbPhrase: TreeNode, verb: Verb): Finding[] {
  const needed = verb.needsPhrase;
  if (!needed || !needsPhrase(verbPhrase)) return [];
  const onANoun = nodesOf(verbPhrase).find((node) => completes(verb, prepositionOf(node)));
  if (onANoun && verb.transitive) return [tip(onANoun.children[0], `This phrase fits better on “${verb.lemma}”.`)];

  const message = `“${verb.lemma}” needs a phrase ${needed === 'place' ? 'that tells where' : `with “${needed[0]}”`}.`;
  const slots = verbPhrase.children.flatMap((child) => childOf(child, 'P') ?? []);
  const open = slots.find(isEmpty);
  if (open) return [gap(open, message)];
  if (slots.length > 0) return [clash(slots[0], message)];
  return [gap(verbPhrase, message, { type: 'add', nodeId: verbPhrase.id, part: 'verbPhrasePP' })];
}

function judgeTense(verbPhrase: TreeNode, verb: Verb, { tense, progressive }: TreeSentence): Finding[] {
  const findings: Finding[] = [];
  if (progressive && verb.neverProgressive) {
    const message = `“${verb.lemma}” has no progressive form.`;
    findings.push(clash(verbPhrase.children[0], message, { type: 'tense', tense, progressive: false }));
  }
  const slot = childOf(verbPhrase, 'Adv');
  const adverb = adverbOf(verbPhrase);
  if (slot && adverb?.tenses && !adverb.tenses.includes(tense)) {
    const message = `“${adverb.lemma}” does not fit the ${tense} tense.`;
    findings.push(clash(slot, message, { type: 'tense', tense: adverb.tenses.at(-1)!, progressive }));
  }
  return findings;
}

/** A verb's uses are far narrower than good English, so only a thing doing what the living do is called silly. */
function judgeSense(slot: TreeNode, verb: Verb, { tree }: TreeSentence): Finding[] {
  const subject = nounOf(tree.children[0]);
  if (!subject || isA(subject, 'LIVING') || verb.uses.some((use) => selects(use.subjects, subject))) return [];
  return isOnlyForTheLiving(verb) ? [tip(slot, 'That is silly! You can still save it.')] : [];
}

const verdictsOnVerbs = new Map<Verb, boolean>();

function isOnlyForTheLiving(verb: Verb): boolean {
  let verdict = verdictsOnVerbs.get(verb);
  if (verdict === undefined) {
    const suitsAThing = (): boolean =>
      wordsAt('noun', TOP_LEVEL).some(
        (noun) => !isA(noun, 'LIVING') && verb.uses.some((use) => selects(use.subjects, noun)),
      );
    verdict = verb.uses.length > 0 && !suitsAThing();
    verdictsOnVerbs.set(verb, verdict);
  }
  return verdict;
}
