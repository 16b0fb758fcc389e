/** The shape of a word. The JSON under `assets/lexicon/` holds all of it but `id`, `category` and `theme`. */

export type Level = 1 | 2 | 3 | 4;
export type Tense = 'present' | 'past' | 'future';
export type GrammaticalNumber = 'sg' | 'pl';
export type Category = 'article' | 'noun' | 'pronoun' | 'verb' | 'adjective' | 'preposition' | 'adverb';

/** Names words by class in capitals ("PET"), by lemma ("dog"), or leaves some out ("-goldfish", "-BIRD"). */
export type Selection = string[];

type Common = {
  /** `<category>-<lemma>`. Saved sentences hold it, so a word is never renamed or removed. */
  id: string;
  lemma: string;
  minLevel: Level;
  /** The drawer page, which is the title of the word's file. */
  theme: string;
  /** An icon name of the Fluent Emoji Flat set. */
  picture?: string;
  /** A Level 1 word that everyday English uses in this category alone, so practice may ask for its class. */
  sortable?: boolean;
};

export type Article = Common & { category: 'article' };

export type Pronoun = Common & {
  category: 'pronoun';
  person: 1 | 2 | 3;
  number: GrammaticalNumber;
  forms: { object: string; reflexive: string };
};

export type Noun = Common & {
  category: 'noun';
  /** A `plural` noun (scissors) has no singular. */
  kind: 'count' | 'mass' | 'proper' | 'plural';
  number: GrammaticalNumber;
  forms: { plural?: string };
  vowelSound: boolean;
  /** Classes from `classes.json`; each brings the classes that it lies within. */
  classes: string[];
  /** Both "a cake" and "cake" are good English. `kind` is the reading that the generator uses. */
  countOrMass?: boolean;
  /** Prepositions after which the singular needs no article: to bed, by bus, at night. */
  bareAfter?: string[];
  /** Alone, it is a name and takes a capital: Mom runs. */
  usedAsName?: boolean;
  /** There is only one (the sun), so the generator gives it neither "a" nor a plural. */
  unique?: boolean;
  /** Mostly met in the plural (peas, boots), so the generator keeps it plural. */
  usuallyPlural?: boolean;
  /** Every pronoun that can stand for one, likeliest first, where the noun's class does not settle it. */
  pronouns?: string[];
};

/** One sensible way to use a verb: any listed subject goes with any listed object, phrase and adverb. */
export type VerbUse = {
  subjects: Selection;
  /** Present when this use takes an object. */
  objects?: Selection;
  /** For each preposition, the nouns that may follow it. */
  phrases?: Record<string, Selection>;
  /** This use sounds unfinished without one of its phrases. */
  alwaysPhrase?: boolean;
  adverbs?: Selection;
};

export type Verb = Common & {
  category: 'verb';
  forms: { third: string; past: string; pastPart: string; ing: string };
  /** May take an object. */
  transitive: boolean;
  /** The only nouns that can be its object: live a happy life. */
  onlyObjects?: string[];
  /** Is wrong on every reading without an object (like, want). */
  needsObject?: boolean;
  /** Prepositions whose phrase can take the needed object's place: get on the bus. */
  phraseForObject?: string[];
  /** Is wrong without a phrase that starts with one of these (depend on), or one of these adverbs (hand back), or any place (put). */
  needsPhrase?: string[] | 'place';
  /** Prepositions that are a known mistake with this verb: arrive to. */
  neverWith?: string[];
  /** School grammar refuses its progressive (know, own). */
  neverProgressive?: boolean;
  /** Its progressive is allowed but sounds strained (find, notice), so the generator avoids it. */
  rarelyProgressive?: boolean;
  /** Unkind, or makes a meal, when its object is a person (eat, kick, sell). `rules/kindness.ts` has the exceptions. */
  notOnPeople?: boolean;
  uses: VerbUse[];
};

export type AdjectiveOrder = 'opinion' | 'size' | 'condition' | 'age' | 'shape' | 'color' | 'material' | 'type';

export type Adjective = Common & {
  category: 'adjective';
  vowelSound: boolean;
  order: AdjectiveOrder;
  nouns: Selection;
  /** Unkind, or makes a meal, when it describes a person (tasty, smelly). Colors are so without it. */
  notOnPeople?: boolean;
  /** Is wrong without "the" (same, next). */
  needsThe?: boolean;
};

export type Preposition = Common & {
  category: 'preposition';
  /** Tells where or which way, so it completes "put" and keeps a plain pronoun: I look behind me. */
  place?: boolean;
  /** Between, among. */
  needsPlural?: boolean;
  /** The only verbs that its phrase can go with (think of). It can always go with a noun. */
  onlyAfterVerbs?: string[];
  /** Sensible phrases on a noun: any of `nouns`, this preposition, any of `objects`. */
  pairs: { nouns: Selection; objects: Selection }[];
};

export type Adverb = Common & {
  category: 'adverb';
  classes: string[];
  /** Tells where, so it completes "put". */
  place?: boolean;
  /** The only tenses that it fits. */
  tenses?: Tense[];
};

export type Entry = Article | Pronoun | Noun | Verb | Adjective | Preposition | Adverb;
export type EntryOf<C extends Category> = Extract<Entry, { category: C }>;
