import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { BoxProps } from '@/components/ui/base/box';

export type PlainTextProps = Omit<BoxProps, 'accessible' | 'style'> &
  Pick<TextProps, 'selectable' | 'style'> & {
    'aria-level'?: number;
    /** It is part of another text, and takes that one's style. */
    isInner?: boolean;
  };

/** Text that the platform does not scale. AppText does. */
export function PlainText({ isInner: _, ...props }: PlainTextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}
