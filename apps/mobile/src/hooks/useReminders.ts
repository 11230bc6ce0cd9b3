import { useEffect } from 'react';

import { setReminders, type Reminder } from '@/services/reminders';

import { useAlertAccess } from './useAlertAccess';

/** Keeps a group's reminders on the device until sign-out. Undefined leaves them as they are. */
export function useReminders(group: string, reminders: Reminder[] | undefined): void {
  const [access] = useAlertAccess();
  // As text, so that an equal list made by a later render changes nothing.
  const wanted = reminders && JSON.stringify(reminders);
  useEffect(() => {
    if (wanted === undefined || !access) return;
    void setReminders(
      group,
      (JSON.parse(wanted) as Reminder[]).map(reminder => ({
        ...reminder,
        at: new Date(reminder.at),
      }))
    );
  }, [group, wanted, access]);
  useEffect(() => () => void setReminders(group, []), [group]);
}
