import { readFileSync } from 'node:fs';

import { PARTS_OF_SPEECH, TWIG_SAYS } from '@/constants/strings';
import { applyEdit } from '@/grammar/edits';
import { ALL_WORDS, spellingsOf, wordsAt } from '@/grammar/lexicon';
import { readNotation } from '@/grammar/notation';
import { pick } from '@/grammar/random';
import { judge } from '@/grammar/rules/judge';
import { seededRandom } from '@/grammar/seeded-random';
import { taggedWords } from '@/grammar/tagging';
import { TAGS } from '@/grammar/tags';
import { blankSentence, nodesOf } from '@/grammar/tree';
import { createLine } from '@/learning/create-coach';
import { edited, openEditor } from '@/learning/editor';
import { explainWord, hintFor } from '@/learning/explanations';
import { ideaAfter } from '@/learning/ideas';
import { lessonSteps } from '@/learning/lessons';
import { standingOf } from '@/learning/levelling';
import { SKILLS } from '@/learning/memory';
import { DRILLS } from '@/learning/practice/items';
import { nextPracticeItem } from '@/learning/practice/session';

// The package is an ES module, which Jest does not load, and it holds nothing but the quoted words.
const SPACHE = [...readFileSync(require.resolve('spache'), 'utf8').matchAll(/^ {2}['"](.+)['"],?$/gm)].map(
  ([, word]) => word,
);
const GRAMMAR_TERMS = 'noun verb article pronoun adjective preposition sentence vowel s'.split(' ');
/** The mascot, and what is printed on the screen's own buttons and bars. */
const LABELS = 'twig tap check challenge level x'.split(' ');
const LEVEL_1_WORDS = ALL_WORDS.filter(({ minLevel }) => minLevel === 1).flatMap(spellingsOf);
const KNOWN = new Set([...SPACHE, ...GRAMMAR_TERMS, ...LABELS, ...LEVEL_1_WORDS].map((word) => word.toLowerCase()));

const wordsIn = (line) => line.toLowerCase().match(/[a-z']+|\d+/g);
const isKnown = (word) =>
  /^\d/.test(word) ||
  [word, word.replace(/s$/, ''), word.replace(/(es|ed|ing)$/, ''), word.replace(/(ed|ing)$/, 'e')].some((stem) =>
    KNOWN.has(stem),
  );

function createLines() {
  const random = seededRandom(1);
  const lines = [];
  let editor = openEditor(blankSentence());
  for (let count = 0; count < 5000; count++) {
    const nodeId = pick(random, nodesOf(editor.sentence.tree)).id;
    const place = (id, category) => ({ type: 'place', nodeId: id, lexId: pick(random, wordsAt(category, 1)).id });
    const edit = pick(random, [
      place(editor.focus.nodeId, editor.focus.category),
      place(nodeId, pick(random, SKILLS)),
      place(nodeId, 'noun'),
      { type: 'number', nodeId, number: pick(random, ['sg', 'pl']) },
      { type: pick(random, ['remove', 'swapBack']), nodeId },
    ]);
    editor = edited(editor, edit, 1);
    const { text } = createLine(editor, judge(editor.sentence));
    lines.push({ text, parts: text === editor.remarks.join(' ') ? editor.remarks : [text] });
  }
  return lines;
}

function ruleMessages() {
  const sentences = ['the', 'a', ''].flatMap((article) =>
    ['', '+pl'].map((number) => readNotation(`present (S (NP Det:${article} N:dog${number}) (VP V:burn))`)),
  );
  return sentences.flatMap((sentence) =>
    wordsAt('noun', 1).flatMap(({ id }) => {
      const { problems, tips } = judge(
        applyEdit(sentence, { type: 'place', nodeId: sentence.tree.children[0].id, lexId: id }, 1),
      );
      return [...problems, ...tips].map(({ message }) => message);
    }),
  );
}

const CREATE_LINES = createLines();
const DOG_RUNS = readNotation('present (S (NP Det:the N:dog) (VP V:run))');
const many = (count, make) => {
  const random = seededRandom(2);
  return Array.from({ length: count }, () => make(random));
};

/** Each line as a screen shows it, with whatever the screen puts before it. */
const LINES = {
  'fixed lines': () => Object.values(TWIG_SAYS),
  prompts: () => [
    ...SKILLS.map((skill) => PARTS_OF_SPEECH[skill].prompt),
    ...[...SKILLS, ...TAGS].map((category) => PARTS_OF_SPEECH[category].question),
  ],
  'rule messages': ruleMessages,
  'remarks in Create': () => CREATE_LINES.flatMap(({ parts }) => parts),
  'hints and reasons in Challenge': () => [
    ...TAGS.map((tag) => hintFor('dog', tag)),
    ...[DOG_RUNS, readNotation('present (S (NP Pron:it) (VP V:run))')]
      .map(taggedWords)
      .flatMap((words) => words.map((_, index) => explainWord(words, index))),
  ],
  'lesson lines': () =>
    SKILLS.flatMap(lessonSteps).map(({ task, say }) => (task === 'find' ? `${TWIG_SAYS.tryAgain} ${say}` : say)),
  ideas: () =>
    [DOG_RUNS, readNotation('present (S (NP Pron:we) (VP V:run))')].flatMap((sentence) =>
      many(200, (random) => ideaAfter(sentence, 1, random)),
    ),
  'practice reasons': () =>
    DRILLS.flatMap((drill) => many(200, (random) => `Yes! ${nextPracticeItem(drill, {}, random).why}`)),
  'next steps': () =>
    ['free', 'assigned'].flatMap((paceMode) =>
      [[], [true, false]].map((window) => standingOf({ level: 1, paceMode }, window).nextStep),
    ),
};

test('the early-reader list is read in full, and tells easy words from hard ones', () => {
  expect(SPACHE.length).toBeGreaterThan(1000);
  expect(['jumped', 'making', 'tense', 'singular'].map(isKnown)).toEqual([true, true, false, false]);
});

test.each(Object.keys(LINES))('Level 1 %s have at most 12 words, nearly all for early readers', (name) => {
  const lines = [...new Set(LINES[name]())];
  const words = lines.flatMap(wordsIn);
  expect(lines.filter((line) => wordsIn(line).length > 12)).toEqual([]);
  expect(lines.filter((line) => wordsIn(line).filter((word) => !isKnown(word)).length > 1)).toEqual([]);
  expect(words.filter(isKnown).length / words.length).toBeGreaterThan(0.95);
});

test('what Twig says at once in Create fits two lines of a phone', () => {
  expect(CREATE_LINES.some(({ parts }) => parts.length === 2)).toBe(true);
  expect(CREATE_LINES.filter(({ text }) => text.length > 70)).toEqual([]);
});
