import { applyEdit } from '@/grammar/edits';
import { LEVEL_TABLE, LEVELS } from '@/grammar/levels';
import { ALL_WORDS } from '@/grammar/lexicon';
import { readNotation } from '@/grammar/notation';
import { categoriesAt, optionalPartsAt, tensesAt } from '@/grammar/offers';
import { judge } from '@/grammar/rules/judge';
import { levelOf } from '@/grammar/structures';
import { blankSentence, categoryOf, isSlot, nodesOf } from '@/grammar/tree';

const partsOf = (notation, level) => readNotation(notation).tree.children.map((node) => optionalPartsAt(node, level));

test.each([
  [1, [], [], ['present']],
  [2, ['adjective'], ['object'], ['past', 'present', 'future']],
  [3, ['adjective', 'nounPhrasePP'], ['object', 'verbPhrasePP'], ['past', 'present', 'future']],
  [4, ['adjective', 'nounPhrasePP'], ['object', 'verbPhrasePP', 'adverb'], ['past', 'present', 'future']],
])('Level %i offers its own slots and tenses, and takes no others', (level, onNoun, onVerb, tenses) => {
  const notation = 'present (S (NP Det:the N:dog) (VP V:eat))';
  const sentence = readNotation(notation);
  const takes = (edit) => applyEdit(sentence, edit, level) !== sentence;
  const parts = ['adjective', 'nounPhrasePP', 'object', 'verbPhrasePP', 'adverb'];

  expect(partsOf(notation, level)).toEqual([onNoun, onVerb]);
  expect(
    sentence.tree.children.map(({ id }) => parts.filter((part) => takes({ type: 'add', nodeId: id, part }))),
  ).toEqual([onNoun, onVerb]);
  expect(tensesAt(level)).toEqual(tenses);
  expect(['past', 'present', 'future'].filter((tense) => takes({ type: 'tense', tense, progressive: false }))).toEqual(
    tenses,
  );
  expect(takes({ type: 'tense', tense: 'present', progressive: true })).toBe(level === 4);
});

test('each word can be placed exactly from its level', () => {
  const sentence = readNotation('present (S (NP Det: Adj: N:) (VP V: (PP P: (NP Det: N:)) Adv:))');
  const slots = nodesOf(sentence.tree).filter(isSlot);
  const wrong = ALL_WORDS.filter((word) => {
    const slot = slots.find((each) => categoryOf(each) === word.category) ?? slots[0];
    const isPlaced = (level) =>
      nodesOf(applyEdit(sentence, { type: 'place', nodeId: slot.id, lexId: word.id }, level).tree).some(
        ({ lexId }) => lexId === word.id,
      );
    return LEVELS.find(isPlaced) !== word.minLevel || !isPlaced(4);
  });
  expect(wrong.map(({ id }) => id)).toEqual([]);
});

test('a noun phrase takes an article, a noun or a pronoun, and a verb phrase a verb', () => {
  const { tree } = blankSentence();
  expect(tree.children.map(({ id }) => categoriesAt(tree, id))).toEqual([['article', 'noun', 'pronoun'], ['verb']]);
});

test('nothing is offered that could only clash, or that passes a limit', () => {
  expect(partsOf('present (S (NP Pron:he) (VP V:sleep))', 4)).toEqual([[], ['verbPhrasePP', 'adverb']]);
  expect(partsOf('present (S (NP N:Pip) (VP V:eat (NP N:) (PP P: (NP N:)) (PP P: (NP N:)) Adv:))', 4)).toEqual([
    [],
    [],
  ]);
  expect(partsOf('present (S (NP Adj: Adj: N:dog) (VP V:))', 2)).toEqual([[], ['object']]);
});

test.each(LEVELS)('the example of Level %i is a saveable sentence of that level', (level) => {
  const example = readNotation(LEVEL_TABLE[level].example);
  expect(judge(example)).toEqual({ problems: [], tips: [] });
  expect(levelOf(example)).toBe(level);
});
