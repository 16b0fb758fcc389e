import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { Key } from '@/components/ui/key';
import { space } from '@/constants/theme';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One of a few, with a tick on the chosen one. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <Box role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Key
          key={option.label}
          label={option.label}
          corner="chip"
          isSelected={option.value === value}
          style={[styles.option, styles.face]}
          onPress={() => onChange(option.value)}
        >
          {option.value === value && <Icon name="checkmark" size={18} />}
          <AppText variant="strong">{option.label}</AppText>
        </Key>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexGrow: 1 },
  face: { flexDirection: 'row', gap: 2 },
});
