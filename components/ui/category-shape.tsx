import type { ReactElement } from 'react';

import { Drawing } from '@/components/ui/art/drawing';
import { outlined, oval } from '@/components/ui/art/shapes';
import { categoryColors } from '@/constants/theme';
import type { Category } from '@/grammar/entries';

type CategoryShapeProps = { category: Category; size: number };

const SIDE = 24;

/** After Montessori's grammar symbols. Size tells the triangles and the circles apart where color cannot. */
const paths: Record<Category, string> = {
  article: 'M12 7.5L17.5 17H6.5Z',
  adjective: 'M12 5L20.2 19.2H3.8Z',
  noun: 'M12 2L23 21.5H1Z',
  pronoun: 'M12 1.5L17.5 22.5H6.5Z',
  verb: oval(12, 12, 10.5),
  adverb: oval(12, 12, 6),
  preposition: 'M1.5 17.5C0 2 24 2 22.5 17.5C18 10.5 6 10.5 1.5 17.5Z',
};

export function CategoryShape({ category, size }: CategoryShapeProps): ReactElement {
  return (
    <Drawing
      shapes={[outlined(paths[category], categoryColors[category], 1.3)]}
      width={SIDE}
      height={SIDE}
      scale={size / SIDE}
    />
  );
}
