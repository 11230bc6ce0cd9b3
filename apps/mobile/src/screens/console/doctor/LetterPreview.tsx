import { useState, type ReactNode } from 'react';

import { Button, Notice, Sheet, Text } from '@/components/common';
import { Conversation, Retest } from '@/components/doctor/Conversation';
import { Letter } from '@/components/doctor/Letter';
import { useAccount, useTask } from '@/hooks';
import { composeThread, nameStaff, type DoctorCase, type LetterInput } from '@vena/core/doctor';

import { MAIN_KEY, useMainKey } from '../useMainKey';
import { useCaseAction, useShowQueues } from './queues';

interface LetterPreviewProps {
  current: DoctorCase;
  letter: LetterInput;
  onClose: () => void;
}

/** The only place from which a letter is sent. */
export function LetterPreview({ current, letter, onClose }: LetterPreviewProps): ReactNode {
  const { testId, drawnAt, test, memberName } = current;
  const { name } = useAccount();
  const act = useCaseAction(testId);
  const showQueues = useShowQueues();
  const { run, busy, problem } = useTask();
  const [thread] = useState(() => ({
    testId,
    drawnAt,
    ...composeThread(
      { urgency: 'routine', retestMarkers: [], ...letter },
      {
        doctorName: nameStaff('doctor', name),
        markers: test?.results.map(({ series }) => series) ?? [],
        now: new Date(),
        makeId: () => String(Math.random()),
      }
    ),
  }));
  const send = () => run(() => act('sendLetter', letter).then(() => showQueues()));
  useMainKey(busy ? null : send);
  return (
    <Sheet title={`As ${memberName} will see it`} onClose={onClose}>
      <Letter thread={thread} />
      <Retest thread={thread} />
      <Conversation thread={thread} memberName={memberName} />
      <Notice kind="danger" title="The letter was not sent" text={problem} />
      <Button
        label={`Approve and send (${MAIN_KEY})`}
        spoken="Approve and send"
        busy={busy}
        onPress={send}
      />
      <Text type="caption" tone="secondary" centred>
        A sent letter cannot be changed, only corrected by an addendum.
      </Text>
    </Sheet>
  );
}
