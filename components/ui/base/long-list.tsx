import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

import { noteActivity } from '@/services/activity';

export type LongListHandle = { scrollSideways(distance: number): void };

export type LongListProps<Item> = Pick<ScrollViewProps, 'contentContainerStyle' | 'horizontal'> & {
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
  const list = useRef<FlashListRef<Item>>(null);
  const scrolled = useRef(0);
  useImperativeHandle(ref, () => ({
    scrollSideways: (distance) =>
      list.current?.scrollToOffset({ offset: Math.max(0, scrolled.current + distance), animated: true }),
  }));
  return (
    <FlashList
      {...props}
      ref={list}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.x;
        noteActivity();
      }}
      showsHorizontalScrollIndicator={false}
    />
  );
}
