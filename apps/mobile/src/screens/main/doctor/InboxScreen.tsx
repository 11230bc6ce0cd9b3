import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Card,
  EmptyState,
  ListRow,
  Pill,
  Row,
  Screen,
  Section,
  SplitRow,
  Text,
} from '@/components/common';
import { AlertsOffer } from '@/components/permissions/AlertsOffer';
import { useResource } from '@/hooks';
import { INBOX } from '@/services/doctor';
import { countOf } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { findOpenQuestions, REVIEW_TEXTS, type DoctorThread, type Inbox } from '@vena/core/doctor';

function ThreadCard({ thread }: { thread: DoctorThread }): ReactNode {
  const { navigate } = useNavigation();
  const { testId, drawnAt, doctorName, unread, urgency, letter, messages, retestDate, retestDone } =
    thread;
  const questions = findOpenQuestions(thread).length;
  const last = messages.filter(({ kind }) => kind !== 'question').at(-1);
  return (
    <Card
      testID="thread"
      outline={unread ? 'mint' : undefined}
      onPress={() => navigate('Thread', { id: testId })}
    >
      <SplitRow>
        <Text type="strong">{`Test of ${formatDay(drawnAt)}`}</Text>
        {unread && <Pill solid tone="mint" label="Unread" />}
      </SplitRow>
      <Text
        type="small"
        tone="secondary"
        numberOfLines={2}
      >{`${last ? (last.authorName ?? 'You') : doctorName}: ${(last?.text ?? letter).slice(0, 160).replace(/\s+/g, ' ')}`}</Text>
      <Row flexWrap="wrap">
        {urgency === 'urgent' ? (
          <Pill tone="error" label="Urgent letter" />
        ) : (
          <Pill label="Letter" />
        )}
        {questions > 0 && (
          <Pill tone="attention" label={`${countOf(questions, 'question')} to answer`} />
        )}
        {retestDate ? (
          <Pill label={retestDone ? 'Retest done' : `Retest by ${formatDay(retestDate)}`} />
        ) : null}
      </Row>
    </Card>
  );
}

function Threads({ items, waiting }: Inbox): ReactNode {
  const { navigate } = useNavigation();
  if (items.length + waiting.length === 0)
    return (
      <EmptyState
        icon="mail-outline"
        title="No messages yet"
        text="When a doctor writes about one of your tests, the letter and any questions arrive here."
      />
    );
  return (
    <>
      {items.map(thread => (
        <ThreadCard key={thread.testId} thread={thread} />
      ))}
      {waiting.length > 0 && (
        <Section title="Not reviewed yet">
          {waiting.map(({ testId, drawnAt, state }) => (
            <ListRow
              key={testId}
              icon="time-outline"
              iconTone="attention"
              title={`Test of ${formatDay(drawnAt)}`}
              detail={REVIEW_TEXTS[state]}
              onPress={() => navigate('Test', { id: testId })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function InboxScreen(): ReactNode {
  const state = useResource(INBOX);
  return (
    <Screen title="Doctor messages" refreshing={state.loading} onRefresh={state.refresh}>
      <Loaded state={state}>{inbox => <Threads {...inbox} />}</Loaded>
      <AlertsOffer why="Hear when a doctor writes. A notification never shows a result." />
    </Screen>
  );
}
