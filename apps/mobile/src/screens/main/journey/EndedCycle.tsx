import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Column, ListRow, Notice, Section, Text } from '@/components/common';
import { CycleHeading } from '@/components/journey/CycleHeading';
import type { DatedCycle } from '@/hooks/useJourney';

import { KeyResults } from './KeyResults';
import { NextCycle } from './NextCycle';
import { ProgressCharts } from './ProgressCharts';
import { WeekStrip } from './WeekStrip';

function Lines({
  title,
  lines,
  otherwise,
}: {
  title: string;
  lines: string[];
  otherwise: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text type="label">{title}</Text>
      {(lines.length > 0 ? lines : [otherwise]).map(line => (
        <Text key={line} type="small" tone="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

export function EndedCycle({ cycle, calendar }: DatedCycle): ReactNode {
  const { navigate } = useNavigation();
  const { summary, next } = cycle;
  return (
    <>
      <Card feature>
        <CycleHeading cycle={cycle} calendar={calendar} />
        <WeekStrip weeks={calendar.weeks} />
        <Text>
          {summary?.text ?? 'Your summary and your next cycle appear once you are connected.'}
        </Text>
      </Card>
      <Notice icon="heart-outline" text={cycle.support} />
      {summary && cycle.checkIns.length > 0 && (
        <>
          <Card>
            <Lines
              title="What stuck"
              lines={summary.stuck.map(
                ({ title, percent }) => `${title}: ${percent}% of the planned days`
              )}
              otherwise="Nothing settled into a habit this time. The next cycle starts fresh."
            />
            <Lines
              title="What moved"
              lines={summary.moved}
              otherwise="Your Key Results held steady."
            />
          </Card>
          <KeyResults results={cycle.keyResults} />
          <ProgressCharts checkIns={cycle.checkIns} />
          <ListRow
            icon="time-outline"
            title="History"
            detail="Every check-in and change of this cycle"
            onPress={() => navigate('JourneyHistory')}
          />
        </>
      )}
      {next && (
        <Section title="What comes next">
          <NextCycle proposal={next} />
        </Section>
      )}
    </>
  );
}
