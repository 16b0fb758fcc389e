import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Editor } from '@/learning/editor';
import type { AttemptWindow } from '@/learning/levelling';
import type { Bookmarks } from '@/services/database/bookmarks';
import { areaEntered } from '@/store/device-slice';
import type { Draft, SavedSentence } from '@/types/sentence';

/** The sentence open in Create. `start` is what Start over returns to. */
export type Workbench = Pick<Draft, 'id' | 'isEdit'> & { start: Draft['sentence']; editor: Editor };

export type StudentState = Bookmarks & {
  profileId: string | null;
  window: AttemptWindow;
  drafts: Draft[];
  workbench: Workbench | null;
  /** What Create shows after Save. */
  justSaved: { sentence: SavedSentence; idea: string } | null;
  /** A draft or a bookmark is on screen that could not be stored. */
  hasUnstored: boolean;
};

const initialState: StudentState = {
  profileId: null,
  window: [],
  drafts: [],
  workbench: null,
  justSaved: null,
  hasUnstored: false,
  round: null,
  memory: {},
  lessons: { done: [], skipped: false },
  recentWords: [],
};

/** All that belongs to the child whose turn it is. A change of hands empties it. */
export const studentSlice = createSlice({
  name: 'student',
  initialState,
  reducers: {
    studentChanged: (state, { payload }: PayloadAction<Partial<StudentState>>) => Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(areaEntered, () => initialState),
});

export const { studentChanged } = studentSlice.actions;
