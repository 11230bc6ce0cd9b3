import type { Persistor } from 'redux-persist';

import { scheduleInBackground } from '@/services/device/backgroundTask';
import { deliverNotifications } from '@/services/push';

import type { AppDispatch, RootState } from '.';
import { deliverEdits } from './api/edits';

function whenRestored(persistor: Persistor): Promise<void> {
  return new Promise(resolve => {
    const check = (): void => {
      if (!persistor.getState().bootstrapped) return;
      stop();
      resolve();
    };
    const stop = persistor.subscribe(check);
    check();
  });
}

/** While the app is closed, sends its queued edits and raises the notifications that wait. */
export function syncInBackground(
  store: { dispatch: AppDispatch; getState: () => RootState },
  persistor: Persistor
): void {
  scheduleInBackground(async () => {
    await whenRestored(persistor);
    if (store.getState().session.account?.role !== 'member') return;
    await store.dispatch(deliverEdits());
    await deliverNotifications();
    await persistor.flush();
  });
}
