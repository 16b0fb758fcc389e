import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { CategoryKey } from '@/components/ui/category-key';
import { CategoryShape } from '@/components/ui/category-shape';
import { surfaces } from '@/components/ui/surfaces';
import { space } from '@/constants/theme';
import type { Tag } from '@/grammar/tagging';
import { TAGS } from '@/grammar/tags';

type Props = {
  /** Leaves out each tag's question, to give a short phone's room to the sentence. */
  isBrief: boolean;
  onTag: (tag: Tag) => void;
};

export function TagPalette({ isBrief, onTag }: Props): ReactElement {
  return (
    <Box role="group" aria-label="Tags" style={[surfaces.wrap, isBrief && styles.tight]}>
      {TAGS.map((tag) =>
        isBrief ? (
          <Tool
            key={tag}
            label={tag}
            sign={<CategoryShape category={tag} size={26} />}
            style={styles.briefKey}
            onPress={() => onTag(tag)}
          />
        ) : (
          <CategoryKey key={tag} category={tag} onPress={() => onTag(tag)} />
        ),
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.xs, marginHorizontal: -space.sm },
  briefKey: { flexGrow: 1, minWidth: '30%' },
});
