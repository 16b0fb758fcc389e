import { readNotation } from '@/grammar/notation';
import { judge } from '@/grammar/rules/judge';
import { taggedWords } from '@/grammar/tagging';
import { wordSentence } from '@/grammar/wording';

const SAVEABLE = {
  'the core cases': [
    ['present (S (NP Det:the N:dog) (VP V:run))', 'The dog runs.'],
    ['present (S (NP Det:the N:dog+pl) (VP V:run))', 'The dogs run.'],
    ['present (S (NP N:dog+pl) (VP V:run))', 'Dogs run.'],
    ['present (S (NP Det:a N:owl) (VP V:fly))', 'An owl flies.'],
    ['present (S (NP Det:a N:unicorn) (VP V:jump))', 'A unicorn jumps.'],
    ['present (S (NP Det:the N:child+pl) (VP V:sing))', 'The children sing.'],
    ['present (S (NP Det:the N:baby) (VP V:cry))', 'The baby cries.'],
    ['present (S (NP Det:the N:sheep) (VP V:eat))', 'The sheep eats.'],
    ['present (S (NP Det:the N:sheep+pl) (VP V:eat))', 'The sheep eat.'],
    ['present (S (NP Pron:I) (VP V:run))', 'I run.'],
    ['present (S (NP Pron:you) (VP V:run))', 'You run.'],
    ['present (S (NP Pron:she) (VP V:wash))', 'She washes.'],
    ['present (S (NP N:Pip) (VP V:go))', 'Pip goes.'],
    ['past (S (NP Det:the Adj:big N:cat) (VP V:see (NP Det:a N:bird)))', 'The big cat saw a bird.'],
    ['past (S (NP Det:a Adj:old N:dog) (VP V:bark))', 'An old dog barked.'],
    ['future (S (NP Det:a Adj:big N:owl) (VP V:fly))', 'A big owl will fly.'],
    ['past (S (NP Det:a Adj:honest N:girl) (VP V:help (NP Pron:I)))', 'An honest girl helped me.'],
    ['present (S (NP Pron:she) (VP V:have (NP Det:a N:kite)))', 'She has a kite.'],
    ['past (S (NP Pron:they) (VP V:see (NP Pron:he)))', 'They saw him.'],
    ['present (S (NP Pron:I) (VP V:see (NP Pron:I)))', 'I see myself.'],
    ['present (S (NP Det:the N:cat) (VP V:drink (NP N:milk)))', 'The cat drinks milk.'],
    ['past (S (NP Pron:we) (VP V:carry (NP Det:the N:box+pl)))', 'We carried the boxes.'],
    ['present (S (NP Det:the N:dog (PP P:near (NP Det:the N:cat+pl))) (VP V:run))', 'The dog near the cats runs.'],
    ['present (S (NP Det:the N:dog+pl (PP P:near (NP Det:the N:cat))) (VP V:run))', 'The dogs near the cat run.'],
    ['past (S (NP Det:the N:cat) (VP V:sit (PP P:beside (NP Pron:we))))', 'The cat sat beside us.'],
    ['present+ing (S (NP Pron:I) (VP V:run))', 'I am running.'],
    ['past+ing (S (NP Pron:you) (VP V:swim))', 'You were swimming.'],
    ['future+ing (S (NP Det:the N:mouse+pl) (VP V:hide Adv:quietly))', 'The mice will be hiding quietly.'],
  ],
  'a and an': [
    ['present (S (NP Det:a Adj:old Adj:gray N:cat) (VP V:sleep))', 'An old gray cat sleeps.'],
    ['present (S (NP Det:a Adj:big Adj:orange N:egg) (VP V:roll))', 'A big orange egg rolls.'],
    ['present (S (NP Det:a Adj: N:owl) (VP V:fly))', 'An owl flies.'],
    ['past (S (NP Pron:we) (VP V:wait (PP P:for (NP Det:a N:hour))))', 'We waited for an hour.'],
    ['past (S (NP Pron:I) (VP V:find (NP Det:a Adj:useful N:umbrella)))', 'I found a useful umbrella.'],
    [
      'past (S (NP Det:a N:ant (PP P:on (NP Det:a N:leaf))) (VP V:eat (NP Det:a N:apple)))',
      'An ant on a leaf ate an apple.',
    ],
  ],
  names: [
    ['present (S (NP N:mom) (VP V:run))', 'Mom runs.'],
    ['present (S (NP Det: N:grandpa) (VP V:sing))', 'Grandpa sings.'],
    ['past (S (NP Pron:I) (VP V:hug (NP N:dad)))', 'I hugged Dad.'],
    ['past (S (NP Pron:I) (VP V:hug (NP Det:the N:dad)))', 'I hugged the dad.'],
    ['past (S (NP Pron:I) (VP V:see (NP N:mom+pl)))', 'I saw moms.'],
    ['past (S (NP N:Mia) (VP V:wave (PP P:to (NP N:Ben))))', 'Mia waved to Ben.'],
    ['present (S (NP N:Pip+pl) (VP V:run))', 'Pip runs.'],
  ],
  'bare and mass nouns': [
    ['present (S (NP N:water) (VP V:drip))', 'Water drips.'],
    ['present (S (NP Det:the N:rice+pl) (VP V:cook))', 'The rice cooks.'],
    ['present (S (NP N:scissors) (VP V:cut (NP N:paper)))', 'Scissors cut paper.'],
    ['present (S (NP Pron:I) (VP V:like (NP N:cake)))', 'I like cake.'],
    ['past (S (NP Pron:I) (VP V:bake (NP Det:a N:cake)))', 'I baked a cake.'],
    ['past (S (NP Pron:he) (VP V:go (PP P:to (NP N:school)) (PP P:by (NP N:bus))))', 'He went to school by bus.'],
    ['present (S (NP Adj:other N:dog+pl) (VP V:bark))', 'Other dogs bark.'],
    ['present (S (NP Det:the Adj:other N:dog) (VP V:bark))', 'The other dog barks.'],
    ['present (S (NP Pron:I) (VP V:have (NP Det:a Adj:best N:friend)))', 'I have a best friend.'],
    ['future (S (NP Pron:we) (VP V:wait (PP P:until (NP Adj:next N:week))))', 'We will wait until next week.'],
    ['past (S (NP Pron:we) (VP V:talk (PP P:about (NP Adj:last N:year))))', 'We talked about last year.'],
  ],
  'words of quantity and rank': [
    ['present (S (NP Det:a N:lot (PP P:of (NP N:dog+pl))) (VP V:run))', 'A lot of dogs run.'],
    ['present (S (NP N:lot+pl (PP P:of (NP N:water))) (VP V:spill))', 'Lots of water spills.'],
    ['present (S (NP N:half (PP P:of (NP Det:the N:kid+pl))) (VP V:run))', 'Half of the kids run.'],
    ['present+ing (S (NP Det:the N:rest (PP P:of (NP Pron:we))) (VP V:walk))', 'The rest of us are walking.'],
    ['present (S (NP Det:a N:lot (PP P:of (NP Pron:you))) (VP V:run))', 'A lot of you run.'],
    ['present (S (NP Det:the N:number (PP P:of (NP N:kid+pl))) (VP V:grow))', 'The number of kids grows.'],
    ['past (S (NP Pron:I) (VP V:start (NP Adj:third N:grade)))', 'I started third grade.'],
    [
      'past (S (NP Pron:I) (VP V:stand (PP P:among (NP Det:a N:flock (PP P:of (NP N:goose+pl))))))',
      'I stood among a flock of geese.',
    ],
    [
      'past (S (NP Pron:I) (VP V:sit (PP P:between (NP Det:a N:pair (PP P:of (NP N:tree+pl))))))',
      'I sat between a pair of trees.',
    ],
    [
      'past (S (NP Det:the N:cat) (VP V:sit (PP P:on (NP N:top (PP P:of (NP Det:the N:box))))))',
      'The cat sat on top of the box.',
    ],
    ['past (S (NP Pron:I) (VP V:eat (NP N:part (PP P:of (NP Det:the N:cake)))))', 'I ate part of the cake.'],
  ],
  pronouns: [
    ['past (S (NP Pron:I) (VP V:draw (NP Det:a N:picture (PP P:of (NP Pron:I)))))', 'I drew a picture of myself.'],
    [
      'past (S (NP Pron:we) (VP V:write (NP Det:a N:story (PP P:about (NP Pron:we)))))',
      'We wrote a story about ourselves.',
    ],
    ['past (S (NP Pron:she) (VP V:draw (NP Det:a N:picture (PP P:of (NP Pron:I)))))', 'She drew a picture of me.'],
    ['past (S (NP Pron:I) (VP V:look (PP P:in (NP N:front (PP P:of (NP Pron:I))))))', 'I looked in front of me.'],
    ['past (S (NP Pron:we) (VP V:see (NP Pron:we)))', 'We saw ourselves.'],
    ['present (S (NP Pron:you) (VP V:help (NP Pron:you)))', 'You help yourself.'],
    ['present (S (NP Pron:he) (VP V:see (NP Pron:he)))', 'He sees him.'],
    ['present (S (NP Pron:they) (VP V:like (NP Pron:they)))', 'They like them.'],
    ['present (S (NP Pron:I) (VP V:talk (PP P:to (NP Pron:I))))', 'I talk to myself.'],
    ['present (S (NP Pron:I) (VP V:look (PP P:behind (NP Pron:I))))', 'I look behind me.'],
    ['past (S (NP Pron:I) (VP V:take (NP Pron:it) (PP P:with (NP Pron:I))))', 'I took it with me.'],
    ['past (S (NP Pron:I) (VP V:share (NP Det:a N:joke) (PP P:with (NP Pron:I))))', 'I shared a joke with myself.'],
    ['present (S (NP Pron:I) (VP V:have (NP Det:a N:pen) (PP P:on (NP Pron:I))))', 'I have a pen on me.'],
    ['present (S (NP Det:the N:dog (PP P:near (NP Pron:I))) (VP V:see (NP Pron:she)))', 'The dog near me sees her.'],
  ],
  tenses: [
    ['present+ing (S (NP Pron:she) (VP V:swim))', 'She is swimming.'],
    ['present+ing (S (NP Pron:they) (VP V:lie Adv:down))', 'They are lying down.'],
    ['past+ing (S (NP Pron:I) (VP V:dance))', 'I was dancing.'],
    ['past+ing (S (NP Det:the N:goose+pl) (VP V:fly Adv:south))', 'The geese were flying south.'],
    ['present+ing (S (NP Det:the N:pants) (VP V:dry))', 'The pants are drying.'],
    ['past (S (NP Pron:he) (VP V:study Adv:yesterday))', 'He studied yesterday.'],
    ['present+ing (S (NP Pron:we) (VP V:leave Adv:tomorrow))', 'We are leaving tomorrow.'],
  ],
  'verbs that need more': [
    ['past (S (NP Pron:we) (VP V:find Adv:out))', 'We found out.'],
    ['past (S (NP Det:the N:plane) (VP V:take Adv:off))', 'The plane took off.'],
    ['present (S (NP Pron:I) (VP V:put (PP P:on (NP Det:a N:coat))))', 'I put on a coat.'],
    ['present (S (NP Pron:I) (VP V:put (PP P:up (NP Det:a N:tent))))', 'I put up a tent.'],
    ['past (S (NP Pron:I) (VP V:pick (NP Pron:it) Adv:up))', 'I picked it up.'],
    ['past (S (NP Pron:I) (VP V:climb (PP P:up (NP Pron:it))))', 'I climbed up it.'],
    ['past (S (NP Pron:I) (VP V:explain (NP Pron:I)))', 'I explained myself.'],
    ['past (S (NP Pron:I) (VP V:run (PP P:from (NP N:school (PP P:to (NP N:home))))))', 'I ran from school to home.'],
    [
      'past (S (NP Pron:she) (VP V:put (NP Det:the N:cup) (PP P:on (NP Det:the N:table))))',
      'She put the cup on the table.',
    ],
    [
      'past (S (NP Pron:she) (VP V:put (NP Det:the N:ball) (PP P:with (NP Det:the N:toy+pl))))',
      'She put the ball with the toys.',
    ],
    ['present (S (NP Pron:she) (VP V:put (NP Pron:it) Adv:away))', 'She puts it away.'],
    ['past (S (NP Pron:we) (VP V:put (NP Det:the N:puzzle) Adv:together))', 'We put the puzzle together.'],
    ['past (S (NP Pron:he) (VP V:hand (NP Det:the N:box) Adv:down))', 'He handed the box down.'],
    ['present (S (NP N:plant+pl) (VP V:depend (PP P:on (NP N:water))))', 'Plants depend on water.'],
    ['present (S (NP Pron:it) (VP V:depend))', 'It depends.'],
    ['past (S (NP Pron:we) (VP V:get (PP P:on (NP Det:the N:bus))))', 'We got on the bus.'],
    ['past (S (NP Pron:we) (VP V:get Adv:up))', 'We got up.'],
    ['present (S (NP Pron:I) (VP V:think (PP P:of (NP Pron:you))))', 'I think of you.'],
  ],
  'everyday phrases': [
    ['past (S (NP Det:the N:dog) (VP V:chase (PP P:after (NP Det:the N:ball))))', 'The dog chased after the ball.'],
    ['present (S (NP Pron:I) (VP V:take (PP P:after (NP N:dad))))', 'I take after Dad.'],
    ['past (S (NP Pron:we) (VP V:head Adv:home))', 'We headed home.'],
    ['past (S (NP Pron:I) (VP V:tell (NP Pron:it) (PP P:to (NP N:Ben))))', 'I told it to Ben.'],
    ['past (S (NP Det:the N:seed) (VP V:sprout (NP N:leaf+pl)))', 'The seed sprouted leaves.'],
    ['past (S (NP Pron:we) (VP V:leave (PP P:at (NP N:sunrise))))', 'We left at sunrise.'],
    ['past (S (NP Pron:I) (VP V:write (PP P:in (NP N:pencil))))', 'I wrote in pencil.'],
    ['past (S (NP Pron:I) (VP V:look (PP P:out (NP Det:the N:window))))', 'I looked out the window.'],
    ['present (S (NP Pron:I) (VP V:take (PP P:out (NP Det:the N:trash))))', 'I take out the trash.'],
    [
      'past (S (NP Det:a N:bee) (VP V:sting (NP Pron:I) (PP P:in (NP Det:the N:woods))))',
      'A bee stung me in the woods.',
    ],
    ['present+ing (S (NP Det:the N:police) (VP V:come))', 'The police are coming.'],
    ['past (S (NP Pron:I) (VP V:start (NP Adj:sixth N:grade)))', 'I started sixth grade.'],
  ],
  'between and among': [
    ['past (S (NP Pron:I) (VP V:sit (PP P:between (NP Det:the N:tree+pl))))', 'I sat between the trees.'],
    ['past (S (NP Pron:I) (VP V:sit (PP P:between (NP Pron:you))))', 'I sat between you.'],
    ['past (S (NP Pron:I) (VP V:stand (PP P:among (NP Det:the N:crowd))))', 'I stood among the crowd.'],
  ],
  'what is close to unkind but is not': [
    ['past (S (NP Det:the N:dog) (VP V:bite (NP Pron:I)))', 'The dog bit me.'],
    ['past (S (NP Det:the N:ball) (VP V:hit (NP Pron:we)))', 'The ball hit us.'],
    ['past (S (NP N:mom) (VP V:drop (NP Pron:I) Adv:off))', 'Mom dropped me off.'],
    ['present (S (NP Pron:we) (VP V:beat (NP Det:the Adj:other N:team)))', 'We beat the other team.'],
    ['past (S (NP Pron:we) (VP V:fight (NP Det:the N:pirate+pl)))', 'We fought the pirates.'],
    [
      'past (S (NP N:dad) (VP V:pull (NP Det:the N:boy (PP P:from (NP Det:the N:lake)))))',
      'Dad pulled the boy from the lake.',
    ],
    ['past (S (NP Pron:I) (VP V:throw (NP Det:a N:snowball (PP P:at (NP N:dad)))))', 'I threw a snowball at Dad.'],
    ['present (S (NP Pron:he) (VP V:climb (PP P:like (NP Det:a N:monkey))))', 'He climbs like a monkey.'],
    ['present (S (NP Pron:I) (VP V:sleep (PP P:like (NP Det:a N:baby))))', 'I sleep like a baby.'],
    ['present (S (NP Pron:I) (VP V:want (NP Det:a N:pet (PP P:like (NP Det:a N:dog)))))', 'I want a pet like a dog.'],
    ['present (S (NP Det:the N:cat) (VP V:have (NP Adj:white N:foot+pl)))', 'The cat has white feet.'],
    ['present (S (NP Det:the N:elephant) (VP V:have (NP Adj:huge N:ear+pl)))', 'The elephant has huge ears.'],
    ['present (S (NP Pron:I) (VP V:have (NP Det:a Adj:broken N:arm)))', 'I have a broken arm.'],
    ['present (S (NP Pron:I) (VP V:have (NP Det:a Adj:bad N:cough)))', 'I have a bad cough.'],
    ['past (S (NP Det:the Adj:blue N:team) (VP V:win))', 'The blue team won.'],
    ['present (S (NP Det:the N:baby) (VP V:wear (NP Det:a N:diaper)))', 'The baby wears a diaper.'],
    ['past (S (NP Pron:I) (VP V:clean (NP Det:the N:toilet)))', 'I cleaned the toilet.'],
    ['past (S (NP Pron:we) (VP V:laugh (PP P:at (NP Det:the N:clown))))', 'We laughed at the clown.'],
    ['past (S (NP Pron:I) (VP V:laugh (PP P:at (NP Pron:I))))', 'I laughed at myself.'],
    ['past (S (NP Pron:I) (VP V:make (NP N:cookie+pl (PP P:with (NP N:mom)))))', 'I made cookies with Mom.'],
    [
      'past (S (NP Pron:I) (VP V:sleep (PP P:in (NP Det:a N:tent (PP P:with (NP N:dad))))))',
      'I slept in a tent with Dad.',
    ],
    ['present (S (NP Det:the Adj:brown N:dog) (VP V:eat (NP Pron:they)))', 'The brown dog eats them.'],
    ['present (S (NP Pron:she) (VP V:swim (PP P:like (NP Det:a N:fish))))', 'She swims like a fish.'],
    ['present (S (NP N:mom) (VP V:smell (PP P:like (NP Det:a N:rose))))', 'Mom smells like a rose.'],
    ['past (S (NP N:dad) (VP V:burn (NP Det:the N:toast)))', 'Dad burned the toast.'],
    [
      'past (S (NP Pron:he) (VP V:cut (NP Det:the N:hair (PP P:of (NP Det:the N:king)))))',
      'He cut the hair of the king.',
    ],
    [
      'past (S (NP Pron:I) (VP V:shake (NP Det:the N:hand (PP P:of (NP Det:the N:king)))))',
      'I shook the hand of the king.',
    ],
  ],
  'empty optional slots': [
    ['present (S (NP Det:the Adj: N:dog (PP P: (NP Det: N:))) (VP V:eat (NP Det: N:) Adv:))', 'The dog eats.'],
  ],
};

describe.each(Object.entries(SAVEABLE))('%s', (_, cases) => {
  test.each(cases)('%s', (notation, text) => {
    const sentence = readNotation(notation);
    expect(wordSentence(sentence).text).toBe(text);
    expect(judge(sentence).problems).toEqual([]);
  });
});

test.each([
  ['present (S (NP Det: N:) (VP V:))', '___ ___'],
  ['present (S (NP Det: N:dog) (VP V:run))', '___ dog runs'],
  ['present (S (NP Det:the N:dog) (VP V:like (NP Det: N:)))', 'The dog likes ___'],
  ['past (S (NP Pron:I) (VP V:run (PP P:to (NP Det: N:))))', 'I ran to ___'],
])('an unfinished tree shows its gaps and has no period: %s', (notation, text) => {
  expect(wordSentence(readNotation(notation)).text).toBe(text);
});

test('the answer key scores helping verbs as verbs, and neither pronouns nor adverbs', () => {
  expect(taggedWords(readNotation('future+ing (S (NP Pron:we) (VP V:fish Adv:quietly))'))).toEqual([
    { text: 'We', category: 'pronoun', scored: false },
    { text: 'will', category: 'verb', scored: true },
    { text: 'be', category: 'verb', scored: true },
    { text: 'fishing', category: 'verb', scored: true },
    { text: 'quietly', category: 'adverb', scored: false },
  ]);
});
