import type { ReactElement } from 'react';

import type { KeptScreenProps } from '@/components/ui/base/kept-screen';

/** `public/index.html` takes a covered one away from the eye and the keyboard, and keeps its layout for the way back. */
export function KeptScreen({ isInView, children }: KeptScreenProps): ReactElement {
  return (
    <div aria-hidden={!isInView} className="box screen">
      {children}
    </div>
  );
}
