import type { Reminder } from './types';
import { showAlert } from '../device/alerts';

/** A longer timer overflows and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;
const timers = new Map<string, ReturnType<typeof setTimeout>[]>();

/** A browser cannot schedule a notification, so these fire only while the page is open. */
export function replaceScheduled(group: string, reminders: Reminder[]): Promise<void> {
  timers.get(group)?.forEach(clearTimeout);
  timers.set(
    group,
    reminders.flatMap(({ at, ...alert }, index) => {
      const wait = at.getTime() - Date.now();
      return wait > LONGEST_TIMER_MS
        ? []
        : setTimeout(() => void showAlert({ ...alert, id: `${group}:${index}` }), wait);
    })
  );
  return Promise.resolve();
}

export async function cancelScheduled(): Promise<void> {
  for (const group of timers.keys()) await replaceScheduled(group, []);
}
