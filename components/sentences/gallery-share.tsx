import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { galleryStatus } from '@/components/sentences/gallery-status';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { space, target } from '@/constants/theme';
import type { SavedSentence } from '@/types/sentence';

type Props = { sentence: SavedSentence; onShare: () => void };

/** The offer to share, and then where the sentence stands. */
export function GalleryShare({ sentence, onShare }: Props): ReactElement {
  const status = galleryStatus(sentence);
  return (
    <Box role="status" aria-live="polite">
      {status === undefined ? (
        <Button label="Share to gallery" icon="images" onPress={onShare} />
      ) : (
        <Box style={styles.status}>
          <Icon name={sentence.hidden ? 'eye-off' : 'checkmark'} />
          <AppText variant="strong">{status}</AppText>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: target.child,
  },
});
