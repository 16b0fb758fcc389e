import * as fc from 'fast-check';

import { applyEdit } from '@/grammar/edits';
import { LEVELS } from '@/grammar/levels';
import { findWord, wordsAt } from '@/grammar/lexicon';
import { readNotation } from '@/grammar/notation';
import { categoriesAt, OPTIONAL_PARTS, optionalPartsAt, phraseAt } from '@/grammar/offers';
import { pick } from '@/grammar/random';
import { judge, TOO_LONG } from '@/grammar/rules/judge';
import { isWellFormed } from '@/grammar/rules/shape';
import { seededRandom } from '@/grammar/seeded-random';
import { levelOf } from '@/grammar/structures';
import { blankSentence, lineageOf, nodesOf, pruned } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { createLine } from '@/learning/create-coach';
import { focusOn } from '@/learning/create-focus';
import { nounTools } from '@/learning/create-tools';
import { edited, openEditor, redone, restarted, undone } from '@/learning/editor';

const textOf = ({ sentence }) => wordSentence(sentence).text;
const wordsOf = ({ tree }) => nodesOf(tree).filter(({ lexId }) => lexId !== null);
const isSaveable = ({ sentence }) => judge(sentence).problems.length === 0;
const open = (notation) => openEditor(readNotation(notation));
const nodeOf = ({ sentence }, type) => nodesOf(sentence.tree).find((node) => node.type === type);
const lineOf = (editor) => createLine(editor, judge(editor.sentence));
const tap = (editor, lexId, level = 4) => edited(editor, { type: 'place', nodeId: editor.focus.nodeId, lexId }, level);
const tapAll = (ids, editor = openEditor(blankSentence())) => ids.reduce((each, id) => tap(each, id), editor);

/** Each move turns a source of chance into an edit. Some build as a child would, and some ignore what is offered. */
const MOVES = {
  tapWord({ focus }, level, random) {
    const word = pick(random, wordsAt(focus.category, level));
    return word && { type: 'place', nodeId: focus.nodeId, lexId: word.id };
  },
  grow({ sentence }, level, random) {
    const offers = nodesOf(sentence.tree).flatMap((node) =>
      optionalPartsAt(node, level).map((part) => ({ type: 'add', nodeId: node.id, part })),
    );
    return pick(random, offers);
  },
  mend: ({ sentence }) => judge(sentence).problems.find(({ mend }) => mend)?.mend,
  anything({ sentence }, _, random) {
    const nodeId = pick(random, nodesOf(sentence.tree)).id;
    const category = pick(random, [...categoriesAt(sentence.tree, nodeId), 'adverb', 'verb']);
    return pick(random, [
      { type: 'place', nodeId, lexId: pick(random, wordsAt(category, 4)).id },
      { type: 'place', nodeId, lexId: pick(random, wordsAt(category, 4)).id },
      { type: 'add', nodeId, part: pick(random, Object.keys(OPTIONAL_PARTS)) },
      { type: 'remove', nodeId },
      { type: 'remove', nodeId: 'no-such-node' },
      { type: 'number', nodeId, number: pick(random, ['sg', 'pl']) },
      { type: 'swapAdjectives', nodeId },
      { type: 'swapBack', nodeId },
      { type: 'tense', tense: pick(random, ['past', 'present', 'future']), progressive: random() < 0.5 },
    ]);
  },
};

const TURNS = [
  ['anything'],
  ['anything', 'anything'],
  ['tapWord'],
  ['mend'],
  ['grow', 'tapWord', 'tapWord', 'tapWord', 'mend'],
];
const turn = fc.record({ moves: fc.constantFrom(...TURNS, TURNS[4], TURNS[4]), seed: fc.nat() });
const turns = fc.array(turn, { maxLength: 45, size: 'max' });

/** Calls `visit` after every edit of many sessions at a level. */
function forEveryEdit(level, visit, numRuns = 25) {
  const property = fc.property(turns, (session) => {
    let editor = openEditor(blankSentence());
    for (const { moves, seed } of session) {
      const random = seededRandom(seed);
      for (const move of moves) {
        const edit = MOVES[move](editor, level, random);
        if (!edit) continue;
        const before = editor;
        editor = edited(before, edit, level);
        visit(editor, before, edit);
      }
    }
  });
  fc.assert(property, { seed: level, numRuns });
}

describe.each(LEVELS)('any edits at Level %i', (level) => {
  test('leave a well-formed tree of that level, with unique ids and a focus that takes words', () => {
    forEveryEdit(level, ({ sentence, focus }) => {
      const ids = nodesOf(sentence.tree).map(({ id }) => id);
      expect(isWellFormed(sentence.tree)).toBe(true);
      expect(levelOf(sentence)).toBeLessThanOrEqual(level);
      expect(wordSentence(sentence).tokens.length).toBeLessThanOrEqual(30);
      expect(new Set(ids.filter(Boolean)).size).toBe(ids.length);
      expect(categoriesAt(sentence.tree, focus.nodeId)).toContain(focus.category);
    });
  });

  test('are undone and redone exactly', () => {
    forEveryEdit(level, (editor, before) => {
      if (editor.sentence === before.sentence) return expect(editor.past).toBe(before.past);
      const back = undone(editor);
      const again = redone(back);
      expect(JSON.stringify([back.sentence, again.sentence])).toBe(JSON.stringify([before.sentence, editor.sentence]));
      expect([back.past.length, again.past.length, again.future.length]).toEqual([
        before.past.length,
        editor.past.length,
        0,
      ]);
      for (const { sentence, focus } of [back, again]) expect(lineageOf(sentence.tree, focus.nodeId)).not.toEqual([]);
    });
  });

  test('that can be saved are worded in full, and the same once stored and opened again', () => {
    const lengths = [];
    forEveryEdit(
      level,
      (editor) => {
        if (!isSaveable(editor)) return;
        const { text, tokens } = wordSentence(editor.sentence);
        const stored = { ...editor.sentence, tree: pruned(editor.sentence.tree) };
        expect(text).toMatch(/^[A-Z][a-z]*( [A-Za-z]+)+\.$/);
        expect([...new Set(tokens.map(({ nodeId }) => nodeId))]).toEqual(wordsOf(editor.sentence).map(({ id }) => id));
        expect(judge(stored).problems).toEqual([]);
        expect(textOf(openEditor(stored))).toBe(text);
        lengths.push(tokens.length);
      },
      80,
    );
    expect(lengths.length).toBeGreaterThan(300);
    expect(Math.max(...lengths)).toBeGreaterThanOrEqual([3, 8, 25, 25][level - 1]);
  });

  test('leave only clashes that their own mend ends', () => {
    let count = 0;
    forEveryEdit(level, ({ sentence }) => {
      for (const { kind, nodeId, message, mend } of judge(sentence).problems) {
        if (kind !== 'clash') continue;
        count++;
        const left = judge(applyEdit(sentence, mend, 4)).problems;
        expect(left.filter((each) => each.kind === kind && each.nodeId === nodeId && each.message === message)).toEqual(
          [],
        );
      }
    });
    expect(count).toBeGreaterThan(20);
  });

  test('delete no word, but for a removal, a pronoun swap or the word replaced', () => {
    forEveryEdit(level, ({ sentence }, before, edit) => {
      const isSwap = edit.type === 'swapBack' || findWord(edit.lexId)?.category === 'pronoun';
      if (edit.type === 'remove' || isSwap) return;
      const kept = new Set(wordsOf(sentence).map(({ id }) => id));
      const replacesPronoun = (slot) =>
        slot.type === 'Pron' && phraseAt(before.sentence.tree, edit.nodeId).children.includes(slot);
      expect(wordsOf(before.sentence).filter((slot) => !kept.has(slot.id) && !replacesPronoun(slot))).toEqual([]);
    });
  });

  test('by a child who only taps drawer words reach a saveable sentence', () => {
    const random = seededRandom(level);
    const taps = Array.from({ length: 300 }, () => {
      let editor = openEditor(blankSentence());
      let count = 0;
      for (; !isSaveable(editor) && count < 100; count++)
        editor = edited(editor, MOVES.tapWord(editor, level, random), level);
      return count;
    }).sort((a, b) => a - b);
    expect(taps[150]).toBe(3);
    expect(taps.at(-1)).toBeLessThan(100);
  });
});

describe('conflicting edits', () => {
  test('making "a dog" plural keeps the article and offers "the"', () => {
    const start = open('present (S (NP Det:a N:dog) (VP V:run))');
    const editor = edited(start, nounTools(start.sentence, start.focus).number.edit, 1);
    expect(wordsOf(editor.sentence)).toHaveLength(3);
    expect(isSaveable(editor)).toBe(false);
    expect(textOf(edited(editor, lineOf(editor).mend, 1))).toBe('The dogs run.');
  });

  test('picking "sleep" keeps a built object, and drops an empty one', () => {
    const sleep = (editor) => edited(editor, { type: 'place', nodeId: nodeOf(editor, 'V').id, lexId: 'verb-sleep' }, 2);
    const built = sleep(open('present (S (NP Pron:I) (VP V:like (NP Det:a N:bone)))'));
    expect([textOf(built), isSaveable(built)]).toEqual(['I sleep a bone.', false]);
    expect(nodeOf(sleep(open('present (S (NP Pron:I) (VP V:like))')), 'VP').children).toHaveLength(1);
  });
});

describe('the selection', () => {
  test('stays on a word that Twig asks the child to replace', () => {
    const editor = tapAll(['article-the', 'noun-boy', 'verb-smell']);
    expect(lineOf(editor).text).toMatch(/Pick a new word/);
    expect(textOf(tap(editor, 'verb-run'))).toBe('The boy runs.');
  });

  test('goes back for an article that the noun needs', () => {
    expect(textOf(tapAll(['noun-owl', 'article-a', 'verb-fly']))).toBe('An owl flies.');
  });

  test('leads through the object and the phrase that "put" needs', () => {
    const ids = ['pronoun-I', 'verb-put', 'article-the', 'noun-hat', 'preposition-on', 'article-the', 'noun-bed'];
    expect(textOf(tapAll(ids))).toBe('I put the hat on the bed.');
  });

  test('does not return to an article that the child passed over', () => {
    const editor = tap(open('present (S (NP Det:the N:dog) (VP V:like (NP N:milk)))'), 'noun-cat');
    expect(lineOf(editor).text).toBe('You made a sentence! Tap Save.');
  });

  test('passes from the root to the subject', () => {
    const { tree } = blankSentence();
    expect(focusOn(tree)).toEqual({ nodeId: tree.children[0].id, category: 'noun' });
  });
});

test('a pronoun swaps in for a whole noun phrase, and back', () => {
  const swap = (editor) => edited(editor, nounTools(editor.sentence, editor.focus).swap, 3);
  const swapped = swap(open('present (S (NP Det:the Adj:big N:dog+pl (PP P:near (NP Pron:I))) (VP V:run))'));
  expect(textOf(swapped)).toBe('They run.');
  expect(textOf(swap(swapped))).toBe('The big dogs near me run.');
});

test('empty phrases cannot be nested without end', () => {
  let editor = openEditor(blankSentence());
  for (let count = 0; count < 40; count++) {
    const deepest = nodesOf(editor.sentence.tree).findLast(({ type }) => type === 'NP');
    editor = edited(editor, { type: 'add', nodeId: deepest.id, part: 'nounPhrasePP' }, 3);
  }
  expect(nodesOf(editor.sentence.tree).filter(({ type }) => type === 'PP')).toHaveLength(14);
  expect(lineOf(editor).text).toBe(TOO_LONG);
});

test('starting over can be undone, and a new edit ends redo', () => {
  const built = tapAll(['article-the', 'noun-dog', 'verb-run']);
  const back = undone(restarted(built, blankSentence()));
  expect(textOf(back)).toBe('The dog runs.');
  expect([back.future.length, tap(back, 'article-a').future.length]).toEqual([1, 0]);
});

test('a sentence from a higher level still takes edits', () => {
  const editor = tap(open('past+ing (S (NP Det:the Adj:big N:dog) (VP V:run Adv:fast))'), 'noun-cat', 1);
  expect(textOf(editor)).toBe('The big cat was running fast.');
});
