import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { KeptScreen } from '@/app/kept-screen';
import type { TabBarProps } from '@/components/home/tab-bar';
import { Box } from '@/components/ui/base/box';
import { surfaces } from '@/components/ui/surfaces';

type State = TabNavigationState<ParamListBase>;
type Props = DefaultNavigatorOptions<ParamListBase, string | undefined, State, object, EventMapBase, unknown> & {
  tabBar: (props: TabBarProps) => ReactElement;
};

/** The bottom tabs' own web view loads headers and animations, and measures the page, before it shows Home. */
function PlainTabs({ tabBar, ...props }: Props): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const current = state.routes[state.index].key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  return render(
    <>
      <Box style={surfaces.fill}>
        {visited.map((key) => (
          <KeptScreen key={key} isInView={key === current}>
            {descriptors[key].render()}
          </KeptScreen>
        ))}
      </Box>
      {tabBar({ state, navigation })}
    </>,
  );
}

export const Tabs = createNavigatorFactory(PlainTabs)();
