import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import type { ScrollHandle } from '@/hooks/use-scroll-reset';
import { noteActivity } from '@/services/activity';

type Passed = 'bounces' | 'children' | 'contentContainerStyle' | 'horizontal' | 'persistentScrollbar' | 'style';

export type ScrollerProps = Pick<ScrollViewProps, Passed | 'tabIndex'> & {
  onScroll?: () => void;
  ref?: Ref<ScrollHandle>;
};

const ACTIVITY_INTERVAL_MS = 1000;

/** A scrolling area that the keyboard can reach, and whose taps work while a keyboard is up. */
export function Scroller({ ref, ...props }: ScrollerProps): ReactElement {
  return (
    <ScrollView
      ref={ref as Ref<ScrollView>}
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      onScroll={noteActivity}
      scrollEventThrottle={ACTIVITY_INTERVAL_MS}
      tabIndex={0}
      {...props}
    />
  );
}
