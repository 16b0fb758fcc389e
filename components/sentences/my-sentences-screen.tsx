import type { ReactElement } from 'react';

import { OpenCreateButton } from '@/components/create/open-create-button';
import { galleryStatus } from '@/components/sentences/gallery-status';
import { SentenceListView } from '@/components/sentences/sentence-list-view';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile, Row } from '@/components/ui/row';
import { Window } from '@/components/ui/window';
import { colors } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSentenceList } from '@/hooks/use-sentence-list';

export function MySentencesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const list = useSentenceList('saved');
  return (
    <Window title="My Sentences" isTab>
      <SentenceListView
        list={list}
        empty={
          <EmptyState message="No sentences saved yet — build one in Create">
            <OpenCreateButton />
          </EmptyState>
        }
        renderRow={(sentence) => (
          <Row
            leading={
              <IconTile
                icon={sentence.shared ? 'images' : 'git-network'}
                fill={sentence.shared ? colors.mint : colors.sun}
              />
            }
            title={sentence.text}
            isSentence
            detail={[`Level ${sentence.level}`, galleryStatus(sentence)].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('SavedSentence', { sentence })}
          />
        )}
      />
    </Window>
  );
}
