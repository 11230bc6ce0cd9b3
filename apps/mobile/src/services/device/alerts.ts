import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notification } from '@vena/core/doctor';

import type { AlertAccess } from './alertTypes';

export const CHANNEL = 'messages';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android asks for permission only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Messages and reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
}

export async function getAlertAccess(): Promise<AlertAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'blocked';
}

export async function askForAlerts(): Promise<AlertAccess> {
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return getAlertAccess();
}

export async function showAlert({
  id,
  title,
  body,
  link,
}: Omit<Notification, 'createdAt'>): Promise<void> {
  if ((await getAlertAccess()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Also reports the tap that launched the app. */
export function watchAlertTaps(open: (link: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(link);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
