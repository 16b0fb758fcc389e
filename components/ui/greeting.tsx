import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, IS_LARGE_TEXT } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Mascot } from '@/components/ui/mascot';
import { surfaces } from '@/components/ui/surfaces';
import { colors, outline, space } from '@/constants/theme';

/** Twig waving beside a sign, as the title of a screen on the meadow. */
export function Greeting({ title, size }: { title: string; size: number }): ReactElement {
  return (
    <Box style={styles.greeting}>
      <Mascot mood="waving" size={size} />
      <Box style={[surfaces.card, styles.sign]}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  greeting: {
    alignItems: 'center',
    columnGap: space.xs,
    flexDirection: 'row',
    flexWrap: IS_LARGE_TEXT ? 'wrap' : 'nowrap',
    justifyContent: 'center',
  },
  sign: {
    backgroundColor: colors.paleSun,
    borderWidth: outline.thick,
    flexShrink: 1,
    maxWidth: '100%',
    padding: space.sm,
    paddingHorizontal: space.md,
  },
});
