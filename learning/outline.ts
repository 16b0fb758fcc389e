import { PHRASE_NAMES } from '@/constants/strings';
import { isSlot, type PhraseType, type TreeNode, type TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

/** A sentence and its tree as indented text, for sharing. */
export function outlineOf(sentence: TreeSentence): string {
  const { text, tokens } = wordSentence(sentence);
  function lines(node: TreeNode, indent: string): string[] {
    if (!isSlot(node)) {
      return [
        indent + PHRASE_NAMES[node.type as PhraseType],
        ...node.children.flatMap((child) => lines(child, `${indent}  `)),
      ];
    }
    const words = tokens.filter(({ nodeId }) => nodeId === node.id);
    return words.slice(0, 1).map(({ category }) => `${indent}${category}: ${words.map((word) => word.text).join(' ')}`);
  }
  return [text, '', ...lines(sentence.tree, '')].join('\n');
}
