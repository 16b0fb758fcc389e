import type { Level } from '@/grammar/entries';
import { timestamp } from '@/services/clock';
import type { Sql } from '@/services/database/connection';
import {
  addProfile,
  assignLevel,
  deleteProfile,
  listProfiles,
  renameProfile,
  resetProgress,
  setPace,
} from '@/services/database/profiles';
import { setHidden } from '@/services/database/sentences';
import { deviceChanged } from '@/store/device-slice';
import type { Thunk } from '@/store/store';
import { task, type TaskContext } from '@/store/tasks';
import type { PaceMode, Profile } from '@/types/profile';

type Action = Thunk<Promise<void>>;
type Identity = Pick<Profile, 'displayName' | 'avatar'>;

/** Does nothing outside the adult area, whichever screen asks. */
function asAdult(change: (sql: Sql, context: TaskContext) => Promise<void>, onDone?: () => void): Action {
  return task(async (context) => {
    if (context.state.device.area !== 'adult') return;
    const profiles = await context.database.write((sql) => change(sql, context).then(() => listProfiles(sql)));
    if (onDone) context.ifSameTurn(onDone);
    context.dispatch(deviceChanged({ profiles }));
  });
}

export function addStudent(identity: Identity, onDone?: () => void): Action {
  return asAdult((sql, { newId, clock }) => addProfile(sql, { ...identity, id: newId() }, timestamp(clock)), onDone);
}

export function renameStudent(student: Identity & Pick<Profile, 'id'>, onDone?: () => void): Action {
  return asAdult((sql) => renameProfile(sql, student), onDone);
}

export function deleteStudent(id: string, onDone?: () => void): Action {
  return asAdult((sql) => deleteProfile(sql, id), onDone);
}

export function resetStudent(id: string, onDone?: () => void): Action {
  return asAdult((sql) => resetProgress(sql, id), onDone);
}

export function chooseLevel(id: string, level: Level): Action {
  return asAdult((sql) => assignLevel(sql, id, level));
}

export function choosePace(id: string, paceMode: PaceMode): Action {
  return asAdult((sql) => setPace(sql, id, paceMode));
}

export function hideEntry(id: string, hidden: boolean, onDone?: () => void): Action {
  return asAdult((sql) => setHidden(sql, id, hidden), onDone);
}
