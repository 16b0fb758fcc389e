import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Scroller } from '@/components/ui/base/scroller';
import { Tool } from '@/components/ui/button';
import { Hearable } from '@/components/ui/hearable';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { WordedText } from '@/components/ui/worded-text';
import { colors, radius, space } from '@/constants/theme';
import type { Wording } from '@/grammar/wording';
import { useViewport } from '@/hooks/use-viewport';

type Props = { wording: Wording; clashingIds: Set<string>; canSave: boolean; onSave: () => void };

const MANY_WORDS = 7;

/** The live sentence, and Save beside it. Only a sentence that can be saved has its full stop or is read aloud. */
export function SentenceBar({ wording, clashingIds, canSave, onSave }: Props): ReactElement {
  const { isShort, isWide, zoom } = useViewport();
  const { text, tokens } = wording;
  const variant = isWide ? 'bigWord' : tokens.length > MANY_WORDS ? 'smallWord' : 'word';
  return (
    <Box style={styles.bar}>
      <Box role="group" aria-label="Your sentence" aria-live="polite" style={[surfaces.outlined, styles.sentence]}>
        <Scroller style={{ maxHeight: (isShort ? 70 : 96) * TEXT_SCALE }} contentContainerStyle={styles.text}>
          <Hearable text={canSave ? text : undefined}>
            <WordedText
              variant={variant}
              zoom={tokens.length > MANY_WORDS ? 1 : Math.min(zoom, 1.25)}
              isCentered
              tokens={tokens}
              ending={canSave ? '.' : ''}
              clashingIds={clashingIds}
            />
          </Hearable>
        </Scroller>
      </Box>
      <Tool
        label="Save"
        sign={<Icon name="checkmark" size={28} />}
        corner="button"
        fill={canSave ? colors.mint : undefined}
        disabled={!canSave}
        style={isWide ? styles.wideSave : styles.save}
        onPress={onSave}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  sentence: { backgroundColor: colors.white, borderRadius: radius.button, flex: 1, overflow: 'hidden' },
  text: { flexGrow: 1, justifyContent: 'center' },
  save: { minWidth: 76 },
  wideSave: { minWidth: 140 },
});
