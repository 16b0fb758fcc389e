import defaults from '@/constants/flags.json';

export type Flags = typeof defaults;
export type FlagSource = { read(): Partial<Flags> | Promise<Partial<Flags>> };

const PATIENCE_MS = 200;

export const localFlags: FlagSource = { read: () => defaults };

/** Only a known flag with a true or false value overrides its default. */
function withDefaults(given: Partial<Flags>): Flags {
  const valid = Object.entries(given).filter(([name, value]) => name in defaults && typeof value === 'boolean');
  return { ...defaults, ...Object.fromEntries(valid) };
}

/** A source that is slow, unreachable or refuses gives the bundled defaults, so it can never hold up a start. */
export function loadFlags(source: FlagSource): Promise<Flags> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, defaults);
    Promise.resolve()
      .then(() => source.read())
      .then(withDefaults)
      .catch(() => defaults)
      .then((flags) => {
        clearTimeout(timer);
        resolve(flags);
      });
  });
}
