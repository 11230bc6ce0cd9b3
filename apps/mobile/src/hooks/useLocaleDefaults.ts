import { getCalendars, getLocales } from 'expo-localization';
import { useEffect } from 'react';

import { saveProfile } from '@/store/api/session';
import type { ProfileInput } from '@vena/core/account';
import { usualUnitsIn } from '@vena/core/units';

import { useAccount, useAppDispatch } from './store';

/** Sends the device's time zone and country at each launch, and its units until the member has chosen. */
export function useLocaleDefaults(): void {
  const dispatch = useAppDispatch();
  const { id, role } = useAccount();
  useEffect(() => {
    if (role !== 'member') return;
    dispatch((_dispatch, getState) => {
      const { account } = getState().session;
      const timeZone = getCalendars()[0].timeZone ?? undefined;
      const region = getLocales()[0].regionCode ?? '';
      const country = /^[A-Z]{2}$/.test(region) ? region : undefined;
      const changes: ProfileInput = {
        ...(timeZone && timeZone !== account?.timeZone && { timeZone }),
        ...(country && country !== account?.country && { country }),
        ...(!account?.units && { units: usualUnitsIn(country) }),
      };
      // A zone that the server does not know is no reason to trouble the member.
      if (Object.keys(changes).length) dispatch(saveProfile(changes)).catch(() => undefined);
    });
  }, [dispatch, id, role]);
}
