import type { ReactElement } from 'react';

import { GalleryRow } from '@/components/gallery/gallery-row';
import { SentenceListView } from '@/components/sentences/sentence-list-view';
import { Tool } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Window } from '@/components/ui/window';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSentenceList } from '@/hooks/use-sentence-list';
import { useAppDispatch } from '@/hooks/use-store';
import { hideEntry } from '@/store/adult-actions';

export function ModerationScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const list = useSentenceList('moderation');
  return (
    <Window title="Gallery moderation" onBack={navigation.goBack}>
      <SentenceListView
        list={list}
        empty={<EmptyState message="No student has shared a sentence yet." />}
        renderRow={(sentence) => {
          const action = sentence.hidden ? 'Unhide' : 'Hide';
          return (
            <GalleryRow
              sentence={sentence}
              hiddenNote="Hidden"
              trailing={
                <Tool
                  label={`${action}: ${sentence.text}`}
                  caption={action}
                  sign={<Icon name={sentence.hidden ? 'eye' : 'eye-off'} />}
                  onPress={() => dispatch(hideEntry(sentence.id, !sentence.hidden, list.reload))}
                />
              }
            />
          );
        }}
      />
    </Window>
  );
}
