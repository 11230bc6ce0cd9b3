import { StackActions, useNavigation } from '@react-navigation/native';

import { useAppDispatch } from '@/hooks';
import { actOnCase, type CaseAction } from '@/services/doctorConsole';
import { outdated } from '@/store/slices/requests';
import type { QueueName } from '@vena/core/doctor';

export const QUEUE_TEXTS: Record<QueueName, { name: string; waited: string; empty: string }> = {
  review: {
    name: 'To review',
    waited: 'Waiting',
    empty: 'Every flagged result has been answered.',
  },
  replied: {
    name: 'Member replied',
    waited: 'Waiting',
    empty: 'No reply is waiting for an answer.',
  },
  unread: {
    name: 'Letter unread',
    waited: 'Overdue by',
    empty:
      'A letter shows here once it is unread for three days, or for one if it is critical or urgent.',
  },
  retest: {
    name: 'Retest overdue',
    waited: 'Overdue by',
    empty: 'A retest shows here once its date passes with no new test.',
  },
};

/** Returns to the queues as they were left, or to the one named. */
export function useShowQueues(): (queue?: QueueName) => void {
  const navigation = useNavigation();
  return queue =>
    navigation.dispatch(StackActions.popTo('Queues', queue && { queue }, { merge: true }));
}

/** Looks at the case again whatever the outcome, since a refusal means that it has changed. */
export function useCaseAction(
  testId: string
): (action: CaseAction, data?: object) => Promise<void> {
  const dispatch = useAppDispatch();
  return (action, data) => actOnCase(testId, action, data).finally(() => dispatch(outdated()));
}
