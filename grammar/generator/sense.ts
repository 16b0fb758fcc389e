/** What a teacher knows about words beyond their classes. The lists are in `sense.json`. */
import sense from '@/assets/lexicon/sense.json';
import type { Adjective, Verb } from '@/grammar/entries';
import type { Token } from '@/grammar/wording';

export type VerbGroup = keyof typeof sense.verbs;

const STEM_LENGTH = 3;
const TOPICS: string[][] = Object.values(sense.topics);
const GROUPS = new Map(Object.entries(sense.verbs).map(([group, { lemmas }]) => [group, new Set(lemmas)]));
const DEEDS = new Map(sense.motives.flatMap(({ adjectives, verbs }) => adjectives.map((lemma) => [lemma, verbs])));

export function isIn(group: VerbGroup, verb: Verb): boolean {
  return GROUPS.get(group)?.has(verb.lemma) ?? false;
}

/** The verbs that a trait gives a reason for: the thirsty dog drinks. Undefined for an adjective that is no trait. */
export function deedsOf({ lemma }: Pick<Adjective, 'lemma'>): string[] | undefined {
  return DEEDS.get(lemma);
}

/**
 * An adjective and another word on its topic either clash ("the slow bus raced") or repeat ("the happy boy sang
 * happily"). A verb lists its own adverbs, so those two never clash, and nor do a trait and its deed.
 */
export function repeatsATopic(tokens: Token[]): boolean {
  const words = tokens.filter(({ category, reason }) => category !== 'noun' && reason !== 'helper');
  return TOPICS.some((topic) => {
    const onTopic = words.filter(({ lemma }) => topic.includes(lemma));
    const adjectives = onTopic.filter(({ category }) => category === 'adjective');
    const deeds = adjectives.flatMap((adjective) => deedsOf(adjective) ?? []);
    return adjectives.length > 0 && onTopic.filter(({ lemma }) => !deeds.includes(lemma)).length > 1;
  });
}

/** A spelling that older children also know as slang. Create offers it, but the app never says it unasked. */
export function holdsSlang(tokens: Token[]): boolean {
  return tokens.some(({ text }) => sense.slang.includes(text.toLowerCase()));
}

/** "The composer composes", "tasted the tasty soup". */
export function repeatsAStem(tokens: Token[]): boolean {
  const stems = tokens
    .filter(({ category, reason }) => reason !== 'helper' && category !== 'article' && category !== 'preposition')
    .map(({ lemma }) => lemma.slice(0, STEM_LENGTH));
  return new Set(stems).size < stems.length;
}
