import { useCallback } from 'react';

import { healthStore, readRecentDays } from '@/services/health';
import { call } from '@/services/http';
import { outdated } from '@/store/slices/requests';

import { useAccount, useAppDispatch, useDraft } from './store';

/** As far back as Health Connect lets a newly connected app read. */
const SYNCED_DAYS = 30;

export interface HealthStoreLink {
  /** On this device, and with the wearables consent. */
  connected: boolean;
  setConnected: (connected: boolean) => void;
  /** Returns how many days had readings. */
  sync: () => Promise<number>;
}

export function useHealthStore(): HealthStoreLink {
  const dispatch = useAppDispatch();
  const { consents, timeZone } = useAccount();
  const [linked, keep] = useDraft<true>('healthStore');
  // Not through the queue: the store keeps the data, so a sync that fails is simply made again.
  const sync = useCallback(async () => {
    const days = healthStore ? await readRecentDays(healthStore, SYNCED_DAYS, timeZone) : [];
    if (days.length)
      await call({ method: 'PUT', url: '/me/wearables', data: { days } }).then(() =>
        dispatch(outdated())
      );
    return days.length;
  }, [dispatch, timeZone]);
  return {
    connected: Boolean(linked) && consents.wearables,
    setConnected: connected => keep(connected || null),
    sync,
  };
}
