import type { ReactElement } from 'react';
import Bar from 'react-native-progress/Bar';

import { Box } from '@/components/ui/base/box';
import { colors, outline } from '@/constants/theme';

type Props = { label: string; fraction: number; height?: number };

/** It never animates, so a miss is never seen as a loss. */
export function ProgressBar({ label, fraction, height = 14 }: Props): ReactElement {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        animated={false}
        borderColor={colors.ink}
        borderRadius={height}
        borderWidth={outline.thin}
        color={colors.green}
        height={height}
        progress={fraction}
        unfilledColor={colors.white}
        width={null}
      />
    </Box>
  );
}
