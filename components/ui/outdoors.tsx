import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Meadow } from '@/components/ui/meadow';
import { surfaces } from '@/components/ui/surfaces';
import { space } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';

const GROUND_HEIGHT = 110;

/** A screen with no title bar, whose content scrolls over the meadow. */
export function Outdoors({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useViewport();
  return (
    <Box style={[surfaces.fill, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <Meadow width={width} height={height - top} groundHeight={GROUND_HEIGHT} />
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
    </Box>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg, padding: space.md },
});
