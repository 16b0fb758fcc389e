import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Key, type KeyProps } from '@/components/ui/key';
import { colors, outline, space } from '@/constants/theme';

const FILLS = { plain: colors.white, main: colors.mint, danger: colors.paleCoral };

type ButtonProps = KeyProps & { icon?: IconName; tone?: keyof typeof FILLS };

export function Button({ icon, tone = 'plain', style, ...props }: ButtonProps): ReactElement {
  return (
    <Key fill={props.disabled ? colors.white : FILLS[tone]} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} />}
      <AppText variant="strong" isCentered>
        {props.label}
      </AppText>
    </Key>
  );
}

export function RoundButton({ icon, ...props }: KeyProps & { icon: IconName }): ReactElement {
  return (
    <Key corner="round" {...props}>
      <Icon name={icon} size={26} />
    </Key>
  );
}

type ToolProps = KeyProps & { sign: ReactNode; caption?: string };

/** A small key with a sign over a caption, which is its label unless given. */
export function Tool({ sign, caption, ...props }: ToolProps): ReactElement {
  return (
    <Key corner="chip" {...props}>
      {sign}
      <AppText variant="label" isCentered>
        {caption ?? props.label}
      </AppText>
    </Key>
  );
}

const styles = StyleSheet.create({
  button: {
    borderWidth: outline.thick,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
