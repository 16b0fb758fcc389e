import { applyEdit } from '@/grammar/edits';
import type { Entry, Noun, Verb } from '@/grammar/entries';
import { generateSentence } from '@/grammar/generator/generate';
import { findWord } from '@/grammar/lexicon';
import { nounOf, verbOf } from '@/grammar/phrases';
import { pick, type Random } from '@/grammar/random';
import type { TreeNode, TreeSentence } from '@/grammar/tree';
import { wordSentence, type Token } from '@/grammar/wording';

/** A generated Level 1 sentence, with its parts at hand. */
export type Source = { sentence: TreeSentence; subject: TreeNode; noun: Noun; verb: Verb; tokens: Token[] };

/** `revisit` is the id of a missed word, which the item uses if it suits the drill. */
export type Maker<Item> = (random: Random, revisit?: string) => Item;

const TRIES_WITH_THE_MISSED_WORD = 6;

/** `likely` holds words that often suit, to spare many tries where few sentences do. */
export function drawSource(
  random: Random,
  revisit: string | undefined,
  suits: (source: Source) => boolean,
  likely: Entry[] = [],
): Source {
  const missed = findWord(revisit);
  for (let tries = 0; ; tries++) {
    const word: Entry | undefined =
      missed?.minLevel === 1 && tries < TRIES_WITH_THE_MISSED_WORD ? missed : pick(random, likely);
    const wish = word ? { [word.category]: word.id } : {};
    const sentence = generateSentence(1, random, wish);
    const [subject, verbPhrase] = sentence.tree.children;
    const { tokens } = wordSentence(sentence);
    const source = { sentence, subject, noun: nounOf(subject)!, verb: verbOf(verbPhrase)!, tokens };
    if (suits(source)) return source;
  }
}

export function withSubjectWord({ sentence, subject }: Source, word: Entry): TreeSentence {
  return applyEdit(sentence, { type: 'place', nodeId: subject.id, lexId: word.id }, 1);
}
