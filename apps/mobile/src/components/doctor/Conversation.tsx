import type { ReactNode } from 'react';

import { Card, Column, IconDisc, Pill, Row, Text } from '@/components/common';
import { PALETTE } from '@/constants';
import { useMoment } from '@/hooks/useMoment';
import { isUnsent } from '@/services/doctor';
import { formatDay } from '@vena/core/dates';
import { findOpenQuestions, type DoctorMessage, type DoctorThread } from '@vena/core/doctor';
import { MARKERS } from '@vena/core/markers';

interface ConversationProps {
  thread: DoctorThread;
  /** "You" for the member, their name for a doctor. */
  memberName: string;
  /** What goes under a question that has no answer yet. */
  answer?: (question: DoctorMessage) => ReactNode;
}

function Said({ message, memberName }: { message: DoctorMessage; memberName: string }): ReactNode {
  const formatMoment = useMoment();
  const byMember = message.author === 'member';
  const when = isUnsent(message) ? 'Not sent yet' : formatMoment(message.createdAt);
  return (
    <Column
      gap="xs"
      {...(byMember && {
        padding: 'between',
        marginLeft: 'lg',
        borderRadius: 'control',
        backgroundColor: PALETTE.inset,
      })}
    >
      <Text
        type="caption"
        tone={isUnsent(message) ? 'attention' : 'muted'}
      >{`${message.authorName ?? memberName} · ${when}`}</Text>
      <Text selectable type={message.kind === 'question' ? 'label' : 'body'}>
        {message.text}
      </Text>
      {message.emergency && (
        <Row>
          <Pill label="May be an emergency" tone="error" />
        </Row>
      )}
    </Column>
  );
}

/** The questions, each with its answers, and the follow-ups of both sides, oldest first. */
export function Conversation({ thread, memberName, answer }: ConversationProps): ReactNode {
  const open = findOpenQuestions(thread);
  return thread.messages
    .filter(({ kind, replyTo }) => kind !== 'addendum' && !replyTo)
    .map(message =>
      message.author === 'member' ? (
        <Said key={message.id} {...{ message, memberName }} />
      ) : (
        <Card key={message.id}>
          {[message, ...thread.messages.filter(({ replyTo }) => replyTo === message.id)].map(
            said => (
              <Said key={said.id} message={said} memberName={memberName} />
            )
          )}
          {open.includes(message) && answer?.(message)}
        </Card>
      )
    );
}

export function Retest({
  thread: { retestDate, retestMarkers, retestDone },
  children,
}: {
  thread: DoctorThread;
  children?: ReactNode;
}): ReactNode {
  if (!retestDate) return null;
  return (
    <Card testID="retest">
      <Row gap="between">
        <IconDisc name={retestDone ? 'checkmark' : 'calendar-outline'} />
        <Column flex={1}>
          <Text type="label">
            {retestDone ? 'Retest done' : `Retest by ${formatDay(retestDate)}`}
          </Text>
          <Text type="small" tone="secondary">
            {retestMarkers.map(code => MARKERS[code].name).join(', ') || 'Any blood test'}
          </Text>
        </Column>
      </Row>
      {!retestDone && children}
    </Card>
  );
}
