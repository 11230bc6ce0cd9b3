import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, Card, Confirm, ListRow, Notice, Section, Text } from '@/components/common';
import { CycleHeading } from '@/components/journey/CycleHeading';
import { AlertsOffer } from '@/components/permissions/AlertsOffer';
import { useEdit, useTask, useToday } from '@/hooks';
import type { DatedCycle } from '@/hooks/useJourney';
import { moveJourney } from '@/services/journey';
import type { Move } from '@vena/core/journey';

import { ActionCard } from './ActionCard';
import { ChangeCard } from './ChangeCard';
import { FocusMarkers } from './FocusMarkers';
import { KeyResults } from './KeyResults';
import { ProgressCharts } from './ProgressCharts';
import { WeekStrip } from './WeekStrip';
import { useWeek12TestAction } from '../home/journey';

export function RunningCycle({ cycle, calendar }: DatedCycle): ReactNode {
  const { navigate } = useNavigation();
  const [today, edit, { run, problem }] = [useToday(), useEdit(), useTask()];
  const [ending, setEnding] = useState(false);
  const retest = useWeek12TestAction();
  const move = (to: Move) => () => run(() => edit(moveJourney(to, today)));
  const { week, checkedIn, asksToPause, due } = calendar;
  const paused = calendar.status === 'paused';
  const recent = cycle.changes.filter(
    ({ weekNo, cause }) => weekNo >= week - Number(cause === 'safety') && cause !== 'member'
  );
  return (
    <>
      <Card feature>
        <CycleHeading cycle={cycle} calendar={calendar} />
        <WeekStrip weeks={calendar.weeks} />
        {paused && (
          <Text type="small">
            Paused time does not count. You pick up exactly where you left off.
          </Text>
        )}
        {paused && <Button label="Resume" onPress={move('resume')} />}
        {!paused && !checkedIn && (
          <Button
            kind={due ? 'primary' : 'secondary'}
            label={`Check in for week ${week}`}
            onPress={() => navigate('CheckIn')}
          />
        )}
        {!paused && checkedIn && (
          <Notice
            kind="success"
            title={`Week ${week} is checked in`}
            text={cycle.checkIns.at(-1)?.summary}
          />
        )}
      </Card>
      {asksToPause && (
        <Card outline="attention">
          <Text type="strong">Would a pause help?</Text>
          <Text type="small" tone="secondary">
            Life gets busy. A pause stops the clock and keeps your plan for when you are ready.
          </Text>
          <Button kind="secondary" label="Pause for now" onPress={move('pause')} />
          <Button kind="link" label="Carry on" onPress={move('carry_on')} />
        </Card>
      )}
      <Notice kind="danger" text={problem} />
      <Notice icon="heart-outline" text={cycle.support} />
      {recent.map(change => (
        <ChangeCard key={change.id} change={change} />
      ))}
      {retest && (
        <ListRow
          icon={retest.icon}
          title={retest.title}
          detail={retest.text}
          onPress={retest.buttons[0]?.onPress}
        />
      )}
      <Section
        title="Your plan"
        aside={<Button kind="link" label="History" onPress={() => navigate('JourneyHistory')} />}
      >
        {cycle.actions.map(action => (
          <ActionCard
            key={action.id}
            action={action}
            onPress={() => navigate('JourneyAction', { id: action.id })}
          />
        ))}
        {cycle.actions.length === 0 && (
          <Notice text="No action is left that suits you for now. End this cycle to start afresh." />
        )}
      </Section>
      <AlertsOffer why="Get a reminder on the morning that each check-in opens." />
      <KeyResults results={cycle.keyResults} />
      <ProgressCharts checkIns={cycle.checkIns} />
      <Section title="Why this focus">
        <Card>
          <FocusMarkers focus={cycle} />
        </Card>
      </Section>
      {!paused && (
        <Button kind="secondary" icon="pause" label="Pause my Journey" onPress={move('pause')} />
      )}
      <Button kind="link" label="End this cycle" onPress={() => setEnding(true)} />
      {ending && (
        <Confirm
          title="End this cycle?"
          text="It cannot be resumed, but you can start a new one straight away. If you only need a break, pause instead."
          action="End the cycle"
          onConfirm={move('abandon')}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}
