import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PICTURE_SIZE, PILL_HEIGHT } from '@/components/tree/tree-layout';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryLabel } from '@/components/ui/category-label';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { ResultMark } from '@/components/ui/result-mark';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/tappable';
import { colors, outline, radius } from '@/constants/theme';
import type { Category } from '@/grammar/entries';

type Props = {
  id: string;
  /** A slot's; a phrase has none. */
  category: Category | undefined;
  text: string;
  picture: string | undefined;
  isMany: boolean;
  isSelected: boolean;
  clashes: boolean;
  zoom: number;
  onPress: ((id: string) => void) | undefined;
};

/** Its props are plain values and its place is set from outside, so an edit redraws only the nodes that it changes. */
export const TreeNodeView = memo(function TreeNodeView(props: Props): ReactElement {
  const { id, category, text, picture, isMany, isSelected, clashes, zoom, onPress } = props;
  const label = `${category ? `${category}: ${text || 'empty'}` : text}${clashes ? ', needs a fix' : ''}`;
  const face = (
    <Box
      style={[
        surfaces.outlined,
        surfaces.centered,
        category ? styles.slot : [styles.pill, { height: PILL_HEIGHT * zoom }],
        zoom < 1 && styles.fine,
        text === '' && styles.empty,
        clashes && styles.clashing,
        isSelected && styles.selected,
      ]}
    >
      {picture !== undefined && <Picture name={picture} isMany={isMany} size={PICTURE_SIZE * zoom} />}
      {text !== '' && (
        <AppText variant={category ? 'word' : 'label'} zoom={zoom} style={styles.text}>
          {text}
        </AppText>
      )}
      {text === '' && <Icon name="add" size={28 * zoom} color={colors.softInk} />}
      {category && <CategoryLabel category={category} zoom={zoom} />}
      {clashes && <ResultMark result="wrong" />}
    </Box>
  );

  if (!onPress) {
    return (
      <Box accessible role="img" aria-label={label} style={styles.node}>
        {face}
      </Box>
    );
  }
  return (
    <Tappable
      label={label}
      isSelected={isSelected}
      onPress={() => onPress(id)}
      style={({ pressed }) => [styles.node, pressed && styles.pressed]}
    >
      {face}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  node: { flex: 1, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  slot: { backgroundColor: colors.white, borderRadius: radius.chip, flex: 1 },
  pill: { backgroundColor: colors.mist, borderRadius: radius.round },
  fine: { borderWidth: 1 },
  empty: { borderStyle: 'dashed' },
  clashing: { backgroundColor: colors.paleCoral },
  selected: { backgroundColor: colors.sun, borderWidth: outline.thick },
  text: { flexShrink: 0 },
});
