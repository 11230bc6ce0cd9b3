import type { Store } from '@reduxjs/toolkit';

import { crashReports } from '@/services/crashes';
import { removeLeftovers } from '@/services/device/leftovers';
import { cancelReminders } from '@/services/reminders';

import type { RootState } from '.';

/** When an account leaves the device, clears what it left outside the store. */
export function followOwner(store: Pick<Store<RootState>, 'subscribe' | 'getState'>): void {
  let owner: string | null = null;
  store.subscribe(() => {
    const { ownerId } = store.getState().session;
    if (ownerId === owner) return;
    if (owner) void cancelReminders().then(removeLeftovers).catch(crashReports.record);
    owner = ownerId;
    crashReports.identify(owner);
  });
}
