import { cancelScheduled, replaceScheduled } from './schedule';
import type { Reminder } from './types';
import { getAlertAccess } from '../device/alerts';

export type { Reminder };

let working = Promise.resolve();

/**
 * Makes these a group's only reminders; an empty list cancels the group. Past ones are dropped, and
 * without permission none is set. Calls run in order, and one that fails is made good by the next.
 */
export function setReminders(group: string, reminders: Reminder[]): Promise<void> {
  async function replace(): Promise<void> {
    const allowed = (await getAlertAccess()) === 'granted';
    await replaceScheduled(
      group,
      reminders.filter(({ at }) => allowed && at.getTime() > Date.now())
    );
  }
  return (working = working.then(replace).catch(() => undefined));
}

export function cancelReminders(): Promise<void> {
  return (working = working.then(cancelScheduled).catch(() => undefined));
}
