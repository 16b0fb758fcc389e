/** Innocent words that an older child can join into something else. */
import { headOf, nounOf, pronounOf, verbOf } from '@/grammar/phrases';
import { clash, type Finding } from '@/grammar/rules/findings';
import { isPerson, phrasesWith } from '@/grammar/rules/kindness';
import { isA } from '@/grammar/selection';
import { filledChildren, type TreeNode } from '@/grammar/tree';

export function doubleMeanings(subject: TreeNode, verbPhrase: TreeNode): Finding[] {
  const companions = phrasesWith(verbPhrase, 'with');
  const refuse = (nounPhrases: TreeNode[], message: string): Finding[] =>
    nounPhrases.map((nounPhrase) => clash(headOf(nounPhrase)!, message));

  switch (verbOf(verbPhrase)?.lemma) {
    case 'play': {
      const doer = pronounOf(subject);
      const selves = companions.filter((node) => doer && doer.person < 3 && pronounOf(node) === doer);
      return refuse(selves, 'Pick a friend or a toy to play with.');
    }
    case 'sleep': {
      const mayBeGrown = (node: TreeNode): boolean =>
        (isPerson(node) || pronounOf(node)?.lemma === 'they') && !isA(nounOf(node), 'BABY');
      return refuse(mayBeGrown(subject) ? companions.filter(mayBeGrown) : [], 'Pick a pet or a toy to sleep with.');
    }
    case 'make': {
      const objects = filledChildren(verbPhrase, 'NP').filter((node) => nounOf(node)?.lemma === 'love');
      return refuse(objects, 'Pick something else to make.');
    }
    default:
      return [];
  }
}
