import { useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Entry } from '@/grammar/entries';

export type Point = { x: number; y: number };

export type WordDrag = {
  gesture: PanGesture;
  /** Where the finger is in the window. It moves without a React render. */
  finger: SharedValue<Point>;
  carried: Entry | undefined;
  /** A tile says when a finger lands on it, so that one gesture serves the whole drawer. */
  touch: (word: Entry | undefined) => void;
  /** A mouse's drag ends with a click on the tile, which must not place the word too. */
  isDragging: () => boolean;
};

const LIFT_DISTANCE = 10;
const SCROLL_DISTANCE = 24;

/** Moving up or down lifts a word; moving sideways is left to the drawer's scrolling. */
export function useWordDrag(onDrop: (word: Entry, at: Point) => void): WordDrag {
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [carried, setCarried] = useState<Entry>();
  const touched = useRef<Entry>(undefined);
  const lifted = useRef<Entry>(undefined);

  function lift(): void {
    lifted.current = touched.current;
    setCarried(touched.current);
  }

  function release(at: Point | undefined): void {
    if (lifted.current && at) onDrop(lifted.current, at);
    touched.current = undefined;
    setCarried(undefined);
    setTimeout(() => (lifted.current = undefined));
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
    .onEnd(({ absoluteX, absoluteY }, isDropped) =>
      scheduleOnRN(release, isDropped ? { x: absoluteX, y: absoluteY } : undefined),
    );

  return {
    gesture,
    finger,
    carried,
    touch: (word) => void (touched.current = word),
    isDragging: () => lifted.current !== undefined,
  };
}
