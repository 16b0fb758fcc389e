/** How all stored work is done: for the turn that began it, once, and with Retry when it fails. */
import { NOTICES } from '@/constants/strings';
import { writeBookmarks, type Bookmarks } from '@/services/database/bookmarks';
import { writeDraft } from '@/services/database/drafts';
import type { Services } from '@/services/services';
import { deviceChanged } from '@/store/device-slice';
import type { AppDispatch, AppState, Thunk } from '@/store/store';
import { studentChanged, type StudentState } from '@/store/student-slice';

export type TaskContext = Services & {
  /** The state when the work began. Its writes go to this student, whoever holds the device when they end. */
  state: AppState;
  profileId: string;
  dispatch: AppDispatch;
  /** Runs `effect` only if the device has not changed hands. */
  ifSameTurn(effect: () => void): void;
  /** Changes the student's state, if it is still their turn. */
  show(change: Partial<StudentState>): void;
};

export type Work = (context: TaskContext) => Promise<void>;

/** Resolves to whether the work succeeded. */
function run(work: Work, again: Thunk<Promise<void>>, failure: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const state = getState();
    function ifSameTurn(effect: () => void): void {
      if (getState().device.turn === state.device.turn) effect();
    }
    const show = (change: Partial<StudentState>): void => ifSameTurn(() => dispatch(studentChanged(change)));
    try {
      await work({ ...services, state, profileId: state.student.profileId ?? '', dispatch, ifSameTurn, show });
      return true;
    } catch {
      ifSameTurn(() => services.notices.offerRetry(failure, () => ifSameTurn(() => dispatch(again))));
      return false;
    }
  };
}

/** For work that may overlap other work, and that is harmless to repeat. */
export function inBackground(work: Work, failure: string = NOTICES.writeFailed): Thunk<Promise<void>> {
  const thunk: Thunk<Promise<void>> = async (dispatch) => void (await dispatch(run(work, thunk, failure)));
  return thunk;
}

/** For what a tap asks for. While it runs, further taps ask for nothing. */
export function task(work: Work, failure: string = NOTICES.writeFailed): Thunk<Promise<void>> {
  const thunk: Thunk<Promise<void>> = async (dispatch, getState, { notices }) => {
    const { isBusy, turn } = getState().device;
    if (isBusy) return;
    notices.clear();
    dispatch(deviceChanged({ isBusy: true }));
    const isDone = await dispatch(run(work, thunk, failure));
    if (getState().device.turn !== turn) return;
    dispatch(deviceChanged({ isBusy: false }));
    if (isDone) await dispatch(catchUp());
  };
  return thunk;
}

type Kept = Partial<Bookmarks & Pick<StudentState, 'drafts'>>;

async function store({ database, profileId, show }: TaskContext, { drafts = [], ...bookmarks }: Kept): Promise<void> {
  try {
    await database.write(async (sql) => {
      for (const draft of drafts) await writeDraft(sql, profileId, draft);
      await writeBookmarks(sql, profileId, bookmarks);
    });
  } catch (error) {
    show({ hasUnstored: true });
    throw error;
  }
}

/**
 * After a failed write, stores all that the student has on screen. A notice is soon dismissed or replaced, so this
 * also follows their next change, their next task and the end of their turn.
 */
export function catchUp(): Thunk<Promise<void>> {
  return inBackground(async (context) => {
    const { device, student } = context.state;
    // During a task the screen is behind the database. Storing it would undo a Check, or revive a saved draft.
    if (!student.hasUnstored || device.isBusy) return;
    const { drafts, round, memory, lessons, recentWords } = student;
    context.notices.clear();
    context.show({ hasUnstored: false });
    await store(context, { drafts, round, memory, lessons, recentWords });
  });
}

/** Shows a change at once and stores it behind. A retry stores whatever is current by then. */
export function keep(change: Kept): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { device, student } = getState();
    dispatch(studentChanged(change));
    if (student.hasUnstored && !device.isBusy) return dispatch(catchUp());
    const drafts = change.drafts?.filter((draft) => !student.drafts.includes(draft));
    await dispatch(run((context) => store(context, { ...change, drafts }), catchUp(), NOTICES.writeFailed));
  };
}
