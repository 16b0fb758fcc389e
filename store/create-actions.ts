import type { Edit } from '@/grammar/edits';
import type { Level } from '@/grammar/entries';
import { TOP_LEVEL } from '@/grammar/levels';
import { judge } from '@/grammar/rules/judge';
import { levelOf } from '@/grammar/structures';
import { blankSentence, lineageOf, pruned } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { focusOn, type Focus } from '@/learning/create-focus';
import { edited, openEditor, restarted, type Editor } from '@/learning/editor';
import { ideaAfter } from '@/learning/ideas';
import { timestamp } from '@/services/clock';
import { findOwnSentence } from '@/services/database/sentence-lists';
import { saveSentence, shareSentence } from '@/services/database/sentences';
import { say } from '@/store/sound-actions';
import { selectStudent, type Thunk } from '@/store/store';
import { studentChanged } from '@/store/student-slice';
import { catchUp, keep, task } from '@/store/tasks';
import type { SavedSentence } from '@/types/sentence';

const RECENT_WORDS = 60;

/** Opens a saved sentence, or else the new one in progress, wherever the student left it. */
export function openWorkbench(saved?: SavedSentence): Thunk {
  return (dispatch, getState, { newId, notices }) => {
    const { drafts, workbench } = getState().student;
    const draft = drafts.find(({ id, isEdit }) => (saved ? id === saved.id : !isEdit));
    if (draft && workbench?.id === draft.id) return void dispatch(studentChanged({ justSaved: null }));
    // A Retry left from the last sentence's Save would save this one, finished or not.
    notices.clear();
    void dispatch(catchUp());
    const start = saved?.structure ?? blankSentence();
    const id = saved?.id ?? draft?.id ?? newId();
    const editor = openEditor(draft?.sentence ?? start);
    dispatch(studentChanged({ workbench: { id, isEdit: saved !== undefined, start, editor }, justSaved: null }));
  };
}

export function closeWorkbench(): Thunk {
  return (dispatch) => void dispatch(studentChanged({ workbench: null, justSaved: null }));
}

export function changeEditor(change: (editor: Editor) => Editor, usedWord?: string): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { device, student } = getState();
    const { workbench } = student;
    if (!workbench || student.justSaved || device.isBusy) return;
    const editor = change(workbench.editor);
    if (editor.sentence === workbench.editor.sentence) {
      return void dispatch(studentChanged({ workbench: { ...workbench, editor } }));
    }
    const { id, isEdit } = workbench;
    const drafts = [...student.drafts.filter((draft) => draft.id !== id), { id, isEdit, sentence: editor.sentence }];
    const recentWords = usedWord
      ? [...new Set([usedWord, ...student.recentWords])].slice(0, RECENT_WORDS)
      : student.recentWords;
    dispatch(studentChanged({ workbench: { ...workbench, editor } }));
    await dispatch(keep({ drafts, recentWords }));
  };
}

export function edit(change: Edit): Thunk<Promise<void>> {
  return (dispatch, getState) => {
    const level = selectStudent(getState())?.level ?? 1;
    return dispatch(
      changeEditor((editor) => edited(editor, change, level), change.type === 'place' ? change.lexId : undefined),
    );
  };
}

/** A mend is not held to the student's level: a sentence saved at a higher one must stay mendable. */
export function mend(change: Edit): Thunk<Promise<void>> {
  return changeEditor((editor) => edited(editor, change, TOP_LEVEL));
}

export function moveFocus(focus: Focus): Thunk<Promise<void>> {
  return changeEditor((editor) => ({ ...editor, focus, remarks: [] }));
}

/** A word is read aloud as it is selected. */
export function selectNode(id: string): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sentence = getState().student.workbench?.editor.sentence;
    const [node] = sentence ? lineageOf(sentence.tree, id) : [];
    if (!sentence || !node) return;
    const words = wordSentence(sentence).tokens.filter(({ nodeId, reason }) => nodeId === id && reason !== 'gap');
    if (words.length > 0) dispatch(say(words.map(({ text }) => text).join(' ')));
    await dispatch(moveFocus(focusOn(node)));
  };
}

export function startOver(): Thunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(changeEditor((editor) => restarted(editor, getState().student.workbench?.start ?? blankSentence())));
}

export function save(onSaved?: (text: string) => void): Thunk<Promise<void>> {
  return task(async ({ database, clock, random, profileId, state, show, ifSameTurn }) => {
    const { workbench, drafts, justSaved } = state.student;
    const student = selectStudent(state);
    if (!workbench || !student || justSaved || judge(workbench.editor.sentence).problems.length > 0) return;

    const { id } = workbench;
    const structure = { ...workbench.editor.sentence, tree: pruned(workbench.editor.sentence.tree) };
    const level = Math.max(student.level, levelOf(structure)) as Level;
    const { text } = wordSentence(structure);
    const sentence = await database.write(async (sql) => {
      await saveSentence(sql, { ...structure, id, profileId, text, level }, timestamp(clock));
      return (await findOwnSentence(sql, profileId, id))!;
    });
    const idea = ideaAfter(structure, student.level, random);
    show({ drafts: drafts.filter((draft) => draft.id !== id), justSaved: { sentence, idea } });
    ifSameTurn(() => onSaved?.(text));
  });
}

export function shareJustSaved(): Thunk<Promise<void>> {
  return task(async ({ database, profileId, state, show }) => {
    const { justSaved } = state.student;
    if (!justSaved) return;
    await database.write((sql) => shareSentence(sql, profileId, justSaved.sentence.id));
    show({ justSaved: { ...justSaved, sentence: { ...justSaved.sentence, shared: true } } });
  });
}
