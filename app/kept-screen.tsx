import type { ReactElement, ReactNode } from 'react';

/**
 * For the web's navigators: a screen that stays mounted while another covers it. `public/index.html` takes it away
 * from the eye and the keyboard, and keeps its layout for the way back.
 */
export function KeptScreen({ isInView, children }: { isInView: boolean; children: ReactNode }): ReactElement {
  return (
    <div aria-hidden={!isInView} className="box screen">
      {children}
    </div>
  );
}
