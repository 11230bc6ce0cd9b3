import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useOnline } from '@/hooks';
import { useHealthStore } from '@/hooks/useHealthStore';

/** Reads the health store whenever the app comes to the front with a connection. */
export function WearableSync(): null {
  const { connected, sync } = useHealthStore();
  const online = useOnline();
  useEffect(() => {
    if (!connected || !online) return undefined;
    const quietly = () => void sync().catch(() => undefined);
    quietly();
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && quietly()
    );
    return () => foreground.remove();
  }, [connected, online, sync]);
  return null;
}
