import { LIMITS } from '@/grammar/levels';
import { isSlot, nodesOf, type PhraseType, type TreeNode } from '@/grammar/tree';

const PHRASES = `(PP ){0,${LIMITS.prepositionalPhrases}}`;

const CHILDREN: Record<PhraseType, RegExp> = {
  S: /^NP VP $/,
  NP: new RegExp(`^((Det )?(Adj ){0,${LIMITS.adjectives}}N ${PHRASES}|Pron )$`),
  VP: new RegExp(`^V (NP )?${PHRASES}(Adv )?$`),
  PP: /^P NP $/,
};

function fits(node: TreeNode): boolean {
  if (isSlot(node)) return node.children.length === 0;
  return CHILDREN[node.type as PhraseType].test(node.children.map(({ type }) => `${type} `).join(''));
}

export function isWellFormed(tree: TreeNode): boolean {
  return tree.type === 'S' && nodesOf(tree).every(fits);
}
