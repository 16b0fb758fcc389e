import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Picture } from '@/components/ui/picture';
import { surfaces } from '@/components/ui/surfaces';
import { artColors, colors, outline, radius, space } from '@/constants/theme';
import type { TreeNode } from '@/grammar/tree';
import { treePictures, type Illustration } from '@/learning/pictures';

const MOST_PICTURES = 3;

type Props = { pictures: Illustration[]; action?: Illustration; height: number };

/** Pictures on a strip of grass. The action is in a bubble, so that a running figure is not taken for a second doer. */
export function Scene({ pictures, action, height }: Props): ReactElement | null {
  const [doer, ...others] = pictures.slice(0, MOST_PICTURES);
  if (!doer && !action) return null;
  const size = Math.round(height * 0.68);
  return (
    <Box aria-hidden style={[surfaces.outlined, styles.scene, { height }]}>
      <Box style={styles.grass} />
      {doer && <Picture {...doer} size={size} />}
      {action && (
        <Box style={[surfaces.outlined, styles.bubble, { marginBottom: height * 0.24, padding: height * 0.08 }]}>
          <Picture {...action} size={Math.round(height * 0.4)} />
        </Box>
      )}
      {others.map((picture, index) => (
        <Picture key={index} {...picture} size={size} />
      ))}
    </Box>
  );
}

export function SentenceScene({ tree, height }: { tree: TreeNode; height: number }): ReactElement {
  const pictures = treePictures(tree);
  const action = pictures.get(tree.children[1].children[0].id);
  return (
    <Scene pictures={[...pictures.values()].filter((picture) => picture !== action)} action={action} height={height} />
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    backgroundColor: colors.mist,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
  },
  bubble: { backgroundColor: colors.white, borderBottomLeftRadius: radius.chip, borderRadius: space.xxl },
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
