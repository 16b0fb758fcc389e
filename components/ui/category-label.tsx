import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import type { Category } from '@/grammar/entries';

export const LABEL_SHAPE_SIZE = 18;

export function CategoryLabel({ category, zoom = 1 }: { category: Category; zoom?: number }): ReactElement {
  return (
    <Box style={styles.label}>
      <CategoryShape category={category} size={LABEL_SHAPE_SIZE * zoom} />
      <AppText variant="label" zoom={zoom} style={styles.name}>
        {category}
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: 2 },
  name: { flexShrink: 0 },
});
