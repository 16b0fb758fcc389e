import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Level } from '@/grammar/entries';
import type { Skill } from '@/learning/memory';
import type { PracticePlan } from '@/learning/practice/session';
import type { ListedSentence } from '@/types/sentence';

export type TabRoutes = { Home: undefined; Levels: undefined; 'My Sentences': undefined; Gallery: undefined };

export type Routes = {
  PinSetup: undefined;
  Picker: undefined;
  AdultGate: undefined;
  Adult: undefined;
  Student: { profileId: string };
  Moderation: undefined;
  ChangePin: undefined;
  Tabs: { screen: keyof TabRoutes } | undefined;
  Create: undefined;
  Challenge: undefined;
  Level: { level: Level };
  Lesson: { skill: Skill };
  Practice: { plan: PracticePlan };
  SavedSentence: { sentence: ListedSentence };
  GalleryEntry: { sentence: ListedSentence };
};

export type ScreenProps<Name extends keyof Routes> = { route: RouteProp<Routes, Name> };

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
