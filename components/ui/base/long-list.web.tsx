import {
  memo,
  startTransition,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { LongListProps } from '@/components/ui/base/long-list';
import { scrollStyles } from '@/components/ui/base/scroll-styles';
import { noteActivity } from '@/services/activity';

const ITEMS_A_STEP = 2;
const LEAD = '150%';
const NO_SCROLLBAR = { scrollbarWidth: 'none' } as const;

type CellProps<Item> = Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number };

const Cell = memo(function Cell<Item>({ renderItem, item, index }: CellProps<Item>): ReactElement {
  return renderItem({ item, index });
}) as <Item>(props: CellProps<Item>) => ReactElement;

/**
 * Draws a screenful, then grows ahead of the scrolling. FlashList reuses its cells out of order, and a browser's Tab
 * key and screen readers follow that order.
 */
export function LongList<Item>(props: LongListProps<Item>): ReactElement {
  const { data, horizontal, keyExtractor, onEndReached, ref, renderItem, screenful } = props;
  const element = useRef<HTMLDivElement>(null);
  const end = useRef<HTMLDivElement>(null);
  const [count, setCount] = useState(screenful);
  useImperativeHandle(ref, () => ({
    scrollSideways: (left) => element.current?.scrollBy({ left, behavior: 'smooth' }),
  }));

  const grow = useEffectEvent(() => {
    if (count < data.length) startTransition(() => setCount(count + ITEMS_A_STEP));
    else onEndReached?.();
  });
  // A new observer reports at once, so the list grows until its end is out of reach.
  useEffect(() => {
    const observer = new IntersectionObserver((changes) => changes.at(-1)?.isIntersecting && grow(), {
      root: element.current,
      rootMargin: LEAD,
    });
    observer.observe(end.current!);
    return () => observer.disconnect();
  }, [count, data]);

  const { frame, content } = scrollStyles(props);
  return (
    <div ref={element} onScroll={noteActivity} {...frame} style={horizontal ? NO_SCROLLBAR : undefined}>
      <div {...content}>
        {data.slice(0, count).map((item, index) => (
          <Cell key={keyExtractor?.(item) ?? index} renderItem={renderItem} item={item} index={index} />
        ))}
        <div ref={end} />
      </div>
    </div>
  );
}
