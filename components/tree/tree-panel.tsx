import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TreeDrawing, type TreeDrawingProps } from '@/components/tree/tree-drawing';
import { layOutTree } from '@/components/tree/tree-layout';
import { Scroller } from '@/components/ui/scroller';
import { surfaces } from '@/components/ui/surfaces';
import { space } from '@/constants/theme';
import type { TreeSentence } from '@/grammar/tree';

type Props = Pick<TreeDrawingProps, 'grows'> & { sentence: TreeSentence; hasPictures: boolean };

/** A read-only tree at its full height on paper. A wide one scrolls sideways. */
export function TreePanel({ sentence, hasPictures, grows }: Props): ReactElement {
  return (
    <View style={[surfaces.paper, styles.panel]}>
      <Scroller horizontal persistentScrollbar contentContainerStyle={styles.content}>
        <TreeDrawing layout={layOutTree(sentence, { hasPictures, isEditable: false })} grows={grows} />
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.xs },
});
