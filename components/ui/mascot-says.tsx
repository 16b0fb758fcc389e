import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { AppText, IS_LARGE_TEXT, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Hearable } from '@/components/ui/hearable';
import { Mascot, type Mood } from '@/components/ui/mascot';
import { surfaces } from '@/components/ui/surfaces';
import { colors, outline, radius, space } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { say } from '@/store/sound-actions';
import { selectStudent } from '@/store/store';

const FILLS: Record<Mood, string> = {
  waving: colors.white,
  happy: colors.white,
  thinking: colors.white,
  cheering: colors.paleMint,
  oops: colors.paleCoral,
};

type Props = {
  /** It may be spoken, so it never holds a student's name. */
  text: string;
  mood: Mood;
  size?: number;
  action?: ReactNode;
  /** Keeps its phone size on a tablet, for a narrow place. */
  isCompact?: boolean;
};

/** Twig with a bubble. A screen reader announces each new line, and at Level 1 it is read aloud unasked. */
export function MascotSays({ text, mood, size = 72, action, isCompact }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const viewport = useViewport();
  const zoom = isCompact ? 1 : viewport.zoom;
  const isInView = useIsFocused();
  const isEarlyReader = useAppSelector((state) => selectStudent(state)?.level === 1);

  useEffect(() => {
    if (!isInView) return;
    // Android and the web announce the live region themselves.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    if (isEarlyReader) dispatch(say(text, 'next'));
  }, [dispatch, isEarlyReader, isInView, text]);

  const fill = { backgroundColor: FILLS[mood] };
  return (
    <Box style={styles.row}>
      <Box>
        <Mascot mood={mood} size={IS_LARGE_TEXT ? Math.min(size, 48) : size * zoom} />
      </Box>
      <Box role="status" aria-live="polite" style={styles.bubbleRoom}>
        <Hearable text={text} style={[surfaces.outlined, styles.bubble, fill]}>
          <AppText variant="note" zoom={zoom}>
            {text}
          </AppText>
        </Hearable>
        <Box style={[styles.tail, fill]} />
      </Box>
      {action}
    </Box>
  );
}

const TAIL = 12;

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, justifyContent: 'flex-end' },
  // With large text the action moves to a line of its own.
  bubbleRoom: { flexBasis: 115 * TEXT_SCALE, flexGrow: 1, justifyContent: 'center' },
  bubble: { borderRadius: radius.button },
  tail: {
    borderBottomWidth: outline.thin,
    borderColor: colors.ink,
    borderLeftWidth: outline.thin,
    height: TAIL,
    left: 1 - TAIL / 2,
    pointerEvents: 'none',
    position: 'absolute',
    transform: [{ rotate: '45deg' }],
    width: TAIL,
  },
});
