import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { noteActivity } from '@/services/activity';

const ACTIVITY_INTERVAL_MS = 1000;

/** A scrolling area that the keyboard can reach, and whose taps work while a keyboard is up. */
export function Scroller(props: ComponentProps<typeof ScrollView> & { ref?: React.Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
      onScroll={noteActivity}
      scrollEventThrottle={ACTIVITY_INTERVAL_MS}
      tabIndex={0}
      {...props}
    />
  );
}
