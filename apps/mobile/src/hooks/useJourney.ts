import { JOURNEY } from '@/services/journey';
import type { CycleView } from '@vena/core/journey';
import { readCalendar, type Calendar } from '@vena/core/journey/calendar';

import { useToday } from './store';
import { useResource } from './useResource';

export interface DatedCycle {
  cycle: CycleView;
  calendar: Calendar;
}

/** The latest cycle. Its week comes from the device's day, so that it turns over offline too. */
export function useCycle(): DatedCycle | null {
  const { data } = useResource(JOURNEY);
  const today = useToday();
  return data && data.status !== 'none'
    ? { cycle: data, calendar: readCalendar(data, today) }
    : null;
}
