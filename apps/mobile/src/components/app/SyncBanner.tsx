import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/common';
import { useAppDispatch, useAppSelector, useOnline } from '@/hooks';
import { refusalDismissed } from '@/store/slices/outbox';

/** Says when the app is offline, when edits wait, and when one that waited was refused. */
export function SyncBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const waiting = useAppSelector(({ outbox }) => (outbox.stalled ? outbox.edits.length : 0));
  const refusal = useAppSelector(state => state.outbox.refusals[0]);
  if (refusal) {
    return (
      <Notice kind="danger" title={`${refusal.label} could not be saved`} text={refusal.message}>
        <Button
          kind="link"
          label="Dismiss"
          onPress={() => dispatch(refusalDismissed(refusal.id))}
        />
      </Notice>
    );
  }
  const parts = [
    !online && 'You are offline.',
    waiting > 0 && `${waiting} ${waiting === 1 ? 'change is' : 'changes are'} waiting to be sent.`,
  ];
  return <Notice icon="cloud-offline-outline" text={parts.filter(Boolean).join(' ')} />;
}
