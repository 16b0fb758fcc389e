import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable, type TappableProps } from '@/components/ui/tappable';
import { colors, outline, radius, space, target } from '@/constants/theme';

export type KeyProps = Omit<TappableProps, 'style' | 'children'> & {
  fill?: string;
  selectedFill?: string;
  corner?: keyof typeof radius;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The outlined key with a blue lip that buttons, chips and tiles are made of. It sinks when pressed. */
export function Key({ fill, selectedFill = colors.sun, corner = 'button', style, ...props }: KeyProps): ReactElement {
  const backgroundColor = props.isSelected ? selectedFill : fill;
  return (
    <Tappable
      {...props}
      style={({ pressed }) => [
        styles.key,
        corners[corner],
        props.isSelected && styles.selected,
        style,
        backgroundColor !== undefined && { backgroundColor },
        pressed && styles.sunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const corners = StyleSheet.create({
  chip: { borderRadius: radius.chip },
  button: { borderRadius: radius.button },
  round: { borderRadius: radius.round },
});

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderWidth: outline.thin,
    boxShadow: `0 ${outline.lip}px 0 ${colors.lip}`,
    justifyContent: 'center',
    marginBottom: outline.lip,
    minHeight: target.child,
    minWidth: target.child,
    paddingHorizontal: space.xs,
  },
  selected: { borderWidth: outline.thick, paddingHorizontal: space.xs - 1 },
  sunk: { boxShadow: 'none', transform: [{ translateY: outline.lip }] },
  disabled: { opacity: 0.4 },
});
