/** Changes to the sentence in Create. Each reads the selection as it runs, so an edit need not redraw its key. */
import type { Edit } from '@/grammar/edits';
import type { Category, Entry, Level } from '@/grammar/entries';
import { TOP_LEVEL } from '@/grammar/levels';
import type { OptionalPart } from '@/grammar/offers';
import { lineageOf } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { focusOn, focusOnCategory, type Focus } from '@/learning/create-focus';
import { nounTools } from '@/learning/create-tools';
import { BLANK_EDITOR, edited, restarted, type Editor } from '@/learning/editor';
import { say } from '@/store/sound-actions';
import { selectStudent, type AppState, type Thunk } from '@/store/store';
import { studentChanged, type Workbench } from '@/store/student-slice';
import { keep } from '@/store/tasks';

type Action = Thunk<Promise<void>>;

const RECENT_WORDS = 60;

/** Create is drawn before it is opened, with a blank tree. */
export function selectEditor({ student }: AppState): Editor {
  return student.workbench?.editor ?? BLANK_EDITOR;
}

export function changeEditor(change: (editor: Editor, workbench: Workbench) => Editor, usedWord?: string): Action {
  return async (dispatch, getState) => {
    const { device, student } = getState();
    const { workbench } = student;
    if (!workbench || student.justSaved || device.isBusy) return;
    const editor = change(workbench.editor, workbench);
    dispatch(studentChanged({ workbench: { ...workbench, editor } }));
    if (editor.sentence === workbench.editor.sentence) return;

    const { id, isEdit } = workbench;
    const drafts = [...student.drafts.filter((draft) => draft.id !== id), { id, isEdit, sentence: editor.sentence }];
    const recentWords = usedWord && [...new Set([usedWord, ...student.recentWords])].slice(0, RECENT_WORDS);
    await dispatch(keep({ drafts, ...(recentWords && { recentWords }) }));
  };
}

function editAt(level: Level, change: Edit): Action {
  return changeEditor((editor) => edited(editor, change, level), change.type === 'place' ? change.lexId : undefined);
}

export function edit(change: Edit): Action {
  return (dispatch, getState) => dispatch(editAt(selectStudent(getState())?.level ?? 1, change));
}

/** A mend is not held to the student's level: a sentence saved at a higher one must stay mendable. */
export function mend(change: Edit): Action {
  return editAt(TOP_LEVEL, change);
}

function editSelected(changeFor: (editor: Editor) => Edit | undefined): Action {
  return async (dispatch, getState) => {
    const change = changeFor(selectEditor(getState()));
    if (change) await dispatch(edit(change));
  };
}

/** Into the selected slot, unless the word was dropped on another. */
export function placeWord(word: Entry, nodeId?: string): Action {
  return (dispatch) => {
    dispatch(say(word.lemma));
    return dispatch(editSelected(({ focus }) => ({ type: 'place', nodeId: nodeId ?? focus.nodeId, lexId: word.id })));
  };
}

export function addPart(part: OptionalPart): Action {
  return editSelected(({ focus }) => ({ type: 'add', nodeId: focus.nodeId, part }));
}

export function removeSelected(): Action {
  return editSelected(({ focus }) => ({ type: 'remove', nodeId: focus.nodeId }));
}

export function switchNumber(): Action {
  return editSelected(({ sentence, focus }) => nounTools(sentence, focus).number?.edit);
}

export function swapPronoun(): Action {
  return editSelected(({ sentence, focus }) => nounTools(sentence, focus).swap);
}

function moveFocus(focusFor: (editor: Editor) => Focus): Action {
  return changeEditor((editor) => ({ ...editor, focus: focusFor(editor), remarks: [] }));
}

export function showCategory(category: Category): Action {
  return moveFocus(({ sentence, focus }) => focusOnCategory(sentence.tree, focus, category));
}

/** A word is read aloud as it is selected. */
export function selectNode(id: string): Action {
  return async (dispatch, getState) => {
    const { sentence } = selectEditor(getState());
    const [node] = lineageOf(sentence.tree, id);
    if (!node) return;
    const words = wordSentence(sentence).tokens.filter(({ nodeId, reason }) => nodeId === id && reason !== 'gap');
    if (words.length > 0) dispatch(say(words.map(({ text }) => text).join(' ')));
    await dispatch(moveFocus(() => focusOn(node)));
  };
}

export function startOver(): Action {
  return changeEditor((editor, { start }) => restarted(editor, start));
}
