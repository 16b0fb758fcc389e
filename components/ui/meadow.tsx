import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Drawing } from '@/components/ui/art/drawing';
import { meadowScene } from '@/components/ui/art/meadow-scene';
import { Box } from '@/components/ui/base/box';
import { artColors } from '@/constants/theme';

type MeadowProps = { width: number; height: number; groundHeight: number };

/** A backdrop that stands on its parent's bottom edge, with plain sky above. Its lowest `groundHeight` dp are ground. */
export function Meadow({ width, height, groundHeight }: MeadowProps): ReactElement {
  return (
    <Box aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      <Drawing shapes={meadowScene({ width, height }, groundHeight)} width={width} height={height} scale={1} />
    </Box>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: artColors.daySky, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
});
