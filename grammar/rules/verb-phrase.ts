import { PARTS_OF_SPEECH } from '@/constants/strings';
import type { Verb } from '@/grammar/entries';
import {
  adverbOf,
  completes,
  isUsedAsName,
  needsObject,
  needsPhrase,
  nounOf,
  numberOf,
  objectAfterParticle,
  phraseAfterVerb,
  phrasesWith,
  prepositionOf,
  pronounOf,
  verbOf,
} from '@/grammar/phrases';
import { isSelf } from '@/grammar/rules/deed';
import { clash, gap, tip, type Finding } from '@/grammar/rules/findings';
import { isA, selects } from '@/grammar/selection';
import { childOf, isEmpty, nodesOf, type TreeNode, type TreeSentence } from '@/grammar/tree';

/** Their object is what is said, and the hearer follows "to". */
const VERBS_OF_SAYING = new Set('say speak whisper explain'.split(' '));

const VERBS_OF_THE_LIVING = new Set(
  [
    'eat drink chew lick nibble munch gobble sip sleep nap snore yawn dream sneeze cough hiccup burp',
    'cry laugh giggle chuckle smile grin frown wink hug kiss cuddle talk chat argue joke yell shout sing clap',
    'walk hop jump skip swim jog tiptoe gallop waddle kneel skate ski dance read write think study learn listen',
    'bark meow moo quack oink neigh cluck',
  ].flatMap((line) => line.split(' ')),
);

export function judgeVerbPhrase(verbPhrase: TreeNode, sentence: TreeSentence): Finding[] {
  const [slot] = verbPhrase.children;
  const verb = verbOf(verbPhrase);
  if (!verb) return [gap(slot, PARTS_OF_SPEECH.verb.prompt)];
  return [
    ...judgeObject(verbPhrase, verb, sentence),
    ...judgePhraseAfterVerb(verbPhrase, verb),
    ...judgePrepositions(verbPhrase, verb),
    ...judgeNeededPhrase(verbPhrase, verb),
    ...judgeTense(verbPhrase, verb, sentence),
    ...judgeSense(slot, verb, sentence),
  ];
}

function judgeObject(verbPhrase: TreeNode, verb: Verb, { tree }: TreeSentence): Finding[] {
  const { lemma } = verb;
  const object = childOf(verbPhrase, 'NP');
  if (object && !isEmpty(object)) return judgeGivenObject(object, verb, tree.children[0]);
  if (!needsObject(verbPhrase)) return [];
  const message = `“${lemma}” needs an object. Who or what?`;
  if (object) return [gap(childOf(object, 'N') ?? object, message)];
  return [gap(verbPhrase, message, { type: 'add', nodeId: verbPhrase.id, part: 'object' })];
}

function judgeGivenObject(object: TreeNode, { lemma, transitive, onlyObjects }: Verb, subject: TreeNode): Finding[] {
  if (!transitive) return [clash(object, `“${lemma}” does not take an object.`)];
  const head = nounOf(object) ?? pronounOf(object);
  if (!head || ['it', 'they'].includes(head.lemma)) return [];
  if (VERBS_OF_SAYING.has(lemma)) {
    const isHearer = head.category === 'pronoun' || head.kind === 'proper' || isUsedAsName(object);
    const explainsSelf = lemma === 'explain' && isSelf(subject, object);
    if (isHearer && !explainsSelf) return [clash(object, `“${lemma}” needs “to” before a person.`)];
  }
  if (!onlyObjects || onlyObjects.includes(head.lemma)) return [];
  return [clash(object, `“${lemma}” takes an object such as “${onlyObjects[0]}”, or none.`)];
}

/** Two slips that the tree invites, since it has no slot for a word between a verb and its noun. */
function judgePhraseAfterVerb(verbPhrase: TreeNode, { lemma }: Verb): Finding[] {
  const phrase = phraseAfterVerb(verbPhrase);
  const preposition = prepositionOf(phrase)?.lemma;
  if (!phrase || !preposition) return [];
  const pronoun = pronounOf(objectAfterParticle(verbPhrase));
  if (pronoun) return [clash(phrase, `We say “${lemma} ${pronoun.forms.object} ${preposition}”.`)];

  const [, place] = phrase.children;
  if (preposition !== 'to' || nounOf(place)?.lemma !== 'home' || numberOf(place) === 'pl') return [];
  const isBare = place.children.every((child) => child.type === 'N' || isEmpty(child));
  return isBare ? [clash(phrase, `We say “${lemma} home”, with no “to”.`)] : [];
}

/** "I drink a cup of milk" is good English wherever its phrase hangs, so a phrase on the wrong branch gets only a tip. */
function judgePrepositions(verbPhrase: TreeNode, verb: Verb): Finding[] {
  const parts = verbPhrase.children.filter((child) => !isEmpty(child));
  // "I told to Ben" is a mistake, but "I told it to Ben" is not.
  const mistakes = parts[1]?.type === 'NP' && !verb.needsObject ? undefined : verb.neverWith;
  return parts.flatMap((node, place) => {
    const preposition = prepositionOf(node);
    if (!preposition) return [];
    const { lemma, onlyAfterVerbs } = preposition;
    if ((onlyAfterVerbs?.includes(verb.lemma) ?? true) && !mistakes?.includes(lemma)) return [];
    const before = nodesOf(parts[place - 1])
      .filter(({ type }) => type === 'NP')
      .at(-1);
    const noun = nounOf(before);
    return before && noun && noun.kind !== 'proper' && !isUsedAsName(before)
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

/** A verb's uses are far narrower than good English, so they can excuse a subject but never make it silly. */
function judgeSense(slot: TreeNode, verb: Verb, { tree }: TreeSentence): Finding[] {
  const [subject] = tree.children;
  const noun = nounOf(subject);
  if (!noun || !VERBS_OF_THE_LIVING.has(verb.lemma)) return [];
  const isAlive = [subject, ...phrasesWith(subject, 'of')].some(
    (node) => pronounOf(node) || isA(nounOf(node), 'LIVING'),
  );
  if (isAlive || verb.uses.some((use) => selects(use.subjects, noun))) return [];
  return [tip(slot, 'That is silly! You can still save it.')];
}
