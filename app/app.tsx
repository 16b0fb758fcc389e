import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/app/root-stack';
import { useWarmUp } from '@/app/use-warm-up';
import { CrashGuard } from '@/components/startup/crash-guard';
import { StartupMessage } from '@/components/startup/startup-message';
import { ToastHost } from '@/components/ui/notice-host';
import { Stage } from '@/components/ui/stage';
import { useStartup } from '@/hooks/use-startup';

export function App(): ReactElement {
  const startup = useStartup();
  useWarmUp(startup.store !== undefined);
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
