import { dayIn, formatDay } from '@vena/core/dates';

import { useAppSelector } from './store';

/** Formats an instant as "14 Dec 2026, 09:30" in the account's time zone, or else the device's. */
export function useMoment(): (instant: string | number) => string {
  const timeZone =
    useAppSelector(state => state.session.account?.timeZone) ??
    Intl.DateTimeFormat().resolvedOptions().timeZone;
  return instant => {
    const at = new Date(instant);
    return `${formatDay(dayIn(timeZone, at))}, ${at.toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit', timeZone })}`;
  };
}
