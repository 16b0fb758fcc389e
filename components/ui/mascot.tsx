import type { ReactElement } from 'react';

import { Drawing } from '@/components/ui/art/drawing';
import { mascotPoses, type Mood } from '@/components/ui/art/mascot-poses';
import { canvas } from '@/components/ui/art/shapes';

export type { Mood };

type MascotProps = { mood: Mood; size: number };

/** Twig the squirrel. */
export function Mascot({ mood, size }: MascotProps): ReactElement {
  return <Drawing shapes={mascotPoses[mood]} width={canvas} height={canvas} scale={size / canvas} />;
}
