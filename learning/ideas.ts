import type { Level } from '@/grammar/entries';
import { LEVEL_TABLE, type Structure } from '@/grammar/levels';
import { wordsAt } from '@/grammar/lexicon';
import { numberOf } from '@/grammar/phrases';
import { pick, type Random } from '@/grammar/random';
import { isA } from '@/grammar/selection';
import { structuresOf } from '@/grammar/structures';
import type { TreeSentence } from '@/grammar/tree';

const TO_TRY: Partial<Record<Structure, string>> = {
  pronoun: 'Next time, start with he, she or they!',
  adjective: 'Next time, add an adjective. What kind is it?',
  object: 'Next time, give your verb an object.',
  past: 'Next time, tell about the past.',
  future: 'Next time, tell what will happen.',
  nounPhrasePP: 'Next time, add a phrase that tells which one.',
  verbPhrasePP: 'Next time, add a phrase that tells where it happens.',
  adverb: 'Next time, add an adverb that tells how.',
  progressive: 'Next time, try a progressive tense, like “is running”.',
};

/** Something of the student's level that the saved sentence did not use. */
export function ideaAfter(sentence: TreeSentence, level: Level, random: Random): string {
  const used = structuresOf(sentence);
  const animals = wordsAt('noun', level).filter((noun) => isA(noun, 'ANIMAL') && noun.kind === 'count');
  const animal = pick(random, animals);
  const ideas = LEVEL_TABLE[level].adds.flatMap((structure) => (used.has(structure) ? [] : (TO_TRY[structure] ?? [])));
  if (level === 1 || ideas.length === 0) {
    const wasOne = numberOf(sentence.tree.children[0]) === 'sg';
    ideas.push(`Next time, tell about ${wasOne ? `many ${animal.forms.plural}` : `one ${animal.lemma}`}!`);
  }
  return pick(random, ideas);
}
