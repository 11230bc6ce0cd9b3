import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Column, Notice, Row, SplitRow, Text } from '@/components/common';
import { useResource, useTask } from '@/hooks';
import { useMoment } from '@/hooks/useMoment';
import type { ScreenProps } from '@/navigation/types';
import { caseResource } from '@/services/doctorConsole';
import type { DoctorCase } from '@vena/core/doctor';

import { CaseFacts } from './CaseFacts';
import { DoctorPage } from './DoctorPage';
import { FollowUp, Settle } from './FollowUp';
import { LetterForm } from './LetterForm';
import { useCaseAction, useShowQueues } from './queues';

function ClaimBar({ current: { testId, claim, queues } }: { current: DoctorCase }): ReactNode {
  const act = useCaseAction(testId);
  const showQueues = useShowQueues();
  const formatMoment = useMoment();
  const { run, problem } = useTask();
  const claimIfFree = useEffectEvent(
    () => !claim && queues.length > 0 && void run(() => act('claim'))
  );
  useEffect(() => void claimIfFree(), []);
  if (claim && !claim.mine)
    return (
      <Notice
        kind="attention"
        text={`${claim.doctorName} is working on this case. The claim lapses at ${formatMoment(claim.until)} unless it is renewed.`}
      />
    );
  return (
    <>
      <SplitRow>
        <Text type="small" tone="secondary">
          {claim
            ? `Yours until ${formatMoment(claim.until)}. Writing renews the claim.`
            : 'No doctor holds this case.'}
        </Text>
        {claim ? (
          <Button
            kind="link"
            label="Release the case"
            onPress={() => run(() => act('release').then(() => showQueues()))}
          />
        ) : (
          <Button kind="link" label="Claim the case" onPress={() => run(() => act('claim'))} />
        )}
      </SplitRow>
      <Notice kind="danger" text={problem} />
    </>
  );
}

function Case({ current }: { current: DoctorCase }): ReactNode {
  const { thread, suggested, changed, withdrawn, claim } = current;
  const locked = Boolean(claim && !claim.mine);
  return (
    <>
      <ClaimBar current={current} />
      {withdrawn && (
        <Notice
          kind="attention"
          title="Test deleted"
          text="The member deleted this test after a doctor had taken it up."
        />
      )}
      {changed && !withdrawn && (
        <Notice
          kind="attention"
          title="Test corrected"
          text={
            thread
              ? 'The results changed after the letter was sent. Send an addendum, or close the review with a note.'
              : 'The results changed after this case entered the queue. These are the new ones.'
          }
        />
      )}
      <Row flexWrap="wrap" alignItems="flex-start" gap="lg">
        <Column flexGrow={1} flexShrink={1} flexBasis={440} gap="between">
          <CaseFacts current={current} />
        </Column>
        <Column flexGrow={1} flexShrink={1} flexBasis={480} gap="between">
          {thread ? (
            <FollowUp current={current} thread={thread} locked={locked} />
          ) : (
            suggested && <LetterForm current={current} suggested={suggested} locked={locked} />
          )}
          <Settle current={current} locked={locked} />
        </Column>
      </Row>
    </>
  );
}

export function CaseScreen({ route }: ScreenProps<'Case'>): ReactNode {
  const state = useResource(caseResource(route.params.id));
  const [openedAt] = useState(Date.now);
  // A copy from an earlier visit could hold an older draft, which the form would then save over the newer.
  const fresh = (state.fetchedAt ?? 0) >= openedAt;
  const { refresh } = state;
  useEffect(() => void refresh(), [refresh]);
  return (
    <DoctorPage title={state.data?.memberName ?? 'Case'}>
      <Loaded state={fresh ? state : { ...state, data: undefined }}>
        {current => <Case key={current.testId} current={current} />}
      </Loaded>
    </DoctorPage>
  );
}
