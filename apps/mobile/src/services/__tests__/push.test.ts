import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { fakeServer, launch } from '@/__tests__/fakeServer';
import { signIn } from '@/store/api/session';
import { syncInBackground } from '@/store/background';

import { watchAlertTaps } from '../device/alerts';
import { deliverNotifications, push } from '../push';

const MESSAGE = {
  id: 'n1',
  title: 'You have a message from your doctor',
  body: 'Open Vena to read it.',
  link: '/app/doctor/t1',
};

async function withOnePending() {
  jest.clearAllMocks();
  let pending = [MESSAGE];
  fakeServer(({ method }) => {
    if (method === 'post') pending = [];
    return [200, { items: pending }];
  });
  const app = await launch();
  await app.dispatch(signIn('/auth/email', { email: 'maya@example.test' }));
  return app;
}

it('raises a waiting notification from the background task, once', async () => {
  const app = await withOnePending();
  syncInBackground(app, app.persistor);
  const [, task] = defineTask.mock.calls.find(([name]) => name === 'vena.sync');
  await Promise.all([task(), task()]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'n1', content: { title: MESSAGE.title, data: { link: MESSAGE.link } } }],
  ]);
});

it('tells the app of a message when permission is denied', async () => {
  await withOnePending();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  const handler = jest.fn();
  const stop = push.onMessage(handler);
  await deliverNotifications();
  stop();
  expect(handler.mock.calls).toEqual([[MESSAGE]]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('follows the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { link: MESSAGE.link } } } },
  });
  const open = jest.fn();
  watchAlertTaps(open)();
  expect(open.mock.calls).toEqual([[MESSAGE.link]]);
});
