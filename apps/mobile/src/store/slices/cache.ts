import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { expired, wiped } from './session';

export interface CacheEntry {
  data: unknown;
  fetchedAt: number;
}

export type CacheEntries = Partial<Record<string, CacheEntry>>;

const initialState: { entries: CacheEntries } = { entries: {} };

export const cache = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cached(state, { payload: { path, ...entry } }: PayloadAction<CacheEntry & { path: string }>) {
      state.entries[path] = entry;
    },
    evicted(state, { payload: path }: PayloadAction<string>) {
      delete state.entries[path];
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(wiped, expired), () => initialState),
});

export const { cached, evicted } = cache.actions;
