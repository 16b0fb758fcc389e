import type { ReactElement, Ref } from 'react';
import { FlatList } from 'react-native';

import type { LongListProps } from '@/components/ui/long-list';

/** FlashList reuses its cells out of order, and a browser's Tab key and screen readers follow that order. */
export function LongList<Item>({ screenful, ref, ...props }: LongListProps<Item>): ReactElement {
  return (
    <FlatList
      {...props}
      ref={ref as Ref<FlatList<Item>>}
      initialNumToRender={screenful}
      maxToRenderPerBatch={2}
      onEndReachedThreshold={1}
      showsHorizontalScrollIndicator={false}
      windowSize={5}
    />
  );
}
