import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { HomeTabs } from '@/app/home-tabs';
import { ChallengeScreen } from '@/components/challenge/challenge-screen';
import { CreateScreen } from '@/components/create/create-screen';
import { GalleryScreen } from '@/components/gallery/gallery-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { TabBar } from '@/components/home/tab-bar';
import { LevelScreen } from '@/components/levels/level-screen';
import { LevelUpOverlay } from '@/components/levels/level-up-overlay';
import { LevelsScreen } from '@/components/levels/levels-screen';
import { LessonScreen } from '@/components/practice/lesson-screen';
import { MySentencesScreen } from '@/components/sentences/my-sentences-screen';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Picture } from '@/components/ui/picture';
import { ProgressBar } from '@/components/ui/progress-bar';
import { generateSentence } from '@/grammar/generator/generate';
import { ALL_WORDS } from '@/grammar/lexicon';

/** A step names some imports, and may give a view to mount unseen. */
type Step = () => ReactElement | void;

/** A font's first use is slow too. */
const SAMPLE = 'The quick brown fox jumps.';

const STEPS: Step[] = [
  () => <Picture name="pencil" size={0} />,
  () => void ALL_WORDS,
  () => void [HomeTabs, HomeScreen, TabBar, LevelUpOverlay],
  () => <ProgressBar label={SAMPLE} fraction={0} />,
  () => <AppText variant="note">{SAMPLE}</AppText>,
  () => void useSharedValue,
  () => void Gesture,
  () => void CreateScreen,
  () => <AppText variant="word">{SAMPLE}</AppText>,
  () => void [ChallengeScreen, generateSentence(1, Math.random)],
  () => void [LevelsScreen, LevelScreen, LessonScreen, MySentencesScreen, GalleryScreen],
];

const PAUSE_FOR_TAPS_MS = 100;

/**
 * Metro runs a module when it is first named. That keeps the start quick, but would slow the first visit to each
 * screen, so the slow modules are named here, one step at a time, while the first screen is being read.
 */
export function WarmUp(): ReactElement | null {
  const [unseen, setUnseen] = useState<ReactElement | void>();
  useEffect(() => {
    let timer = setTimeout(run, PAUSE_FOR_TAPS_MS, 0);
    function run(index: number): void {
      setUnseen(STEPS[index]());
      if (index + 1 < STEPS.length) timer = setTimeout(run, PAUSE_FOR_TAPS_MS, index + 1);
    }
    return () => clearTimeout(timer);
  }, []);
  return unseen ? (
    <Box aria-hidden style={styles.unseen}>
      {unseen}
    </Box>
  ) : null;
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none', position: 'absolute' },
});
