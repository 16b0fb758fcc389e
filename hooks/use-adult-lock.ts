import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/use-store';
import { onActivity } from '@/services/activity';
import { enter } from '@/store/turns';

const IDLE_LOCK_MS = 2 * 60_000;

/** While mounted, locks the adult area when it is left idle or the app goes to the background. */
export function useAdultLock(onLock?: () => void): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const lock = onLock ?? ((): void => dispatch(enter('picker')));
    let timer = setTimeout(lock, IDLE_LOCK_MS);
    const stopListening = onActivity(() => {
      clearTimeout(timer);
      timer = setTimeout(lock, IDLE_LOCK_MS);
    });
    // iOS takes its app-switcher picture while the app is only inactive.
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && lock());
    return () => {
      clearTimeout(timer);
      stopListening();
      appState.remove();
    };
  }, [dispatch, onLock]);
}
