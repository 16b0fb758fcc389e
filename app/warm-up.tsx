import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HomeTabs } from '@/app/home-tabs';
import { RootStack } from '@/app/root-stack';
import { LongPressArea } from '@/components/create/long-press-area';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { Key } from '@/components/ui/key';
import { LongList } from '@/components/ui/long-list';
import { Picture } from '@/components/ui/picture';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Scroller } from '@/components/ui/scroller';
import { generateSentence } from '@/grammar/generator/generate';
import { ALL_WORDS } from '@/grammar/lexicon';

/** A step names some imports, and may give a view to mount unseen. */
type Step = () => ReactElement | void;

const WHILE_THE_DATABASE_OPENS: Step[] = [() => void RootStack, () => void [PickerScreen, Key, Scroller]];

const WHILE_THE_FIRST_SCREEN_IS_READ: Step[] = [
  () => void [HomeTabs, ProgressBar, LongList],
  () => <Picture name="pencil" size={0} />,
  () => void ALL_WORDS,
  () => void useSharedValue,
  () => (
    <GestureHandlerRootView>
      <LongPressArea onHold={() => undefined}>{null}</LongPressArea>
    </GestureHandlerRootView>
  ),
  () => void generateSentence(1, Math.random),
];

const PAUSE_FOR_TAPS_MS = 100;

/**
 * Metro runs a module when it is first named. That keeps the start quick, but would slow the first visit to each
 * screen, so the slow modules are named here, one step at a time.
 */
export function WarmUp({ isOpen }: { isOpen: boolean }): ReactElement | null {
  const [unseen, setUnseen] = useState<ReactElement | void>();
  useEffect(() => {
    const steps = isOpen ? WHILE_THE_FIRST_SCREEN_IS_READ : WHILE_THE_DATABASE_OPENS;
    const pause = isOpen ? PAUSE_FOR_TAPS_MS : 0;
    let timer = setTimeout(run, pause, 0);
    function run(index: number): void {
      setUnseen(steps[index]());
      if (index + 1 < steps.length) timer = setTimeout(run, pause, index + 1);
    }
    return () => clearTimeout(timer);
  }, [isOpen]);
  return unseen ? <View style={styles.unseen}>{unseen}</View> : null;
}

const styles = StyleSheet.create({
  unseen: { display: 'none' },
});
