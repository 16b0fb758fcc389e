/** What a student does to a saved sentence. */
import { NOTICES } from '@/constants/strings';
import { deleteSentence, shareSentence, unshareSentence } from '@/services/database/sentences';
import type { Shareable } from '@/services/sharing/shareable';
import type { Thunk } from '@/store/store';
import { inBackground, task } from '@/store/tasks';

export function deleteSaved(id: string, onDone: () => void): Thunk<Promise<void>> {
  return task(async ({ database, profileId, state, show, ifSameTurn }) => {
    await database.write((sql) => deleteSentence(sql, profileId, id));
    show({ drafts: state.student.drafts.filter((draft) => draft.id !== id) });
    ifSameTurn(onDone);
  });
}

export function setShared(id: string, isShared: boolean, onDone: () => void): Thunk<Promise<void>> {
  return task(async ({ database, profileId, ifSameTurn }) => {
    await database.write((sql) => (isShared ? shareSentence : unshareSentence)(sql, profileId, id));
    ifSameTurn(onDone);
  });
}

/** Opens the system's share sheet. It can stay open for long, so it holds nothing else up. */
export function shareOutside(content: Shareable): Thunk<Promise<void>> {
  return inBackground(async ({ share, notices, ifSameTurn }) => {
    if ((await share(content)) === 'unavailable') ifSameTurn(() => notices.tell(NOTICES.noSharing));
  }, NOTICES.shareFailed);
}
