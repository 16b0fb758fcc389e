import type { ReactElement } from 'react';

import { treesByLevel } from '@/components/home/level-tree-drawings';
import { Drawing } from '@/components/ui/art/drawing';
import { canvas } from '@/components/ui/art/shapes';
import type { Level } from '@/grammar/entries';

type LevelTreeProps = { level: Level; size: number };

/** The student's own tree, which stands on the bottom edge of its square and grows with each level. */
export function LevelTree({ level, size }: LevelTreeProps): ReactElement {
  return <Drawing shapes={treesByLevel[level]} width={canvas} height={canvas} scale={size / canvas} />;
}
