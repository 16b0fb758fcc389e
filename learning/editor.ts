/** A sentence in Create, with its selection, its history and what Twig has to say of the last change. */
import { applyEdit, readyToEdit, type Edit } from '@/grammar/edits';
import type { Level } from '@/grammar/entries';
import { hasTooManySlots, isTooLong, TOO_LONG } from '@/grammar/rules/judge';
import { blankSentence, type TreeSentence } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { focusAfter, keptFocus, openingFocus, type Focus } from '@/learning/create-focus';
import { explainChanges } from '@/learning/explanations';

export type Editor = {
  sentence: TreeSentence;
  focus: Focus;
  past: TreeSentence[];
  future: TreeSentence[];
  remarks: string[];
};

const UNDO_STEPS = 200;

export function openEditor(stored: TreeSentence): Editor {
  const sentence = readyToEdit(stored);
  return { sentence, focus: openingFocus(sentence), past: [], future: [], remarks: [] };
}

export const BLANK_EDITOR: Editor = openEditor(blankSentence());

function movedOn(editor: Editor, next: Pick<Editor, 'sentence' | 'focus' | 'remarks'>): Editor {
  if (JSON.stringify(next.sentence) === JSON.stringify(editor.sentence)) return { ...editor, focus: next.focus };
  return { ...next, past: [...editor.past, editor.sentence].slice(-UNDO_STEPS), future: [] };
}

export function edited(editor: Editor, edit: Edit, level: Level): Editor {
  const before = editor.sentence;
  const sentence = applyEdit(before, edit, level);
  if (sentence === before) return editor;
  if (edit.type === 'add' ? hasTooManySlots(sentence) : isTooLong(sentence)) return { ...editor, remarks: [TOO_LONG] };
  const remarks = explainChanges(wordSentence(before).tokens, wordSentence(sentence).tokens);
  return movedOn(editor, { sentence, focus: focusAfter(edit, before, sentence, editor.focus), remarks });
}

/** Starting over can be undone like any edit. */
export function restarted(editor: Editor, start: TreeSentence): Editor {
  const { sentence, focus, remarks } = openEditor(start);
  return movedOn(editor, { sentence, focus, remarks });
}

export function undone(editor: Editor): Editor {
  const sentence = editor.past.at(-1);
  if (!sentence) return editor;
  const history = { past: editor.past.slice(0, -1), future: [editor.sentence, ...editor.future] };
  return { sentence, focus: keptFocus(sentence, editor.focus), remarks: [], ...history };
}

export function redone(editor: Editor): Editor {
  const [sentence, ...future] = editor.future;
  if (!sentence) return editor;
  return {
    sentence,
    focus: keptFocus(sentence, editor.focus),
    remarks: [],
    past: [...editor.past, editor.sentence],
    future,
  };
}
