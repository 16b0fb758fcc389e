/** Names and lines that more than one screen shows, or that Twig says. Twig's lines keep to early-reader words. */
import type { Category } from '@/grammar/entries';
import type { Structure } from '@/grammar/levels';
import type { PhraseType } from '@/grammar/tree';

export const APP_NAME = 'Grammar Learning Kids';

type PartOfSpeech = { withArticle: string; plural: string; question: string; job: string; prompt: string };

export const PARTS_OF_SPEECH: Record<Category, PartOfSpeech> = {
  article: {
    withArticle: 'an article',
    plural: 'Articles',
    question: 'A, an or the?',
    job: 'points to a noun',
    prompt: 'Pick a little word to start.',
  },
  noun: {
    withArticle: 'a noun',
    plural: 'Nouns',
    question: 'Who or what?',
    job: 'names who or what',
    prompt: 'Who or what? Pick a noun.',
  },
  pronoun: {
    withArticle: 'a pronoun',
    plural: 'Pronouns',
    question: 'In place of a noun?',
    job: 'stands in for a noun',
    prompt: 'Pick a pronoun. It stands in for a noun.',
  },
  verb: {
    withArticle: 'a verb',
    plural: 'Verbs',
    question: 'Does what?',
    job: 'tells what happens',
    prompt: 'What happens? Pick a verb.',
  },
  adjective: {
    withArticle: 'an adjective',
    plural: 'Adjectives',
    question: 'What kind?',
    job: 'tells what kind',
    prompt: 'What kind? Pick an adjective.',
  },
  preposition: {
    withArticle: 'a preposition',
    plural: 'Prepositions',
    question: 'In, on, with…?',
    job: 'links a noun to another word',
    prompt: 'In, on, with? Pick a preposition.',
  },
  adverb: {
    withArticle: 'an adverb',
    plural: 'Adverbs',
    question: 'How? When?',
    job: 'tells how, when or where',
    prompt: 'How, when or where? Pick an adverb.',
  },
};

export const PHRASE_NAMES: Record<PhraseType, string> = {
  S: 'sentence',
  NP: 'noun phrase',
  VP: 'verb phrase',
  PP: 'prepositional phrase',
};

export const STRUCTURES: Record<Structure, { name: string; example: string; shape: Category }> = {
  article: { name: 'Articles', example: 'a, an, the', shape: 'article' },
  noun: { name: 'Nouns', example: 'dog, dogs', shape: 'noun' },
  pronoun: { name: 'Pronouns', example: 'she, it, they', shape: 'pronoun' },
  present: { name: 'Present-tense verbs', example: 'run, runs', shape: 'verb' },
  adjective: { name: 'Adjectives', example: 'the big cat', shape: 'adjective' },
  object: { name: 'Direct objects', example: 'sees a bird', shape: 'noun' },
  past: { name: 'Past tense', example: 'jumped, saw', shape: 'verb' },
  future: { name: 'Future tense', example: 'will jump', shape: 'verb' },
  nounPhrasePP: { name: 'Prepositional phrases on nouns', example: 'the bird in the tree', shape: 'preposition' },
  verbPhrasePP: { name: 'Prepositional phrases on verbs', example: 'runs to the park', shape: 'preposition' },
  adverb: { name: 'Adverbs', example: 'sings softly', shape: 'adverb' },
  progressive: { name: 'Progressive tenses', example: 'is running', shape: 'verb' },
};

export const TWIG_SAYS = {
  welcome: 'Hi! I am Twig. Want to learn with me?',
  nextLesson: 'Good work! Want to learn some more?',
  readyToSave: 'You made a sentence! Tap Save.',
  pickTense: 'When does it happen?',
  tagWords: 'Tap a word. Then tap what kind it is.',
  readyToCheck: 'All done? Tap Check.',
  fixWords: 'Tap a word with an X. Try again!',
  allRight: 'Yes! You got them all.',
  corrected: 'You fixed it! Good work.',
  showAnswer: 'Good try! Look at the tree.',
  roundGreat: 'Wow! You know your words.',
  roundGood: 'Good work! Every try helps you grow.',
  sort: 'What kind of word is this?',
  order: 'Tap the words to put them on the tree.',
  orderWhy: 'First comes who or what. Then comes what happens.',
  agreement: 'Which word sounds right?',
  article: 'Is it “a” or “an”?',
  pronoun: 'Pick a pronoun to stand in for these words.',
  whole: 'Is this a whole sentence?',
  wholeWhy: 'It tells who or what, and what happens.',
  noVerbWhy: 'It does not tell what happens. It needs a verb.',
  noSubjectWhy: 'It does not tell who or what does it.',
  tryAgain: 'Try again!',
  foundIt: 'Yes! You found it.',
  lessonDone: 'You did it! Now you can try some more.',
} as const;

export const NOTICES = {
  noStudents: 'Ask an adult to add students',
  emptyGallery: 'No sentences shared yet — build one in Create',
  noSharing: "Sharing isn't available on this device",
  writeFailed: 'That could not be stored. The device may be full.',
  shareFailed: 'That could not be shared.',
  readFailed: 'That could not be opened.',
} as const;
