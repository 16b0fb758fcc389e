import type { Level } from '@/grammar/entries';
import { generateSentence, type Wish } from '@/grammar/generator/generate';
import { LEVEL_TABLE, LEVELS, LIMITS } from '@/grammar/levels';
import { findWord, findWordIn } from '@/grammar/lexicon';
import { adverbOf, nounOf, numberOf, prepositionOf, verbOf } from '@/grammar/phrases';
import { judge } from '@/grammar/rules/judge';
import { seededRandom } from '@/grammar/seeded-random';
import { isA, selects } from '@/grammar/selection';
import { levelOf, structuresOf } from '@/grammar/structures';
import { taggedWords } from '@/grammar/tagging';
import { childOf, filledChildren, nodesOf, type TreeNode, type TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

function sample(level: Level, count: number, wish?: Wish, seed = 11): TreeSentence[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => generateSentence(level, random, wish));
}

type Test = (sentence: TreeSentence) => boolean;

const textOf = (sentence: TreeSentence): string => wordSentence(sentence).text;
const failing = (sentences: TreeSentence[], test: Test): string[] =>
  sentences.filter((each) => !test(each)).map(textOf);
const shareOf = <T>(items: T[], test: (item: T) => boolean): number => items.filter(test).length / items.length;
const nodesIn = ({ tree }: TreeSentence, type: TreeNode['type']): TreeNode[] =>
  nodesOf(tree).filter((node) => node.type === type);
const holds = ({ tree }: TreeSentence, id: string): boolean => nodesOf(tree).some(({ lexId }) => lexId === id);

describe.each(LEVELS)('at Level %i', (level) => {
  const sentences = sample(level, 600);
  const { adds, mostScored } = LEVEL_TABLE[level];

  it('gives the same sentences for a seed, and others for another', () => {
    expect(sample(level, 20)).toEqual(sentences.slice(0, 20));
    expect(sample(level, 20, {}, 12)).not.toEqual(sentences.slice(0, 20));
  });

  it('gives only what Create would save with no tip', () => {
    expect(failing(sentences, (each) => Object.values(judge(each)).flat().length === 0)).toEqual([]);
  });

  it('stays within the level, uses a structure that it adds, and holds a noun', () => {
    const isOfLevel: Test = (each) =>
      levelOf(each) === level && structuresOf(each).has('noun') && adds.some((added) => structuresOf(each).has(added));
    expect(failing(sentences, isOfLevel)).toEqual([]);
  });

  it('keeps to the limits on scored words', () => {
    const counts = sentences.map((each) => taggedWords(each).filter(({ scored }) => scored).length);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(LIMITS.leastScored);
    expect(Math.max(...counts)).toBe(mostScored);
  });

  it("draws a good share of its nouns, verbs and adjectives from the level's own words", () => {
    const slots = sentences.flatMap((each) => (['N', 'V', 'Adj'] as const).flatMap((type) => nodesIn(each, type)));
    expect(shareOf(slots, ({ lexId }) => findWord(lexId)?.minLevel === level)).toBeGreaterThan(0.18);
  });

  it('seldom repeats itself', () => {
    expect(new Set(sentences.map(textOf)).size).toBeGreaterThan(sentences.length * 0.9);
  });

  it('lets no verb crowd out the rest', () => {
    const verbs = sentences.map(({ tree }) => verbOf(tree.children[1])?.lemma);
    const isCommon = (verb?: string): boolean => shareOf(verbs, (each) => each === verb) > 0.04;
    expect([...new Set(verbs)].filter(isCommon)).toEqual([]);
  });

  it('often tells of animals and storybook folk', () => {
    const subjects = sample(level, 2000).map(({ tree }) => nounOf(tree.children[0]));
    expect(shareOf(subjects, (noun) => isA(noun, 'ANIMAL') || isA(noun, 'STORYFOLK'))).toBeGreaterThan(0.16);
  });

  it('uses no noun twice in a sentence', () => {
    const isVaried: Test = (each) =>
      new Set(nodesIn(each, 'N').map(({ lexId }) => lexId)).size === nodesIn(each, 'N').length;
    expect(failing(sentences, isVaried)).toEqual([]);
  });

  it('gives every mass noun "the"', () => {
    const hasThe = (node: TreeNode): boolean =>
      nounOf(node)?.kind !== 'mass' || childOf(node, 'Det')?.lexId === 'article-the';
    expect(failing(sentences, (each) => nodesIn(each, 'NP').every(hasThe))).toEqual([]);
  });

  it.each(adds.filter((structure) => structure !== 'pronoun'))('shows %s when asked to', (structure) => {
    expect(failing(sample(level, 60, { structure }), (each) => structuresOf(each).has(structure))).toEqual([]);
  });
});

describe('Level 1', () => {
  const subjects = sample(1, 600).map(({ tree }) => tree.children[0]);

  it('varies number and article', () => {
    expect(shareOf(subjects, (subject) => numberOf(subject) === 'pl')).toBeGreaterThan(0.2);
    expect(shareOf(subjects, (subject) => childOf(subject, 'Det')?.lexId === 'article-a')).toBeGreaterThan(0.2);
  });

  it('is not mostly about people', () => {
    expect(shareOf(subjects, (subject) => isA(nounOf(subject), 'HUMAN'))).toBeLessThan(0.5);
  });
});

describe('Level 2', () => {
  const sentences = sample(2, 1500);

  it('brings in names, and pronouns as subjects and objects', () => {
    const isPronoun = (node?: TreeNode): boolean => childOf(node, 'Pron') !== undefined;
    expect(sentences.some(({ tree }) => nounOf(tree.children[0])?.kind === 'proper')).toBe(true);
    expect(sentences.some(({ tree }) => isPronoun(tree.children[0]))).toBe(true);
    expect(sentences.some(({ tree }) => isPronoun(childOf(tree.children[1], 'NP')))).toBe(true);
  });

  it('uses family words as names', () => {
    const family = sentences.flatMap((each) => nodesIn(each, 'NP')).filter((node) => nounOf(node)?.usedAsName);
    expect(family.length).toBeGreaterThan(50);
    expect(family.filter((node) => node.children.length > 1)).toEqual([]);
  });

  it('seldom gives a Level 1 sentence in another tense', () => {
    const addsMore: Test = (each) => structuresOf(each).has('object') || structuresOf(each).has('adjective');
    expect(shareOf(sentences, addsMore)).toBeGreaterThan(0.9);
  });

  it('describes no subject that is a thing', () => {
    const hasAPoint: Test = ({ tree }) => !childOf(tree.children[0], 'Adj') || isA(nounOf(tree.children[0]), 'LIVING');
    expect(failing(sentences, hasAPoint)).toEqual([]);
  });

  it('tells of a mishap only in the past', () => {
    const losses = sample(2, 30, { verb: 'verb-lose' }).filter((each) => holds(each, 'verb-lose'));
    expect(new Set(losses.map(({ tense }) => tense))).toEqual(new Set(['past']));
  });

  it('gives "you" no simple present, which would read as an order', () => {
    expect(failing(sentences, (each) => each.tense !== 'present' || !holds(each, 'pronoun-you'))).toEqual([]);
  });

  it('plays "the" instrument', () => {
    const played = sample(2, 30, { verb: 'verb-play', noun: 'noun-flute' });
    expect(failing(played, (each) => /the (\w+ )*flute/.test(textOf(each)))).toEqual([]);
  });

  it.each(['verb-draw', 'verb-paint'])('gives no age to an animal after %s', (verb) => {
    const drawn = sample(2, 60, { structure: 'adjective', verb, noun: 'noun-tiger' });
    expect(failing(drawn, (each) => !holds(each, 'adjective-young'))).toEqual([]);
  });

  it('never pairs two adjectives of one kind', () => {
    const pairs = sentences
      .flatMap((each) => nodesIn(each, 'NP'))
      .map((node) => filledChildren(node, 'Adj').map(({ lexId }) => findWordIn('adjective', lexId)?.order))
      .filter((orders) => orders.length === 2);
    expect(pairs.length).toBeGreaterThan(10);
    expect(pairs.filter(([first, second]) => first === second)).toEqual([]);
  });
});

describe('prepositional phrases', () => {
  const sentences = sample(3, 1000);
  const inner = (outer: TreeNode): TreeNode[] => nodesOf(outer).filter((node) => node !== outer && node.type === 'PP');

  it('nest one deep at most, and only where the inner one can hang nowhere else', () => {
    const nested = sentences.flatMap((each) => nodesIn(each, 'PP')).flatMap(inner);
    expect(new Set(nested.map((node) => prepositionOf(node)?.lemma))).toEqual(new Set(['of', 'about']));
    expect(nested.flatMap(inner)).toEqual([]);
  });

  it('place a subject only where its deed is done', () => {
    const snoring = sample(3, 100, { structure: 'nounPhrasePP', verb: 'verb-snore' });
    const places = snoring.map(({ tree }) => nounOf(childOf(childOf(tree.children[0], 'PP'), 'NP'))?.lemma);
    expect(places).toContain('sofa');
    expect(places).not.toContain('gate');
  });

  it('do not say whom a subject is for while it bakes', () => {
    const baking = sample(3, 40, { structure: 'nounPhrasePP', verb: 'verb-bake', noun: 'noun-cake' });
    expect(failing(baking, (each) => !textOf(each).startsWith('The cake for'))).toEqual([]);
  });
});

describe('number', () => {
  const hasOneDoer: Test = ({ tree }) => numberOf(tree.children[0]) === 'sg';

  it.each([
    ['pass', 'salt'],
    ['bite', 'sandwich'],
    ['fetch', 'newspaper'],
    ['open', 'key'],
    ['draw', 'crayon'],
    ['play', 'cello'],
  ])('lets only one doer %s when there is one %s', (verb, noun) => {
    const sentences = sample(4, 80, { verb: `verb-${verb}`, noun: `noun-${noun}` });
    expect(failing(sentences, (each) => hasOneDoer(each) || !holds(each, `noun-${noun}`))).toEqual([]);
  });

  it('lets several doers work on one big thing', () => {
    expect(failing(sample(2, 80, { verb: 'verb-build', noun: 'noun-sandcastle' }), hasOneDoer)).not.toEqual([]);
  });

  it('gives one doer several objects only where they come in a batch', () => {
    const objectsOf = (verb: string, noun: string): unknown[] =>
      sample(2, 40, { verb, noun })
        .filter(hasOneDoer)
        .map(({ tree }) => numberOf(childOf(tree.children[1], 'NP')));
    expect(new Set(objectsOf('verb-finish', 'noun-book'))).toEqual(new Set(['sg']));
    expect(new Set(objectsOf('verb-bake', 'noun-cookie'))).toEqual(new Set(['pl']));
  });
});

describe('Level 4', () => {
  it('strands no adverb of manner after a phrase', () => {
    const isNatural: Test = ({ tree }) => {
      const adverb = adverbOf(tree.children[1]);
      return !adverb || !childOf(tree.children[1], 'PP') || selects(['WHEN', 'early', 'late', 'again'], adverb);
    };
    expect(failing(sample(4, 600), isNatural)).toEqual([]);
  });
});

describe('a wish', () => {
  it('brings back a noun, a verb, or both', () => {
    expect(failing(sample(1, 30, { noun: 'noun-owl' }), (each) => holds(each, 'noun-owl'))).toEqual([]);
    expect(failing(sample(3, 30, { verb: 'verb-carry' }), (each) => holds(each, 'verb-carry'))).toEqual([]);
    const both = sample(2, 30, { noun: 'noun-kite', verb: 'verb-fly' });
    expect(failing(both, (each) => holds(each, 'noun-kite') && holds(each, 'verb-fly'))).toEqual([]);
  });

  it('gives up a word before it gives up sense, the level or the structure', () => {
    expect(
      failing(sample(1, 20, { noun: 'noun-sandwich', verb: 'verb-sing' }), (each) => !holds(each, 'noun-sandwich')),
    ).toEqual([]);
    expect(failing(sample(1, 20, { noun: 'noun-gazelle', verb: 'verb-soar' }), (each) => levelOf(each) === 1)).toEqual(
      [],
    );
    const progressive = sample(4, 20, { structure: 'progressive', verb: 'verb-know' });
    expect(failing(progressive, (each) => each.progressive && !holds(each, 'verb-know'))).toEqual([]);
  });

  it('is set aside when the level cannot show it or the word is unknown', () => {
    for (const wish of [{ structure: 'pronoun' }, { structure: 'adverb' }, { noun: 'noun-nothing-at-all' }] as const) {
      expect(failing(sample(1, 10, wish), (each) => taggedWords(each).length === 3)).toEqual([]);
    }
  });

  it("for an earlier level's structure still gets one of this level's", () => {
    const sentences = sample(4, 30, { structure: 'pronoun' });
    const hasBoth: Test = (each) =>
      structuresOf(each).has('pronoun') && (each.progressive || structuresOf(each).has('adverb'));
    expect(failing(sentences, hasBoth)).toEqual([]);
  });
});
