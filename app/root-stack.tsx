import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Stack } from '@/app/stack';
import { useInnerAreas } from '@/app/use-inner-areas';
import { AdultGateScreen } from '@/components/adult/adult-gate-screen';
import { PinSetupScreen } from '@/components/adult/pin-setup-screen';
import { PickerScreen } from '@/components/profiles/picker-screen';
import { APP_NAME } from '@/constants/strings';
import { colors } from '@/constants/theme';
import { useAdultLock } from '@/hooks/use-adult-lock';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hush } from '@/store/sound-actions';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

function AdultLock(): null {
  useAdultLock();
  return null;
}

/** Only the current area's screens exist, so Back never leads to another child's or into the adult area. */
export function RootStack(): ReactElement {
  const dispatch = useAppDispatch();

  const area = useAppSelector(({ device }) => device.area);
  const inner = useInnerAreas();
  const hasScreens = inner !== undefined || area === 'setup' || area === 'picker';
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => APP_NAME }}>
      {area === 'adult' && <AdultLock />}
      {inner?.warmUp}
      {hasScreens && (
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
          {area === 'adult' && inner?.adult}
          {area === 'student' && inner?.student}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
