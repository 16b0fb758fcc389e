/** The device changing hands: at start, between students, and into and out of the adult area. */
import { NOTICES } from '@/constants/strings';
import { readWindow } from '@/services/database/attempts';
import { readBookmarks } from '@/services/database/bookmarks';
import type { Database } from '@/services/database/connection';
import { listDrafts } from '@/services/database/drafts';
import { dismissLevelUp, listProfiles } from '@/services/database/profiles';
import { areaEntered, deviceChanged, profileChanged, type Area } from '@/store/device-slice';
import { hush } from '@/store/sound-actions';
import { selectStudent, type Thunk } from '@/store/store';
import { studentChanged, type StudentState } from '@/store/student-slice';
import { catchUp, task } from '@/store/tasks';

export function start(): Thunk<Promise<void>> {
  return async (dispatch, _, { database, pin, flags }) => {
    const profiles = await database.read(listProfiles);
    dispatch(deviceChanged({ profiles, flags }));
    dispatch(areaEntered(profiles.length > 0 || (await pin.isSetUp()) ? 'picker' : 'setup'));
  };
}

export function enter(area: Area): Thunk {
  return (dispatch, _, { notices }) => {
    void dispatch(catchUp());
    dispatch(hush());
    notices.clear();
    dispatch(areaEntered(area));
  };
}

async function readStudent(database: Database, profileId: string): Promise<Partial<StudentState>> {
  const [bookmarks, window, drafts] = await database.read((sql) =>
    Promise.all([readBookmarks(sql, profileId), readWindow(sql, profileId), listDrafts(sql, profileId)]),
  );
  return { ...bookmarks, profileId, window, drafts };
}

export type ReadAhead = { profileId: string; turn: number; stored: Promise<Partial<StudentState> | undefined> };

/** Reads a student's work while a finger is still on their tile. A failure is left for `openStudent` to meet. */
export function readAhead(profileId: string): Thunk<ReadAhead> {
  return (_, getState, { database }) => ({
    profileId,
    turn: getState().device.turn,
    stored: readStudent(database, profileId).catch(() => undefined),
  });
}

export function openStudent(profileId: string, ahead?: ReadAhead): Thunk<Promise<void>> {
  return task(async ({ database, state, dispatch, ifSameTurn }) => {
    const isCurrent = ahead?.profileId === profileId && ahead.turn === state.device.turn;
    const stored = (isCurrent && (await ahead.stored)) || (await readStudent(database, profileId));
    ifSameTurn(() => {
      dispatch(enter('student'));
      dispatch(studentChanged(stored));
    });
  }, NOTICES.readFailed);
}

export function acknowledgeLevelUp(): Thunk<Promise<void>> {
  return task(async ({ database, profileId, state, dispatch }) => {
    const student = selectStudent(state);
    if (!student) return;
    try {
      await database.write((sql) => dismissLevelUp(sql, profileId));
    } finally {
      // The overlay covers every way out, so it closes even on a full device. It then comes back after a restart.
      dispatch(profileChanged({ ...student, levelUpPending: false }));
    }
  });
}
