import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@vena/core/account';

interface SessionState {
  account: Account | null;
  /** Whose edits and drafts the device holds. They wait through an expired sign-in, for this account alone. */
  ownerId: string | null;
  /** The last account here was deleted, which the sign-in screen confirms. */
  deleted?: boolean;
}

const initialState: SessionState = { account: null, ownerId: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Account>) => ({
      account: payload,
      ownerId: payload.id,
    }),
    accountChanged(state, { payload }: PayloadAction<Partial<Account>>) {
      if (state.account) Object.assign(state.account, payload);
    },
    expired(state) {
      state.account = null;
    },
    /** Every slice returns to its start. */
    wiped: (_state, { payload }: PayloadAction<'deleted' | undefined>) => ({
      ...initialState,
      deleted: payload === 'deleted',
    }),
  },
});

export const { signedIn, accountChanged, expired, wiped } = session.actions;
