import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { CategoryShape } from '@/components/ui/category-shape';
import { Key, type KeyProps } from '@/components/ui/key';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { space } from '@/constants/theme';
import type { Category } from '@/grammar/entries';

type Props = Omit<KeyProps, 'label'> & { category: Category; label?: string };

/** A part of speech to choose: its shape, its name and its question. */
export function CategoryKey({ category, children, ...props }: Props): ReactElement {
  return (
    <Key
      label={category}
      accessibilityHint={PARTS_OF_SPEECH[category].question}
      style={styles.key}
      faceStyle={styles.face}
      {...props}
    >
      <CategoryShape category={category} size={32} />
      <View style={styles.words}>
        <AppText variant="strong">{category}</AppText>
        <AppText variant="small">{PARTS_OF_SPEECH[category].question}</AppText>
      </View>
      {children}
    </Key>
  );
}

const styles = StyleSheet.create({
  key: { flexBasis: 140 * TEXT_SCALE, flexGrow: 1, flexShrink: 1, maxWidth: 190 * TEXT_SCALE },
  face: { flexDirection: 'row', gap: space.xs, justifyContent: 'flex-start', paddingVertical: space.sm },
  words: { flexShrink: 1 },
});
