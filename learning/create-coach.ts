/** What Twig says in Create: the most pressing of a clash, a change of form, a tip and the next step. */
import { PARTS_OF_SPEECH, TWIG_SAYS } from '@/constants/strings';
import type { Edit } from '@/grammar/edits';
import type { Verdict } from '@/grammar/rules/judge';
import { isEmpty, lineageOf } from '@/grammar/tree';
import type { Line } from '@/learning/challenge-coach';
import type { Editor } from '@/learning/editor';

export type CreateLine = Line & { mend?: Edit };

export function createLine({ sentence, focus, remarks }: Editor, { problems, tips }: Verdict): CreateLine {
  const clash = problems.find(({ kind }) => kind === 'clash');
  if (clash) return { mood: 'oops', text: clash.message, mend: clash.mend };
  const [tip] = tips;
  if (tip?.mend) return { mood: 'thinking', text: tip.message, mend: tip.mend };
  if (remarks.length > 0) return { mood: 'happy', text: remarks.join(' ') };

  const [node] = lineageOf(sentence.tree, focus.nodeId);
  const gap = problems.find(({ nodeId }) => nodeId === focus.nodeId);
  if (gap && focus.category !== 'pronoun') return { mood: 'thinking', text: gap.message, mend: gap.mend };
  if (isEmpty(node)) return { mood: 'thinking', text: PARTS_OF_SPEECH[focus.category].prompt };
  if (problems.length > 0) return { mood: 'thinking', text: problems[0].message, mend: problems[0].mend };
  return { mood: 'cheering', text: tip?.message ?? TWIG_SAYS.readyToSave };
}
