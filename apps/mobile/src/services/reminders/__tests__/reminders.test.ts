import * as Notifications from 'expo-notifications';

import { setReminders } from '..';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: 'check-in:0' },
    { identifier: 'fasting:0' },
  ],
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const inHours = hours => ({
  at: new Date(Date.now() + hours * 3_600_000),
  title: 'Open',
  body: 'Now',
  link: '/app/journey/check-in',
});
beforeEach(() => jest.clearAllMocks());

it('replaces its own group’s reminders with those still to come', async () => {
  const coming = inHours(24);
  await setReminders('check-in', [inHours(-1), coming]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['check-in:0']]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { data: { link: coming.link } }, trigger: { type: 'date', date: coming.at } }],
  ]);
});

it('sets none without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await setReminders('check-in', [inHours(24)]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
