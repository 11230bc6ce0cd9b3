import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { expired, wiped } from './session';

export interface RequestState {
  loading: boolean;
  error: string | null;
  /** The `generation` at which it was asked for. */
  generation: number;
  at: number;
}

interface RequestsState {
  online: boolean;
  /** Rises whenever the server's data may have changed; whatever was fetched before is stale. */
  generation: number;
  byPath: Partial<Record<string, RequestState>>;
}

const initialState: RequestsState = { online: true, generation: 0, byPath: {} };

export const requests = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    requestChanged(
      state,
      { payload: { path, ...request } }: PayloadAction<RequestState & { path: string }>
    ) {
      state.byPath[path] = request;
    },
    connectionChanged(state, { payload: online }: PayloadAction<boolean>) {
      if (online && !state.online) state.generation += 1;
      state.online = online;
    },
    outdated(state) {
      state.generation += 1;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(wiped, expired), state => ({
      ...state,
      generation: state.generation + 1,
      byPath: {},
    })),
});

export const { requestChanged, connectionChanged, outdated } = requests.actions;
