import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  EmergencyCard,
  EmptyState,
  ListRow,
  Notice,
  RoundButton,
  Screen,
  Section,
  Sheet,
  Skeleton,
} from '@/components/common';
import { Conversation, Retest } from '@/components/doctor/Conversation';
import { Letter } from '@/components/doctor/Letter';
import { useAccount, useAppSelector, useEdit, useResource, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { printPage } from '@/services/device/printer';
import { findFollowUp, INBOX, readEdit } from '@/services/doctor';
import { formatDay } from '@vena/core/dates';
import { findUnansweredEmergency, printLetter, type DoctorThread } from '@vena/core/doctor';
import { adviseOnEmergency, type Emergency } from '@vena/core/safety';

import { ReplyBox } from './ReplyBox';

/** A thread counts as read only while it is really in front of the member. */
function useReadReceipt(thread: DoctorThread): void {
  const edit = useEdit();
  const focused = useIsFocused();
  const inFront = useAppSelector(() => AppState.currentState !== 'background') && focused;
  const send = useEffectEvent(() => void edit(readEdit(thread)).catch(() => undefined));
  useEffect(() => {
    if (inFront && thread.unread) send();
  }, [inFront, thread.unread]);
}

function Thread({ thread }: { thread: DoctorThread }): ReactNode {
  const { navigate } = useNavigation();
  const { country } = useAccount();
  const [alarm, setAlarm] = useState<Emergency | null>(null);
  const { run, problem } = useTask();
  const unanswered = findUnansweredEmergency(thread.messages);
  // Opening the thread marks it read, so what is new must not hide beneath a long letter.
  const latest = findFollowUp(thread);
  const replying = { thread, onEmergency: setAlarm, onSend: run };
  useReadReceipt(thread);
  return (
    <>
      {unanswered && <EmergencyCard advice={adviseOnEmergency(unanswered, country)} />}
      {latest && (
        <Notice
          kind="success"
          icon="chatbubble-outline"
          title={`The latest from ${latest.authorName ?? ''}`}
          text={latest.text}
        />
      )}
      <Letter thread={thread} onMarker={series => navigate('Marker', { series })} />
      <Retest thread={thread}>
        <Button
          label="Book"
          spoken="Book the retest"
          onPress={() => navigate('Shop', { markers: thread.retestMarkers.join() })}
        />
      </Retest>
      {thread.testChange !== 'deleted' && (
        <ListRow
          icon="flask-outline"
          title="See this test's results"
          onPress={() => navigate('Test', { id: thread.testId })}
        />
      )}
      <Section title="Questions and replies">
        <Conversation
          thread={thread}
          memberName="You"
          answer={question => <ReplyBox {...replying} question={question} />}
        />
        <Notice kind="danger" title="Your reply was not sent" text={problem} />
        <ReplyBox {...replying} />
      </Section>
      {alarm && (
        <Sheet title="Do not wait for an answer" onClose={() => setAlarm(null)}>
          <EmergencyCard advice={adviseOnEmergency(alarm, country)} />
        </Sheet>
      )}
    </>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const state = useResource(INBOX);
  const { name, timeZone } = useAccount();
  const { run, problem } = useTask();
  const thread = state.data?.items.find(({ testId }) => testId === route.params.id);
  const missing = state.loading ? (
    <Skeleton />
  ) : (
    <EmptyState
      icon="mail-outline"
      title="No letter here"
      text={state.error ?? 'No doctor has written about this test.'}
    />
  );
  return (
    <Screen
      title={thread ? `Test of ${formatDay(thread.drawnAt)}` : 'Doctor messages'}
      onRefresh={state.refresh}
      actions={
        thread && (
          <RoundButton
            icon="download-outline"
            label="Save as PDF"
            onPress={() => run(() => printPage(printLetter(thread, name, timeZone)))}
          />
        )
      }
    >
      <Notice kind="danger" title="The PDF could not be made" text={problem} />
      <Loaded state={state}>
        {() => (thread ? <Thread key={thread.testId} thread={thread} /> : missing)}
      </Loaded>
    </Screen>
  );
}
