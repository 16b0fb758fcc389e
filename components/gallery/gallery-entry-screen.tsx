import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { byline } from '@/components/gallery/gallery-row';
import { SentencePanel } from '@/components/sentences/sentence-panel';
import { AppText } from '@/components/ui/app-text';
import { AvatarBadge } from '@/components/ui/avatar-badge';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { surfaces } from '@/components/ui/surfaces';
import { Page } from '@/components/ui/window';
import { target } from '@/constants/theme';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useAppDispatch, useStudent } from '@/hooks/use-store';
import { setShared } from '@/store/sentence-actions';

export function GalleryEntryScreen({ route }: ScreenProps<'GalleryEntry'>): ReactElement {
  const { sentence } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOwn = useStudent().id === sentence.profileId;
  const [isDeleting, setIsDeleting] = useState(false);

  function leave(): void {
    setIsDeleting(false);
    navigation.goBack();
  }

  return (
    <Page
      title="Gallery"
      onBack={navigation.goBack}
      footer={
        isOwn && <Button label="Delete from gallery" icon="trash" tone="danger" onPress={() => setIsDeleting(true)} />
      }
    >
      <SentencePanel sentence={sentence} />
      <Box style={[surfaces.row, styles.author]}>
        <AvatarBadge avatar={sentence.authorAvatar} size={target.adult} />
        <AppText variant="strong">{byline(sentence)}</AppText>
      </Box>
      {isDeleting && (
        <ConfirmDialog
          title="Delete from gallery?"
          message="Others will not see it any more. It stays in My Sentences."
          action="Delete it"
          onConfirm={() => dispatch(setShared(sentence.id, false, leave))}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  author: { justifyContent: 'center' },
});
