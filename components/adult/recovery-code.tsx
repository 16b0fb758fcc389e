import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { surfaces } from '@/components/ui/surfaces';
import { colors } from '@/constants/theme';
import { useQuery } from '@/hooks/use-query';
import { groupedRecoveryCode } from '@/services/pin/recovery-code';
import type { TaskContext } from '@/store/tasks';

const loadCode = ({ pin }: TaskContext): Promise<string> => pin.recoveryCode();

export function RecoveryCode(): ReactElement {
  const [code] = useQuery(loadCode);
  return (
    <Box style={[surfaces.card, styles.card]}>
      <AppText variant="strong">Recovery code</AppText>
      <AppText selectable variant="heading">
        {code ? groupedRecoveryCode(code) : ' '}
      </AppText>
      <AppText variant="small">
        Write it down and keep it from students. It is the only way to reset a forgotten PIN.
      </AppText>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.paleSun, gap: 2 },
});
