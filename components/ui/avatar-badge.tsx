import type { ReactElement } from 'react';

import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { artColors, colors } from '@/constants/theme';
import { AVATARS, type Avatar } from '@/types/profile';

const FILLS = [
  artColors.orange,
  artColors.daySky,
  colors.sun,
  artColors.pink,
  artColors.lilac,
  colors.mint,
  artColors.aqua,
];

export function AvatarBadge({ avatar, size }: { avatar: Avatar; size: number }): ReactElement {
  const backgroundColor = FILLS[AVATARS.indexOf(avatar) % FILLS.length];
  return (
    <Box
      style={[surfaces.outlined, surfaces.centered, { backgroundColor, borderRadius: size, height: size, width: size }]}
    >
      <Icon name={avatar} size={Math.round(size * 0.56)} />
    </Box>
  );
}
