import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/ui/app-text';
import { Button, RoundButton } from '@/components/ui/button';
import { surfaces } from '@/components/ui/surfaces';
import { colors, measure, space } from '@/constants/theme';
import { notices } from '@/services/notices';

function Notice({ isVisible, text1, props }: ToastConfigParams<{ retry?: () => void }>): ReactElement | null {
  if (!isVisible) return null;
  const { retry } = props;
  return (
    <View style={[surfaces.card, styles.notice, retry && styles.failure]}>
      <AppText role="alert" aria-live="assertive" variant="strong" isCentered>
        {text1}
      </AppText>
      {retry && (
        <View style={surfaces.row}>
          <Button
            label="Retry"
            icon="refresh"
            tone="main"
            style={surfaces.fill}
            onPress={() => {
              notices.clear();
              retry();
            }}
          />
          <RoundButton label="Dismiss" icon="close" onPress={notices.clear} />
        </View>
      )}
    </View>
  );
}

// The library draws its hidden toast as the type `success` until the first notice.
const CONFIG: ToastConfig = { success: () => null, notice: (params) => <Notice {...params} /> };

export function NoticeHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} swipeable={false} topOffset={top + space.sm} />;
}

const styles = StyleSheet.create({
  notice: { backgroundColor: colors.paleSun, maxWidth: measure.dialog, padding: space.md, width: '92%' },
  failure: { backgroundColor: colors.paleCoral },
});
