/** Signs that someone is using the app, for the adult area's idle lock. */
import { createSignal } from '@/services/signal';

const activity = createSignal<void>(undefined);

export const onActivity = activity.subscribe;

export function noteActivity(): void {
  activity.set();
}
