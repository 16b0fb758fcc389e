/** Signs that someone is using the app, for the adult area's idle lock. */

const listeners = new Set<() => void>();

export function noteActivity(): void {
  for (const listener of listeners) listener();
}

export function onActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
