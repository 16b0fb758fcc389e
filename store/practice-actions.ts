import { remember, type Observation, type Skill } from '@/learning/memory';
import type { PracticeItem } from '@/learning/practice/items';
import { nextPracticeItem, type PracticePlan } from '@/learning/practice/session';
import type { Thunk } from '@/store/store';
import { keep } from '@/store/tasks';

export function dealPractice(plan: PracticePlan, earlier: PracticeItem[]): Thunk<PracticeItem> {
  return (_, getState, { random }) => nextPracticeItem(plan, getState().student.memory, random, earlier);
}

/** Practice feeds the memory alone, so it cannot touch levelling. */
export function notePractice(observations: Observation[]): Thunk<Promise<void>> {
  return (dispatch, getState) => dispatch(keep({ memory: remember(getState().student.memory, observations) }));
}

export function finishLesson(skill: Skill): Thunk<Promise<void>> {
  return (dispatch, getState) => {
    const { lessons } = getState().student;
    return dispatch(keep({ lessons: { ...lessons, done: [...new Set([...lessons.done, skill])] } }));
  };
}

export function skipLessons(): Thunk<Promise<void>> {
  return (dispatch, getState) => dispatch(keep({ lessons: { ...getState().student.lessons, skipped: true } }));
}
