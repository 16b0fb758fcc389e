import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Picture } from '@/components/ui/picture';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/tappable';
import { colors, outline, radius, space } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';

type Props = { label: string; picture: string; fill: string; onPress: () => void };

const SIZE = 94;

export function HubButton({ label, picture, fill, onPress }: Props): ReactElement {
  const { zoom } = useViewport();
  const size = SIZE * zoom;
  return (
    <Tappable label={label} onPress={onPress} style={styles.button}>
      {({ pressed }) => (
        <>
          <Box style={[styles.lip, pressed && styles.sunk]}>
            <Box style={[surfaces.centered, styles.face, { backgroundColor: fill, height: size, width: size }]}>
              <Picture name={picture} size={size * 0.58} />
            </Box>
          </Box>
          <Box style={[surfaces.outlined, styles.caption]}>
            <AppText variant="strong" zoom={zoom}>
              {label}
            </AppText>
          </Box>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginVertical: space.xs },
  lip: { backgroundColor: colors.lip, borderRadius: radius.round, paddingBottom: 2 * outline.lip },
  sunk: { marginTop: outline.lip, paddingBottom: outline.lip },
  face: { borderColor: colors.ink, borderRadius: radius.round, borderWidth: outline.thick },
  caption: {
    backgroundColor: colors.white,
    borderRadius: radius.round,
    marginTop: -space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
