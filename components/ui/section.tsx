import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { space } from '@/constants/theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Box style={styles.section}>
      <AppText role="heading" aria-level={2} variant="heading">
        {title}
      </AppText>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
