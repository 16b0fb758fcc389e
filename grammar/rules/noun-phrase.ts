import { PARTS_OF_SPEECH } from '@/constants/strings';
import type { AdjectiveOrder, Noun } from '@/grammar/entries';
import { findWord, findWordIn, wordId } from '@/grammar/lexicon';
import { hasBothNumbers, headOf, needsArticle, nounOf, numberOf, prepositionOf, pronounOf } from '@/grammar/phrases';
import { clash, gap, tip, type Finding } from '@/grammar/rules/findings';
import { isA } from '@/grammar/selection';
import { childOf, filledChildren, type TreeNode } from '@/grammar/tree';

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
  const definite = filledChildren(nounPhrase, 'Adj')
    .map(({ lexId }) => findWordIn('adjective', lexId))
    .find((adjective) => adjective?.needsThe);

  if (definite && article?.lemma !== 'the')
    return [clash(slot ?? nounPhrase, `“${definite.lemma}” needs “the”.`, useThe)];
  if (!slot || !article) {
    return needsArticle(nounPhrase, parent) ? [gap(slot ?? nounPhrase, `One ${noun.lemma} needs “a” or “the”.`)] : [];
  }
  if (article.lemma !== 'a') return [];
  if (numberOf(nounPhrase) === 'pl') return [clash(slot, '“A” means just one. Many need “the”.', useThe)];
  if (noun.kind === 'mass' && !noun.countOrMass)
    return [clash(slot, `We do not count ${noun.lemma}. Use “the”.`, useThe)];
  return [];
}

function judgeAdjectives(nounPhrase: TreeNode): Finding[] {
  const slots = filledChildren(nounPhrase, 'Adj');
  const [first, second] = slots.map(({ lexId }) => findWordIn('adjective', lexId));
  if (!first || !second) return [];
  if (first === second) return [clash(slots[1], `You have “${first.lemma}” two times. One is enough.`)];
  if (ADJECTIVE_ORDER.indexOf(first.order) <= ADJECTIVE_ORDER.indexOf(second.order)) return [];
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
