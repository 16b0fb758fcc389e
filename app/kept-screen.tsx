import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

/**
 * For the web's navigators: a screen that stays mounted while another covers it. `public/index.html` takes it away
 * from the eye and the keyboard, and keeps its layout for the way back.
 */
export function KeptScreen({ isInView, children }: { isInView: boolean; children: ReactNode }): ReactElement {
  // One that starts out of view is drawn in slices, which a tap can interrupt.
  const isDrawn = useDeferredValue(true, isInView) || isInView;
  return (
    <div aria-hidden={!isInView} className="box screen">
      {isDrawn && children}
    </div>
  );
}
