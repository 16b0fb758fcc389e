import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Problem } from '@/components/ui/problem';
import { surfaces } from '@/components/ui/surfaces';
import { colors, fontSize, radius, space, target } from '@/constants/theme';
import { noteActivity } from '@/services/activity';

type Props = TextInputProps & { label: string; problem?: string };

/** Nothing typed is offered to a keyboard's dictionary or a browser's autofill, which the next child would see. */
export function TextField({ label, problem, ...props }: Props): ReactElement {
  return (
    <Box style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <TextInput
        allowFontScaling={false}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        onKeyPress={noteActivity}
        spellCheck={false}
        style={[surfaces.outlined, styles.input]}
        submitBehavior="submit"
        {...props}
      />
      <Problem text={problem} />
    </Box>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    backgroundColor: colors.paper,
    borderRadius: radius.chip,
    color: colors.ink,
    fontSize: fontSize.heading * TEXT_SCALE,
    minHeight: target.child,
    paddingHorizontal: space.md,
  },
});
