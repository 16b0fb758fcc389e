import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { CategoryShape } from '@/components/ui/category-shape';
import { Icon } from '@/components/ui/icon';
import { STRUCTURES } from '@/constants/strings';
import { colors } from '@/constants/theme';
import type { Category } from '@/grammar/entries';
import type { OptionalPart } from '@/grammar/offers';
import { useViewport } from '@/hooks/use-viewport';

type Props = {
  categories: Category[];
  category: Category;
  parts: OptionalPart[];
  onCategory: (category: Category) => void;
  onAdd: (part: OptionalPart) => void;
};

const PHRASE = { name: 'prepositional phrase', caption: 'phrase' };

const PART_NAMES: Record<OptionalPart, { name: string; caption?: string }> = {
  adjective: { name: 'adjective' },
  object: { name: 'object' },
  nounPhrasePP: PHRASE,
  verbPhrasePP: PHRASE,
  adverb: { name: 'adverb' },
};

/** What the selected slot takes, and the optional slots that its phrase can grow. */
export function SlotMenu({ categories, category, parts, onCategory, onAdd }: Props): ReactElement {
  const style = useViewport().isWide ? styles.wideTab : styles.tab;
  return (
    <>
      {categories.map((each) => (
        <Tool
          key={each}
          label={each}
          sign={<CategoryShape category={each} size={26} />}
          isSelected={each === category}
          selectedFill={colors.paleSky}
          style={style}
          onPress={() => onCategory(each)}
        />
      ))}
      {parts.map((part) => {
        const { name, caption = name } = PART_NAMES[part];
        const sign = (
          <Box style={styles.sign}>
            <Icon name="add" size={20} />
            <CategoryShape category={STRUCTURES[part].shape} size={26} />
          </Box>
        );
        return (
          <Tool
            key={part}
            label={`Add ${name}`}
            caption={caption}
            sign={sign}
            fill={colors.paleMint}
            style={style}
            onPress={() => onAdd(part)}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1 },
  wideTab: { minWidth: 84 },
  sign: { alignItems: 'center', flexDirection: 'row' },
});
