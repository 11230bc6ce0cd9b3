import type { List } from '@vena/core/api';
import type { Notification } from '@vena/core/doctor';

import { askForAlerts, showAlert } from './device/alerts';
import type { AlertAccess } from './device/alertTypes';
import { call } from './http';
import { watchSignals } from './signals';

type Handler = (message: Notification) => void;

export interface Push {
  /** Asks for permission to alert. Messages reach `onMessage` with or without it. */
  register: () => Promise<AlertAccess>;
  /** Returns the function that stops listening. */
  onMessage: (handler: Handler) => () => void;
}

const handlers = new Set<Handler>();

/** Shows first and confirms after, so a crash loses nothing. An alert with the same id replaces its twin. */
async function showPending(): Promise<void> {
  const { items } = await call<List<Notification>>({ url: '/me/notifications?pending=true' });
  for (const message of items.reverse()) {
    await showAlert(message);
    handlers.forEach(handler => handler(message));
    await call({ method: 'POST', url: `/me/notifications/${message.id}/shown` });
  }
}

let delivering = Promise.resolve();

/** Runs one at a time. What fails stays pending on the server for the next run. */
export function deliverNotifications(): Promise<void> {
  return (delivering = delivering.then(showPending).catch(() => undefined));
}

/** The local version: the device fetches from our own server and raises the alerts itself. */
export const push: Push = {
  register: askForAlerts,
  onMessage(handler) {
    handlers.add(handler);
    const stopWatching = watchSignals(() => void deliverNotifications());
    return () => {
      handlers.delete(handler);
      stopWatching();
    };
  },
};
