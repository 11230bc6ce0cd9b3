import type { ReactNode } from 'react';

import {
  Button,
  Card,
  ChoiceField,
  Disclosure,
  Notice,
  optionsOf,
  Pill,
  Row,
  Section,
  Text,
  TextField,
} from '@/components/common';
import { Conversation, Retest } from '@/components/doctor/Conversation';
import { Letter } from '@/components/doctor/Letter';
import { useDraft, useSchemaForm } from '@/hooks';
import { useMoment } from '@/hooks/useMoment';
import {
  doctorMessageSchema,
  settleSchema,
  type DoctorCase,
  type DoctorThread,
  type QueueName,
} from '@vena/core/doctor';

import { MAIN_KEY, useMainKey } from '../useMainKey';
import { QUEUE_TEXTS, useCaseAction, useShowQueues } from './queues';

interface CaseProps {
  current: DoctorCase;
  locked: boolean;
}

const KINDS = optionsOf({
  message: 'Message',
  question: 'Question',
  addendum: 'Addendum to the letter',
});

export function FollowUp({
  current,
  thread,
  locked,
}: CaseProps & { thread: DoctorThread }): ReactNode {
  const { testId, revision, memberName, queues } = current;
  const act = useCaseAction(testId);
  // In memory only, as is all that staff hold. It outlives a look at another case.
  const [draft, saveDraft] = useDraft<string>(`follow-up:${testId}`);
  const { control, submit, reset, problem, busy } = useSchemaForm(doctorMessageSchema, {
    kind: queues.includes('review') ? 'addendum' : 'message',
    text: draft ?? '',
  });
  const send = submit(async message => {
    await act('sendMessage', { ...message, revision });
    saveDraft(null);
    reset({ kind: 'message', text: '' });
  });
  useMainKey(locked || busy ? null : send);
  return (
    <>
      {thread.messages.some(({ author }) => author === 'member') ? (
        <Disclosure title={`The letter from ${thread.doctorName}`}>
          <Letter thread={thread} />
        </Disclosure>
      ) : (
        <Letter thread={thread} />
      )}
      <Retest thread={thread} />
      <Conversation
        thread={thread}
        memberName={memberName}
        answer={() => (
          <Text type="small" tone="attention">
            No answer yet
          </Text>
        )}
      />
      <Row>
        <Pill
          tone={thread.unread ? 'attention' : 'mint'}
          label={thread.unread ? 'Not read yet' : 'Read by the member'}
        />
      </Row>
      <ChoiceField control={control} name="kind" label="Follow up with" options={KINDS} />
      <TextField
        control={control}
        name="text"
        label="Your message"
        multiline
        onChange={({ nativeEvent }) => saveDraft(nativeEvent.text)}
      />
      <Notice kind="danger" text={problem} />
      <Button
        label={`Send (${MAIN_KEY})`}
        spoken="Send"
        busy={busy}
        disabled={locked}
        onPress={send}
      />
    </>
  );
}

function SettleForm({
  current: { testId, revision },
  locked,
  queue,
}: CaseProps & { queue: QueueName }): ReactNode {
  const act = useCaseAction(testId);
  const showQueues = useShowQueues();
  const { control, submit, problem, busy } = useSchemaForm(settleSchema, { queue, note: '' });
  const { name } = QUEUE_TEXTS[queue];
  return (
    <Card>
      <TextField
        control={control}
        name="note"
        label={`How was “${name}” dealt with?`}
        hint="For the other doctors. No message goes to the member."
      />
      <Notice kind="danger" text={problem} />
      <Button
        compact
        kind="secondary"
        label={`Take out of “${name}”`}
        busy={busy}
        disabled={locked}
        onPress={submit(input => act('settle', { ...input, revision }).then(() => showQueues()))}
      />
    </Card>
  );
}

/** Flagged results that have no letter yet cannot be closed this way. */
export function Settle(props: CaseProps): ReactNode {
  const { queues, thread, findings, notes } = props.current;
  const formatMoment = useMoment();
  const open = thread || findings.length === 0 ? queues : [];
  if (open.length + notes.length === 0) return null;
  return (
    <Section title="Dealt with another way">
      {notes.map(({ queue, note, doctorName, at }) => (
        <Notice
          key={queue + at}
          title={`${QUEUE_TEXTS[queue].name} · ${doctorName} · ${formatMoment(at)}`}
          text={note}
        />
      ))}
      {open.map(queue => (
        <SettleForm key={queue} {...props} queue={queue} />
      ))}
    </Section>
  );
}
