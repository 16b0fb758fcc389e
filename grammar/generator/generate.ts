import type { Level } from '@/grammar/entries';
import type { Structure } from '@/grammar/levels';
import { wordFor, wordsAt } from '@/grammar/lexicon';
import { pick, type Random } from '@/grammar/random';
import { selects } from '@/grammar/selection';
import { phrase, presentTense, slotWith, type TreeSentence } from '@/grammar/tree';

/** `structure` must show in the sentence; the `noun` or `verb`, named by id, is used when it can be. */
export type Wish = { structure?: Structure; noun?: string; verb?: string };

export function generateSentence(level: Level, random: Random, wish: Wish = {}): TreeSentence {
  const verb = pick(random, wordsAt('verb', 1));
  const nouns = wordsAt('noun', 1).filter(
    (noun) => noun.kind === 'count' && verb.uses.some((use) => !use.objects && selects(use.subjects, noun)),
  );
  if (nouns.length === 0) return generateSentence(level, random, wish);
  const article = wordFor('article', pick(random, ['a', 'the']));
  const subject = phrase('NP', [slotWith(article), slotWith(pick(random, nouns))]);
  return presentTense(phrase('S', [subject, phrase('VP', [slotWith(verb)])]));
}
