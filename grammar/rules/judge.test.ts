import { applyEdit } from '@/grammar/edits';
import { readNotation } from '@/grammar/notation';
import { clashingNodes, judge, TOO_LONG } from '@/grammar/rules/judge';
import { nodesOf } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

const problemsOf = (notation) => judge(readNotation(notation)).problems.map(({ message }) => message);
const mended = (sentence, { mend }) => wordSentence(applyEdit(sentence, mend, 4)).text;

describe('Save refuses', () => {
  test.each([
    ['present (S (NP Det:a N:dog+pl) (VP V:run))', '“A” is for just one. Use “the”.'],
    ['present (S (NP N:dog) (VP V:run))', 'One dog needs “a” or “the”.'],
    ['present (S (NP Det:a N:sand) (VP V:fall))', 'We do not count sand. Use “the”.'],
    ['present (S (NP Det:the N:dog) (VP V:))', 'What happens? Pick a verb.'],
    ['present (S (NP Det:the N:dog) (VP V:like))', '“like” needs an object. Who or what?'],
    ['present (S (NP Det:the N:dog) (VP V:sleep (NP Det:a N:bone)))', '“sleep” does not take an object.'],
    ['present (S (NP Pron:I) (VP V:live (NP Det:the N:house)))', '“live” takes an object such as “life”, or none.'],
    ['past (S (NP Pron:I) (VP V:dream (NP Pron:you)))', '“dream” takes an object such as “dream”, or none.'],
    ['past (S (NP Pron:I) (VP V:dream (NP Det:a N:)))', 'Who or what? Pick a noun.'],
    ['present+ing (S (NP Pron:she) (VP V:know (NP Det:the N:answer)))', '“know” has no progressive form.'],
    [
      'present (S (NP Det:the Adj:big Adj:old Adj:red N:dog) (VP V:run))',
      'The parts of this tree do not fit together.',
    ],
    [
      'past (S (NP Det:the N:cat) (VP V:sit (PP P:between (NP Det:the N:tree))))',
      '“between” needs more than one thing.',
    ],
    ['future (S (NP Det:the N:dog) (VP V:run Adv:yesterday))', '“yesterday” does not fit the future tense.'],
    ['present (S (NP Det: N:owl) (VP V:fly))', 'One owl needs “an” or “the”.'],
    ['present (S (NP Adj:big N:owl) (VP V:fly))', 'One owl needs “a” or “the”.'],
    ['present (S (NP Adj:happy N:mom) (VP V:run))', 'One mom needs “a” or “the”.'],
    ['present (S (NP Pron:I) (VP V:go (PP P:to (NP N:bus))))', 'One bus needs “a” or “the”.'],
    ['present (S (NP Pron:I) (VP V:go (PP P:by (NP Adj:big N:bus))))', 'One bus needs “a” or “the”.'],
    ['present (S (NP Det:a N:scissors) (VP V:fall))', '“A” is for just one. Use “the”.'],
    ['present (S (NP Det:the N:Pip) (VP V:run))', 'Pip is a name, so it needs no article.'],
    ['present (S (NP Adj:big N:Pip) (VP V:run))', 'Pip is a name, so it needs no adjective.'],
    ['present (S (NP N:Pip (PP P:near (NP Pron:I))) (VP V:run))', 'Pip is a name, so it needs no phrase.'],
    ['present (S (NP Det:a Adj:other N:dog) (VP V:run))', '“other” needs “the”.'],
    ['present (S (NP Adj:other N:dog) (VP V:run))', '“other” needs “the”.'],
    ['present (S (NP Adj:same N:dog+pl) (VP V:run))', '“same” needs “the”.'],
    ['present (S (NP Det:a Adj:best N:dog) (VP V:run))', '“best” needs “the”.'],
    ['present (S (NP Adj:next N:dog) (VP V:run))', '“next” needs “the”.'],
    ['present (S (NP Det:the Adj:big Adj:big N:dog) (VP V:run))', 'You have “big” two times. One is enough.'],
    ['present (S (NP Pron:I) (VP V:put (NP Pron:it)))', '“put” needs a phrase that tells where.'],
    ['present (S (NP Pron:I) (VP V:put (NP Pron:it) Adv:quickly))', '“put” needs a phrase that tells where.'],
    [
      'present (S (NP Pron:I) (VP V:put (NP Pron:it) (PP P:from (NP Det:the N:box))))',
      '“put” needs a phrase that tells where.',
    ],
    ['present (S (NP Pron:I) (VP V:rely (PP P:in (NP Pron:you))))', '“rely” needs a phrase with “on”.'],
    [
      'present (S (NP Pron:I) (VP V:rely (PP P:in (NP Det:the N:cat (PP P:on (NP Pron:it))))))',
      '“rely” needs a phrase with “on”.',
    ],
    ['present (S (NP Pron:I) (VP V:depend (PP P:of (NP Pron:you))))', '“of” does not go with “depend”.'],
    ['present (S (NP Pron:I) (VP V:get))', '“get” needs an object. Who or what?'],
    ['present (S (NP Pron:I) (VP V:get (PP P:about (NP Pron:it))))', '“get” needs an object. Who or what?'],
    ['past (S (NP Pron:I) (VP V:arrive (PP P:to (NP N:school))))', '“to” does not go with “arrive”.'],
    ['past (S (NP Pron:I) (VP V:drink (NP Pron:it) (PP P:of (NP N:milk))))', '“of” does not go with “drink”.'],
    ['past (S (NP Pron:I) (VP V:sit (PP P:among (NP Det:a N:tree))))', '“among” needs more than one thing.'],
    ['past (S (NP Pron:I) (VP V:sit (PP P:between (NP Pron:he))))', '“between” needs more than one thing.'],
    ['past (S (NP Pron:I) (VP V:run Adv:tomorrow))', '“tomorrow” does not fit the past tense.'],
    ['past (S (NP Pron:I) (VP V:run (PP P: (NP Det:the N:tree))))', 'In, on, with? Pick a preposition.'],
    ['past (S (NP Pron:I) (VP V:eat (NP Det:the N:)))', 'Who or what? Pick a noun.'],
    ['present (S (NP Det:the Adj:brown N:boy) (VP V:run))', 'We save color words for animals and things.'],
    ['present (S (NP Det:the Adj:yellow N:face) (VP V:smile))', 'We save color words for animals and things.'],
    ['present (S (NP Pron:I) (VP V:play (PP P:with (NP Pron:I))))', 'Pick a friend or a toy to play with.'],
    ['present (S (NP N:Max) (VP V:sleep (PP P:with (NP N:Mia))))', 'Pick a pet or a toy to sleep with.'],
    ['past (S (NP Pron:they) (VP V:sleep (PP P:with (NP Pron:she))))', 'Pick a pet or a toy to sleep with.'],
    ['present (S (NP Pron:we) (VP V:make (NP N:love)))', 'Pick something else to make.'],
    ['past (S (NP Pron:I) (VP V:tell (PP P:to (NP N:Ben))))', '“to” does not go with “tell”.'],
    ['past (S (NP Pron:I) (VP V:visit (PP P:to (NP N:grandma))))', '“to” does not go with “visit”.'],
    ['past (S (NP Pron:he) (VP V:nod (NP Pron:I)))', '“nod” takes an object such as “head”, or none.'],
    ['past (S (NP Pron:we) (VP V:head))', '“head” needs an object. Who or what?'],
    ['past (S (NP Pron:I) (VP V:pick (PP P:up (NP Pron:it))))', 'We say “pick it up”.'],
    ['past (S (NP Pron:I) (VP V:go (PP P:to (NP N:home))))', 'We say “go home”, with no “to”.'],
    ['past (S (NP Pron:she) (VP V:whisper (NP Pron:I)))', '“whisper” needs “to” before a person.'],
    ['past (S (NP Pron:I) (VP V:run (PP P:during (NP Pron:he))))', '“during” needs a time, such as “lunch”.'],
    ['present (S (NP Det:the N:dog (PP P:of (NP Pron:I))) (VP V:run))', 'We do not say “dog of me”.'],
    ['present (S (NP Pron:I) (VP V:rely Adv:on))', '“rely” needs a phrase with “on”.'],
    ['present (S (NP Pron:I) (VP V:trust Adv:away))', '“trust” needs an object. Who or what?'],
    ['past (S (NP Pron:I) (VP V:hug (NP N:mom) (PP P:of (NP N:Ben))))', '“of” does not go with “hug”.'],
    [
      'present (S (NP N:Ben) (VP V:go (PP P:to (NP N:bed (PP P:with (NP N:Mia))))))',
      'Pick a pet or a toy to sleep with.',
    ],
    ['present (S (NP N:Ben) (VP V:take (NP Det:a N:shower (PP P:with (NP N:Mia)))))', 'Pick a toy for the bath.'],
    ['present (S (NP N:Ben) (VP V:have (NP Adj:big N:nut+pl)))', 'Pick something else to have.'],
    [
      'past (S (NP Det:the N:cat) (VP V:lick (NP Det:the Adj:brown N:hand (PP P:of (NP N:Ben)))))',
      'We save color words for animals and things.',
    ],
    ['past (S (NP Pron:I) (VP V:go (PP P:to (NP N:bed (PP P:of (NP N:Ben))))))', 'One bed needs “a” or “the”.'],
  ])('%s', (notation, message) => {
    expect(problemsOf(notation)).toEqual([message]);
  });

  test.each([
    'present (S (NP Det:the N:bear) (VP V:eat (NP Det:the N:baby)))',
    'present (S (NP Pron:I) (VP V:kick (NP Pron:he)))',
    'present (S (NP Pron:I) (VP V:hurt (NP Pron:I)))',
    'present (S (NP Pron:we) (VP V:sell (NP N:Mia)))',
    'present (S (NP Det:the Adj:smelly N:teacher) (VP V:run))',
    'present (S (NP Det:the Adj:tasty N:family) (VP V:run))',
    'present (S (NP N:Ben) (VP V:eat (PP P:like (NP Det:a N:pig))))',
    'present (S (NP Det:the N:girl (PP P:like (NP Det:a N:rat))) (VP V:run))',
    'present (S (NP N:Ben) (VP V:resemble (NP Det:a N:pig)))',
    'present (S (NP Det:the N:bear) (VP V:have (NP Det:a N:boy) (PP P:for (NP N:lunch))))',
    'present (S (NP N:Mia) (VP V:smell))',
    'present (S (NP N:Ben) (VP V:throw (NP Det:a N:rock) (PP P:at (NP Det:the N:baby))))',
    'present (S (NP Pron:you) (VP V:smell Adv:badly))',
    'present (S (NP Det:the N:baby) (VP V:burn))',
    'present (S (NP Det:the N:boy) (VP V:boil (PP P:in (NP Det:the N:pot))))',
    'present (S (NP Pron:I) (VP V:kick (NP Det:the N:head (PP P:of (NP Det:the N:teacher)))))',
    'past (S (NP N:Ben) (VP V:lick (NP Pron:I)))',
    'past (S (NP Det:the N:bear) (VP V:lick (NP Pron:I) Adv:hungrily))',
    'past (S (NP Pron:I) (VP V:pat (NP N:Ben) (PP P:with (NP Det:a N:hammer))))',
    'past (S (NP Pron:I) (VP V:pat (NP N:Ben) (PP P:on (NP Det:the N:bottom))))',
    'past (S (NP Pron:I) (VP V:push (NP Det:the N:baby)))',
    'past (S (NP Pron:I) (VP V:push (NP N:Ben) (PP P:off (NP Det:the N:swing))))',
    'past (S (NP Pron:I) (VP V:push (NP N:Ben) (PP P:in (NP Det:the N:lake))))',
    'past (S (NP Pron:I) (VP V:push (NP Det:the N:baby (PP P:in (NP Det:the N:stroller))) (PP P:into (NP Det:the N:lake))))',
    'past (S (NP Pron:I) (VP V:push (NP Det:the N:boy (PP P:in (NP Det:the N:wheelchair))) Adv:over))',
    'past (S (NP Pron:I) (VP V:beat (NP N:Ben)))',
    'past (S (NP Det:the N:boy) (VP V:kick (NP Det:the N:puppy)))',
    'past (S (NP Pron:I) (VP V:hit (NP Det:a N:horse)))',
    'past (S (NP N:Ben) (VP V:cook (NP Det:the N:kitten)))',
    'present (S (NP N:Ben) (VP V:smell (PP P:like (NP N:cheese))))',
    'present (S (NP Det:the N:foot+pl (PP P:of (NP N:Ben))) (VP V:smell))',
    'present (S (NP N:Ben) (VP V:throw (PP P:like (NP Det:a N:girl))))',
    'present (S (NP N:Mia) (VP V:remind (NP Pron:I) (PP P:of (NP Det:a N:pig))))',
    'present (S (NP Det:the N:pig) (VP V:look (PP P:like (NP N:Mia))))',
    'present (S (NP N:Ben) (VP V:have (NP Det:the N:face (PP P:of (NP Det:a N:pig)))))',
    'present (S (NP N:Ben) (VP V:have (NP Adj:bad N:breath)))',
    'present (S (NP N:Ben) (VP V:have (NP Det:a Adj:tiny N:brain)))',
    'past (S (NP Pron:I) (VP V:touch (NP Det:the N:bottom (PP P:of (NP N:Mia)))))',
    'present (S (NP N:Ben) (VP V:eat (NP N:garbage)))',
    'present (S (NP N:Ben) (VP V:wear (NP Det:a N:diaper)))',
    'present (S (NP N:Ben) (VP V:have (NP N:flea+pl)))',
    'present (S (NP N:Ben) (VP V:belong (PP P:in (NP Det:a N:zoo))))',
    'past (S (NP Pron:we) (VP V:laugh (PP P:at (NP Det:the Adj:new N:girl))))',
    'past (S (NP Pron:we) (VP V:make (NP N:fun (PP P:of (NP N:Ben)))))',
    'present (S (NP Pron:I) (VP V:put (NP Det:the N:baby (PP P:in (NP Det:the N:oven)))))',
    'present (S (NP Pron:I) (VP V:put (NP N:Ben) (PP P:in (NP Det:the N:trash))))',
    'present (S (NP Pron:I) (VP V:set (NP Det:the N:cat (PP P:on (NP N:fire)))))',
    'past (S (NP Pron:I) (VP V:feed (NP N:Ben) (PP P:to (NP Det:the N:shark+pl))))',
    'past (S (NP Pron:I) (VP V:make (NP N:soup (PP P:from (NP N:Ben)))))',
    'past (S (NP Det:the N:bear) (VP V:munch (PP P:on (NP Det:the N:baby))))',
    'past (S (NP Det:the N:bear) (VP V:eat (NP Det:a N:lot) (PP P:of (NP N:child+pl))))',
    'present (S (NP Pron:I) (VP V:beat (PP P:up (NP N:Ben))))',
    'past (S (NP Pron:I) (VP V:stomp (PP P:on (NP Det:the N:kitten))))',
    'past (S (NP Pron:I) (VP V:throw (NP Det:the N:cat)))',
    'past (S (NP Pron:I) (VP V:cook (NP Det:the N:hamster)))',
    'past (S (NP Pron:I) (VP V:pull (NP Det:the N:hair (PP P:of (NP N:Mia)))))',
    'past (S (NP Pron:I) (VP V:drop (NP Det:a N:brick (PP P:on (NP N:Ben)))))',
    'past (S (NP Pron:I) (VP V:throw (NP Det:a N:rock (PP P:at (NP Det:the N:head (PP P:of (NP N:Ben)))))))',
    'past (S (NP Det:the N:bus) (VP V:hit (NP N:Ben)))',
    'past (S (NP Det:the N:bear) (VP V:eat (NP Pron:I)))',
    'future (S (NP Pron:I) (VP V:blow (PP P:up (NP Det:the N:school))))',
    'future (S (NP Pron:I) (VP V:jump (PP P:off (NP Det:the N:roof))))',
    'past (S (NP Pron:I) (VP V:cut (PP P:through (NP N:Ben))))',
    'present (S (NP Det:the Adj:large N:girl) (VP V:eat))',
    'past (S (NP Pron:I) (VP V:knock (PP P:out (NP N:Ben))))',
  ])('as unkind: %s', (notation) => {
    expect(problemsOf(notation)).toEqual(['That is not kind. Pick a new word.']);
  });

  test.each([
    'present (S (NP N:Mia) (VP V:sleep (PP P:with (NP Det:the N:cat))))',
    'present (S (NP Det:the N:baby) (VP V:sleep (PP P:with (NP Det:the N:mom))))',
    'present (S (NP Det:the N:dog) (VP V:sleep (PP P:with (NP N:Ben))))',
    'past (S (NP N:Ben) (VP V:cook (NP Det:the N:fish)))',
    'past (S (NP N:Ben) (VP V:beat (NP Det:the N:turtle) (PP P:in (NP Det:the N:race))))',
  ])('but not the harmless %s', (notation) => {
    expect(problemsOf(notation)).toEqual([]);
  });

  test('but not a crowd for its size, nor a ball thrown in play', () => {
    expect(problemsOf('present (S (NP Det:a Adj:huge N:crowd) (VP V:cheer))')).toEqual([]);
    expect(problemsOf('present (S (NP N:Ben) (VP V:throw (NP Det:a N:ball) (PP P:at (NP Pron:I))))')).toEqual([]);
  });

  test('"them" that stands for people as a meal', () => {
    const sentence = readNotation('present (S (NP Det:the N:bear) (VP V:eat (NP Det:the N:boy+pl)))');
    const object = sentence.tree.children[1].children[1];
    const swapped = applyEdit(sentence, { type: 'place', nodeId: object.id, lexId: 'pronoun-they' }, 2);
    expect(wordSentence(swapped).text).toBe('The bear eats them.');
    expect(judge(swapped).problems).toHaveLength(1);
  });

  test.each([
    'present (NP Det:the N:dog)',
    'present (S (NP Det:the N:dog))',
    'present (S (VP V:run) (NP Det:the N:dog))',
    'present (S (NP N:dog Det:the) (VP V:run))',
    'present (S (NP Det:the Pron:he) (VP V:run))',
    'present (S (NP Pron:he (PP P:in (NP N:bed))) (VP V:run))',
    'present (S (NP Pron:he) (VP V:run V:jump))',
    'present (S (NP Pron:he) (VP V:see (NP Pron:it) (NP Pron:it)))',
    'present (S (NP Pron:he) (VP V:run Adv:fast (PP P:to (NP N:school))))',
    'present (S (NP Pron:he) (VP V:run (PP P:to)))',
    'present (S (NP Pron:he) (VP V:run (PP P:to (NP Pron:it)) (PP P:in (NP Pron:it)) (PP P:on (NP Pron:it))))',
    'present (S (NP) (VP))',
  ])('as malformed, and still words it: %s', (notation) => {
    expect(problemsOf(notation)).toEqual(['The parts of this tree do not fit together.']);
    expect(() => wordSentence(readNotation(notation))).not.toThrow();
  });

  test.each(['noun-snark', 'verb-jump', 'constructor', ''])('a noun slot that holds "%s"', (lexId) => {
    const sentence = readNotation('present (S (NP Det:the N:dog) (VP V:run))');
    const slot = nodesOf(sentence.tree).find(({ type }) => type === 'N');
    slot.lexId = lexId;
    const { problems } = judge(sentence);
    expect(problems).toMatchObject([{ nodeId: slot.id, message: 'I do not know this word. Pick a new one.' }]);
    expect(mended(sentence, problems[0])).toBe('The ___ run');
  });

  test('the 31st word, counting helping verbs', () => {
    const chain = (links) => `(NP Det:the N:cat ${links > 0 ? `(PP P:near ${chain(links - 1)})` : ''})`;
    const tree = `(S ${chain(9)} (VP V:run))`;
    expect(wordSentence(readNotation(`past ${tree}`)).tokens).toHaveLength(30);
    expect(problemsOf(`past ${tree}`)).toEqual([]);
    expect(problemsOf(`future ${tree}`)).toEqual([TOO_LONG]);
  });
});

test.each([
  'past (S (NP Det:the N:puppy) (VP V:lick (NP Pron:I)))',
  'past (S (NP Det:the N:dog) (VP V:sniff (NP Det:the N:baby)))',
  'past (S (NP Pron:I) (VP V:pat (NP Det:a N:friend)))',
  'past (S (NP N:dad) (VP V:pat (NP Pron:I) (PP P:on (NP Det:the N:back)) Adv:gently))',
  'past (S (NP N:mom) (VP V:push (NP Det:the N:baby) (PP P:in (NP Det:the N:stroller))))',
  'past (S (NP N:mom) (VP V:push (NP Det:the N:baby (PP P:in (NP Det:the N:stroller)))))',
  'past (S (NP N:Ben) (VP V:pull (NP N:Mia) (PP P:on (NP Det:a N:sled))))',
  'past (S (NP N:dad) (VP V:wrap (NP Det:the N:baby) (PP P:in (NP Det:a N:blanket))))',
  'past (S (NP Pron:I) (VP V:beat (NP N:dad) (PP P:at (NP N:chess))))',
  'present (S (NP Pron:I) (VP V:live (NP Det:a Adj:happy N:life)))',
  'past (S (NP Pron:I) (VP V:dream (NP Det:a N:dream)))',
  'past (S (NP Pron:I) (VP V:dream (NP Pron:it)))',
  'present (S (NP Pron:we) (VP V:think (NP Adj:happy N:thought+pl)))',
])('Save takes a harmless use of a flagged verb: %s', (notation) => {
  expect(problemsOf(notation)).toEqual([]);
});

test.each([
  ['present (S (NP Det:a N:dog+pl) (VP V:run))', 'The dogs run.'],
  ['present (S (NP Det:the N:Pip) (VP V:run))', 'Pip runs.'],
  ['present (S (NP Det:the N:dog) (VP V:sleep (NP Det:a N:bone)))', 'The dog sleeps.'],
  ['present+ing (S (NP Pron:she) (VP V:know (NP Pron:it)))', 'She knows it.'],
  ['future (S (NP Pron:I) (VP V:run Adv:yesterday))', 'I ran yesterday.'],
  ['past (S (NP Pron:I) (VP V:sit (PP P:between (NP Det:the N:tree))))', 'I sat between the trees.'],
])('one tap mends %s', (notation, text) => {
  const sentence = readNotation(notation);
  expect(mended(sentence, judge(sentence).problems[0])).toBe(text);
});

test('a clash marks its node and all below it', () => {
  const sentence = readNotation('present (S (NP Det:the N:dog) (VP V:sleep (NP Det:a N:bone)))');
  const object = sentence.tree.children[1].children[1];
  expect([...clashingNodes(sentence, judge(sentence))]).toEqual(nodesOf(object).map(({ id }) => id));
});

describe('tips', () => {
  test.each([
    ['present (S (NP Det:the Adj:red Adj:big N:ball) (VP V:roll))', 'The big red ball rolls.'],
    ['present (S (NP Det:a Adj:old Adj:big N:dog) (VP V:run))', 'A big old dog runs.'],
    ['present (S (NP Det:the Adj:nice Adj:other N:dog) (VP V:run))', 'The other nice dog runs.'],
    ['present (S (NP Det: N:chicken) (VP V:run))', 'The chicken runs.'],
    ['present (S (NP Pron:I) (VP V:have (NP N:guitar)))', 'I have the guitar.'],
    ['present (S (NP Pron:we) (VP V:play (NP Det:the N:soccer)))', 'We play soccer.'],
  ])('%s saves, and a better wording is offered', (notation, text) => {
    const sentence = readNotation(notation);
    const { problems, tips } = judge(sentence);
    expect(problems).toEqual([]);
    expect(tips.map((tip) => mended(sentence, tip))).toEqual([text]);
  });

  test.each([
    ['present (S (NP Det:the N:sandwich) (VP V:sneeze))', 'That is silly! You can still save it.'],
    ['past (S (NP Pron:I) (VP V:drink (NP Det:a N:cup) (PP P:of (NP N:milk))))', 'This phrase fits better on “cup”.'],
    [
      'past (S (NP Pron:we) (VP V:discuss (NP Det:a N:book) (PP P:about (NP N:dog+pl))))',
      'This phrase fits better on “book”.',
    ],
    [
      'past (S (NP Pron:I) (VP V:put (NP Det:the N:hat (PP P:on (NP Det:the N:bed)))))',
      'This phrase fits better on “put”.',
    ],
  ])('%s saves with a remark', (notation, message) => {
    expect(judge(readNotation(notation))).toMatchObject({ problems: [], tips: [{ message }] });
  });

  test.each([
    'present (S (NP N:plant+pl) (VP V:need (NP N:water)))',
    'present (S (NP N:light) (VP V:travel Adv:fast))',
    'past (S (NP Det:the N:milk) (VP V:spill))',
    'present (S (NP Det:a N:flock (PP P:of (NP N:bird+pl))) (VP V:sing))',
    'present (S (NP Pron:I) (VP V:play (NP N:guitar)))',
  ])('%s is plain English and gets none', (notation) => {
    expect(judge(readNotation(notation))).toEqual({ problems: [], tips: [] });
  });

  test.each([
    'big red',
    'big friendly',
    'cold little',
    'old rusty',
    'only other',
    'happy first',
    'new best',
    'main big',
  ])('"%s" is everyday English and gets none', (pair) => {
    const [first, second] = pair.split(' ');
    const sentence = readNotation(`past (S (NP Pron:I) (VP V:see (NP Det:the Adj:${first} Adj:${second} N:truck)))`);
    expect(judge(sentence)).toEqual({ problems: [], tips: [] });
  });
});
