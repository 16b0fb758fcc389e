import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';

import glyphs from '@/assets/generated/icon-glyphs.json';
import { colors, fontFamily } from '@/constants/theme';

/** The Ionicons that `constants/icons.json` lists. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, fontFamily.icons, require('@/assets/generated/ionicons.ttf'));

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 24, color = colors.ink }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
