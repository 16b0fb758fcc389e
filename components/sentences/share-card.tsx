import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { TreeDrawing } from '@/components/tree/tree-drawing';
import { layOutTree } from '@/components/tree/tree-layout';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { APP_NAME } from '@/constants/strings';
import { colors, measure, space } from '@/constants/theme';
import type { TreeSentence } from '@/grammar/tree';

type Props = { sentence: TreeSentence; text: string; ref: Ref<View> };

/** The picture that is shared: the whole tree, however wide, and no name. It is laid out off the screen. */
export function ShareCard({ sentence, text, ref }: Props): ReactElement {
  const layout = layOutTree(sentence, { hasPictures: false, isEditable: false });
  const width = Math.max(layout.width + 2 * space.xl, measure.dialog);
  return (
    <Box aria-hidden style={[styles.offScreen, { left: -width - measure.wideColumn, width }]}>
      <View ref={ref} collapsable={false} style={[styles.card, { width }]}>
        <AppText variant="bigWord" isCentered>
          {text}
        </AppText>
        <TreeDrawing layout={layout} />
        <AppText variant="label" isSoft>
          {APP_NAME}
        </AppText>
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  // Placed by its bottom edge, so that a tall card does not lengthen the page.
  offScreen: { bottom: 0, pointerEvents: 'none', position: 'absolute' },
  card: { alignItems: 'center', backgroundColor: colors.paper, gap: space.lg, padding: space.xl },
});
