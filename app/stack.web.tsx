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
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    state.routes.map(({ key }, index) => (
      <KeptScreen key={key} isInView={index === state.index}>
        {descriptors[key].render()}
      </KeptScreen>
    )),
  );
}

export const Stack = createNavigatorFactory(PlainStack)();
