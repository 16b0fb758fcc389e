import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { colors, space } from '@/constants/theme';

/** What is wrong with an entry, beside it and announced. */
export function Problem({ text }: { text: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Box role="alert" aria-live="assertive" style={styles.problem}>
      <Icon name="alert-circle" size={20} color={colors.deepCoral} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  problem: { alignItems: 'center', flexDirection: 'row', gap: space.xs },
  text: { color: colors.deepCoral },
});
