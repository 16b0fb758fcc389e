import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/app/root-stack';
import { Stack } from '@/app/stack';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { CrashGuard } from '@/components/startup/crash-guard';
import { StartupMessage } from '@/components/startup/startup-message';
import { Key } from '@/components/ui/key';
import { ToastHost } from '@/components/ui/notice-host';
import { Scroller } from '@/components/ui/scroller';
import { Stage } from '@/components/ui/stage';
import { useStartup } from '@/hooks/use-startup';

export function App(): ReactElement {
  const startup = useStartup();
  // Naming these runs their modules, which can be done while the database opens.
  useEffect(() => {
    const timer = setTimeout(() => [RootStack, Stack, PickerScreen, Key, Scroller]);
    return () => clearTimeout(timer);
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <Stage isMain>
        {startup.store ? (
          <Provider store={startup.store}>
            <CrashGuard>
              <RootStack />
            </CrashGuard>
            <ToastHost />
          </Provider>
        ) : (
          startup.message !== undefined && <StartupMessage message={startup.message} onRetry={startup.retry} />
        )}
      </Stage>
    </SafeAreaProvider>
  );
}
