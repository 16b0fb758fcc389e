import type { ReactElement } from 'react';

import { HomeTabs } from '@/app/home-tabs';
import { Stack } from '@/app/stack';
import { WarmUp } from '@/app/warm-up';
import { AdultScreen } from '@/components/adult/adult-screen';
import { ChangePinScreen } from '@/components/adult/change-pin-screen';
import { ModerationScreen } from '@/components/adult/moderation-screen';
import { StudentScreen } from '@/components/adult/student-screen';
import { ChallengeScreen } from '@/components/challenge/challenge-screen';
import { CreateScreen } from '@/components/create/create-screen';
import { GalleryEntryScreen } from '@/components/gallery/gallery-entry-screen';
import { LevelScreen } from '@/components/levels/level-screen';
import { LessonScreen } from '@/components/practice/lesson-screen';
import { PracticeScreen } from '@/components/practice/practice-screen';
import { SavedSentenceScreen } from '@/components/sentences/saved-sentence-screen';

export type InnerAreas = Record<'adult' | 'student' | 'warmUp', ReactElement>;

/** The screens past the Profile Picker. `getComponent` leaves a screen's code unrun until it is opened. */
export const innerAreas: InnerAreas = {
  adult: (
    <>
      <Stack.Screen name="Adult" getComponent={() => AdultScreen} />
      <Stack.Screen name="Student" getComponent={() => StudentScreen} />
      <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
      <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
    </>
  ),
  student: (
    <>
      <Stack.Screen name="Tabs" getComponent={() => HomeTabs} />
      <Stack.Screen name="Create" getComponent={() => CreateScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Challenge" getComponent={() => ChallengeScreen} />
      <Stack.Screen name="Level" getComponent={() => LevelScreen} />
      <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
      <Stack.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Stack.Screen name="SavedSentence" getComponent={() => SavedSentenceScreen} />
      <Stack.Screen name="GalleryEntry" getComponent={() => GalleryEntryScreen} />
    </>
  ),
  warmUp: <WarmUp />,
};
