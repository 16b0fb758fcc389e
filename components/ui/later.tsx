import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest has been painted. For what starts out of view. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
