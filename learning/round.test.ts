import { TWIG_SAYS } from '@/constants/strings';
import { LEVEL_TABLE, LEVELS } from '@/grammar/levels';
import { ALL_WORDS } from '@/grammar/lexicon';
import { readNotation } from '@/grammar/notation';
import { pick } from '@/grammar/random';
import { seededRandom } from '@/grammar/seeded-random';
import { levelOf, structuresOf } from '@/grammar/structures';
import { taggedWords } from '@/grammar/tagging';
import { nodesOf } from '@/grammar/tree';
import { challengeLine, checkedTag, indexesToExplain, nextToTag } from '@/learning/challenge-coach';
import {
  canCheck,
  checked,
  dealSentence,
  observationsOf,
  ROUND_LENGTH,
  sentenceNumber,
  withTag,
} from '@/learning/round';
import { scoreOf, textOf } from '@/learning/scoring';

const dealerAt = (level, seed, memory = {}) => ({
  profileId: 'sam',
  level,
  memory,
  random: seededRandom(seed),
  newId: () => 'id',
});
const tagged = (round, tags) => tags.reduce((each, tag, index) => withTag(each, index, tag), round);

function playRound(dealer) {
  const items = [];
  let outcomes = [];
  while (outcomes.length < ROUND_LENGTH) {
    const round = dealSentence(dealer, outcomes);
    items.push(round.item);
    ({ outcomes } = checked(
      tagged(
        round,
        round.item.tokens.map(({ category }) => category),
      ),
    ));
  }
  return items;
}

function roundOf(notation, level = 4) {
  const sentence = readNotation(notation);
  const tokens = taggedWords(sentence);
  return { item: { ...sentence, level, tokens }, phase: 'tagging', tags: tokens.map(() => null), outcomes: [] };
}

describe.each(LEVELS)('a round at Level %i', (level) => {
  function expectGoodRound(items) {
    expect(new Set(items.map(({ tokens }) => textOf(tokens))).size).toBe(10);
    expect(Math.max(...items.map(levelOf))).toBe(level);
    // Level 1's three scored words leave no room for a pronoun.
    const rare = LEVEL_TABLE[level].adds.filter(
      (added) => items.filter((item) => structuresOf(item).has(added)).length < 2,
    );
    expect(rare).toEqual(level === 1 ? ['pronoun'] : []);
  }

  test('shows each new structure at least twice and repeats no sentence', () => {
    for (let seed = 0; seed < 15; seed++) expectGoodRound(playRound(dealerAt(level, seed)));
  });

  test('is as good whatever the memory holds', () => {
    const random = seededRandom(level);
    const odd = [
      'gone',
      '',
      'article-a',
      'pronoun-I',
      'noun-Pip',
      'noun-soccer',
      'verb-twinkle',
      'verb-know',
      'adverb-so',
    ];
    const memories = [...odd, ...Array.from({ length: 8 }, () => pick(random, ALL_WORDS).id)].map((id) => ({
      [`word:${id}`]: '0',
    }));
    memories.push(Object.fromEntries(ALL_WORDS.map(({ id }) => [`word:${id}`, '00'])));
    memories.forEach((memory, seed) => expectGoodRound(playRound(dealerAt(level, seed, memory))));
  });

  test.each(['noun-rabbit', 'verb-swim'])('brings back the missed %s sooner', (id) => {
    const count = (memory) =>
      Array.from({ length: 10 }, (_, seed) => playRound(dealerAt(level, seed, memory)))
        .flat()
        .filter(({ tree }) => nodesOf(tree).some(({ lexId }) => lexId === id)).length;
    expect(count({ [`word:${id}`]: '0' })).toBeGreaterThan(10 + count({}));
  });
});

describe('a sentence', () => {
  const start = roundOf('future (S (NP Pron:we) (VP V:see (NP Det:a N:bird)))', 2);
  const right = tagged(start, ['noun', 'verb', 'verb', 'article', 'noun']);
  const missed = checked(tagged(start, ['noun', 'noun', 'verb', 'article', 'verb']));

  test('can be checked once every scored word has a tag, and an unscored word takes none', () => {
    expect(canCheck(tagged(start, ['noun', 'verb', 'verb', 'article']))).toBe(false);
    expect(canCheck(right)).toBe(true);
    expect(right.tags[0]).toBeNull();
    expect([nextToTag(start, -1), nextToTag(withTag(start, 4, 'noun'), 4)]).toEqual([1, 1]);
  });

  test('that is all right goes straight to its tree', () => {
    const round = checked(right);
    expect([round.phase, sentenceNumber(right), sentenceNumber(round)]).toEqual(['revealed', 1, 1]);
    expect(scoreOf(round.outcomes[0])).toMatchObject({ correctCount: 4, scoredCount: 4, firstTryCorrect: true });
    expect(challengeLine(round, undefined).text).toBe(TWIG_SAYS.allRight);
  });

  test('with misses opens only those for one correction, which changes no score', () => {
    expect([0, 1, 2, 3, 4].map((index) => checkedTag(missed, index))).toEqual([undefined, false, true, true, false]);
    expect(withTag(missed, 2, 'noun')).toBe(missed);

    const mended = checked(withTag(withTag(missed, 1, 'verb'), 4, 'noun'));
    expect(mended.outcomes.map(scoreOf)).toEqual([
      {
        answers: ['noun', 'verb', 'article', 'verb'].map((tag, place) => ({ tokenIndex: place + 1, tag })),
        correctCount: 2,
        scoredCount: 4,
        firstTryCorrect: false,
      },
    ]);
    expect(challengeLine(mended, undefined).text).toBe(TWIG_SAYS.corrected);
    expect(withTag(mended, 1, 'noun')).toBe(mended);
    expect(indexesToExplain(mended)).toEqual([1, 4]);
  });

  test('asks for Check only when Check is on', () => {
    expect([canCheck(missed), challengeLine(missed, undefined).text]).toEqual([false, TWIG_SAYS.fixWords]);
    expect(challengeLine(missed, 4).text).toBe('A verb tells what happens. Does “bird” do that here?');
    expect(challengeLine(withTag(missed, 4, 'noun'), 4).text).toBe(TWIG_SAYS.readyToCheck);
  });

  test('is remembered by skill and by word, and a missed helper is not held against its verb', () => {
    expect(observationsOf(missed).map(({ topic, isRight }) => `${topic} ${isRight}`)).toEqual([
      'skill:verb false',
      'skill:verb true',
      'word:verb-see true',
      'skill:article true',
      'skill:noun false',
      'word:noun-bird false',
    ]);
  });
});
