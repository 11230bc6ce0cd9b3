import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useResource } from '@/hooks';
import { watchAlertTaps } from '@/services/device/alerts';
import { INBOX } from '@/services/doctor';
import { push } from '@/services/push';
import { watchSignals } from '@/services/signals';
import { fetchResource } from '@/store/api/resources';
import { outdated } from '@/store/slices/requests';

/** Keeps an open app current, raises its notifications, and follows a tap on one. */
export function PushListener(): null {
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();
  useEffect(() => watchSignals(() => dispatch(outdated())), [dispatch]);
  // Whatever screen is in front, so that a letter can be read offline afterwards.
  useResource(INBOX, { always: true });
  useEffect(() => push.onMessage(() => void dispatch(fetchResource(INBOX.path))), [dispatch]);
  useEffect(() => watchAlertTaps(linkTo), [linkTo]);
  return null;
}
