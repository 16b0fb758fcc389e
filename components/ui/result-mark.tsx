import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { colors, radius } from '@/constants/theme';

export type Result = 'correct' | 'wrong';

export const RESULT_FILLS: Record<Result, string> = { correct: colors.mint, wrong: colors.paleCoral };

export function resultOf(isRight: boolean): Result {
  return isRight ? 'correct' : 'wrong';
}

/** The tick or cross on a chip's corner, so that no result rests on color alone. */
export function ResultMark({ result }: { result: Result }): ReactElement {
  const backgroundColor = result === 'correct' ? colors.green : colors.coral;
  return (
    <Box style={[surfaces.outlined, surfaces.centered, styles.mark, { backgroundColor }]}>
      <Icon name={result === 'correct' ? 'checkmark' : 'close'} size={16} />
    </Box>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: radius.round, height: 24, position: 'absolute', right: -8, top: -15, width: 24 },
});
