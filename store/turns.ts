/** The device changing hands: at start, between students, and into and out of the adult area. */
import { NOTICES } from '@/constants/strings';
import { readWindow } from '@/services/database/attempts';
import { readBookmarks } from '@/services/database/bookmarks';
import { listDrafts } from '@/services/database/drafts';
import { dismissLevelUp, listProfiles } from '@/services/database/profiles';
import { areaEntered, deviceChanged, profileChanged, type Area } from '@/store/device-slice';
import { hush } from '@/store/sound-actions';
import { selectStudent, type Thunk } from '@/store/store';
import { studentChanged } from '@/store/student-slice';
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

export function openStudent(profileId: string): Thunk<Promise<void>> {
  return task(async ({ database, dispatch, ifSameTurn }) => {
    const [bookmarks, window, drafts] = await database.read((sql) =>
      Promise.all([readBookmarks(sql, profileId), readWindow(sql, profileId), listDrafts(sql, profileId)]),
    );
    ifSameTurn(() => {
      dispatch(enter('student'));
      dispatch(studentChanged({ ...bookmarks, profileId, window, drafts }));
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
