/** What a teacher knows about words beyond their classes. The lists are in `sense.json`. */
import sense from '@/assets/lexicon/sense.json';
import type { Verb } from '@/grammar/entries';
import type { Token } from '@/grammar/wording';

export type VerbGroup = keyof typeof sense.verbs;

const STEM_LENGTH = 3;
const TOPICS: string[][] = Object.values(sense.topics);

export function isIn(group: VerbGroup, verb: Verb): boolean {
  return sense.verbs[group].lemmas.includes(verb.lemma);
}

/**
 * An adjective and another word on its topic either clash ("the slow bus raced") or repeat ("the happy boy sang
 * happily"). A verb lists its own adverbs, so those two never clash.
 */
export function repeatsATopic(tokens: Token[]): boolean {
  const words = tokens.filter(({ category }) => category !== 'noun');
  return TOPICS.some((topic) => {
    const onTopic = words.filter(({ lemma, reason }) => reason !== 'helper' && topic.includes(lemma));
    return onTopic.length > 1 && onTopic.some(({ category }) => category === 'adjective');
  });
}

/** "The composer composes", "tasted the tasty soup". */
export function repeatsAStem(tokens: Token[]): boolean {
  const stems = tokens
    .filter(({ category, reason }) => reason !== 'helper' && category !== 'article' && category !== 'preposition')
    .map(({ lemma }) => lemma.slice(0, STEM_LENGTH));
  return new Set(stems).size < stems.length;
}
