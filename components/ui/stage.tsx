import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { FailureHost } from '@/components/ui/notice-host';
import { surfaces } from '@/components/ui/surfaces';
import { TapShield } from '@/components/ui/tap-shield';
import { useViewport } from '@/hooks/use-viewport';

/** Fills the window, enlarged on a whiteboard. The app has one, and so has each dialog, which lies above it. */
export function Stage({ isMain, children }: { isMain?: boolean; children: ReactNode }): ReactElement {
  const { width, height, scale } = useViewport();
  return (
    <Box role={isMain ? 'main' : undefined} style={styles.window}>
      <Box style={scale > 1 ? [styles.enlarged, { width, height, transform: [{ scale }] }] : surfaces.fill}>
        {children}
        <FailureHost />
        <TapShield scale={scale} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  enlarged: { transformOrigin: 'top left' },
});
