import { createSignal } from '@/services/signal';
import { Toast } from '@/services/toast';

export type Notices = {
  tell(text: string): void;
  /** Stays until it is retried or dismissed. */
  offerRetry(text: string, retry: () => void): void;
  clear(): void;
};

/** Kept here and not in a toast, because it must outlast the dialog that it first shows in. */
export const failure = createSignal<{ text: string; retry: () => void } | undefined>(undefined);

let hasTold = false;

export const notices: Notices = {
  tell(text) {
    hasTold = true;
    Toast.show({ text1: text });
  },
  offerRetry: (text, retry) => failure.set({ text, retry }),
  clear() {
    failure.set(undefined);
    if (hasTold) Toast.hide();
    hasTold = false;
  },
};
