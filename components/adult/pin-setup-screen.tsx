import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NewPinForm } from '@/components/adult/new-pin-form';
import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Greeting } from '@/components/ui/greeting';
import { Outdoors } from '@/components/ui/outdoors';
import { surfaces } from '@/components/ui/surfaces';
import { APP_NAME } from '@/constants/strings';
import { measure, outline, space } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { setUpPin } from '@/store/pin-actions';

export function PinSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Outdoors>
      <Box style={styles.welcome}>
        <Greeting title={APP_NAME} size={112} />
        <Box style={[surfaces.card, styles.card]}>
          <NewPinForm onChosen={(pin) => dispatch(setUpPin(pin))} />
          <AppText variant="small" isSoft isCentered>
            For a teacher or parent. The PIN opens the area where you add students and see their progress.
          </AppText>
        </Box>
      </Box>
    </Outdoors>
  );
}

const styles = StyleSheet.create({
  welcome: { alignSelf: 'center', gap: space.sm, marginVertical: 'auto', maxWidth: measure.dialog, width: '100%' },
  card: { borderWidth: outline.thick, paddingHorizontal: space.xs },
});
