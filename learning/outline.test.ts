import { readNotation } from '@/grammar/notation';
import { outlineOf } from '@/learning/outline';

test('an outline holds the sentence and its tree, with helping verbs beside their verb', () => {
  const sentence = readNotation('future+ing (S (NP Det:a N:owl) (VP V:sing (PP P:to (NP Det: N:mom)) Adv:softly))');
  expect(outlineOf(sentence)).toBe(
    `An owl will be singing to Mom softly.

sentence
  noun phrase
    article: An
    noun: owl
  verb phrase
    verb: will be singing
    prepositional phrase
      preposition: to
      noun phrase
        noun: Mom
    adverb: softly`,
  );
});
