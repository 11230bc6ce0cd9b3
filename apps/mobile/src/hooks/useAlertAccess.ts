import { useEffect, useState } from 'react';

import { getAlertAccess } from '@/services/device/alerts';
import type { AlertAccess } from '@/services/device/alertTypes';
import { push } from '@/services/push';
import { outdated } from '@/store/slices/requests';

import { useAppDispatch, useAppSelector } from './store';

/** Whether the device may alert, checked again on returning from the settings; and the way to ask. */
export function useAlertAccess(): [AlertAccess | undefined, () => Promise<void>] {
  const [access, setAccess] = useState<AlertAccess>();
  const dispatch = useAppDispatch();
  const generation = useAppSelector(state => state.requests.generation);
  useEffect(() => void getAlertAccess().then(setAccess), [generation]);
  return [access, () => push.register().then(() => void dispatch(outdated()))];
}
