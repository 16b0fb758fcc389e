import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import glyphs from '@/assets/generated/icon-glyphs.json';
import { PlainText } from '@/components/ui/base/plain-text';
import { colors, fontFamily } from '@/constants/theme';

/** The Ionicons that `constants/icons.json` lists, which the asset build takes from @expo/vector-icons. */
export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: string };

export function Icon({ name, size = 24, color = colors.ink }: Props): ReactElement {
  return (
    <PlainText aria-hidden style={[styles.icon, { color, fontSize: size, lineHeight: size }]}>
      {String.fromCodePoint(glyphs[name])}
    </PlainText>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: fontFamily.icons, includeFontPadding: false, userSelect: 'none' },
});
