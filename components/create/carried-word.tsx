import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/components/create/use-word-drag';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Picture } from '@/components/ui/picture';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius, space } from '@/constants/theme';
import type { Entry } from '@/grammar/entries';
import { useViewport } from '@/hooks/use-viewport';

const ROOM = 320;

/** The copy of a word that follows the finger, drawn over the whole screen because the drawer would clip it. */
export function CarriedWord({ word, finger }: { word: Entry; finger: SharedValue<Point> }): ReactElement {
  const { scale } = useViewport();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x / scale }, { translateY: finger.get().y / scale }],
  }));
  return (
    <Animated.View aria-hidden style={[surfaces.centered, styles.room, position]}>
      <Box style={[surfaces.outlined, surfaces.centered, styles.word]}>
        {word.picture !== undefined && <Picture name={word.picture} size={48} />}
        <AppText variant="word">{word.lemma}</AppText>
      </Box>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  room: {
    height: ROOM,
    left: -ROOM / 2,
    pointerEvents: 'none',
    position: 'absolute',
    top: -ROOM / 2 - space.xl,
    width: ROOM,
  },
  word: {
    backgroundColor: colors.sun,
    borderRadius: radius.chip,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
