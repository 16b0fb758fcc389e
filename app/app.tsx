import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootStack } from '@/app/root-stack';
import { WarmUp } from '@/app/warm-up';
import { CrashGuard } from '@/components/startup/crash-guard';
import { StartupMessage } from '@/components/startup/startup-message';
import { ToastHost } from '@/components/ui/notice-host';
import { Stage } from '@/components/ui/stage';
import { useStartup } from '@/hooks/use-startup';

export function App(): ReactElement {
  const startup = useStartup();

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
      <WarmUp isOpen={startup.store !== undefined} />
    </SafeAreaProvider>
  );
}
