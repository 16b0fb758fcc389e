import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { LongList } from '@/components/ui/base/long-list';
import { Scroller } from '@/components/ui/base/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { space } from '@/constants/theme';
import type { PagedSentences } from '@/hooks/use-sentence-list';
import type { ListedSentence } from '@/types/sentence';

type Props = { list: PagedSentences; empty: ReactElement; renderRow: (sentence: ListedSentence) => ReactElement };

const ROWS_IN_VIEW = 9;

export function SentenceListView({ list, empty, renderRow }: Props): ReactElement | null {
  if (!list.sentences) return null;
  if (list.sentences.length === 0) return <Scroller contentContainerStyle={styles.empty}>{empty}</Scroller>;
  return (
    <LongList
      contentContainerStyle={styles.list}
      data={list.sentences}
      keyExtractor={({ id }) => id}
      onEndReached={list.loadMore}
      screenful={ROWS_IN_VIEW}
      renderItem={({ item }) => <Box style={[surfaces.column, styles.row]}>{renderRow(item)}</Box>}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  list: { paddingVertical: space.md },
  row: { paddingVertical: space.xs },
});
