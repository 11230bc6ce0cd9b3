import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useResource } from '@/hooks';
import { useReminders } from '@/hooks/useReminders';
import type { Reminder } from '@/services/reminders';
import { addDays } from '@vena/core/dates';
import type { DoctorThread } from '@vena/core/doctor';
import { watchAlertTaps } from '@/services/device/alerts';
import { INBOX } from '@/services/doctor';
import { push } from '@/services/push';
import { watchSignals } from '@/services/signals';
import { fetchResource } from '@/store/api/resources';
import { outdated } from '@/store/slices/requests';

const RETEST_REMINDER_DAYS = 3;

function remindOfRetest({ testId, retestDate, retestDone }: DoctorThread): Reminder[] {
  if (!retestDate || retestDone) return [];
  const at = new Date(`${addDays(retestDate, -RETEST_REMINDER_DAYS)}T09:00:00`);
  return [
    {
      at,
      title: 'A reminder from your doctor',
      body: 'Open Vena to see what is due.',
      link: `/app/doctor/${testId}`,
    },
  ];
}

/** Keeps an open app current, raises its notifications, and follows a tap on one. */
export function PushListener(): null {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  useEffect(() => watchSignals(() => dispatch(outdated())), [dispatch]);
  // Whatever screen is in front, so that a letter can be read offline afterwards.
  useReminders('retest', useResource(INBOX, { always: true }).data?.items.flatMap(remindOfRetest));
  useEffect(() => push.onMessage(() => void dispatch(fetchResource(INBOX.path))), [dispatch]);
  useEffect(() => watchAlertTaps(linkTo), [linkTo]);
  return null;
}
