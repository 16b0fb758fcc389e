import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Mascot, type Mood } from '@/components/ui/mascot';
import { measure, space } from '@/constants/theme';

type Props = { message: string; mood?: Mood; children?: ReactNode };

export function EmptyState({ message, mood = 'thinking', children }: Props): ReactElement {
  return (
    <Box style={styles.empty}>
      <Mascot mood={mood} size={140} />
      <AppText variant="heading" isCentered>
        {message}
      </AppText>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.lg,
    maxWidth: measure.dialog,
    padding: space.lg,
    width: '100%',
  },
});
