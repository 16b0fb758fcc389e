import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import { Key, type KeyProps } from '@/components/ui/key';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { space } from '@/constants/theme';
import type { Category } from '@/grammar/entries';
import { useViewport } from '@/hooks/use-viewport';

type Props = Omit<KeyProps, 'label'> & { category: Category; label?: string };

/** A part of speech to choose: its shape, its name and its question. */
export function CategoryKey({ category, children, ...props }: Props): ReactElement {
  const { zoom, isShort, isWide } = useViewport();
  const isSmall = isShort && !isWide;
  const isUpright = zoom > 1 || isSmall;
  return (
    <Key
      label={category}
      hint={PARTS_OF_SPEECH[category].question}
      style={[isSmall ? styles.smallKey : styles.key, isUpright ? styles.upright : styles.face]}
      {...props}
    >
      <CategoryShape category={category} size={isSmall ? 24 : 32 * zoom} />
      <Box style={styles.words}>
        <AppText variant={isSmall ? 'label' : zoom > 1 ? 'heading' : 'strong'} isCentered={isUpright}>
          {category}
        </AppText>
        <AppText variant="small" isCentered={isUpright}>
          {PARTS_OF_SPEECH[category].question}
        </AppText>
      </Box>
      {children}
    </Key>
  );
}

const styles = StyleSheet.create({
  key: { flexBasis: 130 * TEXT_SCALE, flexGrow: 1, flexShrink: 1, maxWidth: 190 * TEXT_SCALE },
  smallKey: { flexBasis: 88 * TEXT_SCALE, flexGrow: 1 },
  upright: { paddingHorizontal: 0, paddingVertical: space.xs },
  face: { flexDirection: 'row', gap: space.xs, justifyContent: 'flex-start', paddingVertical: space.sm },
  words: { flexShrink: 1 },
});
