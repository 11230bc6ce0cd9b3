import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Edit } from '@/services/resource';

import { wiped } from './session';

export interface QueuedEdit extends Omit<Edit, 'previews'> {
  /** Also its Idempotency-Key. */
  id: string;
  /** The cached paths that show it already, and that a fetch must not overwrite. */
  holds: string[];
}

/** An edit that the server refused after its form had closed. */
export interface LateRefusal {
  id: string;
  label: string;
  message: string;
}

interface OutboxState {
  edits: QueuedEdit[];
  /** The last attempt failed, so the edits are waiting and not merely on their way. */
  stalled: boolean;
  refusals: LateRefusal[];
}

const initialState: OutboxState = { edits: [], stalled: false, refusals: [] };

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    editQueued(state, { payload }: PayloadAction<QueuedEdit>) {
      state.edits.push(payload);
    },
    editSettled(state, { payload }: PayloadAction<{ id: string; refusal?: LateRefusal }>) {
      state.edits = state.edits.filter(edit => edit.id !== payload.id);
      state.stalled = false;
      if (payload.refusal) state.refusals.push(payload.refusal);
    },
    deliveryStalled(state) {
      state.stalled = true;
    },
    refusalDismissed(state, { payload: id }: PayloadAction<string>) {
      state.refusals = state.refusals.filter(refusal => refusal.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(wiped, () => initialState),
});

export const { editQueued, editSettled, deliveryStalled, refusalDismissed } = outbox.actions;
