import { isFitForChallenge } from '@/grammar/generator/screening';
import { hasSecondReading } from '@/grammar/generator/second-reading';
import { readNotation } from '@/grammar/notation';
import { wordSentence } from '@/grammar/wording';

describe('a second reading', () => {
  it.each([
    ['The orange flies.', true, 'present (S (NP Det:the N:orange) (VP V:fly))'],
    ['The giant waves.', true, 'present (S (NP Det:the N:giant) (VP V:wave))'],
    ['The plastic cup fell.', true, 'past (S (NP Det:the Adj:plastic N:cup) (VP V:fall))'],
    ['The duck flies.', false, 'present (S (NP Det:the N:duck) (VP V:fly))'],
    ['The orange fell.', false, 'past (S (NP Det:the N:orange) (VP V:fall))'],
    ['The girl saw a rose.', false, 'past (S (NP Det:the N:girl) (VP V:see (NP Det:a N:rose)))'],
    ['The dog is running home.', false, 'present+ing (S (NP Det:the N:dog) (VP V:run Adv:home))'],
  ])('of "%s": %s', (text, expected, notation) => {
    const wording = wordSentence(readNotation(notation));
    expect(wording.text).toBe(text);
    expect(hasSecondReading(wording.tokens)).toBe(expected);
  });
});

describe('Level 2 screening', () => {
  const isFit = (notation: string): boolean => isFitForChallenge(readNotation(notation), 2, 'past');

  it('passes a plain sentence', () => {
    expect(isFit('past (S (NP Det:the Adj:big N:cat) (VP V:see (NP Det:a N:bird)))')).toBe(true);
  });

  it.each([
    ['lacks its focus', 'future (S (NP Det:the N:cat) (VP V:run))'],
    ['has too few scored words', 'past (S (NP N:cat+pl) (VP V:run))'],
    ['has too many', 'past (S (NP Det:the Adj:big N:cat) (VP V:see (NP Det:a Adj:little N:bird)))'],
    ['contradicts itself', 'past (S (NP Det:the Adj:quiet N:boy) (VP V:shout))'],
    ['repeats a stem', 'past (S (NP Det:the N:singer) (VP V:sing))'],
    ['would set a class snickering', 'past (S (NP Det:the N:ball+pl) (VP V:fall))'],
    ['earns a tip', 'past (S (NP Det:the Adj:red Adj:big N:ball) (VP V:fall))'],
    ['could not be saved', 'past (S (NP Det:a N:cat+pl) (VP V:run))'],
  ])('refuses one that %s', (_, notation) => {
    expect(isFit(notation)).toBe(false);
  });
});
