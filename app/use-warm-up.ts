import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HomeTabs } from '@/app/home-tabs';
import { RootStack } from '@/app/root-stack';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { Key } from '@/components/ui/key';
import { Scroller } from '@/components/ui/scroller';
import { generateSentence } from '@/grammar/generator/generate';
import { ALL_WORDS } from '@/grammar/lexicon';

type Plan = { pause: number; steps: (() => unknown)[] };

const WHILE_THE_DATABASE_OPENS: Plan = { pause: 0, steps: [() => RootStack, () => [PickerScreen, Key, Scroller]] };

const WHILE_THE_FIRST_SCREEN_IS_READ: Plan = {
  pause: 100,
  steps: [
    () => HomeTabs,
    () => ALL_WORDS,
    () => useSharedValue,
    () => GestureDetector,
    () => FlashList,
    () => generateSentence(1, Math.random),
  ],
};

/**
 * Metro runs a module when it is first named. That keeps the start quick, but would slow the first visit to each
 * screen, so the slow modules are named here in idle moments, with a pause between for taps.
 */
export function useWarmUp(isOpen: boolean): void {
  useEffect(() => {
    const { pause, steps } = isOpen ? WHILE_THE_FIRST_SCREEN_IS_READ : WHILE_THE_DATABASE_OPENS;
    let timer = setTimeout(run, pause, 0);
    function run(step: number): void {
      steps[step]();
      if (step + 1 < steps.length) timer = setTimeout(run, pause, step + 1);
    }
    return () => clearTimeout(timer);
  }, [isOpen]);
}
