import type { Persistor } from 'redux-persist';

import { scheduleInBackground } from '@/services/device/backgroundTask';
import { deliverNotifications } from '@/services/push';
import { receiveFixes } from '@/services/tracker/positions';

import type { AppDispatch, RootState } from '.';
import { deliverEdits } from './api/edits';
import { recordFixes } from './api/tracker';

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

/** While the app is closed, records a workout, sends queued edits and raises notifications. */
export function syncInBackground(
  store: { dispatch: AppDispatch; getState: () => RootState },
  persistor: Persistor
): void {
  receiveFixes(async fixes => {
    await whenRestored(persistor);
    await store.dispatch(recordFixes(fixes));
  });
  scheduleInBackground(async () => {
    await whenRestored(persistor);
    if (store.getState().session.account?.role !== 'member') return;
    await store.dispatch(deliverEdits());
    await deliverNotifications();
    await persistor.flush();
  });
}
