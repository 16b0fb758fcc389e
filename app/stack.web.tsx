import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { KeptScreen } from '@/app/kept-screen';

type State = StackNavigationState<ParamListBase>;
type Props = DefaultNavigatorOptions<ParamListBase, string | undefined, State, object, EventMapBase, unknown>;

/** The native stack's own web view loads headers and animations, which the app never shows, before its first screen. */
function PlainStack(props: Props): ReactElement {
  const { state, descriptors, describe, render } = useNavigationBuilder(StackRouter, props);
  return render(
    [...state.routes, ...state.preloadedRoutes].map((route, index) => (
      <KeptScreen key={route.key} isInView={index === state.index}>
        {(descriptors[route.key] ?? describe(route, true)).render()}
      </KeptScreen>
    )),
  );
}

export const Stack = createNavigatorFactory(PlainStack)();
