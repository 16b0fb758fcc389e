import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Outdoors } from '@/components/ui/outdoors';
import { surfaces } from '@/components/ui/surfaces';
import { APP_NAME } from '@/constants/strings';

type Props = { message: string; action?: string; onRetry?: () => void };

/** What fills the screen when the app cannot show itself. */
export function StartupMessage({ message, action = 'Try again', onRetry }: Props): ReactElement {
  return (
    <Outdoors>
      <Box role="alert" style={[surfaces.card, styles.card]}>
        <AppText role="heading" variant="strong" isSoft isCentered>
          {APP_NAME}
        </AppText>
        <EmptyState mood="oops" message={message}>
          {onRetry && <Button label={action} icon="refresh" tone="main" onPress={onRetry} />}
        </EmptyState>
      </Box>
    </Outdoors>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginVertical: 'auto', maxWidth: '100%' },
});
