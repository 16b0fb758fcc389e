import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { colors, outline, radius, space, target } from '@/constants/theme';

export type KeyProps = Omit<TappableProps, 'style' | 'children'> & {
  fill?: string;
  selectedFill?: string;
  corner?: number;
  /** Places the key among its neighbors. */
  style?: StyleProp<ViewStyle>;
  /** Arranges what is on it. */
  faceStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The outlined key with a blue lip that buttons, chips and tiles are made of. It sinks when pressed. */
export function Key({
  fill,
  selectedFill = colors.sun,
  corner = radius.button,
  style,
  faceStyle,
  children,
  ...props
}: KeyProps): ReactElement {
  const backgroundColor = props.isSelected ? selectedFill : (fill ?? colors.white);
  return (
    <Tappable
      {...props}
      style={({ pressed }) => [
        styles.base,
        { borderRadius: corner },
        pressed && styles.sunk,
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <View
        style={[styles.face, { backgroundColor, borderRadius: corner }, props.isSelected && styles.selected, faceStyle]}
      >
        {children}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  base: { backgroundColor: colors.lip, minHeight: target.child, minWidth: target.child, paddingBottom: outline.lip },
  sunk: { backgroundColor: colors.clear, paddingBottom: 0, paddingTop: outline.lip },
  disabled: { opacity: 0.4 },
  selected: { borderWidth: outline.thick, paddingHorizontal: space.xs - 1 },
  face: {
    alignItems: 'center',
    borderColor: colors.ink,
    borderWidth: outline.thin,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
