/** Opening a sentence in Create, and saving it. */
import type { Level } from '@/grammar/entries';
import { judge } from '@/grammar/rules/judge';
import { levelOf } from '@/grammar/structures';
import { pruned } from '@/grammar/tree';
import { wordSentence } from '@/grammar/wording';
import { BLANK_EDITOR, openEditor } from '@/learning/editor';
import { ideaAfter } from '@/learning/ideas';
import { timestamp } from '@/services/clock';
import { findOwnSentence } from '@/services/database/sentence-lists';
import { saveSentence, shareSentence } from '@/services/database/sentences';
import { selectStudent, type Thunk } from '@/store/store';
import { studentChanged } from '@/store/student-slice';
import { catchUp, task } from '@/store/tasks';
import type { SavedSentence } from '@/types/sentence';

/** Opens a saved sentence, or else the new one in progress, wherever the student left it. */
export function openWorkbench(saved?: SavedSentence): Thunk {
  return (dispatch, getState, { newId, notices }) => {
    const { drafts, workbench } = getState().student;
    const draft = drafts.find(({ id, isEdit }) => (saved ? id === saved.id : !isEdit));
    if (draft && workbench?.id === draft.id) return void dispatch(studentChanged({ justSaved: null }));
    // A Retry left from the last sentence's Save would save this one, finished or not.
    notices.clear();
    void dispatch(catchUp());
    const start = saved?.structure ?? BLANK_EDITOR.sentence;
    const id = saved?.id ?? draft?.id ?? newId();
    const editor = draft || saved ? openEditor(draft?.sentence ?? start) : BLANK_EDITOR;
    dispatch(studentChanged({ workbench: { id, isEdit: saved !== undefined, start, editor }, justSaved: null }));
  };
}

export function closeWorkbench(): Thunk {
  return (dispatch) => void dispatch(studentChanged({ workbench: null, justSaved: null }));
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
