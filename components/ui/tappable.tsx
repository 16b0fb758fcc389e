import type { ReactElement } from 'react';

import { PressArea, type Area, type PressAreaProps } from '@/components/ui/base/press-area';
import { shield } from '@/components/ui/tap-shield';
import { noteActivity } from '@/services/activity';

export type TappableProps = Omit<PressAreaProps, 'onPress'> & {
  onPress: () => void;
  /** Quick repeated taps are meant: a PIN's digits, Undo. */
  repeats?: boolean;
};

/** The base of every control. A double tap has one effect. */
export function Tappable({ onPress, repeats, ...props }: TappableProps): ReactElement {
  function press(area: Area | undefined): void {
    if (!repeats) shield(area);
    noteActivity();
    onPress();
  }

  return <PressArea {...props} onPress={press} />;
}
