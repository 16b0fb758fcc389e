import { StyleSheet } from 'react-native';

import { domStyle, type DomStyle } from '@/components/ui/base/dom-style';
import type { ScrollerProps } from '@/components/ui/base/scroller';

type Look = Pick<ScrollerProps, 'contentContainerStyle' | 'horizontal' | 'style'>;

/** For the web twins: the two elements of a scrolling area. */
export function scrollStyles({
  contentContainerStyle,
  horizontal,
  style,
}: Look): Record<'frame' | 'content', DomStyle> {
  return {
    frame: domStyle('box', [styles.frame, horizontal ? [styles.across, styles.row] : styles.down, style]),
    content: domStyle('box', [horizontal && styles.row, contentContainerStyle]),
  };
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  across: { overflowX: 'auto', overflowY: 'hidden' } as object,
  down: { overflowX: 'hidden', overflowY: 'auto' } as object,
  row: { flexDirection: 'row' },
});
