import type { Edit } from '@/grammar/edits';
import { phraseAt } from '@/grammar/offers';
import { hasBothNumbers, headOf, likelyPronoun, nounOf, numberOf } from '@/grammar/phrases';
import type { TreeSentence } from '@/grammar/tree';
import type { Focus } from '@/learning/create-focus';

export type NounTools = {
  number?: { edit: Extract<Edit, { type: 'number' }>; picture: string | undefined };
  swap?: Edit;
};

/** One or many, and the pronoun swap. They act on the selected noun phrase, or else on the subject. */
export function nounTools({ tree }: TreeSentence, focus: Focus): NounTools {
  const selected = phraseAt(tree, focus.nodeId);
  const nounPhrase = selected?.type === 'NP' ? selected : tree.children[0];
  const nodeId = nounPhrase.id;
  const noun = nounOf(nounPhrase);
  if (!noun) return headOf(nounPhrase)?.replaced ? { swap: { type: 'swapBack', nodeId } } : {};

  const other = numberOf(nounPhrase) === 'sg' ? 'pl' : 'sg';
  return {
    number: hasBothNumbers(noun)
      ? { edit: { type: 'number', nodeId, number: other }, picture: noun.picture }
      : undefined,
    swap: { type: 'place', nodeId, lexId: likelyPronoun(nounPhrase)!.id },
  };
}
