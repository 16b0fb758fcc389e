import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Entry } from '@/grammar/entries';

export type Point = { x: number; y: number };

export type WordDrag = {
  gesture: PanGesture;
  /** A tile says when a finger lands on it, so that one gesture serves the whole drawer. */
  touch: (word: Entry) => void;
  /** A mouse's drag ends with a click on the tile, which must not place the word too. */
  isDragging: () => boolean;
};

type OnDrop = (word: Entry, at: Point) => void;

const LIFT_DISTANCE = 10;
const SCROLL_DISTANCE = 24;

/** Moving up or down lifts a word; moving sideways is left to the drawer's scrolling. */
function wordDrag(finger: SharedValue<Point>, onCarry: (word: Entry | undefined) => void, onDrop: OnDrop): WordDrag {
  let touched: Entry | undefined;
  let lifted: Entry | undefined;

  function lift(): void {
    lifted = touched;
    onCarry(lifted);
  }

  function release(at: Point | undefined): void {
    if (lifted && at) onDrop(lifted, at);
    touched = undefined;
    onCarry(undefined);
    setTimeout(() => (lifted = undefined));
  }

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY([-LIFT_DISTANCE, LIFT_DISTANCE])
    .failOffsetX([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(({ absoluteX, absoluteY }) => {
      finger.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(lift);
    })
    .onUpdate(({ absoluteX, absoluteY }) => finger.set({ x: absoluteX, y: absoluteY }))
    .onFinalize(({ absoluteX, absoluteY }, isDropped) => {
      scheduleOnRN(release, isDropped ? { x: absoluteX, y: absoluteY } : undefined);
    });

  return { gesture, touch: (word) => void (touched = word), isDragging: () => lifted !== undefined };
}

/** `finger` is a place in the window, and moves without a React render. */
export function useWordDrag(onDrop: OnDrop): {
  drag: WordDrag;
  finger: SharedValue<Point>;
  carried: Entry | undefined;
} {
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [carried, setCarried] = useState<Entry>();
  const drag = useMemo(() => wordDrag(finger, setCarried, onDrop), [finger, onDrop]);
  return { drag, finger, carried };
}
