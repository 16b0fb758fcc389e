import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { SearchDialog } from '@/components/create/search-dialog';
import { SlotMenu } from '@/components/create/slot-menu';
import { RECENT, ThemeKeys } from '@/components/create/theme-keys';
import { useSlotOffer } from '@/components/create/use-slot-offer';
import type { WordDrag } from '@/components/create/use-word-drag';
import { WordShelf } from '@/components/create/word-shelf';
import { Box } from '@/components/ui/base/box';
import { Tool } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Strip } from '@/components/ui/strip';
import { colors, outline, space } from '@/constants/theme';
import type { Category, Entry, Level } from '@/grammar/entries';
import { findWordIn } from '@/grammar/lexicon';
import { themesAt } from '@/grammar/word-finding';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { addPart, placeWord, showCategory } from '@/store/editor-actions';
import type { AppState } from '@/store/store';

type Props = { level: Level; drag: WordDrag };

function recentWords({ student }: AppState, category: Category, level: Level): Entry[] {
  return student.recentWords
    .flatMap((id): Entry | [] => findWordIn(category, id) ?? [])
    .filter(({ minLevel }) => minLevel <= level);
}

export function WordDrawer({ level, drag }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort, isWide } = useViewport();
  const isOneRow = isShort || isWide;
  const { category, categories, parts } = useSlotOffer(level);
  const [pages, setPages] = useState<Partial<Record<Category, string>>>({});
  const [isSearching, setIsSearching] = useState(false);

  const themes = useMemo(() => themesAt(category, level), [category, level]);
  const page = pages[category] ?? themes[0]?.title;
  const hasThemes = themes.length > 1;
  const hasRecent = useAppSelector((state) => recentWords(state, category, level).length > 0);
  const words = useAppSelector(
    (state) =>
      (page === RECENT ? recentWords(state, category, level) : themes.find(({ title }) => title === page)?.words) ?? [],
    shallowEqual,
  );

  const search = <Tool label="Search" sign={<Icon name="search" />} onPress={() => setIsSearching(true)} />;
  const themeKeys = hasThemes && (
    <ThemeKeys
      key={category}
      themes={themes}
      page={page}
      hasRecent={hasRecent}
      onPage={(title) => setPages({ ...pages, [category]: title })}
    />
  );

  return (
    <Box role="group" aria-label="Word drawer" style={styles.drawer}>
      <Strip label="Slot menu" startsOverWith={category}>
        <SlotMenu
          categories={categories}
          category={category}
          parts={parts}
          onCategory={(chosen) => dispatch(showCategory(chosen))}
          onAdd={(part) => dispatch(addPart(part))}
        />
        {(isOneRow || !hasThemes) && search}
        {isOneRow && themeKeys}
      </Strip>
      {!isOneRow && hasThemes && (
        <Strip label="Themes" startsOverWith={category}>
          {search}
          {themeKeys}
        </Strip>
      )}
      <WordShelf
        words={words}
        isTall={!isOneRow && !hasThemes}
        drag={drag}
        onPick={(word) => dispatch(placeWord(word))}
      />
      {isSearching && (
        <SearchDialog
          categories={[category, ...categories.filter((other) => other !== category)]}
          level={level}
          onPick={(word) => {
            setIsSearching(false);
            void dispatch(placeWord(word));
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  drawer: {
    backgroundColor: colors.mist,
    borderTopColor: colors.ink,
    borderTopWidth: outline.thick,
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
