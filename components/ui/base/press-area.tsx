import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

export type Area = { x: number; y: number; width: number; height: number };

type OrWhilePressed<T> = T | ((state: { pressed: boolean }) => T);

export type PressAreaProps = {
  label: string;
  hint?: string;
  role?: 'button' | 'tab';
  disabled?: boolean;
  isSelected?: boolean;
  style?: OrWhilePressed<StyleProp<ViewStyle>>;
  children?: OrWhilePressed<ReactNode>;
  /** A finger or a mouse has landed on it. */
  onTouch?: () => void;
  /** With its place in the window. */
  onPress: (area: Area | undefined) => void;
};

/** The platform's control, with a haptic tick. */
export function PressArea(props: PressAreaProps): ReactElement {
  const { label, hint, role = 'button', isSelected, onTouch, onPress, ...rest } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPointerDown={onTouch}
      onTouchStart={onTouch}
      onPress={(event) => {
        selectionAsync().catch(() => undefined);
        onPress(event?.currentTarget?.getBoundingClientRect?.());
      }}
      {...rest}
    />
  );
}
