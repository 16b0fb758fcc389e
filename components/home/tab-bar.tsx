import type { NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, TEXT_SCALE } from '@/components/ui/app-text';
import { Box } from '@/components/ui/base/box';
import { Icon, type IconName } from '@/components/ui/icon';
import { surfaces } from '@/components/ui/surfaces';
import { Tappable } from '@/components/ui/tappable';
import { colors, measure, outline, radius, space, target } from '@/constants/theme';
import type { TabRoutes } from '@/hooks/use-app-navigation';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Levels: 'trail-sign',
  'My Sentences': 'book',
  Gallery: 'images',
};

export type TabBarProps = { state: NavigationState; navigation: { navigate: (name: string) => void } };

export function TabBar({ state, navigation }: TabBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Box style={[styles.bar, { paddingBottom: bottom }]}>
      <Box role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tappable
            key={key}
            role="tab"
            label={name}
            isSelected={index === state.index}
            style={({ pressed }) => [
              surfaces.centered,
              styles.tab,
              index === state.index && styles.selected,
              pressed && styles.pressed,
            ]}
            onPress={() => navigation.navigate(name)}
          >
            <Icon name={ICONS[name as keyof TabRoutes]} size={26} />
            <AppText variant="label" isCentered>
              {name}
            </AppText>
          </Tappable>
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, borderTopColor: colors.ink, borderTopWidth: outline.thick },
  tabs: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: measure.column,
    padding: space.xs,
    width: '100%',
  },
  tab: {
    borderColor: colors.clear,
    borderRadius: radius.button,
    borderWidth: outline.thin,
    // Large text makes two rows of two.
    flexBasis: TEXT_SCALE > 1.2 ? 75 * TEXT_SCALE : 'auto',
    flexGrow: 1,
    minHeight: target.child,
    minWidth: target.child,
    paddingHorizontal: 2,
  },
  selected: { backgroundColor: colors.sun, borderColor: colors.ink },
  pressed: { backgroundColor: colors.mist },
});
