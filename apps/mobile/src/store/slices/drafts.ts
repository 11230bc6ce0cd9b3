import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { wiped } from './session';

const initialState: { byKey: Record<string, unknown> } = { byKey: {} };

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state.byKey[payload.key] = payload.value;
    },
    draftDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state.byKey[key];
    },
  },
  extraReducers: builder => builder.addCase(wiped, () => initialState),
});

export const { draftSaved, draftDiscarded } = drafts.actions;
