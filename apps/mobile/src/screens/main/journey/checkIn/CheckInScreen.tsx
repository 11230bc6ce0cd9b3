import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Card,
  Column,
  EmergencyCard,
  EmptyState,
  IconDisc,
  Notice,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { nameWeekday } from '@/components/journey/CycleHeading';
import { useResource } from '@/hooks';
import { useCycle, type DatedCycle } from '@/hooks/useJourney';
import { JOURNEY } from '@/services/journey';
import type { CheckInOutcome } from '@vena/core/journey';

import { ChangeCard } from '../ChangeCard';
import { CheckInForm } from './CheckInForm';

/** What changed and why. It follows the cycle, so a check-in that was queued fills in once it is sent. */
function Outcome({
  cycle,
  calendar: { week, nextOpensOn },
  sent,
}: DatedCycle & { sent: CheckInOutcome | null }): ReactNode {
  const known = cycle.changes
    .filter(({ weekNo, cause }) => weekNo === week && cause === 'check_in')
    .reverse();
  const changes = cycle.checkedIn && cycle.week === week ? known : (sent?.changes ?? []);
  const summary =
    (cycle.checkedIn ? null : sent?.summary) ??
    cycle.checkIns.find(({ weekNo }) => weekNo === week)?.summary;
  return (
    <>
      {sent?.emergency && <EmergencyCard advice={sent.emergency} />}
      <Card feature>
        <Column alignItems="center" gap="between" role="status">
          <IconDisc name="checkmark" size={64} />
          <Text type="heading" centred>{`Week ${week} is checked in`}</Text>
          <Text tone="secondary" centred>
            {summary}
          </Text>
          {nextOpensOn && (
            <Text
              type="small"
              tone="muted"
              centred
            >{`There is one check-in a week. The next opens on ${nameWeekday(nextOpensOn)}.`}</Text>
          )}
        </Column>
      </Card>
      <Notice icon="heart-outline" text={sent?.support ?? cycle.support} />
      {changes.length > 0 && (
        <Section title="What changed, and why">
          {changes.map(change => (
            <ChangeCard key={change.id} change={change} />
          ))}
        </Section>
      )}
    </>
  );
}

export function CheckInScreen(): ReactNode {
  const { navigate } = useNavigation();
  const state = useResource(JOURNEY);
  const dated = useCycle();
  // The form stays while its answer is awaited, and after a refusal, though the cycle shows the week as checked.
  const [sentFrom, setSentFrom] = useState<DatedCycle | null>(null);
  const [sent, setSent] = useState<CheckInOutcome | null>(null);
  const open = dated?.calendar.status === 'active' && !dated.calendar.checkedIn ? dated : sentFrom;
  if (open && !sent)
    return (
      <CheckInForm
        key={open.calendar.week}
        {...open}
        onSending={() => setSentFrom(open)}
        onDone={setSent}
      />
    );
  const label = dated?.calendar.status === 'completed' ? 'See my summary' : 'See my plan';
  return (
    <Screen
      title="Check-in"
      footer={
        <Button
          label={label}
          onPress={() => navigate('Tabs', { screen: 'Journey' }, { pop: true })}
        />
      }
    >
      <Loaded state={state}>
        {() =>
          dated && (dated.calendar.checkedIn || sent) ? (
            <Outcome {...dated} sent={sent} />
          ) : (
            <EmptyState
              icon="compass-outline"
              title="No check-in is open"
              text="Check-ins open each week while your Journey is under way."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
