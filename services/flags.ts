import defaults from '@/constants/flags.json';

export type Flags = typeof defaults;
export type FlagSource = { read(): Partial<Flags> | Promise<Partial<Flags>> };

const PATIENCE_MS = 200;

export const localFlags: FlagSource = { read: () => defaults };

/** A source that is slow, unreachable or refuses gives the bundled defaults, so it can never hold up a start. */
export function loadFlags(source: FlagSource): Promise<Flags> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, defaults);
    Promise.resolve()
      .then(() => source.read())
      .catch(() => ({}))
      .then((flags) => {
        clearTimeout(timer);
        resolve({ ...defaults, ...flags });
      });
  });
}
