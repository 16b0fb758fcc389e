import { useEffect, useId, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button, RoundButton } from '@/components/ui/button';
import { surfaces } from '@/components/ui/surfaces';
import { colors, measure, space, target } from '@/constants/theme';
import { failure, notices } from '@/services/notices';
import { createSignal } from '@/services/signal';
import { Toast } from '@/services/toast';

/** The app's own host, then any dialog's. Only the last is in view. */
const hosts = createSignal<string[]>([]);

function Notice({ text, children }: { text: string | undefined; children?: ReactNode }): ReactElement {
  return (
    <Box style={[surfaces.card, styles.notice, children !== undefined && styles.failure]}>
      <AppText role="alert" aria-live="assertive" variant="strong" isCentered>
        {text}
      </AppText>
      {children}
    </Box>
  );
}

export function FailureHost(): ReactElement | null {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const failed = useSyncExternalStore(failure.subscribe, failure.get);
  const isInView = useSyncExternalStore(hosts.subscribe, () => failed !== undefined && hosts.get().at(-1) === id);
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id]);
  if (!failed || !isInView) return null;

  function retry(): void {
    notices.clear();
    failed?.retry();
  }

  return (
    <Box style={[styles.top, { top: top + space.sm }]}>
      <Notice text={failed.text}>
        <Box style={surfaces.row}>
          <Button label="Retry" icon="refresh" tone="main" style={surfaces.fill} onPress={retry} />
          <RoundButton label="Dismiss" icon="close" onPress={notices.clear} />
        </Box>
      </Notice>
    </Box>
  );
}

const BELOW_TITLE_BAR = target.child + space.xl;

// `success` is the library's default type.
const TOASTS: ToastConfig = { success: ({ isVisible, text1 }) => isVisible && <Notice text={text1} /> };

/** Brief notices. It mounts after the first screen, which would otherwise wait for its animation code. */
export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsMounted, 100, true);
    return () => clearTimeout(timer);
  }, []);
  return isMounted ? <Toast config={TOASTS} swipeable={false} topOffset={top + BELOW_TITLE_BAR} /> : null;
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0 },
  notice: { backgroundColor: colors.paleSun, maxWidth: measure.dialog, padding: space.md, width: '92%' },
  failure: { backgroundColor: colors.paleCoral },
});
