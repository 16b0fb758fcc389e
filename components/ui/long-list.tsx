import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

export type LongListHandle = { scrollToOffset(to: { offset: number; animated: boolean }): void };

export type LongListProps<Item> = Pick<ScrollViewProps, 'contentContainerStyle' | 'horizontal' | 'onScroll'> & {
  data: Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  keyExtractor?: (item: Item) => string;
  onEndReached?: () => void;
  /** About how many items fill the view. */
  screenful: number;
  ref?: Ref<LongListHandle>;
};

/** A list that draws only what is in view. What is added at its start shows, and does not push it along. */
export function LongList<Item>({ screenful: _, ref, ...props }: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      {...props}
      ref={ref as Ref<FlashListRef<Item>>}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      showsHorizontalScrollIndicator={false}
    />
  );
}
