import { useCallback, useState, type ReactElement } from 'react';

import { ConfirmDeletion } from '@/components/sentences/confirm-deletion';
import { GalleryShare } from '@/components/sentences/gallery-share';
import { SentencePanel } from '@/components/sentences/sentence-panel';
import { ShareButtons } from '@/components/sentences/share-buttons';
import { Button, RoundButton } from '@/components/ui/button';
import { Page } from '@/components/ui/window';
import { useAppNavigation, type ScreenProps } from '@/hooks/use-app-navigation';
import { useOpenCreate } from '@/hooks/use-open-create';
import { useQuery } from '@/hooks/use-query';
import { useAppDispatch } from '@/hooks/use-store';
import { findOwnSentence } from '@/services/database/sentence-lists';
import { deleteSaved, setShared } from '@/store/sentence-actions';
import type { TaskContext } from '@/store/tasks';

export function SavedSentenceScreen({ route }: ScreenProps<'SavedSentence'>): ReactElement {
  const { id } = route.params.sentence;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openCreate = useOpenCreate();
  const [isDeleting, setIsDeleting] = useState(false);
  const [stored, reload] = useQuery(
    useCallback(
      ({ database, profileId }: TaskContext) => database.read((sql) => findOwnSentence(sql, profileId, id)),
      [id],
    ),
  );
  const sentence = stored ?? route.params.sentence;

  return (
    <Page
      title="My sentence"
      onBack={navigation.goBack}
      action={<RoundButton label="Delete" icon="trash" onPress={() => setIsDeleting(true)} />}
      footer={<Button label="Edit" icon="create" tone="main" onPress={() => openCreate(sentence)} />}
    >
      <SentencePanel sentence={sentence} />
      <GalleryShare sentence={sentence} onShare={() => dispatch(setShared(id, true, reload))} />
      <ShareButtons sentence={sentence} />
      {isDeleting && (
        <ConfirmDeletion
          title="Delete this sentence?"
          message={`“${sentence.text}” will be gone for good.`}
          deletion={(onDeleted) => deleteSaved(id, onDeleted)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}
