import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Recording } from '@vena/core/tracker';

import { wiped } from './session';

interface TrackerState {
  recording: Recording | null;
  keepAwake: boolean;
  /** The chest strap that the member paired. */
  strapId: string | null;
  /** Null while the strap has no reading. Never stored. */
  heartRate: number | null;
}

const initialState: TrackerState = {
  recording: null,
  keepAwake: false,
  strapId: null,
  heartRate: null,
};

export const tracker = createSlice({
  name: 'tracker',
  initialState,
  reducers: {
    trackerChanged: (state, { payload }: PayloadAction<Partial<TrackerState>>) =>
      void Object.assign(state, payload),
  },
  extraReducers: builder => builder.addCase(wiped, () => initialState),
});

export const { trackerChanged } = tracker.actions;
