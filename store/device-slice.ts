import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import flags from '@/constants/flags.json';
import type { Flags } from '@/services/flags';
import type { Profile } from '@/types/profile';

export type Area = 'setup' | 'picker' | 'adult' | 'student';

type DeviceState = {
  area: Area;
  /** Counts each change of hands. Work begun in one turn never shows in another. */
  turn: number;
  /** A write that must not be repeated or overtaken is under way. */
  isBusy: boolean;
  profiles: Profile[];
  flags: Flags;
  soundOn: boolean;
  voice: string | null;
};

const initialState: DeviceState = {
  area: 'setup',
  turn: 0,
  isBusy: false,
  profiles: [],
  flags,
  soundOn: true,
  voice: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    areaEntered(state, { payload }: PayloadAction<Area>) {
      state.area = payload;
      state.turn += 1;
      state.isBusy = false;
    },
    deviceChanged: (state, { payload }: PayloadAction<Partial<Omit<DeviceState, 'area' | 'turn'>>>) =>
      Object.assign(state, payload),
    profileChanged(state, { payload }: PayloadAction<Profile>) {
      state.profiles = state.profiles.map((profile) => (profile.id === payload.id ? payload : profile));
    },
  },
});

export const { areaEntered, deviceChanged, profileChanged } = deviceSlice.actions;
