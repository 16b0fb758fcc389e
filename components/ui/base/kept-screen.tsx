import type { ReactNode } from 'react';

export type KeptScreenProps = { isInView: boolean; children: ReactNode };

/** A screen that stays mounted while another covers it. On a phone, react-native-screens hides it. */
export function KeptScreen({ children }: KeptScreenProps): ReactNode {
  return children;
}
