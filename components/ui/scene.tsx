import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/picture';
import { surfaces } from '@/components/ui/surfaces';
import { artColors, colors, outline, radius, space } from '@/constants/theme';
import type { Illustration } from '@/learning/pictures';

const MOST_PICTURES = 3;

/** A sentence's pictures, standing on a strip of grass. */
export function Scene({ pictures, height }: { pictures: Illustration[]; height: number }): ReactElement | null {
  if (pictures.length === 0) return null;
  return (
    <View aria-hidden style={[surfaces.outlined, styles.scene, { height }]}>
      <View style={styles.grass} />
      {pictures.slice(0, MOST_PICTURES).map((picture, index) => (
        <Picture key={index} {...picture} size={Math.round(height * 0.66)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    backgroundColor: colors.mist,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: space.md,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
  },
  grass: {
    backgroundColor: artColors.meadow,
    borderTopColor: colors.ink,
    borderTopWidth: outline.thin,
    bottom: 0,
    height: '28%',
    left: 0,
    position: 'absolute',
    right: 0,
  },
});
