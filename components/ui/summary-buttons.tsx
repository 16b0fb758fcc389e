import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';

type Props = { label: string; icon: IconName; onMore: () => void; onDone: () => void };

/** The choice at the end of an activity: more, or done. */
export function SummaryButtons({ label, icon, onMore, onDone }: Props): ReactElement {
  return (
    <Box style={surfaces.wrap}>
      <Button label="Done" icon="home" style={styles.button} onPress={onDone} />
      <Button label={label} icon={icon} tone="main" style={styles.button} onPress={onMore} />
    </Box>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
