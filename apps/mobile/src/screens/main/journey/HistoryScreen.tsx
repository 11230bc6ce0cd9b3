import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Card, EmptyState, Screen, Section, Text } from '@/components/common';
import { useResource } from '@/hooks';
import { useCycle, type DatedCycle } from '@/hooks/useJourney';
import { JOURNEY } from '@/services/journey';
import { measureAdherence } from '@vena/core/journey';

import { ChangeCard } from './ChangeCard';

function Week({ cycle, calendar, weekNo }: DatedCycle & { weekNo: number }): ReactNode {
  const checkIn = cycle.checkIns.find(candidate => candidate.weekNo === weekNo);
  return (
    <Section title={`Week ${weekNo}`}>
      {checkIn ? (
        <Card>
          <Text type="smallStrong">{`${Math.round(measureAdherence(checkIn) * 100)}% done · mood ${checkIn.mood} · energy ${checkIn.energy} · sleep ${checkIn.sleep}`}</Text>
          {checkIn.note ? <Text type="small">{`“${checkIn.note}”`}</Text> : null}
          <Text type="small" tone="secondary">
            {checkIn.summary}
          </Text>
        </Card>
      ) : (
        <Text type="small" tone="secondary">
          {calendar.weeks[weekNo - 1] === 'open'
            ? 'The check-in is open.'
            : 'No check-in this week.'}
        </Text>
      )}
      {cycle.changes
        .filter(change => change.weekNo === weekNo)
        .map(change => (
          <ChangeCard key={change.id} change={change} />
        ))}
    </Section>
  );
}

export function HistoryScreen(): ReactNode {
  const dated = useCycle();
  return (
    <Screen title="Plan history">
      <Loaded state={useResource(JOURNEY)}>
        {() =>
          dated ? (
            Array.from({ length: dated.calendar.week }, (_, index) => (
              <Week key={index} {...dated} weekNo={dated.calendar.week - index} />
            ))
          ) : (
            <EmptyState
              icon="compass-outline"
              title="No Journey yet"
              text="Start one from the Journey tab."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
