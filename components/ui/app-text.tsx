import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { PlainText, type PlainTextProps } from '@/components/ui/base/plain-text';
import { colors, fontFamily, fontSize } from '@/constants/theme';
import { systemTextScale } from '@/services/text-scale';

/** The reader's text size, up to 200%. It is applied here, not by the platform, so that the tree can size its nodes. */
export const TEXT_SCALE = Math.min(2, Math.max(1, systemTextScale()));
/** At this size, layouts give up rows and pictures to make room for the words. */
export const IS_LARGE_TEXT = TEXT_SCALE > 1.3;

type Props = PlainTextProps & {
  variant?: keyof typeof variants;
  isCentered?: boolean;
  isSoft?: boolean;
  zoom?: number;
};

export function AppText({ variant = 'body', isCentered, isSoft, zoom = 1, style, ...props }: Props): ReactElement {
  return (
    <PlainText
      aria-level={props.role === 'heading' ? 1 : undefined}
      style={[
        variants[variant],
        isCentered && styles.centered,
        isSoft && styles.soft,
        zoom !== 1 && zoomed(variant, zoom),
        style,
      ]}
      {...props}
    />
  );
}

function zoomed(variant: keyof typeof variants, zoom: number): TextStyle {
  const { fontSize: size = 0, lineHeight = 0 } = variants[variant];
  return { fontSize: size * zoom, lineHeight: lineHeight * zoom };
}

function type(size: number, leading: number, face: TextStyle): TextStyle {
  const scaled = size * TEXT_SCALE;
  return { color: colors.ink, flexShrink: 1, fontSize: scaled, lineHeight: Math.round(scaled * leading), ...face };
}

const variants = StyleSheet.create({
  hero: type(fontSize.hero, 1.15, { fontWeight: '900' }),
  title: type(fontSize.title, 1.2, { fontWeight: '900' }),
  heading: type(fontSize.heading, 1.25, { fontWeight: '900' }),
  strong: type(fontSize.body, 1.3, { fontWeight: '800' }),
  body: type(fontSize.body, 1.35, { fontWeight: '500' }),
  label: type(fontSize.small, 1.25, { fontWeight: '700' }),
  small: type(fontSize.small, 1.35, { fontWeight: '500' }),
  bigWord: type(fontSize.title, 1.4, { fontFamily: fontFamily.word }),
  word: type(fontSize.word, 1.3, { fontFamily: fontFamily.word }),
  smallWord: type(fontSize.heading, 1.3, { fontFamily: fontFamily.word }),
  note: type(fontSize.note, 1.25, { fontFamily: fontFamily.note }),
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  soft: { color: colors.softInk },
});
