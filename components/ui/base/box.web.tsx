import type { AriaRole, ReactElement } from 'react';

import type { BoxProps } from '@/components/ui/base/box';
import { domStyle } from '@/components/ui/base/dom-style';

export function Box({ accessible: _, role, style, ...props }: BoxProps): ReactElement {
  return <div role={role as AriaRole} {...props} {...domStyle('box', style)} />;
}
