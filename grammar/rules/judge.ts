/** The one set of rules, for Save and for the generator alike. */
import { LIMITS } from '@/grammar/levels';
import { findWord } from '@/grammar/lexicon';
import { deedOf } from '@/grammar/rules/deed';
import { doubleMeaning } from '@/grammar/rules/double-meanings';
import { clash, type Finding } from '@/grammar/rules/findings';
import { unkindDeed, unkindDescriptions } from '@/grammar/rules/kindness';
import { judgeNounPhrase, judgePrepositionalPhrase } from '@/grammar/rules/noun-phrase';
import { isWellFormed } from '@/grammar/rules/shape';
import { judgeVerbPhrase } from '@/grammar/rules/verb-phrase';
import { categoryOf, isEmpty, isSlot, lineageOf, nodesOf, type TreeNode, type TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';

/** Save is on exactly when there are no problems. */
export type Verdict = { problems: Finding[]; tips: Finding[] };

export const TOO_LONG = `A sentence can hold ${LIMITS.words} words. This one is full!`;

export function isTooLong(sentence: TreeSentence): boolean {
  // Most trees have too few slots to need wording, even with "will be".
  const mostWords = nodesOf(sentence.tree).filter(isSlot).length + 2;
  return mostWords > LIMITS.words && wordSentence(sentence).tokens.length > LIMITS.words;
}

/** Whether the words would pass the limit once the slots that the child has added are filled. Articles may stay empty. */
export function hasTooManySlots(sentence: TreeSentence): boolean {
  const { tokens } = wordSentence(sentence);
  const worded = new Set(tokens.map(({ nodeId }) => nodeId));
  const waiting = nodesOf(sentence.tree).filter((node) => isSlot(node) && node.type !== 'Det' && !worded.has(node.id));
  return tokens.length + waiting.length > LIMITS.words;
}

export function judge(sentence: TreeSentence): Verdict {
  const findings = findingsOf(sentence);
  return {
    problems: findings.filter(({ kind }) => kind !== 'tip'),
    tips: findings.filter(({ kind }) => kind === 'tip'),
  };
}

/** The ids of the nodes that clash, and of all below them. */
export function clashingNodes({ tree }: TreeSentence, { problems }: Verdict): Set<string> {
  const clashes = problems.filter(({ kind }) => kind === 'clash');
  return new Set(clashes.flatMap(({ nodeId }) => nodesOf(lineageOf(tree, nodeId)[0])).map(({ id }) => id));
}

function unknownWords(tree: TreeNode): Finding[] {
  return nodesOf(tree)
    .filter((node) => node.lexId !== null && (findWord(node.lexId)?.category ?? 'unknown') !== categoryOf(node))
    .map((node) => clash(node, 'I do not know this word. Pick a new one.'));
}

function findingsOf(sentence: TreeSentence): Finding[] {
  const { tree } = sentence;
  const whole = (message: string): Finding[] => [{ kind: 'clash', nodeId: tree.id, message }];
  if (!isWellFormed(tree)) return whole('The parts of this tree do not fit together.');
  const unknown = unknownWords(tree);
  if (unknown.length > 0) return unknown;
  if (isTooLong(sentence)) return whole(TOO_LONG);

  function within(parent: TreeNode): Finding[] {
    return parent.children.flatMap((node) => {
      const isOptional = parent.type === 'NP' || parent.type === 'VP';
      return isOptional && isEmpty(node) ? [] : [...judgePhrase(node, parent, sentence), ...within(node)];
    });
  }
  return within(tree);
}

function judgePhrase(node: TreeNode, parent: TreeNode, sentence: TreeSentence): Finding[] {
  switch (node.type) {
    case 'NP':
      return [...judgeNounPhrase(node, parent), ...unkindDescriptions(node, sentence.tree)];
    case 'VP': {
      const deed = deedOf(parent.children[0], node);
      const unfit = deed && (unkindDeed(deed) ?? doubleMeaning(deed));
      return [...judgeVerbPhrase(node, sentence), ...(unfit ? [unfit] : [])];
    }
    case 'PP':
      return judgePrepositionalPhrase(node);
    default:
      return [];
  }
}
