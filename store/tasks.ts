/** How all stored work is done: for the turn that began it, once, and with Retry when it fails. */
import { NOTICES } from '@/constants/strings';
import { writeBookmarks, type Bookmarks } from '@/services/database/bookmarks';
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

function run(work: Work, again: Thunk<Promise<void>>, failure: string): Thunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const state = getState();
    function ifSameTurn(effect: () => void): void {
      if (getState().device.turn === state.device.turn) effect();
    }
    const show = (change: Partial<StudentState>): void => ifSameTurn(() => dispatch(studentChanged(change)));
    try {
      await work({ ...services, state, profileId: state.student.profileId ?? '', dispatch, ifSameTurn, show });
    } catch {
      ifSameTurn(() => services.notices.offerRetry(failure, () => ifSameTurn(() => dispatch(again))));
    }
  };
}

/** For work that may overlap other work, and that is harmless to repeat. */
export function inBackground(work: Work, failure: string = NOTICES.writeFailed): Thunk<Promise<void>> {
  const thunk: Thunk<Promise<void>> = (dispatch) => dispatch(run(work, thunk, failure));
  return thunk;
}

/** For what a tap asks for. While it runs, further taps ask for nothing. */
export function task(work: Work, failure: string = NOTICES.writeFailed): Thunk<Promise<void>> {
  const thunk: Thunk<Promise<void>> = async (dispatch, getState, { notices }) => {
    const { isBusy, turn } = getState().device;
    if (isBusy) return;
    notices.clear();
    dispatch(deviceChanged({ isBusy: true }));
    await dispatch(run(work, thunk, failure));
    if (getState().device.turn === turn) dispatch(deviceChanged({ isBusy: false }));
  };
  return thunk;
}

/** Shows a change at once and stores it behind. A retry stores whatever is current by then. */
export function keep(change: Partial<Bookmarks>): Thunk<Promise<void>> {
  const names = Object.keys(change) as (keyof Bookmarks)[];
  return (dispatch) => {
    dispatch(studentChanged(change));
    return dispatch(
      inBackground(({ database, profileId, state }) => {
        const current = Object.fromEntries(names.map((name) => [name, state.student[name]]));
        return database.write((sql) => writeBookmarks(sql, profileId, current));
      }),
    );
  };
}
