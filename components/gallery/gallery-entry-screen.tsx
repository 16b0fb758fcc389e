import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { byline } from '@/components/gallery/gallery-row';
import { ConfirmDeletion } from '@/components/sentences/confirm-deletion';
import { SentencePanel } from '@/components/sentences/sentence-panel';
import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { surfaces } from '@/components/ui/surfaces';
import { Page } from '@/components/ui/window';
import { target } from '@/constants/theme';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useStudent } from '@/hooks/use-store';
import { setShared } from '@/store/sentence-actions';

export function GalleryEntryScreen({ route }: ScreenProps<'GalleryEntry'>): ReactElement {
  const { sentence } = route.params;

  const navigation = useAppNavigation();
  const isOwn = useStudent().id === sentence.profileId;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Page
      title="Gallery"
      onBack={navigation.goBack}
      footer={
        isOwn && <Button label="Delete from gallery" icon="trash" tone="danger" onPress={() => setIsDeleting(true)} />
      }
    >
      <Box style={[surfaces.row, styles.author]}>
        <AvatarBadge avatar={sentence.authorAvatar} size={target.adult} />
        <AppText variant="strong">{byline(sentence)}</AppText>
      </Box>
      <SentencePanel sentence={sentence} />
      {isDeleting && (
        <ConfirmDeletion
          title="Delete from gallery?"
          message="Others will not see it any more. It stays in My Sentences."
          deletion={(onDeleted) => setShared(sentence.id, false, onDeleted)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  author: { justifyContent: 'center' },
});
