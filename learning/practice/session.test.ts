import { applyEdit } from '@/grammar/edits';
import { ALL_WORDS, findWord, spellingsOf, wordFor } from '@/grammar/lexicon';
import { nounOf, numberOf, pronounOf, pronounsFor, verbOf } from '@/grammar/phrases';
import { judge } from '@/grammar/rules/judge';
import { seededRandom } from '@/grammar/seeded-random';
import { isA } from '@/grammar/selection';
import { levelOf } from '@/grammar/structures';
import { isSlot, nodesOf } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { remember } from '@/learning/memory';
import { BLANK, DRILLS, isComplete, isRightReply } from '@/learning/practice/items';
import { nextPracticeItem, PRACTICE_LENGTH, practiceAfter, practiceObservations } from '@/learning/practice/session';
import { drawSource } from '@/learning/practice/sources';

function sample(plan, count, memory = {}) {
  const random = seededRandom(7);
  return Array.from({ length: count }, () => nextPracticeItem(plan, memory, random));
}

const wordsBySpelling = new Map();
for (const word of ALL_WORDS) {
  for (const spelling of new Set(spellingsOf(word).map((each) => each.toLowerCase()))) {
    wordsBySpelling.set(spelling, [...(wordsBySpelling.get(spelling) ?? []), word]);
  }
}

const slotsOf = ({ tree }) => nodesOf(tree).filter(isSlot);
const orders = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) => orders(items.filter((other) => other !== item)).map((rest) => [item, ...rest]));

/** Every saveable Level 1 sentence that these spellings can be, under any of their categories and numbers. */
function readingsOf(text) {
  const spellings = text.toLowerCase().replace('.', '').split(' ');
  const node = (type, children, lexId = null, number = undefined) => ({ id: type, type, lexId, children, number });
  const as = (type, category, spelling, number) =>
    (wordsBySpelling.get(spelling) ?? [])
      .filter((word) => word.category === category)
      .map(({ id }) => node(type, [], id, number));
  const nouns = (spelling) => ['sg', 'pl'].flatMap((number) => as('N', 'noun', spelling, number));
  const [first, second] = spellings;
  const subjects =
    {
      2: [...nouns(first), ...as('Pron', 'pronoun', first)].map((head) => [head]),
      3: as('Det', 'article', first).flatMap((article) => nouns(second).map((noun) => [article, noun])),
    }[spellings.length] ?? [];
  return subjects
    .flatMap((subject) =>
      as('V', 'verb', spellings.at(-1)).map((verb) => node('S', [node('NP', subject), node('VP', [verb])])),
    )
    .map((tree) => ({ tree, tense: 'present', progressive: false }))
    .filter((sentence) => wordSentence(sentence).text.toLowerCase() === `${spellings.join(' ')}.`)
    .filter((sentence) => judge(sentence).problems.length === 0);
}

const verdictsOnTexts = new Map();

function isSentence(text) {
  if (!verdictsOnTexts.has(text)) verdictsOnTexts.set(text, readingsOf(text).length > 0);
  return verdictsOnTexts.get(text);
}

const fillsTheBlank = (item, [label]) => isSentence(item.shown.replace(BLANK, label));

/** Whether the grammar accepts a reply, going by what the child sees and never by the item's own flags. */
const RULES = {
  sort: ({ shown }, [label]) => wordsBySpelling.get(shown.toLowerCase()).some(({ category }) => category === label),
  order({ source }, reply) {
    const { tokens } = wordSentence(source);
    return isSentence(reply.map((id) => tokens.find(({ nodeId }) => nodeId === id).text).join(' '));
  },
  agreement: fillsTheBlank,
  article: fillsTheBlank,
  pronoun: ({ source }, [label]) => pronounsFor(source.tree.children[0]).some(({ lemma }) => lemma === label),
  whole: ({ shown }, [label]) => isSentence(shown) === (label === 'Yes'),
};

describe.each(DRILLS)('5,000 items of "%s"', (drill) => {
  let items;
  beforeAll(() => {
    items = sample(drill, 5000);
  });

  test('each have a right and a wrong answer, marked as the rules mark them', () => {
    const faulty = items.filter((item) => {
      const replies = drill === 'order' ? orders(item.tiles) : item.choices.map(({ label }) => [label]);
      const verdicts = replies.map((reply) => RULES[drill](item, reply));
      const rightCount = verdicts.filter(Boolean).length;
      const isMarkedSo = replies.every(
        (reply, place) => isComplete(item, reply) && isRightReply(item, reply) === verdicts[place],
      );
      return (
        !isMarkedSo || rightCount === replies.length || (drill === 'pronoun' ? rightCount === 0 : rightCount !== 1)
      );
    });
    expect(faulty.slice(0, 3)).toEqual([]);
  });

  test('keep to Level 1, vary, and write only good English into the panel', () => {
    const results = items.flatMap(({ choices = [] }) => choices.filter(({ isRight, result }) => isRight && result));
    expect(results.filter(({ result }) => !isSentence(result))).toEqual([]);
    expect(items.filter(({ source }) => source && levelOf(source) > 1)).toEqual([]);
    expect(new Set(items.map((item) => item.shown ?? wordSentence(item.source).text)).size).toBeGreaterThan(150);
  });

  if (['agreement', 'article', 'whole'].includes(drill)) {
    test('cannot be passed by always tapping the same side', () => {
      const share = items.filter(({ choices }) => choices[0].isRight).length / items.length;
      expect(Math.abs(share - 0.5)).toBeLessThan(0.15);
    });
  }

  if (drill === 'order') {
    test('never start solved', () => {
      expect(
        items.filter(
          ({ source, tiles }) =>
            tiles.join() ===
            slotsOf(source)
              .map(({ id }) => id)
              .join(),
        ),
      ).toEqual([]);
    });

    test('remember only a word that they show', () => {
      expect(
        items.filter(({ source, wordId }) => wordId && !slotsOf(source).some(({ lexId }) => lexId === wordId)),
      ).toEqual([]);
    });
  }

  if (drill === 'agreement') {
    test('never show "they" with the picture of one', () => {
      const withThey = items.filter(({ source }) => pronounOf(source.tree.children[0])?.lemma === 'they');
      expect(withThey.length).toBeGreaterThan(50);
      expect(withThey.filter(({ picture }) => !picture.isMany)).toEqual([]);
    });
  }

  if (drill === 'pronoun') {
    const labels = (noun, number, isRight) => {
      const about = items.filter(
        ({ source }) => noun(nounOf(source.tree.children[0])) && numberOf(source.tree.children[0]) === number,
      );
      return [
        ...new Set(
          about.flatMap(({ choices }) => choices.filter((each) => each.isRight === isRight).map(({ label }) => label)),
        ),
      ].sort();
    };

    test('take he, she or they for a teacher', () => {
      expect(labels(({ lemma }) => lemma === 'teacher', 'sg', true)).toEqual(['he', 'she', 'they']);
    });

    test('never mark an arguable pronoun wrong', () => {
      expect(labels((noun) => isA(noun, 'HUMAN'), 'sg', false)).not.toContain('they');
      expect(labels((noun) => isA(noun, 'ANIMAL'), 'sg', false)).toEqual(['they']);
      expect(labels(() => true, 'pl', false)).toEqual(['he', 'it', 'she']);
    });

    test('word a right choice with the verb that it takes', () => {
      const { source, choices } = items.find((item) => item.choices.filter(({ isRight }) => isRight).length > 2);
      for (const { label, result } of choices) {
        const edit = { type: 'place', nodeId: source.tree.children[0].id, lexId: wordFor('pronoun', label).id };
        expect(result).toBe(wordSentence(applyEdit(source, edit, 1)).text);
      }
    });
  }
});

test('a student who is weak on a and an gets clearly more of it', () => {
  const TURNS = 3000;
  function shareOfArticleItems(chanceOfRightArticle) {
    const random = seededRandom(3);
    let memory = {};
    let count = 0;
    for (let turn = 0; turn < TURNS; turn++) {
      const item = nextPracticeItem('mixed', memory, random);
      const isRight = random() < (item.drill === 'article' ? chanceOfRightArticle : 0.9);
      memory = remember(memory, practiceObservations(item, isRight));
      if (item.drill === 'article') count++;
    }
    return count / TURNS;
  }
  expect(shareOfArticleItems(0.4)).toBeGreaterThan(1.6 * shareOfArticleItems(0.9));
});

test.each([
  ['sort', 'noun-penguin'],
  ['order', 'noun-penguin'],
  ['agreement', 'verb-whistle'],
  ['article', 'noun-penguin'],
  ['pronoun', 'noun-penguin'],
])('"%s" brings back the missed %s sooner', (drill, id) => {
  const count = (memory) => sample(drill, 150, memory).filter(({ wordId }) => wordId === id).length;
  expect(count({ [`word:${id}`]: '0' })).toBeGreaterThan(20 + count({}));
});

test('a source is drawn whichever word was missed', () => {
  const random = seededRandom(5);
  const ids = [
    ...ALL_WORDS.filter(({ minLevel }) => minLevel === 1).map(({ id }) => id),
    'verb-rely',
    'noun-snark',
    '',
  ];
  const levels = ids.map((id) => levelOf(drawSource(random, id, ({ tokens }) => tokens[0].lemma === 'a').sentence));
  expect(new Set(levels)).toEqual(new Set([1]));
});

test('a source uses the missed verb where it can', () => {
  const { sentence } = drawSource(seededRandom(1), 'verb-bark', () => true);
  expect(verbOf(sentence.tree.children[1])).toBe(findWord('verb-bark'));
});

test.each(['noun-penguin', 'noun-milk', 'noun-Pip', 'noun-sheep', 'article-a', 'adverb-fast', 'verb-rely', 'gone'])(
  'a practice has six different questions when the memory holds only %s',
  (id) => {
    const random = seededRandom(9);
    const memory = { [`word:${id}`]: '000', 'skill:article': '0000000000', 'drill:gone': '' };
    for (const plan of [...DRILLS, 'mixed']) {
      const items = [];
      while (items.length < PRACTICE_LENGTH) items.push(nextPracticeItem(plan, memory, random, items));
      expect(new Set(items.map((item) => item.shown ?? wordSentence(item.source).text)).size).toBe(6);
    }
  },
);

test.each([
  [['article', 'noun', 'verb'], ['pronoun']],
  [
    ['noun', 'noun', 'verb'],
    ['sort', 'article'],
  ],
  [
    ['article', 'verb', 'verb'],
    ['sort', 'order'],
  ],
  [
    ['article', 'noun', 'noun'],
    ['sort', 'agreement'],
  ],
])('a round tagged %j leads to %j', (tags, drills) => {
  const tokens = ['article', 'noun', 'verb'].map((category) => ({ text: category, category, scored: true }));
  expect(practiceAfter([{ tokens, tags }])).toEqual(drills);
});
