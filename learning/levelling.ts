import type { Level } from '@/grammar/entries';
import { nextLevel } from '@/grammar/levels';
import type { Profile } from '@/types/profile';

export const WINDOW_SIZE = 10;
export const PERFECT_TO_PASS = 8;

/** Whether each of the last attempts since the level changed was right on the first try, oldest first. */
export type AttemptWindow = boolean[];

export type Standing = { fraction: number; summary: string; nextStep: string };

type Pace = Pick<Profile, 'level' | 'paceMode'>;

export function windowAfter(window: AttemptWindow, isPerfect: boolean): AttemptWindow {
  return [...window, isPerfect].slice(-WINDOW_SIZE);
}

function qualifies(window: AttemptWindow): boolean {
  return window.length === WINDOW_SIZE && window.filter(Boolean).length >= PERFECT_TO_PASS;
}

/** The level that this window earns, if it earns one. */
export function promotion({ level, paceMode }: Pace, window: AttemptWindow): Level | undefined {
  return paceMode === 'free' && qualifies(window) ? nextLevel(level) : undefined;
}

/** At least one: only an attempt can promote, even when the pace has just become free. */
export function perfectRunNeeded(window: AttemptWindow): number {
  const next = windowAfter(window, true);
  return qualifies(next) ? 1 : 1 + perfectRunNeeded(next);
}

function recentRecord(window: AttemptWindow): string {
  if (window.length === 0) return 'Play Challenge to earn stars.';
  const sentences = `${window.length} ${window.length === 1 ? 'sentence' : 'sentences'}`;
  return `You got ${window.filter(Boolean).length} of ${sentences} right on the first try.`;
}

export function standingOf({ level, paceMode }: Pace, window: AttemptWindow): Standing {
  const stars = window.filter(Boolean).length;
  const mastery = { fraction: stars / WINDOW_SIZE, nextStep: recentRecord(window) };
  if (paceMode === 'assigned') return { ...mastery, summary: 'Your teacher sets your level' };
  const next = nextLevel(level);
  if (!next) return { ...mastery, summary: `Top level! Mastery: ${stars} of ${WINDOW_SIZE}` };

  const needed = perfectRunNeeded(window);
  // Eight stars are not yet a pass while the window is short of ten, so the bar stops short of full.
  const fraction = Math.min(stars, PERFECT_TO_PASS - 0.5) / PERFECT_TO_PASS;
  const summary =
    stars < PERFECT_TO_PASS
      ? `${stars} of ${PERFECT_TO_PASS} stars to Level ${next}`
      : `${needed} more ${needed === 1 ? 'sentence' : 'sentences'} to Level ${next}`;
  const nextStep = `Get ${PERFECT_TO_PASS} of ${WINDOW_SIZE} Challenge sentences right on the first try.`;
  return { fraction, summary, nextStep };
}
