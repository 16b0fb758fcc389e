import { useEffect, useState } from 'react';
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

/** A finger that wobbled but hardly travelled meant a tap, and gives no place. */
type OnDrop = (word: Entry, at: Point | undefined) => void;

/** Under the 8 dp at which Android's scroll views take a touch for themselves. */
const LIFT_DISTANCE = 6;
const SCROLL_DISTANCE = 24;
const WOBBLE_DISTANCE = 14;

/** Moving up or down lifts a word; moving sideways is left to the drawer's scrolling. */
function wordDrag(
  finger: SharedValue<Point>,
  onCarry: (word: Entry | undefined) => void,
): WordDrag & { dropWith: (handler: OnDrop) => void } {
  let touched: Entry | undefined;
  let lifted: Entry | undefined;
  let onDrop: OnDrop | undefined;

  function lift(): void {
    lifted = touched;
    onCarry(lifted);
  }

  function release(isDropped: boolean, at: Point, distance: number): void {
    if (lifted && isDropped) onDrop?.(lifted, distance < WOBBLE_DISTANCE ? undefined : at);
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
    .onFinalize(({ absoluteX, absoluteY, translationX, translationY }, isDropped) => {
      scheduleOnRN(release, isDropped, { x: absoluteX, y: absoluteY }, Math.hypot(translationX, translationY));
    });

  return {
    gesture,
    touch: (word) => void (touched = word),
    isDragging: () => lifted !== undefined,
    dropWith: (handler) => void (onDrop = handler),
  };
}

/** `finger` is a place in the window, and moves without a React render. */
export function useWordDrag(onDrop: OnDrop): {
  drag: WordDrag;
  finger: SharedValue<Point>;
  carried: Entry | undefined;
} {
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [carried, setCarried] = useState<Entry>();
  const [drag] = useState(() => wordDrag(finger, setCarried));
  useEffect(() => drag.dropWith(onDrop), [drag, onDrop]);
  return { drag, finger, carried };
}
