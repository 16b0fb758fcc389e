import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Paths } from '@/components/ui/art/drawing';
import { meadowScene } from '@/components/ui/art/meadow-scene';
import { artColors } from '@/constants/theme';

type MeadowProps = { width: number; height: number; groundHeight: number };

/** A backdrop that stands on its parent's bottom edge, with plain sky above. Its lowest `groundHeight` dp are ground. */
export function Meadow({ width, height, groundHeight }: MeadowProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.sky]}>
      <Svg width={width} height={height} style={styles.scene}>
        <Paths shapes={meadowScene({ width, height }, groundHeight)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: artColors.daySky, overflow: 'hidden', pointerEvents: 'none' },
  scene: { bottom: 0, position: 'absolute' },
});
