import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HomeTabs } from '@/app/home-tabs';
import { generateSentence } from '@/grammar/generator/generate';
import { ALL_WORDS } from '@/grammar/lexicon';

const PAUSE_MS = 60;

/** Naming an import is what runs its module. These are the slow ones, in the order that a child meets them. */
const STEPS: (() => unknown)[] = [
  () => HomeTabs,
  () => ALL_WORDS,
  () => useSharedValue,
  () => GestureDetector,
  () => FlashList,
  () => generateSentence(1, Math.random),
];

/** Loads, while the first screen is being read, what would otherwise slow the first tap on Create or Challenge. */
export function useWarmUp(): void {
  useEffect(() => {
    let timer = setTimeout(run, PAUSE_MS, 0);
    function run(step: number): void {
      STEPS[step]();
      if (step + 1 < STEPS.length) timer = setTimeout(run, PAUSE_MS, step + 1);
    }
    return () => clearTimeout(timer);
  }, []);
}
