import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawableTree } from '@/components/sentences/sentence-panel';
import { ShareCard } from '@/components/sentences/share-card';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { Later } from '@/components/ui/later';
import { surfaces } from '@/components/ui/surfaces';
import { useAppDispatch, useFlag } from '@/hooks/use-store';
import { outlineOf } from '@/learning/outline';
import type { Shareable } from '@/services/sharing/shareable';
import { shareOutside } from '@/store/sentence-actions';
import type { SavedSentence } from '@/types/sentence';

export function ShareButtons({ sentence }: { sentence: SavedSentence }): ReactElement {
  const dispatch = useAppDispatch();
  const card = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const tree = drawableTree(sentence);
  const hasImage = useFlag('imageSharing') && tree !== undefined;

  async function offer(content: Shareable): Promise<void> {
    if (isSharing) return;
    setIsSharing(true);
    await dispatch(shareOutside(content));
    setIsSharing(false);
  }

  return (
    <Box style={surfaces.wrap}>
      {hasImage && (
        <Later>
          <ShareCard ref={card} sentence={tree} text={sentence.text} />
        </Later>
      )}
      {hasImage && (
        <Button
          label="Share as image"
          icon="image"
          style={styles.button}
          onPress={() => card.current && offer({ view: card.current })}
        />
      )}
      <Button
        label="Share as text"
        icon="document-text"
        style={styles.button}
        onPress={() => offer({ text: tree ? outlineOf(tree) : sentence.text })}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
