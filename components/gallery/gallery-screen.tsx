import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OpenCreateButton } from '@/components/create/open-create-button';
import { GalleryRow } from '@/components/gallery/gallery-row';
import { NOT_SHOWN } from '@/components/sentences/gallery-status';
import { SentenceListView } from '@/components/sentences/sentence-list-view';
import { Box } from '@/components/ui/base/box';
import { EmptyState } from '@/components/ui/empty-state';
import { Segments } from '@/components/ui/segments';
import { surfaces } from '@/components/ui/surfaces';
import { Window } from '@/components/ui/window';
import { NOTICES } from '@/constants/strings';
import { space } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSentenceList } from '@/hooks/use-sentence-list';
import type { SentenceList } from '@/services/database/sentence-lists';

const FILTERS: { value: SentenceList; label: string }[] = [
  { value: 'gallery', label: 'Everyone' },
  { value: 'myGallery', label: 'Mine' },
];

export function GalleryScreen(): ReactElement {
  const [filter, setFilter] = useState<SentenceList>('gallery');
  return (
    <Window title="Gallery" isTab>
      <Box style={[surfaces.column, styles.filter]}>
        <Segments label="Whose sentences" options={FILTERS} value={filter} onChange={setFilter} />
      </Box>
      <Entries key={filter} filter={filter} />
    </Window>
  );
}

function Entries({ filter }: { filter: SentenceList }): ReactElement {
  const navigation = useAppNavigation();
  const list = useSentenceList(filter);
  return (
    <SentenceListView
      list={list}
      empty={
        <EmptyState message={NOTICES.emptyGallery}>
          <OpenCreateButton />
        </EmptyState>
      }
      renderRow={(sentence) => (
        <GalleryRow
          sentence={sentence}
          hiddenNote={NOT_SHOWN}
          onPress={() => navigation.navigate('GalleryEntry', { sentence })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: space.xs, paddingTop: space.md },
});
