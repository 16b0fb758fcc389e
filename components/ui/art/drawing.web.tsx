import type { ReactElement } from 'react';

import type { DrawingProps } from '@/components/ui/art/drawing';
import { pathsMarkup } from '@/components/ui/art/svg-markup';

const STYLE = { flexShrink: 0, pointerEvents: 'none' } as const;

/** One element instead of a component for each path. The markup is the app's own art and never holds typed text. */
export function Drawing({ shapes, width, height, scale }: DrawingProps): ReactElement {
  return (
    <svg
      aria-hidden
      dangerouslySetInnerHTML={{ __html: pathsMarkup(shapes) }}
      height={height * scale}
      style={STYLE}
      viewBox={`0 0 ${width} ${height}`}
      width={width * scale}
    />
  );
}
