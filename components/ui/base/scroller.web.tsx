import { useImperativeHandle, useRef, type ReactElement } from 'react';

import { scrollStyles } from '@/components/ui/base/scroll-styles';
import type { ScrollerProps } from '@/components/ui/base/scroller';
import { noteActivity } from '@/services/activity';

export function Scroller(props: ScrollerProps): ReactElement {
  const { children, onScroll = noteActivity, ref, tabIndex = 0 } = props;
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x, y }) => element.current?.scrollTo({ left: x, top: y }) }), []);
  const { frame, content } = scrollStyles(props);
  return (
    <div ref={element} tabIndex={tabIndex} onScroll={onScroll} {...frame}>
      <div {...content}>{children}</div>
    </div>
  );
}
