import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { shield } from '@/components/ui/tap-shield';
import { noteActivity } from '@/services/activity';

export type TappableProps = Omit<PressableProps, 'onPress' | 'disabled'> & {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  isSelected?: boolean;
  /** Quick repeated taps are meant: a PIN's digits, Undo. */
  repeats?: boolean;
};

/** The base of every control: a role, a label, a haptic tick, and one effect for a double tap. */
export function Tappable({
  label,
  onPress,
  isSelected,
  repeats,
  role = 'button',
  ...props
}: TappableProps): ReactElement {
  function press(event: GestureResponderEvent | undefined): void {
    if (!repeats) shield(event?.currentTarget?.getBoundingClientRect?.());
    // A browser's stand-in for the tick is a buzz.
    if (Platform.OS !== 'web') selectionAsync().catch(() => undefined);
    noteActivity();
    onPress();
  }

  const selection = Platform.OS === 'web' && role === 'button' ? 'aria-pressed' : 'aria-selected';
  return <Pressable role={role} aria-label={label} onPress={press} {...{ [selection]: isSelected }} {...props} />;
}
