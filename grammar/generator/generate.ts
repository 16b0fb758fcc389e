import type { Level } from '@/grammar/entries';
import { buildClause } from '@/grammar/generator/clause';
import { pickFocus, planSentence, type Plan } from '@/grammar/generator/plan';
import { isFitForChallenge } from '@/grammar/generator/screening';
import { isIn } from '@/grammar/generator/sense';
import {
  choicesAmong,
  hasRoomFor,
  isPassedOver,
  pickChoice,
  someChoices,
  type VerbChoice,
} from '@/grammar/generator/verb-choice';
import type { Structure } from '@/grammar/levels';
import { findWordIn, wordsAt } from '@/grammar/lexicon';
import { chance, type Random } from '@/grammar/random';
import { nodesOf, withIds, type TreeSentence } from '@/grammar/tree';

/** `structure` must show in the sentence; the `noun` or `verb`, named by id, is used when it can be. */
export type Wish = { structure?: Structure; noun?: string; verb?: string };

const TRIES_PER_WISH = 40;
/** Only a lexicon that has lost its words gets this far. */
const MOST_TRIES = 5000;
/** "The rabbit walked" is a Level 1 sentence in another tense, so later levels keep few like it. */
const BARE_KEPT = 0.08;

export function generateSentence(level: Level, random: Random, wish: Wish = {}): TreeSentence {
  const sentence = withWishedWords(level, random, wish) ?? withAnyWords(level, random, wish.structure);
  if (!sentence) throw new Error(`The lexicon has no sentence for Level ${level}`);
  return sentence;
}

function withAnyWords(level: Level, random: Random, structure?: Structure): TreeSentence | undefined {
  // The focus outlasts the tries, or the structures that are easy to build would crowd out the rest.
  const focus = pickFocus(level, random, structure);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const plan = planSentence(level, random, focus);
    const choice = pickChoice(someChoices(level, random), level, random, plan);
    if (!choice || isPassedOver(choice, level, random)) continue;
    const sentence = tryOnce(level, random, plan, choice);
    if (sentence && chance(random, shareKept(sentence, choice, level))) return sentence;
  }
  return undefined;
}

/** With both words if they go together, else with the verb, else with the noun. */
function withWishedWords(level: Level, random: Random, wish: Wish): TreeSentence | undefined {
  const verb = findWordIn('verb', wish.verb);
  const noun = findWordIn('noun', wish.noun);
  const verbChoices = verb ? choicesAmong([verb], level) : [];
  const withRoom = (choices: VerbChoice[]): VerbChoice[] => choices.filter((each) => noun && hasRoomFor(each, noun));

  const tryWith = (choices: VerbChoice[], wishedNoun?: string): TreeSentence | undefined => {
    for (let tries = 0; tries < TRIES_PER_WISH && choices.length > 0; tries++) {
      const plan = planSentence(level, random, pickFocus(level, random, wish.structure));
      const choice = pickChoice(choices, level, random, plan);
      const sentence = choice && tryOnce(level, random, plan, choice, wishedNoun);
      if (sentence && (!wishedNoun || nodesOf(sentence.tree).some(({ lexId }) => lexId === wishedNoun)))
        return sentence;
    }
    return undefined;
  };
  return (
    tryWith(withRoom(verbChoices), noun?.id) ??
    tryWith(verbChoices) ??
    (noun && tryWith(withRoom(choicesAmong(wordsAt('verb', level), level)), noun.id))
  );
}

function tryOnce(
  level: Level,
  random: Random,
  plan: Plan,
  choice: VerbChoice,
  wishedNoun?: string,
): TreeSentence | undefined {
  const tree = buildClause({ level, random, plan, ...choice, wishedNoun, used: new Set() });
  if (!tree) return undefined;
  const sentence = { tree: withIds(tree), tense: plan.tense, progressive: plan.wants.has('progressive') };
  return isFitForChallenge(sentence, level, plan.focus) ? sentence : undefined;
}

function shareKept({ tree }: TreeSentence, { verb }: VerbChoice, level: Level): number {
  const endsAtVerb = level > 1 && tree.children[1].children.length === 1;
  if (endsAtVerb && isIn('thinAlone', verb)) return 0;
  const isBare = endsAtVerb && !nodesOf(tree).some(({ type }) => type === 'Adj' || type === 'PP');
  return isBare ? BARE_KEPT : 1;
}
