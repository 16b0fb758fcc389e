import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/tappable';
import { colors, outline, radius, space } from '@/constants/theme';

type Props = { label: string; icon: IconName; fill: string; onPress: () => void };

const SIZE = 94;

export function HubButton({ label, icon, fill, onPress }: Props): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={styles.button}>
      {({ pressed }) => (
        <>
          <View style={[styles.lip, pressed && styles.sunk]}>
            <View style={[surfaces.centered, styles.face, { backgroundColor: fill }]}>
              <Icon name={icon} size={46} />
            </View>
          </View>
          <View style={[surfaces.outlined, styles.caption]}>
            <AppText variant="strong">{label}</AppText>
          </View>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', marginVertical: space.xs },
  lip: { backgroundColor: colors.lip, borderRadius: radius.round, paddingBottom: 2 * outline.lip },
  sunk: { marginTop: outline.lip, paddingBottom: outline.lip },
  face: { borderColor: colors.ink, borderRadius: radius.round, borderWidth: outline.thick, height: SIZE, width: SIZE },
  caption: {
    backgroundColor: colors.white,
    borderRadius: radius.round,
    marginTop: -space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
