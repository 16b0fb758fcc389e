import type { ReactElement } from 'react';

import { pictures } from '@/assets/generated/pictures';
import { Bitmap } from '@/components/ui/art/bitmap';
import { Box } from '@/components/ui/base/box';

type Props = { name: string; isMany?: boolean; size: number };

/** Where each of three copies sits, as shares of the picture's size. */
const CROWD = [
  { left: 0, top: 0.3 },
  { left: 0.8, top: 0.3 },
  { left: 0.4, top: 0 },
];
const CROWD_SCALE = 0.7;

export function Picture({ name, isMany, size }: Props): ReactElement {
  const source = pictures[name];
  if (!isMany) return <Bitmap source={source} size={size} />;
  return (
    <Box style={{ height: size, width: size * (0.8 + CROWD_SCALE) }}>
      {CROWD.map(({ left, top }) => (
        <Bitmap
          key={left}
          source={source}
          size={size * CROWD_SCALE}
          place={{ position: 'absolute', left: left * size, top: top * size }}
        />
      ))}
    </Box>
  );
}
