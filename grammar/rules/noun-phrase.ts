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
  prepositionOf,
  pronounOf,
} from '@/grammar/phrases';
import { clash, gap, tip, type Finding } from '@/grammar/rules/findings';
import { isA } from '@/grammar/selection';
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

export function judgeNounPhrase(nounPhrase: TreeNode, parent: TreeNode): Finding[] {
  const head = headOf(nounPhrase)!;
  if (head.lexId === null) return [gap(head, PARTS_OF_SPEECH.noun.prompt)];
  const noun = nounOf(nounPhrase);
  if (!noun) return [];
  if (noun.kind === 'proper') return judgeName(nounPhrase, noun);
  return [...judgeArticle(nounPhrase, parent, noun), ...judgeAdjectives(nounPhrase)];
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
    // "Chicken cooks" is good English, but a child who builds "Chicken runs" means the bird.
    const isBareAnimal = parent.type === 'S' && isA(noun, 'ANIMAL') && noun.kind === 'count';
    return isBareAnimal && numberOf(nounPhrase) === 'sg'
      ? [tip(slot ?? nounPhrase, `For one animal, say “the ${noun.lemma}”.`, useThe)]
      : [];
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
  if (!preposition.needsPlural || numberOf(nounPhrase) !== 'sg') return [];

  const noun = nounOf(nounPhrase);
  const isCrowd = preposition.lemma === 'among' && (isA(noun, 'GROUP') || noun?.kind === 'mass');
  if (isCrowd || pronounOf(nounPhrase)?.person === 2) return [];
  const makeMany =
    noun && hasBothNumbers(noun) ? ({ type: 'number', nodeId: nounPhrase.id, number: 'pl' } as const) : undefined;
  return [clash(slot, `“${preposition.lemma}” needs more than one thing.`, makeMany)];
}
