import type { Notification as Message } from '@vena/core/doctor';

import type { AlertAccess } from './alertTypes';

const ACCESS = { granted: 'granted', default: 'unasked', denied: 'blocked' } as const;

/** Phone browsers show notifications only through a service worker, and ours only serves files. */
function isSupported(): boolean {
  return 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
}

export function getAlertAccess(): Promise<AlertAccess> {
  return Promise.resolve(isSupported() ? ACCESS[Notification.permission] : 'unsupported');
}

export async function askForAlerts(): Promise<AlertAccess> {
  if (isSupported()) await Notification.requestPermission();
  return getAlertAccess();
}

let openLink: ((link: string) => void) | undefined;

export async function showAlert({
  id,
  title,
  body,
  link,
}: Omit<Message, 'createdAt'>): Promise<void> {
  if ((await getAlertAccess()) !== 'granted') return;
  const alert = new Notification(title, { body, tag: id });
  alert.onclick = () => {
    window.focus();
    alert.close();
    openLink?.(link);
  };
}

export function watchAlertTaps(open: (link: string) => void): () => void {
  openLink = open;
  return () => (openLink = undefined);
}
