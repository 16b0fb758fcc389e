import type { Level } from '@/grammar/entries';

export type Standard = { code: string; skill: string };

/** Common Core language standards, in our own words, under the level that first practices each. */
export const STANDARDS: Record<Level | 'all', Standard[]> = {
  1: [
    { code: 'L.K.1b', skill: 'Everyday nouns and verbs' },
    { code: 'L.K.1c', skill: 'Plurals with -s and -es' },
    { code: 'L.1.1b', skill: 'Common nouns and names' },
    { code: 'L.1.1c', skill: 'Matching a verb to one or many' },
    { code: 'L.1.1d', skill: 'Personal pronouns' },
    { code: 'L.1.1h', skill: 'Articles' },
    { code: 'L.2.1b', skill: 'Common irregular plurals' },
    { code: 'L.3.1b', skill: 'Regular and irregular plurals' },
    { code: 'L.3.1f', skill: 'Agreement of subject with verb, and pronoun with noun' },
  ],
  2: [
    { code: 'L.1.1e', skill: 'Verbs for past, present and future' },
    { code: 'L.1.1f', skill: 'Everyday adjectives' },
    { code: 'L.2.1d', skill: 'The past of common irregular verbs' },
    { code: 'L.3.1d', skill: 'Regular and irregular verbs' },
    { code: 'L.3.1e', skill: 'The simple tenses' },
    { code: 'L.4.1d', skill: 'The usual order of adjectives' },
    { code: 'L.5.1c', skill: 'Tense to show time' },
    { code: 'L.6.1a', skill: 'Subject and object pronouns' },
  ],
  3: [
    { code: 'L.K.1e', skill: 'The commonest prepositions' },
    { code: 'L.1.1i', skill: 'Everyday prepositions' },
    { code: 'L.4.1e', skill: 'Building prepositional phrases' },
    { code: 'L.5.1a', skill: 'What a preposition does' },
    { code: 'L.7.1a', skill: 'What a phrase does' },
    { code: 'L.7.1c', skill: 'Placing a phrase in a sentence' },
  ],
  4: [
    { code: 'L.2.1e', skill: 'Choosing between adjective and adverb' },
    { code: 'L.4.1b', skill: 'The progressive tenses' },
  ],
  all: [
    { code: 'L.K.1f', skill: 'Making and growing whole sentences together' },
    { code: 'L.1.1j', skill: 'Making and growing simple statements' },
    { code: 'L.2.1f', skill: 'Making, growing and rearranging simple sentences' },
    { code: 'L.3.1a', skill: 'What each part of speech does' },
    { code: 'L.4.1f', skill: 'Telling a sentence from a fragment' },
  ],
};
