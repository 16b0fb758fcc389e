import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { loadFonts } from '@/services/fonts';
import { openServices } from '@/services/services';
import { StartupError } from '@/services/startup-error';
import { prepareSound } from '@/store/sound-actions';
import { createStore, type AppStore } from '@/store/store';
import { start } from '@/store/turns';

/** With neither a store nor a message, the app is still opening. */
export type Startup = { store?: AppStore; message?: string; retry?: () => void };

const OTHER_TAB = 'The app is open in another tab or window. Close that one, and this one will start.';
const UNKNOWN_CAUSE = 'The stored work could not be opened. In a browser, private windows may not allow storage.';

void preventAutoHideAsync();

async function openStore(onWait: () => void): Promise<AppStore> {
  // The system's fonts will do if ours fail to load.
  const fonts = loadFonts().catch(() => undefined);
  const store = createStore(await openServices(onWait));
  await Promise.all([store.dispatch(start()), fonts]);
  void store.dispatch(prepareSound());
  return store;
}

export function useStartup(): Startup {
  const [state, setState] = useState<Startup & { hasFailed?: boolean }>({});
  const open = useCallback(() => {
    openStore(() => setState({ message: OTHER_TAB })).then(
      (store) => setState({ store }),
      (error: unknown) =>
        setState({ message: error instanceof StartupError ? error.message : UNKNOWN_CAUSE, hasFailed: true }),
    );
  }, []);
  useEffect(open, [open]);

  const hasContent = state.store !== undefined || state.message !== undefined;
  useEffect(() => {
    if (hasContent) hide();
  }, [hasContent]);

  return { ...state, retry: state.hasFailed ? open : undefined };
}
