import { useEffect, type ReactNode } from 'react';

import { Button, Column, Notice, TextField } from '@/components/common';
import { useAppSelector, useDraft, useEdit, useSchemaForm } from '@/hooks';
import { replyEdit } from '@/services/doctor';
import { replySchema, screenReply, type DoctorMessage, type DoctorThread } from '@vena/core/doctor';
import type { Emergency } from '@vena/core/safety';

interface ReplyBoxProps {
  thread: DoctorThread;
  question?: DoctorMessage;
  onEmergency: (emergency: Emergency) => void;
  /** A question's box closes as its answer leaves, so a refusal is shown by the screen. */
  onSend: (send: () => Promise<unknown>) => Promise<void>;
}

export function ReplyBox({ thread, question, onEmergency, onSend }: ReplyBoxProps): ReactNode {
  const edit = useEdit();
  const draftKey = `reply:${question?.id ?? thread.testId}`;
  const [draft, saveDraft] = useDraft<string>(draftKey);
  const queued = useAppSelector(({ outbox }) =>
    outbox.edits.some(each => each.draftKey === draftKey)
  );
  const { control, submit, subscribe, reset, problem } = useSchemaForm(replySchema, {
    text: queued ? '' : (draft ?? ''),
  });
  useEffect(
    () =>
      subscribe({
        name: 'text',
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && saveDraft(values.text || null),
      }),
    [subscribe, saveDraft]
  );

  const send = submit(({ text }) => {
    // Screened here as well as on the server, so that the advice waits for no network.
    const emergency = screenReply(text, thread.messages);
    if (emergency) onEmergency(emergency);
    reset({ text: '' });
    void onSend(() =>
      edit(
        replyEdit(
          thread.testId,
          { text, replyTo: question?.id ?? null, emergency: Boolean(emergency) },
          draftKey
        )
      ).catch((error: unknown) => {
        reset({ text });
        throw error;
      })
    );
  });
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="text"
        multiline
        label={question ? 'Your answer' : 'Write to your doctor'}
        hint={
          question
            ? undefined
            : 'An answer can take days. In an emergency, contact emergency services.'
        }
      />
      <Notice kind="danger" text={problem} />
      <Button
        compact
        kind="secondary"
        icon="send-outline"
        label={question ? 'Send answer' : 'Send message'}
        onPress={send}
      />
    </Column>
  );
}
