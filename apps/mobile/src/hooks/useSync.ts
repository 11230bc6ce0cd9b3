import { useEffect } from 'react';
import { AppState } from 'react-native';

import { watchNetwork } from '@/services/device/network';
import { callOpen } from '@/services/http';
import { deliverEdits } from '@/store/api/edits';
import { refreshAccount } from '@/store/api/session';
import { connectionChanged, outdated } from '@/store/slices/requests';

import { useAppDispatch, useAppSelector, useOnline } from './store';

const PROBE_EVERY_MS = 5000;

/** Keeps a signed-in app in step with the server: after reconnecting, and on returning to the front. */
export function useSync(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const generation = useAppSelector(state => state.requests.generation);

  useEffect(() => {
    const stopWatching = watchNetwork(connected => dispatch(connectionChanged(connected)));
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && dispatch(outdated())
    );
    return () => {
      stopWatching();
      foreground.remove();
    };
  }, [dispatch]);

  useEffect(() => {
    void dispatch(deliverEdits()).then(() => dispatch(refreshAccount()));
  }, [dispatch, generation]);

  useEffect(() => {
    if (online) return undefined;
    const probe = setInterval(
      () => void callOpen({ url: '/health' }).catch(() => undefined),
      PROBE_EVERY_MS
    );
    return () => clearInterval(probe);
  }, [online]);
}
