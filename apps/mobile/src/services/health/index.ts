import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { addDays, dayIn } from '@vena/core/dates';
import { collateDays, type WearableDayInput } from '@vena/core/wearables';

import type { HealthStore } from './types';

export { healthStore } from './store';
export type { HealthStore };

/** The store's last `days` days as rows. It reads from a day earlier, for the start of the first night. */
export async function readRecentDays(
  store: HealthStore,
  days: number,
  timeZone: string | null,
  now = new Date()
): Promise<WearableDayInput[]> {
  const today = dayIn(timeZone, now);
  const readings = await store.readWearables({ from: startOfDay(subDays(now, days)), to: now });
  return collateDays(readings, store.source, timeZone, [addDays(today, 1 - days), today]);
}
