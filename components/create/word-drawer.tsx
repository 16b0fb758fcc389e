import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchDialog } from '@/components/create/search-dialog';
import { SlotMenu } from '@/components/create/slot-menu';
import { RECENT, ThemeKeys } from '@/components/create/theme-keys';
import { WordShelf } from '@/components/create/word-shelf';
import { Tool } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Strip } from '@/components/ui/strip';
import { colors, outline, space } from '@/constants/theme';
import type { Category, Entry, Level } from '@/grammar/entries';
import { findWordIn } from '@/grammar/lexicon';
import { categoriesAt, optionalPartsAt, phraseAt } from '@/grammar/offers';
import type { TreeNode } from '@/grammar/tree';
import { themesAt } from '@/grammar/word-finding';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useViewport } from '@/hooks/use-viewport';
import { focusOnCategory, type Focus } from '@/learning/create-focus';
import { edit, moveFocus } from '@/store/create-actions';

type Props = Pick<ComponentProps<typeof WordShelf>, 'drag' | 'onPick'> & { tree: TreeNode; focus: Focus; level: Level };

export function WordDrawer({ tree, focus, level, drag, onPick }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { isShort } = useViewport();
  const recentIds = useAppSelector(({ student }) => student.recentWords);
  const [pages, setPages] = useState<Partial<Record<Category, string>>>({});
  const [isSearching, setIsSearching] = useState(false);

  const { nodeId, category } = focus;
  const categories = categoriesAt(tree, nodeId);
  const themes = themesAt(category, level);
  const page = pages[category] ?? themes[0]?.title;
  const recent = recentIds
    .flatMap((id): Entry | [] => findWordIn(category, id) ?? [])
    .filter(({ minLevel }) => minLevel <= level);
  const words = page === RECENT ? recent : (themes.find(({ title }) => title === page)?.words ?? []);

  const menu = (
    <SlotMenu
      categories={categories}
      category={category}
      parts={optionalPartsAt(phraseAt(tree, nodeId)!, level)}
      onCategory={(next) => dispatch(moveFocus(focusOnCategory(tree, focus, next)))}
      onAdd={(part) => dispatch(edit({ type: 'add', nodeId, part }))}
    />
  );
  const search = <Tool label="Search" sign={<Icon name="search" />} onPress={() => setIsSearching(true)} />;
  const hasThemes = themes.length > 1;
  const themeKeys = hasThemes && (
    <ThemeKeys
      themes={themes}
      page={page}
      hasRecent={recent.length > 0}
      onPage={(title) => setPages({ ...pages, [category]: title })}
    />
  );

  return (
    <View role="group" aria-label="Word drawer" style={styles.drawer}>
      <Strip label="Slot menu">
        {menu}
        {(isShort || !hasThemes) && search}
        {isShort && themeKeys}
      </Strip>
      {!isShort && hasThemes && (
        <Strip label="Themes">
          {search}
          {themeKeys}
        </Strip>
      )}
      <WordShelf words={words} isTall={!isShort && !hasThemes} drag={drag} onPick={onPick} />
      {isSearching && (
        <SearchDialog
          categories={[category, ...categories.filter((other) => other !== category)]}
          level={level}
          onPick={(word) => {
            setIsSearching(false);
            onPick(word);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    backgroundColor: colors.mist,
    borderTopColor: colors.ink,
    borderTopWidth: outline.thick,
    gap: space.xs,
    paddingVertical: 6,
  },
});
