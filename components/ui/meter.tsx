import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import { ProgressBar } from '@/components/ui/progress-bar';
import { surfaces } from '@/components/ui/surfaces';
import { PARTS_OF_SPEECH } from '@/constants/strings';
import { space } from '@/constants/theme';
import type { Category } from '@/grammar/entries';

type Props = { category: Category; fraction: number; figure: string };

/** How well a part of speech is known. */
export function Meter({ category, fraction, figure }: Props): ReactElement {
  const name = PARTS_OF_SPEECH[category].plural;
  return (
    <Box style={surfaces.row}>
      <CategoryShape category={category} size={28} />
      <Box style={surfaces.fill}>
        <Box style={styles.caption}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="small">{figure}</AppText>
        </Box>
        <ProgressBar label={`${name}: ${figure}`} fraction={fraction} height={10} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  caption: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
