import { parseISO } from 'date-fns/parseISO';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks';
import { useCycle } from '@/hooks/useJourney';
import { setReminders } from '@/services/reminders';
import { addDays } from '@vena/core/dates';
import { CYCLE_WEEKS } from '@vena/core/journey/calendar';

const GROUP = 'check-in';
const TIME_OF_DAY = '09:00';

/** Keeps one reminder for the morning on which each check-in opens, and none while paused or signed out. */
export function CheckInReminders(): null {
  const { status, closesOn, week = 1, checkedIn } = useCycle()?.calendar ?? {};
  // Permission may have been given meanwhile.
  const generation = useAppSelector(state => state.requests.generation);

  useEffect(() => {
    const weeks = Array.from({ length: CYCLE_WEEKS }, (_, index) => index + 1).filter(
      weekNo => weekNo > 1 && weekNo >= week + Number(checkedIn)
    );
    const reminders =
      status === 'active' && closesOn
        ? weeks.map(weekNo => ({
            at: parseISO(`${addDays(closesOn, (weekNo - week - 1) * 7 + 1)}T${TIME_OF_DAY}`),
            title: `Your week ${weekNo} check-in is open`,
            body: 'It takes under a minute.',
            link: '/app/journey/check-in',
          }))
        : [];
    void setReminders(GROUP, reminders);
  }, [status, closesOn, week, checkedIn, generation]);

  useEffect(() => () => void setReminders(GROUP, []), []);
  return null;
}
