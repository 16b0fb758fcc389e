import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { CategoryShape } from '@/components/ui/category-shape';
import { Icon } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { STRUCTURES } from '@/constants/strings';
import { colors, space } from '@/constants/theme';
import type { Level } from '@/grammar/entries';
import { LEVEL_TABLE } from '@/grammar/levels';
import { ALL_WORDS } from '@/grammar/lexicon';

/** What a level adds. */
export function UnlockList({ level }: { level: Level }): ReactElement {
  const newWords = ALL_WORDS.filter(({ minLevel }) => minLevel === level).length;
  return (
    <Box role="list" style={styles.list}>
      {LEVEL_TABLE[level].adds.map((structure) => {
        const { name, example, shape } = STRUCTURES[structure];
        return (
          <Box key={structure} role="listitem" style={surfaces.row}>
            <CategoryShape category={shape} size={28} />
            <Box style={styles.words}>
              <AppText variant="strong">{name}</AppText>
              <AppText isSoft>{example}</AppText>
            </Box>
          </Box>
        );
      })}
      <Box role="listitem" style={surfaces.row}>
        <Icon name="book" size={28} color={colors.lip} />
        <AppText variant="strong">{`${newWords} ${level > 1 ? 'new ' : ''}words`}</AppText>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  words: { alignItems: 'baseline', columnGap: space.sm, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
