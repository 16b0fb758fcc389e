import * as v from 'valibot';

import type { Clock } from '@/services/clock';
import { jsonColumn, parseStored } from '@/services/database/rows';
import type { SecretStore } from '@/services/pin/secret-store';
import { serial } from '@/services/serial';

export const MOST_TRIES = 5;
export const LOCK_MS = 5 * 60_000;

const KEY = 'adult-lock';

export type Verdict = { kind: 'right' } | { kind: 'wrong'; triesLeft: number } | { kind: 'locked'; msLeft: number };

export type Lockout = {
  msLeft(): Promise<number>;
  /** Runs `isRight` as one of the five tries, unless the area is locked. */
  attempt(isRight: () => Promise<boolean>): Promise<Verdict>;
  clear(): Promise<void>;
};

type Tries = { adultFailedTries: number; lockedUntil: number | null };

const NO_TRIES: Tries = { adultFailedTries: 0, lockedUntil: null };

export function createLockout(secrets: SecretStore, clock: Clock): Lockout {
  // Overlapping tries would read the same count, and be counted as one.
  const inTurn = serial();
  let latestEnd = Infinity;
  let lastWritten = NO_TRIES;

  async function write(tries: Tries): Promise<void> {
    await secrets.setItem(KEY, JSON.stringify(tries));
    lastWritten = tries;
  }

  async function clear(): Promise<void> {
    await write(NO_TRIES);
    latestEnd = Infinity;
  }

  async function read(): Promise<Tries> {
    const schema = jsonColumn(v.object({ adultFailedTries: v.number(), lockedUntil: v.nullable(v.number()) }));
    // A keystore that cannot decrypt this record must neither bar the recovery code nor give endless tries.
    const tries = parseStored(schema, await secrets.getItem(KEY).catch(() => null)) ?? lastWritten;
    if (tries.lockedUntil === null) return tries;

    // Setting the clock back must not stretch a lock, so the end only ever moves nearer.
    const now = clock.now();
    const left = Math.min(tries.lockedUntil - now, LOCK_MS, latestEnd - clock.elapsed());
    if (left <= 0) return clear().then(() => NO_TRIES);
    latestEnd = clock.elapsed() + left;
    const corrected = { ...tries, lockedUntil: Math.ceil(now + left) };
    if (corrected.lockedUntil < tries.lockedUntil) await write(corrected);
    return corrected;
  }

  const timeLeft = ({ lockedUntil }: Tries): number =>
    lockedUntil === null ? 0 : Math.max(1, lockedUntil - clock.now());

  async function attempt(isRight: () => Promise<boolean>): Promise<Verdict> {
    const tries = await read();
    if (tries.lockedUntil !== null) return { kind: 'locked', msLeft: timeLeft(tries) };

    // The try is counted before it is judged, so closing the app cannot take it back.
    const triesLeft = MOST_TRIES - tries.adultFailedTries - 1;
    await write({
      adultFailedTries: MOST_TRIES - triesLeft,
      lockedUntil: triesLeft > 0 ? null : clock.now() + LOCK_MS,
    });
    if (await isRight()) return clear().then(() => ({ kind: 'right' }));
    if (triesLeft > 0) return { kind: 'wrong', triesLeft };
    latestEnd = clock.elapsed() + LOCK_MS;
    return { kind: 'locked', msLeft: LOCK_MS };
  }

  return {
    msLeft: () => inTurn(() => read().then(timeLeft)),
    attempt: (isRight) => inTurn(() => attempt(isRight)),
    clear: () => inTurn(clear),
  };
}
