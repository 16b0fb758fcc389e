import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { oval } from '@/components/ui/art/shapes';
import { categoryColors, colors } from '@/constants/theme';
import type { Category } from '@/grammar/entries';

type CategoryShapeProps = { category: Category; size: number };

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
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.shape}>
      <Path
        d={paths[category]}
        fill={categoryColors[category]}
        stroke={colors.ink}
        strokeWidth={1.3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The web would squeeze it in a crowded row.
  shape: { flexShrink: 0 },
});
