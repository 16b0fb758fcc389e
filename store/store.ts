import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import { deviceSlice } from '@/store/device-slice';
import { studentSlice } from '@/store/student-slice';
import type { Profile } from '@/types/profile';

const reducer = combineSlices(deviceSlice, studentSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
}

export function selectStudent({ device, student }: AppState): Profile | undefined {
  return device.profiles.find(({ id }) => id === student.profileId);
}
