import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { Key } from '@/components/ui/key';
import { Problem } from '@/components/ui/problem';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius, space, target } from '@/constants/theme';
import { PIN_LENGTH } from '@/services/pin/adult-pin';

type Props = { prompt: string; problem?: string; onComplete: (pin: string) => void };

const PAD_WIDTH = 272;

/** Takes a PIN from its own keys or from a keyboard, and empties itself after the last digit. */
export function PinPad({ prompt, problem, onComplete }: Props): ReactElement {
  const [digits, setDigits] = useState('');

  function type(typed: string): void {
    const pin = typed.replace(/\D/g, '').slice(0, PIN_LENGTH);
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <Box style={styles.pad}>
      <AppText aria-live="polite" variant="heading" isCentered>
        {prompt}
      </AppText>
      <Box style={[surfaces.outlined, styles.dots]}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <Box key={index} style={[surfaces.outlined, styles.dot, index < digits.length && styles.filled]} />
        ))}
        {/* Not a password field: a browser would offer to remember the PIN for the next child. */}
        <TextInput
          aria-label="PIN"
          autoComplete="off"
          autoFocus
          caretHidden
          contextMenuHidden
          inputMode="none"
          onChangeText={type}
          style={styles.input}
          value={digits}
        />
      </Box>
      <Box style={styles.problem}>
        <Problem text={problem} />
      </Box>
      <Box style={styles.keys}>
        {[...'1234567890'].map((digit) => (
          <Key key={digit} label={digit} repeats style={styles.key} onPress={() => type(digits + digit)}>
            <AppText variant="title">{digit}</AppText>
          </Key>
        ))}
        <Key
          label="Delete last digit"
          repeats
          fill={colors.paper}
          style={styles.key}
          onPress={() => type(digits.slice(0, -1))}
        >
          <Icon name="backspace" size={28} />
        </Key>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: space.sm },
  dots: {
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderRadius: radius.button,
    flexDirection: 'row',
    gap: space.lg,
    height: target.child + space.xs,
    justifyContent: 'center',
    width: PAD_WIDTH,
  },
  dot: { backgroundColor: colors.white, borderRadius: radius.round, height: 20, width: 20 },
  filled: { backgroundColor: colors.ink },
  input: { ...StyleSheet.absoluteFill, borderRadius: radius.button, color: colors.clear, fontSize: 16 },
  problem: { justifyContent: 'center', minHeight: space.xl },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'flex-end', width: PAD_WIDTH },
  key: { minHeight: 62, width: 85 },
});
