import * as Notifications from 'expo-notifications';

import type { Reminder } from './types';
import { CHANNEL } from '../device/alerts';

export async function replaceScheduled(group: string, reminders: Reminder[]): Promise<void> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduled)
    if (identifier.startsWith(`${group}:`))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const [index, { at, title, body, link }] of reminders.entries())
    await Notifications.scheduleNotificationAsync({
      identifier: `${group}:${index}`,
      content: { title, body, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
}

/** Also takes down the notifications already shown. */
export async function cancelScheduled(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
