import { useDeferredValue } from 'react';

/** The first `count` items at once and the rest just after, so a long list opens as quickly as a short one. */
export function useFirstScreenful<T>(items: T[], count: number): T[] {
  return useDeferredValue(true, false) ? items : items.slice(0, count);
}
