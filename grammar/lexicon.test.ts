/** Guards the JSON that a teacher edits. Each test lists its faults by word, so a failure names the bad entry. */
import { icons } from '@iconify-json/fluent-emoji-flat/icons.json';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

import classFile from '@/assets/lexicon/classes.json';
import sense from '@/assets/lexicon/sense.json';
import type { Category, Entry, Selection } from '@/grammar/entries';
import { LEVELS, TOP_LEVEL } from '@/grammar/levels';
import { ALL_WORDS, CATEGORIES, findWord, spellingsOf, wordId, wordsAt } from '@/grammar/lexicon';
import { LEXICON_FILES } from '@/grammar/lexicon-files';
import { ADJECTIVE_ORDER } from '@/grammar/rules/noun-phrase';

const ROOT = join(__dirname, '..');
const readLines = (path: string): string[] => readFileSync(join(ROOT, path), 'utf8').trim().split(/\r?\n/);

const spelling = v.pipe(v.string(), v.regex(/^[A-Za-z][a-z]*$/));
const names = v.array(v.string());
const someNames = v.pipe(names, v.nonEmpty());
const flag = v.optional(v.boolean());
const number = v.picklist(['sg', 'pl']);
const common = { lemma: spelling, minLevel: v.picklist(LEVELS), picture: v.optional(v.string()), sortable: flag };

const SHAPES: Record<Category, v.GenericSchema> = {
  article: v.strictObject(common),
  pronoun: v.strictObject({
    ...common,
    person: v.picklist([1, 2, 3]),
    number,
    forms: v.strictObject({ object: spelling, reflexive: spelling }),
  }),
  noun: v.strictObject({
    ...common,
    kind: v.picklist(['count', 'mass', 'proper', 'plural']),
    number,
    forms: v.strictObject({ plural: v.optional(spelling) }),
    vowelSound: v.boolean(),
    classes: someNames,
    countOrMass: flag,
    usedAsName: flag,
    bareAfter: v.optional(someNames),
    unique: flag,
    usuallyPlural: flag,
    pronouns: v.optional(someNames),
  }),
  verb: v.strictObject({
    ...common,
    forms: v.strictObject({ third: spelling, past: spelling, pastPart: spelling, ing: spelling }),
    transitive: v.boolean(),
    onlyObjects: v.optional(someNames),
    needsObject: flag,
    phraseForObject: v.optional(someNames),
    needsPhrase: v.optional(v.union([v.literal('place'), someNames])),
    neverWith: v.optional(someNames),
    neverProgressive: flag,
    rarelyProgressive: flag,
    notOnPeople: flag,
    uses: v.array(
      v.strictObject({
        subjects: someNames,
        objects: v.optional(someNames),
        phrases: v.optional(v.record(v.string(), someNames)),
        alwaysPhrase: flag,
        adverbs: v.optional(someNames),
      }),
    ),
  }),
  adjective: v.strictObject({
    ...common,
    vowelSound: v.boolean(),
    order: v.picklist(ADJECTIVE_ORDER),
    nouns: names,
    notOnPeople: flag,
    needsThe: flag,
  }),
  preposition: v.strictObject({
    ...common,
    place: flag,
    needsPlural: flag,
    onlyAfterVerbs: v.optional(names),
    pairs: v.array(v.strictObject({ nouns: someNames, objects: someNames })),
  }),
  adverb: v.strictObject({
    ...common,
    classes: someNames,
    place: flag,
    tenses: v.optional(v.pipe(v.array(v.picklist(['present', 'past', 'future'])), v.nonEmpty())),
  }),
};

/** The files as they are on disk, before the app adds to their entries. */
function readFiles(category: Category): { path: string; theme: string; picture: string; words: { lemma: string }[] }[] {
  const folder = join(ROOT, 'assets/lexicon', `${category}s`);
  return readdirSync(folder).map((name) => ({
    path: `${category}s/${name}`,
    ...JSON.parse(readFileSync(join(folder, name), 'utf8')),
  }));
}

const files = CATEGORIES.flatMap((category) => readFiles(category).map((file) => ({ ...file, category })));

/** "noun-dog: has no picture" for each fault that `check` finds. */
function faultsOf<W extends Entry>(words: W[], check: (word: W) => (string | false | undefined)[]): string[] {
  return words.flatMap((word) => check(word).flatMap((fault) => (fault ? `${word.id}: ${fault}` : [])));
}

function unknown(category: Category, lemmas: string[] = []): string[] {
  return lemmas.filter((lemma) => !findWord(wordId(category, lemma))).map((lemma) => `no ${category} "${lemma}"`);
}

function unknownTerms(category: 'noun' | 'adverb', selection: Selection = []): string[] {
  const terms = selection.map((term) => term.replace(/^-/, '')).filter((term) => !(term in classFile[category]));
  return unknown(category, terms);
}

function unknownNamesIn(word: Entry): string[] {
  switch (word.category) {
    case 'noun':
    case 'adverb':
      return [
        ...word.classes.filter((name) => !(name in classFile[word.category])).map((name) => `no class ${name}`),
        ...(word.category === 'noun'
          ? [...unknown('preposition', word.bareAfter), ...unknown('pronoun', word.pronouns)]
          : []),
      ];
    case 'adjective':
      return unknownTerms('noun', word.nouns);
    case 'preposition':
      return [
        ...unknown('verb', word.onlyAfterVerbs),
        ...word.pairs.flatMap(({ nouns, objects }) => unknownTerms('noun', [...nouns, ...objects])),
      ];
    case 'verb':
      return [
        ...unknown('noun', word.onlyObjects),
        ...unknown('preposition', word.phraseForObject),
        ...unknown('preposition', word.neverWith),
        ...unknown(
          'preposition',
          word.needsPhrase === 'place' ? [] : word.needsPhrase?.filter((lemma) => !findWord(wordId('adverb', lemma))),
        ),
        ...word.uses.flatMap(({ subjects, objects = [], phrases = {}, adverbs }) => [
          ...unknownTerms('noun', [...subjects, ...objects, ...Object.values(phrases).flat()]),
          ...unknown('preposition', Object.keys(phrases)),
          ...unknownTerms('adverb', adverbs),
        ]),
      ];
    default:
      return [];
  }
}

describe('the files', () => {
  it('are all listed in lexicon-files.ts', () => {
    const unlisted = files.filter(
      ({ category, theme }) => !LEXICON_FILES[category].some((file) => file.theme === theme),
    );
    expect(unlisted.map(({ path }) => path)).toEqual([]);
    expect(Object.values(LEXICON_FILES).flat()).toHaveLength(files.length);
  });

  it('have a title that fits the drawer and a picture of the set', () => {
    const bad = files.filter(({ theme, picture }) => !theme || theme.length > 14 || !(picture in icons));
    expect(bad.map(({ path }) => path)).toEqual([]);
  });

  it('hold only entries of the right shape', () => {
    const faults = files.flatMap(({ path, category, words }) =>
      words.flatMap((word) =>
        (v.safeParse(SHAPES[category], word).issues ?? []).map(
          (issue) => `${path}, ${word.lemma}: ${v.getDotPath(issue)}: ${issue.message}`,
        ),
      ),
    );
    expect(faults).toEqual([]);
  });
});

describe('each word', () => {
  it('is listed once in its category', () => {
    expect(faultsOf(ALL_WORDS, (word) => [findWord(word.id) !== word && 'is listed twice'])).toEqual([]);
  });

  it('names only classes and words that exist', () => {
    expect(faultsOf(ALL_WORDS, unknownNamesIn)).toEqual([]);
  });

  it('has a picture of the set, and must have one if it is a Level 1 common noun', () => {
    const faults = faultsOf(ALL_WORDS, (word) => [
      word.picture !== undefined && !(word.picture in icons) && `no picture "${word.picture}"`,
      word.category === 'noun' && word.minLevel === 1 && word.kind !== 'proper' && !word.picture && 'needs a picture',
    ]);
    expect(faults).toEqual([]);
  });

  it('starts no earlier than the structure that it needs', () => {
    const firstLevels: Partial<Record<Category, number>> = { adjective: 2, preposition: 3, adverb: 4 };
    const firstLevelOf = (word: Entry): number =>
      word.category === 'verb' ? (word.needsPhrase ? 3 : word.needsObject ? 2 : 1) : (firstLevels[word.category] ?? 1);
    const faults = faultsOf(ALL_WORDS, (word) => [
      word.minLevel < firstLevelOf(word) && `cannot be used before Level ${firstLevelOf(word)}`,
    ]);
    expect(faults).toEqual([]);
  });

  it('takes "a" or "an" as CMUdict sounds it', () => {
    const words = [...wordsAt('noun', TOP_LEVEL), ...wordsAt('adjective', TOP_LEVEL)];
    const faults = faultsOf(words, ({ lemma, vowelSound }) => {
      // A word that CMUdict lacks goes by its first letter.
      const sound = dictionary[lemma.toLowerCase()] ?? lemma.toUpperCase();
      return [/^[AEIOU]/.test(sound) !== vowelSound && `vowelSound differs from ${sound}`];
    });
    expect(faults).toEqual([]);
  });

  it('has the number and forms of its kind, if it is a noun', () => {
    const faults = faultsOf(wordsAt('noun', TOP_LEVEL), ({ kind, number: ownNumber, forms, lemma, unique }) => [
      (kind === 'plural') !== (ownNumber === 'pl') && `a ${kind} noun cannot be ${ownNumber}`,
      kind === 'count' && !unique && !forms.plural && 'needs a plural',
      (kind === 'proper') !== /^[A-Z]/.test(lemma) && 'only a name has a capital',
    ]);
    expect(faults).toEqual([]);
  });

  it('has uses that agree with its flags, if it is a verb', () => {
    const faults = faultsOf(wordsAt('verb', TOP_LEVEL), ({ transitive, needsObject, phraseForObject, uses }) => [
      needsObject && !transitive && 'needs an object but is not transitive',
      !transitive && uses.some(({ objects }) => objects) && 'has objects but is not transitive',
      needsObject && !phraseForObject && uses.some(({ objects }) => !objects) && 'has a use with no object',
      uses.some(({ alwaysPhrase, phrases }) => alwaysPhrase && !phrases) && 'has alwaysPhrase with no phrases',
    ]);
    expect(faults).toEqual([]);
  });

  it('is not a screened word', () => {
    const screened = new Set(readLines('tests/fixtures/screened-words.txt'));
    const faults = faultsOf(ALL_WORDS, (word) =>
      spellingsOf(word).map((text) => screened.has(text) && `"${text}" is not for children`),
    );
    expect(faults).toEqual([]);
  });
});

describe('the lexicon', () => {
  it.each(LEVELS)('adds at least 400 words at Level %i', (level) => {
    expect(ALL_WORDS.filter(({ minLevel }) => minLevel === level).length).toBeGreaterThanOrEqual(400);
  });

  it.each([
    ['noun', 1000],
    ['verb', 400],
    ['adjective', 300],
    ['adverb', 100],
    ['preposition', 25],
  ] as const)('has enough of the category %s', (category, least) => {
    expect(wordsAt(category, TOP_LEVEL).length).toBeGreaterThanOrEqual(least);
  });

  it('holds at least 2,000 words', () => {
    expect(ALL_WORDS.length).toBeGreaterThanOrEqual(2000);
  });

  it('keeps every released word, because saved sentences hold their ids', () => {
    expect(readLines('tests/fixtures/released-word-ids.txt').filter((id) => !findWord(id))).toEqual([]);
  });

  it('nests classes only within classes that exist', () => {
    const parents = Object.values(classFile.noun).flatMap((entry) => ('within' in entry ? entry.within : []));
    expect(parents.filter((name) => !(name in classFile.noun))).toEqual([]);
  });

  it('names only its own words in sense.json', () => {
    const inAnyCategory = (lemma: string): boolean => CATEGORIES.some((category) => findWord(wordId(category, lemma)));
    expect(Object.values(sense.verbs).flatMap(({ lemmas }) => unknown('verb', lemmas))).toEqual([]);
    expect(
      sense.motives.flatMap(({ adjectives, verbs }) => [
        ...unknown('adjective', adjectives),
        ...unknown('verb', verbs),
      ]),
    ).toEqual([]);
    expect(Object.values(sense.topics).flatMap((lemmas) => lemmas.filter((lemma) => !inAnyCategory(lemma)))).toEqual(
      [],
    );
  });
});
