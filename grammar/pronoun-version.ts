import { applyEdit } from '@/grammar/edits';
import { likelyPronoun } from '@/grammar/phrases';
import type { TreeSentence } from '@/grammar/tree';

/** The same sentence with the likeliest pronoun for its subject, if the subject is a noun. */
export function pronounVersion(sentence: TreeSentence): TreeSentence | undefined {
  const [subject] = sentence.tree.children;
  const pronoun = likelyPronoun(subject);
  return pronoun && applyEdit(sentence, { type: 'place', nodeId: subject.id, lexId: pronoun.id }, 1);
}
