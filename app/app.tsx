import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/app/root-stack';
import { Stack } from '@/app/stack';
import type { Startup } from '@/app/start-up';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { CrashGuard } from '@/components/startup/crash-guard';
import { StartupMessage } from '@/components/startup/startup-message';
import { Scroller } from '@/components/ui/base/scroller';
import { Key } from '@/components/ui/key';
import { ToastHost } from '@/components/ui/notice-host';
import { Stage } from '@/components/ui/stage';
import type { Signal } from '@/services/signal';

export function App({ startup }: { startup: Signal<Startup> }): ReactElement {
  const { store, message, retry } = useSyncExternalStore(startup.subscribe, startup.get);
  const hasContent = store !== undefined || message !== undefined;
  useEffect(() => {
    if (hasContent) hide();
  }, [hasContent]);
  // Naming these runs their modules, which can be done while the database opens.
  useEffect(() => {
    const timer = setTimeout(() => [RootStack, Stack, PickerScreen, Key, Scroller]);
    return () => clearTimeout(timer);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <Stage isMain>
        {store ? (
          <Provider store={store}>
            <CrashGuard>
              <RootStack />
            </CrashGuard>
            <ToastHost />
          </Provider>
        ) : (
          message !== undefined && <StartupMessage message={message} onRetry={retry} />
        )}
      </Stage>
    </SafeAreaProvider>
  );
}
