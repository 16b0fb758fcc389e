import type { AriaRole, ReactElement } from 'react';

import { domStyle } from '@/components/ui/base/dom-style';
import type { PlainTextProps } from '@/components/ui/base/plain-text';

/** A browser's text can always be selected. `dir` suits it to a name in a right-to-left script. */
export function PlainText({ isInner, role, selectable: _, style, ...props }: PlainTextProps): ReactElement {
  if (isInner) return <span {...props} {...domStyle('span', style)} />;
  return <div dir="auto" role={role as AriaRole} {...props} {...domStyle('text', style)} />;
}
