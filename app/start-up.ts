import { preventAutoHideAsync } from 'expo-splash-screen';

import { loadFonts } from '@/services/fonts';
import { openServices } from '@/services/services';
import { createSignal, type Signal } from '@/services/signal';
import { StartupError } from '@/services/startup-error';
import { prepareSound } from '@/store/sound-actions';
import { createStore, type AppStore } from '@/store/store';
import { start } from '@/store/turns';

/** With neither a store nor a message, the app is still opening. */
export type Startup = { store?: AppStore; message?: string; retry?: () => void };

const OTHER_TAB = 'The app is open in another tab or window. Close that one, and this one will start.';
const UNKNOWN_CAUSE = 'The stored work could not be opened. In a browser, private windows may not allow storage.';

async function openStore(onWait: () => void): Promise<AppStore> {
  const services = openServices(onWait);
  // The system's fonts will do if ours fail to load.
  const fonts = loadFonts().catch(() => undefined);
  const store = createStore(await services);
  await Promise.all([store.dispatch(start()), fonts]);
  void store.dispatch(prepareSound());
  return store;
}

/** Called before React starts, so that the database opens meanwhile. */
export function startUp(): Signal<Startup> {
  const startup = createSignal<Startup>({});
  function open(): void {
    openStore(() => startup.set({ message: OTHER_TAB })).then(
      (store) => startup.set({ store }),
      (error: unknown) =>
        startup.set({ message: error instanceof StartupError ? error.message : UNKNOWN_CAUSE, retry: open }),
    );
  }
  void preventAutoHideAsync();
  open();
  return startup;
}
