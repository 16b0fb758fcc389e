import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import type { Category } from '@/grammar/entries';

export const LABEL_SHAPE_SIZE = 18;

type Props = { category: Category; zoom?: number; isStruck?: boolean };

export function CategoryLabel({ category, zoom = 1, isStruck }: Props): ReactElement {
  return (
    <Box style={styles.label}>
      <CategoryShape category={category} size={LABEL_SHAPE_SIZE * zoom} />
      <AppText variant="label" zoom={zoom} style={[styles.name, isStruck && styles.struck]}>
        {category}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  name: { flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
