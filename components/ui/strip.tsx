import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { space } from '@/constants/theme';
import { useScrollReset } from '@/hooks/use-scroll-reset';

type Props = {
  label: string;
  wraps?: boolean;
  /** When this changes, the row scrolls back to its start. */
  startsOverWith?: string;
  children: ReactNode;
};

/** A row of keys that scrolls sideways, or wraps where there is room for that. */
export function Strip({ label, wraps, startsOverWith, children }: Props): ReactElement {
  const row = useScrollReset(startsOverWith);
  return (
    <Box role="group" aria-label={label} style={wraps && [styles.row, styles.wrapping]}>
      {wraps ? (
        children
      ) : (
        <Scroller {...row} horizontal tabIndex={-1} contentContainerStyle={styles.row}>
          {children}
        </Scroller>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm },
  wrapping: { flexGrow: 0, flexWrap: 'wrap' },
});
