/** The drills about what words are and where they go. They use only words with one reading. */
import { PARTS_OF_SPEECH, TWIG_SAYS } from '@/constants/strings';
import { applyEdit } from '@/grammar/edits';
import type { Entry } from '@/grammar/entries';
import { findWord, wordsAt } from '@/grammar/lexicon';
import { numberOf, pronounsFor } from '@/grammar/phrases';
import { chance, pick, shuffled } from '@/grammar/random';
import { judge } from '@/grammar/rules/judge';
import { nodesOf, pruned, type TreeSentence } from '@/grammar/tree';
import { capitalized, wordSentence } from '@/grammar/wording';
import { isSkill, SKILLS, type Skill } from '@/learning/memory';
import { phrasePicture, wordPicture } from '@/learning/pictures';
import { slotIds, type ChoiceItem, type OrderItem } from '@/learning/practice/items';
import { drawSource, withSubjectWord, type Maker, type Source } from '@/learning/practice/sources';

export function sortItem(skill: Skill): Maker<ChoiceItem> {
  return (random, revisit) => {
    const missed = findWord(revisit);
    const sortable: Entry[] = wordsAt(skill, 1).filter((word) => word.sortable);
    const word = missed?.sortable ? missed : pick(random, sortable);
    const category = isSkill(word.category) ? word.category : skill;
    const { withArticle, job } = PARTS_OF_SPEECH[category];
    return {
      drill: 'sort',
      skill: category,
      wordId: category === 'noun' || category === 'verb' ? word.id : undefined,
      shown: word.lemma,
      picture: wordPicture(word.id),
      choices: SKILLS.map((label) => ({ label, category: label, isRight: label === category })),
      why: `“${word.lemma}” is ${withArticle}. It ${job}.`,
    };
  };
}

function sometimesWithPronoun(source: Source, isSwapped: boolean): TreeSentence {
  return isSwapped ? withSubjectWord(source, pronounsFor(source.subject)[0]) : source.sentence;
}

export const orderItem: Maker<OrderItem> = (random, revisit) => {
  // "The flies duck" is as good as "The duck flies", so the noun must not be a verb too.
  const source = drawSource(random, revisit, ({ noun }) => noun.sortable === true);
  const sentence = sometimesWithPronoun(source, chance(random, 0.2));
  const inOrder = slotIds(sentence);
  let tiles = inOrder;
  while (tiles.join() === inOrder.join()) tiles = shuffled(random, inOrder);
  const tested =
    sentence === source.sentence
      ? ({ skill: 'noun', wordId: source.noun.id } as const)
      : ({ skill: 'pronoun' } as const);
  return { drill: 'order', source: sentence, ...tested, tiles, why: TWIG_SAYS.orderWhy };
};

export const wholeItem: Maker<ChoiceItem> = (random, revisit) => {
  const lacks = pick(random, ['nothing', 'nothing', 'verb', 'subject'] as const);
  // "The dog runs" can name places for dogs, and "Sing." alone is a command.
  const source = drawSource(
    random,
    revisit,
    ({ noun, verb, subject }) =>
      noun.sortable === true && verb.sortable === true && (lacks !== 'subject' || numberOf(subject) === 'sg'),
    wordsAt('verb', 1).filter(({ sortable }) => sortable),
  );
  const removed = { nothing: undefined, verb: source.sentence.tree.children[1], subject: source.subject }[lacks];
  // Some whole sentences have two words, so that length does not give the answer away.
  const sentence = removed
    ? applyEdit(source.sentence, { type: 'remove', nodeId: removed.id }, 1)
    : sometimesWithPronoun(source, chance(random, 0.5));

  const kept = new Set(nodesOf(pruned(sentence.tree)).map(({ id }) => id));
  const words = wordSentence(removed ? source.sentence : sentence).tokens.filter(({ nodeId }) => kept.has(nodeId));
  const isWhole = judge(sentence).problems.length === 0;
  return {
    drill: 'whole',
    source: sentence,
    skill: lacks === 'subject' ? 'noun' : 'verb',
    shown: capitalized(`${words.map(({ text }) => text).join(' ')}.`),
    picture: lacks === 'subject' ? wordPicture(source.verb.id) : phrasePicture(sentence.tree.children[0]),
    choices: [
      { label: 'Yes', isRight: isWhole, picture: { name: 'thumbs-up', isMany: false } },
      { label: 'No', isRight: !isWhole, picture: { name: 'thumbs-down', isMany: false } },
    ],
    why: { nothing: TWIG_SAYS.wholeWhy, verb: TWIG_SAYS.noVerbWhy, subject: TWIG_SAYS.noSubjectWhy }[lacks],
  };
};
