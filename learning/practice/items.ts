import type { Category } from '@/grammar/entries';
import { isSlot, nodesOf, type TreeSentence } from '@/grammar/tree';
import type { Skill } from '@/learning/memory';
import type { Illustration } from '@/learning/pictures';

export const DRILLS = ['sort', 'order', 'agreement', 'article', 'pronoun', 'whole'] as const;

export type Drill = (typeof DRILLS)[number];

/** `result` is what the panel reads with this choice in it. */
export type Choice = { label: string; isRight: boolean; result?: string; category?: Category; picture?: Illustration };

type Common = {
  skill: Skill;
  /** The word that comes back sooner after a miss. */
  wordId?: string;
  why: string;
};

/** `shown` holds BLANK where the choice goes. */
export type ChoiceItem = Common & {
  drill: Exclude<Drill, 'order'>;
  /** The sentence that the item was made from; a word to sort has none. */
  source?: TreeSentence;
  shown: string;
  picture?: Illustration;
  choices: Choice[];
};

/** `tiles` are the ids of the source's slots, scrambled. */
export type OrderItem = Common & { drill: 'order'; source: TreeSentence; tiles: string[] };

export type PracticeItem = ChoiceItem | OrderItem;

export const BLANK = '___';

/** A choice's label alone, or the tiles in the tree's slots from the left, with "" in an empty one. */
export type Reply = string[];

export function slotIds({ tree }: TreeSentence): string[] {
  return nodesOf(tree)
    .filter(isSlot)
    .map(({ id }) => id);
}

export function isComplete(item: PracticeItem, reply: Reply): boolean {
  return reply.filter(Boolean).length === (item.drill === 'order' ? item.tiles.length : 1);
}

export function isRightReply(item: PracticeItem, reply: Reply): boolean {
  if (item.drill === 'order') return reply.join() === slotIds(item.source).join();
  return item.choices.some(({ label, isRight }) => isRight && label === reply[0]);
}
