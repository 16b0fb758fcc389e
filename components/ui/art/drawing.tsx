import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { canvas, type Shape } from '@/components/ui/art/shapes';

export function Paths({ shapes }: { shapes: Shape[] }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </G>
  );
}

/** A square decoration, which screen readers skip. */
export function Drawing({ shapes, size }: { shapes: Shape[]; size: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${canvas} ${canvas}`}>
        <Paths shapes={shapes} />
      </Svg>
    </View>
  );
}
