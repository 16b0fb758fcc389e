import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Paths } from '@/components/ui/art/drawing';
import { type Box, meadowScene } from '@/components/ui/art/meadow-scene';
import { artColors } from '@/constants/theme';

type MeadowProps = { groundHeight: number };

/** A backdrop that fills its parent. Its lowest `groundHeight` dp are ground all the way across. */
export function Meadow({ groundHeight }: MeadowProps): ReactElement {
  const [box, setBox] = useState<Box>();

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web a hidden tab measures zero. Keeping the last size spares a redraw when it returns.
    if (layout.width > 0) setBox({ width: layout.width, height: layout.height });
  }

  return (
    <View aria-hidden onLayout={measure} style={[StyleSheet.absoluteFill, styles.sky]}>
      {box && (
        <Svg width={box.width} height={box.height}>
          <Paths shapes={meadowScene(box, groundHeight)} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: artColors.daySky, overflow: 'hidden', pointerEvents: 'none' },
});
