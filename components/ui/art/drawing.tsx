import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Shape } from '@/components/ui/art/shapes';

/** `width` and `height` are the drawing's own units, and `scale` makes them dp. */
export type DrawingProps = { shapes: Shape[]; width: number; height: number; scale: number };

/** A decoration, which screen readers skip. */
export function Drawing({ shapes, width, height, scale }: DrawingProps): ReactElement {
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </G>
    </Svg>
  );
}
