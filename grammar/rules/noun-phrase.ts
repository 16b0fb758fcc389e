import { PARTS_OF_SPEECH } from '@/constants/strings';
import type { Adjective, AdjectiveOrder, Noun } from '@/grammar/entries';
import { findWord, wordId } from '@/grammar/lexicon';
import {
  adjectiveNeedingThe,
  adjectivesOf,
  hasBothNumbers,
  headOf,
  needsArticle,
  nounOf,
  numberOf,
  phrasesWith,
  prepositionOf,
  pronounOf,
  verbOf,
} from '@/grammar/phrases';
import { isPerson } from '@/grammar/rules/deed';
import { clash, gap, tip, type Finding } from '@/grammar/rules/findings';
import { isA, selects } from '@/grammar/selection';
import { childOf, filledChildren, isEmpty, type TreeNode } from '@/grammar/tree';

export const ADJECTIVE_ORDER: AdjectiveOrder[] = [
  'opinion',
  'size',
  'condition',
  'age',
  'shape',
  'color',
  'material',
  'type',
];

/** These pick a thing out rather than describe it, so the order of adjectives does not place them. */
const POINTING = new Set(
  'other same next only first second third last final previous best favorite usual main whole entire'.split(' '),
);

/** What is "my" or "her" and never "of me", unlike a picture of me or the rest of us. */
const BELONGINGS = 'PERSON BABY ANIMAL CLOTHES ACCESSORY TOY VEHICLE BUILDING ROOM FURNITURE -boss -leader'.split(' ');

/** An instrument goes bare as a skill: I play guitar. */
const VERBS_OF_MAKING_MUSIC = ['play', 'practice', 'learn', 'teach', 'study'];

const PREPOSITIONS_OF_TIME = ['during', 'until'];

/** One of these is more than one thing: among a flock of sheep. */
const COLLECTIONS = 'pair couple flock herd bunch pile row lot number group rest'.split(' ');

export function judgeNounPhrase(nounPhrase: TreeNode, parent: TreeNode): Finding[] {
  const head = headOf(nounPhrase)!;
  if (head.lexId === null) return [gap(head, PARTS_OF_SPEECH.noun.prompt)];
  const noun = nounOf(nounPhrase);
  if (!noun) return [];
  if (noun.kind === 'proper') return judgeName(nounPhrase, noun);
  return [...judgeArticle(nounPhrase, parent, noun), ...judgeAdjectives(nounPhrase), ...judgeOwner(nounPhrase, noun)];
}

/** There is no "my", so a child may try "the dog of me". */
function judgeOwner(nounPhrase: TreeNode, noun: Noun): Finding[] {
  const phrase = childOf(nounPhrase, 'PP');
  const owner = prepositionOf(phrase)?.lemma === 'of' && pronounOf(childOf(phrase, 'NP'));
  if (!phrase || !owner || ['it', 'they'].includes(owner.lemma) || !selects(BELONGINGS, noun)) return [];
  return [clash(phrase, `We do not say “${noun.lemma} of ${owner.forms.object}”.`)];
}

function judgeName(nounPhrase: TreeNode, { lemma }: Noun): Finding[] {
  const extras = { Det: 'article', Adj: 'adjective', PP: 'phrase' } as const;
  return (['Det', 'Adj', 'PP'] as const).flatMap((type) =>
    filledChildren(nounPhrase, type).map((node) => clash(node, `${lemma} is a name, so it needs no ${extras[type]}.`)),
  );
}

function judgeArticle(nounPhrase: TreeNode, parent: TreeNode, noun: Noun): Finding[] {
  const slot = childOf(nounPhrase, 'Det');
  const article = findWord(slot?.lexId);
  const useThe = { type: 'place', nodeId: nounPhrase.id, lexId: wordId('article', 'the') } as const;
  const definite = adjectiveNeedingThe(nounPhrase);
  const isPlain = nounPhrase.children.every((child) => child.type === 'Det' || child.type === 'N' || isEmpty(child));

  if (definite && article?.lemma !== 'the')
    return [clash(slot ?? nounPhrase, `“${definite.lemma}” needs “the”.`, useThe)];
  if (!slot || !article) {
    if (needsArticle(nounPhrase, parent)) {
      const indefinite = (adjectivesOf(nounPhrase)[0] ?? noun).vowelSound ? 'an' : 'a';
      return [gap(slot ?? nounPhrase, `One ${noun.lemma} needs “${indefinite}” or “the”.`)];
    }
    const isOne = noun.kind === 'count' && numberOf(nounPhrase) === 'sg' && likelyMeansOne(noun, parent);
    return isOne ? [tip(slot ?? nounPhrase, `For just one, say “the ${noun.lemma}”.`, useThe)] : [];
  }
  if (article.lemma === 'the') {
    const goesBare = isPlain && isA(noun, 'BARE') && !isA(noun, 'TOPIC') && !noun.countOrMass;
    const dropThe = { type: 'remove', nodeId: slot.id } as const;
    return goesBare ? [tip(slot, `Most people say “${noun.lemma}” with no “the”.`, dropThe)] : [];
  }
  if (numberOf(nounPhrase) === 'pl') return [clash(slot, '“A” is for just one. Use “the”.', useThe)];
  if (noun.kind === 'mass' && !noun.countOrMass)
    return [clash(slot, `We do not count ${noun.lemma}. Use “the”.`, useThe)];
  return [];
}

/** "Chicken cooks" and "I have piano today" are good English, but "Chicken runs" and "I have piano" mean just one. */
function likelyMeansOne(noun: Noun, parent: TreeNode): boolean {
  if (parent.type === 'S') return selects(['ANIMAL', 'INSTRUMENT'], noun);
  return (
    parent.type === 'VP' && isA(noun, 'INSTRUMENT') && !VERBS_OF_MAKING_MUSIC.includes(verbOf(parent)?.lemma ?? '')
  );
}

/** The school order has everyday exceptions: a big friendly dog, cold little hands, an old rusty car. */
function isOutOfOrder(first: Adjective, second: Adjective): boolean {
  if (POINTING.has(first.lemma)) return false;
  if (POINTING.has(second.lemma)) return second.lemma === 'same' || second.lemma === 'other';
  if (first.order === 'size' && second.order === 'opinion') return first.lemma === 'little';
  if (second.lemma === 'little' && (first.order === 'condition' || first.order === 'shape')) return false;
  if (first.order === 'age' && second.order === 'condition') return false;
  return ADJECTIVE_ORDER.indexOf(first.order) > ADJECTIVE_ORDER.indexOf(second.order);
}

function judgeAdjectives(nounPhrase: TreeNode): Finding[] {
  const slots = filledChildren(nounPhrase, 'Adj');
  const [first, second] = adjectivesOf(nounPhrase);
  if (!first || !second) return [];
  if (first === second) return [clash(slots[1], `You have “${first.lemma}” two times. One is enough.`)];
  if (!isOutOfOrder(first, second)) return [];
  const swap = { type: 'swapAdjectives', nodeId: nounPhrase.id } as const;
  return [tip(slots[1], `Most people say “${second.lemma} ${first.lemma}”.`, swap)];
}

export function judgePrepositionalPhrase(prepositionalPhrase: TreeNode): Finding[] {
  const [slot, nounPhrase] = prepositionalPhrase.children;
  const preposition = prepositionOf(prepositionalPhrase);
  if (!preposition) return [gap(slot, PARTS_OF_SPEECH.preposition.prompt)];
  const noun = nounOf(nounPhrase);
  if (PREPOSITIONS_OF_TIME.includes(preposition.lemma)) {
    const isSomeone = noun ? selects(['LIVING', '-GROUP'], noun) : isPerson(nounPhrase);
    return isSomeone ? [clash(slot, `“${preposition.lemma}” needs a time, such as “lunch”.`)] : [];
  }
  if (!preposition.needsPlural || numberOf(nounPhrase) !== 'sg') return [];

  const holdsMany = phrasesWith(nounPhrase, 'of').some((node) => numberOf(node) === 'pl');
  if (noun && (holdsMany ? COLLECTIONS : ['pair', 'couple']).includes(noun.lemma)) return [];
  const isCrowd = preposition.lemma === 'among' && (isA(noun, 'GROUP') || noun?.kind === 'mass');
  if (isCrowd || pronounOf(nounPhrase)?.person === 2) return [];
  const makeMany =
    noun && hasBothNumbers(noun) ? ({ type: 'number', nodeId: nounPhrase.id, number: 'pl' } as const) : undefined;
  return [clash(slot, `“${preposition.lemma}” needs more than one thing.`, makeMany)];
}
