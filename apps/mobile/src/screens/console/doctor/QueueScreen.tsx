import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { Pages } from '@/components/app/Pages';
import { Card, Chips, Column, EmptyState, Input, Pill, Row, Text } from '@/components/common';
import { useResource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { COUNTS, queueResource } from '@/services/doctorConsole';
import { formatDay } from '@vena/core/dates';
import { formatWait, QUEUES, type QueueItem, type QueueName } from '@vena/core/doctor';

import { MAIN_KEY, useMainKey } from '../useMainKey';
import { DoctorPage } from './DoctorPage';
import { QUEUE_TEXTS, useShowQueues } from './queues';

const SHOWN_FINDINGS = 3;
const TYPING_PAUSE_MS = 300;

function QueueRow({
  item,
  queue,
  onOpen,
}: {
  item: QueueItem;
  queue: QueueName;
  onOpen: () => void;
}): ReactNode {
  const {
    memberName,
    drawnAt,
    findings,
    critical,
    emergency,
    changed,
    withdrawn,
    claim,
    waitingSince,
  } = item;
  const more = findings.length - SHOWN_FINDINGS;
  const summary =
    findings.slice(0, SHOWN_FINDINGS).join(' · ') + (more > 0 ? ` · ${more} more` : '');
  return (
    <Card testID="queue-row" outline={critical || emergency ? 'error' : undefined} onPress={onOpen}>
      <Row flexWrap="wrap" columnGap="lg">
        <Column flexBasis={220} flexShrink={1}>
          <Text type="strong">{memberName}</Text>
          <Text type="small" tone="secondary">{`Drawn ${formatDay(drawnAt)}`}</Text>
        </Column>
        <Column flexGrow={1} flexShrink={1} flexBasis={320}>
          <Text>{summary || 'No result is flagged now'}</Text>
        </Column>
        <Row flexWrap="wrap" flexShrink={1}>
          {emergency && <Pill solid tone="error" label="May be an emergency" />}
          {critical && <Pill solid tone="error" label="Critical" />}
          {(withdrawn || changed) && (
            <Pill tone="attention" label={withdrawn ? 'Test deleted' : 'Test corrected'} />
          )}
          {claim && <Pill tone="mint" label={claim.mine ? 'Yours' : `With ${claim.doctorName}`} />}
          <Text
            type="small"
            tone="secondary"
          >{`${QUEUE_TEXTS[queue].waited} ${formatWait(waitingSince, new Date())}`}</Text>
        </Row>
      </Row>
    </Card>
  );
}

function QueueRows({ items, queue }: { items: QueueItem[]; queue: QueueName }): ReactNode {
  const { navigate } = useNavigation();
  const next = items.find(({ claim }) => !claim || claim.mine);
  useMainKey(next ? () => navigate('Case', { id: next.testId }) : null);
  return (
    <>
      {items.map(item => (
        <QueueRow
          key={item.testId}
          item={item}
          queue={queue}
          onOpen={() => navigate('Case', { id: item.testId })}
        />
      ))}
      <Text
        type="caption"
        tone="secondary"
        centred
      >{`${MAIN_KEY} opens the first free case. Opening a case claims it.`}</Text>
    </>
  );
}

export function QueueScreen({ route }: ScreenProps<'Queues'>): ReactNode {
  const showQueues = useShowQueues();
  const queue = QUEUES.find(name => name === route.params?.queue) ?? 'review';
  const counts = useResource(COUNTS).data;
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [mine, setMine] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const empty =
    search || mine ? (
      <EmptyState
        icon="search-outline"
        title="No case matches"
        text="Search by whole words of a name, or by part of an email address. Each queue is searched by itself."
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title="Nothing is waiting"
        text={QUEUE_TEXTS[queue].empty}
      />
    );
  return (
    <DoctorPage title="Queues">
      <Chips
        kind="tab"
        label="Queues"
        selected={[queue]}
        onPick={showQueues}
        options={QUEUES.map(value => ({
          value,
          label: QUEUE_TEXTS[value].name + (counts ? ` (${counts[value]})` : ''),
        }))}
      />
      <Row gap="between">
        <Column flex={1}>
          <Input
            unlabelled
            icon="search-outline"
            label="Search by name or email"
            placeholder="Search by name or email"
            autoComplete="off"
            maxLength={254}
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
        <Chips
          kind="checkbox"
          label="Filter"
          options={[{ value: true, label: 'Only mine' }]}
          selected={[mine]}
          onPick={() => setMine(!mine)}
        />
      </Row>
      <Pages
        key={[queue, mine, search].join()}
        pageAt={cursor => queueResource({ queue, mine, search, cursor })}
        empty={empty}
      >
        {items => <QueueRows items={items} queue={queue} />}
      </Pages>
    </DoctorPage>
  );
}
