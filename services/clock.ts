export type Clock = {
  /** The device's date and time in milliseconds, which anyone can change. */
  now(): number;
  /** Milliseconds that only ever count up, from some moment in this run of the app. */
  elapsed(): number;
};

export const systemClock: Clock = { now: () => Date.now(), elapsed: () => performance.now() };

export function timestamp(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
