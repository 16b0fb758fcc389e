/** One value outside the store that views follow through `useSyncExternalStore`. */
export type Signal<T> = { get(): T; set(value: T): void; subscribe(listener: () => void): () => void };

export function createSignal<T>(initial: T): Signal<T> {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
