import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { HomeTabs } from '@/app/home-tabs';
import { AdultGateScreen } from '@/components/adult/adult-gate-screen';
import { AdultScreen } from '@/components/adult/adult-screen';
import { ChangePinScreen } from '@/components/adult/change-pin-screen';
import { ModerationScreen } from '@/components/adult/moderation-screen';
import { PinSetupScreen } from '@/components/adult/pin-setup-screen';
import { StudentScreen } from '@/components/adult/student-screen';
import { ChallengeScreen } from '@/components/challenge/challenge-screen';
import { CreateScreen } from '@/components/create/create-screen';
import { GalleryEntryScreen } from '@/components/gallery/gallery-entry-screen';
import { LevelScreen } from '@/components/levels/level-screen';
import { LessonScreen } from '@/components/practice/lesson-screen';
import { PracticeScreen } from '@/components/practice/practice-screen';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { SavedSentenceScreen } from '@/components/sentences/saved-sentence-screen';
import { APP_NAME } from '@/constants/strings';
import { colors } from '@/constants/theme';
import { useAdultLock } from '@/hooks/use-adult-lock';
import type { Routes } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hush } from '@/store/sound-actions';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

function AdultLock(): null {
  useAdultLock();
  return null;
}

/**
 * Only the current area's screens exist, so Back never leads to another child's or into the adult area.
 * `getComponent` leaves a screen's code unevaluated until it is opened.
 */
export function RootStack(): ReactElement {
  const dispatch = useAppDispatch();

  const area = useAppSelector(({ device }) => device.area);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => APP_NAME }}>
      {area === 'adult' && <AdultLock />}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'none' }}
        screenListeners={{ blur: () => dispatch(hush()) }}
      >
        {area === 'setup' && <Stack.Screen name="PinSetup" getComponent={() => PinSetupScreen} />}
        {area === 'picker' && (
          <>
            <Stack.Screen name="Picker" getComponent={() => PickerScreen} />
            <Stack.Screen name="AdultGate" getComponent={() => AdultGateScreen} />
          </>
        )}
        {area === 'adult' && (
          <>
            <Stack.Screen name="Adult" getComponent={() => AdultScreen} />
            <Stack.Screen name="Student" getComponent={() => StudentScreen} />
            <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
            <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
          </>
        )}
        {area === 'student' && (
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
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
