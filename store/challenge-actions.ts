import type { Tag } from '@/grammar/tagging';
import { remember } from '@/learning/memory';
import { canCheck, checked, dealSentence, observationsOf, ROUND_LENGTH, withTag } from '@/learning/round';
import { isPerfect } from '@/learning/scoring';
import { timestamp } from '@/services/clock';
import { recordAttempt } from '@/services/database/attempts';
import { writeBookmarks } from '@/services/database/bookmarks';
import { profileChanged } from '@/store/device-slice';
import { selectStudent, type Thunk } from '@/store/store';
import { keep, task } from '@/store/tasks';
import type { Outcome, Round } from '@/types/challenge';

type Deal = (outcomes: Outcome[]) => Round;

/** Any step but a Check: shown at once and stored behind. It waits out a Check, which it could otherwise undo. */
function step(next: (round: Round | null, deal: Deal) => Round | null): Thunk<Promise<void>> {
  return async (dispatch, getState, { random, newId }) => {
    const state = getState();
    const student = selectStudent(state);
    if (!student || (state.device.isBusy && state.student.round)) return;
    const dealer = { profileId: student.id, level: student.level, memory: state.student.memory, random, newId };
    const round = next(state.student.round, (outcomes) => dealSentence(dealer, outcomes));
    if (round !== state.student.round) await dispatch(keep({ round }));
  };
}

/** Resumes a paused round, or starts one. */
export function openRound(): Thunk<Promise<void>> {
  return step((round, deal) => round ?? deal([]));
}

export function tagWord(index: number, tag: Tag): Thunk<Promise<void>> {
  return step((round) => round && withTag(round, index, tag));
}

export function skipCorrection(): Thunk<Promise<void>> {
  return step((round) => (round?.phase === 'correcting' ? checked(round) : round));
}

export function nextSentence(): Thunk<Promise<void>> {
  return step((round, deal) => {
    if (round?.phase !== 'revealed') return round;
    return round.outcomes.length < ROUND_LENGTH ? deal(round.outcomes) : { ...round, phase: 'summary' };
  });
}

export function leaveSummary(playAgain: boolean): Thunk<Promise<void>> {
  return step((round, deal) => (round?.phase !== 'summary' ? round : playAgain ? deal([]) : null));
}

/** The marks show only once the attempt is stored, so no one can see them and then have a second first try. */
export function check(onMarked?: (isRight: boolean) => void): Thunk<Promise<void>> {
  return task(async ({ database, clock, newId, profileId, state, dispatch, show, ifSameTurn }) => {
    const { round } = state.student;
    if (!round || !canCheck(round)) return;
    const isFirstTry = round.phase === 'tagging';
    const memory = isFirstTry ? remember(state.student.memory, observationsOf(round)) : state.student.memory;
    const bookmarks = { round: checked(round), memory };

    const standing = await database.write(async (sql) => {
      await writeBookmarks(sql, profileId, bookmarks);
      return isFirstTry
        ? recordAttempt(sql, round.item, round.tags, { id: newId(), createdAt: timestamp(clock) })
        : undefined;
    });
    show({ ...bookmarks, ...(standing && { window: standing.window }) });
    if (standing) dispatch(profileChanged(standing.profile));
    ifSameTurn(() => onMarked?.(isPerfect({ tokens: round.item.tokens, tags: round.tags })));
  });
}
