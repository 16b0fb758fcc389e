import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Key, type KeyProps } from '@/components/ui/key';
import { Picture } from '@/components/ui/picture';
import { space } from '@/constants/theme';
import type { Illustration } from '@/learning/pictures';

type Props = KeyProps & { text?: string; picture?: Illustration; size?: 'low' | 'usual' | 'large'; zoom?: number };

const PICTURE_SIZES = { low: 32, usual: 42, large: 64 };

/** A word to tap, under its picture. A low tile has the picture beside it. */
export function WordTile({ text, picture, size = 'usual', zoom = 1, style, children, ...props }: Props): ReactElement {
  return (
    <Key
      corner="chip"
      style={[styles.face, styles[size], size === 'large' && { minHeight: 80 * zoom, minWidth: 88 * zoom }, style]}
      {...props}
    >
      {picture && <Picture {...picture} size={PICTURE_SIZES[size] * zoom} />}
      <AppText variant={size === 'large' ? 'bigWord' : 'smallWord'} zoom={zoom} isCentered>
        {text ?? props.label}
      </AppText>
      {children}
    </Key>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: space.sm },
  low: { flexDirection: 'row', gap: space.xs },
  usual: {},
  large: { paddingVertical: space.sm },
});
