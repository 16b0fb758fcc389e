import classFile from '@/assets/lexicon/classes.json';
import type { Adverb, Noun, Selection } from '@/grammar/entries';

type Classed = Noun | Adverb;

const CLASS_TABLES: Record<Classed['category'], Record<string, { within?: string; means: string }>> = classFile;
const classesByWord = new Map<Classed, Set<string>>();

/** A word's own classes and all those that they lie within. */
function classesOf(word: Classed): Set<string> {
  let classes = classesByWord.get(word);
  if (!classes) {
    classes = new Set(word.classes);
    // A Set visits what is added while it is walked, so this reaches every ancestor.
    for (const name of classes) {
      const parent = CLASS_TABLES[word.category][name]?.within;
      if (parent) classes.add(parent);
    }
    classesByWord.set(word, classes);
  }
  return classes;
}

export function isA(word: Classed | undefined, className: string): boolean {
  return word !== undefined && classesOf(word).has(className);
}

export function selects(selection: Selection, word: Classed): boolean {
  const classes = classesOf(word);
  let selected = false;
  for (const term of selection) {
    const excludes = term[0] === '-';
    const name = excludes ? term.slice(1) : term;
    if (name !== word.lemma && !classes.has(name)) continue;
    if (excludes) return false;
    selected = true;
  }
  return selected;
}
