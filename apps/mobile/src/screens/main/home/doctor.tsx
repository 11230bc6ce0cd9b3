import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RoundButton } from '@/components/common';
import { useResource, useToday } from '@/hooks';
import { findFollowUp, INBOX } from '@/services/doctor';
import { daysBetween, formatDay } from '@vena/core/dates';

import type { NextAction } from './nextAction';

const RETEST_NOTICE_DAYS = 14;

export function InboxButton(): ReactNode {
  const { navigate } = useNavigation();
  const unread = useResource(INBOX).data?.items.filter(thread => thread.unread).length;
  return (
    <RoundButton
      icon="mail-outline"
      label="Doctor messages"
      badge={unread}
      onPress={() => navigate('Inbox')}
    />
  );
}

export function useLetterAction(): NextAction | null {
  const { navigate } = useNavigation();
  const unread = useResource(INBOX).data?.items.filter(thread => thread.unread) ?? [];
  const thread = unread.find(({ urgency }) => urgency === 'urgent') ?? unread[0];
  if (!thread) return null;
  const followUp = findFollowUp(thread);
  const kind = followUp ? 'message' : 'letter';
  return {
    icon: 'document-text-outline',
    title: `A ${kind} from your doctor`,
    text: `${followUp?.authorName ?? thread.doctorName} ${followUp ? 'wrote about' : 'reviewed'} your test of ${formatDay(thread.drawnAt)}`,
    urgent: thread.urgency === 'urgent',
    buttons: [
      { label: `Read the ${kind}`, onPress: () => navigate('Thread', { id: thread.testId }) },
    ],
  };
}

export function useRetestAction(): NextAction | null {
  const { navigate } = useNavigation();
  const today = useToday();
  // An overdue retest leaves Home again after a while, so that it does not hide everything else for good.
  const thread = useResource(INBOX).data?.items.find(
    ({ retestDate, retestDone }) =>
      retestDate && !retestDone && Math.abs(daysBetween(today, retestDate)) <= RETEST_NOTICE_DAYS
  );
  if (!thread?.retestDate) return null;
  return {
    icon: 'calendar-outline',
    title: 'Time for your retest',
    text: `${thread.doctorName} asked for one by ${formatDay(thread.retestDate)}`,
    buttons: [
      { label: 'Book', onPress: () => navigate('Shop', { markers: thread.retestMarkers.join() }) },
      { label: 'Read the letter', onPress: () => navigate('Thread', { id: thread.testId }) },
    ],
  };
}
