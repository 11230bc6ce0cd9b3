import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Pages } from '@/components/app/Pages';
import { Button, Card, EmptyState, Notice, Row, SplitRow, Text } from '@/components/common';
import { useTask } from '@/hooks';
import { recentTestsResource } from '@/services/doctorConsole';
import { formatDay } from '@vena/core/dates';
import type { RecentTest } from '@vena/core/doctor';
import { MARKERS } from '@vena/core/markers';
import { isOutOfRange } from '@vena/core/results';

import { DoctorPage } from './DoctorPage';
import { useCaseAction } from './queues';

function RecentCard({
  test: { testId, memberName, drawnAt, hasCase, results },
}: {
  test: RecentTest;
}): ReactNode {
  const { navigate } = useNavigation();
  const act = useCaseAction(testId);
  const { run, problem } = useTask();
  const [all, setAll] = useState(false);
  const openCase = () => navigate('Case', { id: testId });
  return (
    <Card>
      <SplitRow>
        <Text type="strong">{`${memberName} · ${formatDay(drawnAt)}`}</Text>
        <Row gap="lg">
          <Button
            kind="link"
            label={all ? 'Only out of range' : `All results (${results.length})`}
            onPress={() => setAll(!all)}
          />
          {hasCase && <Button kind="link" label="Open the case" onPress={openCase} />}
        </Row>
      </SplitRow>
      <Row flexWrap="wrap">
        {results
          .filter(result => all || isOutOfRange(result))
          .map(({ series, text, flag }) => {
            const label = `${MARKERS[series].name} ${text}${flag ? `, ${flag}` : ''}`;
            return (
              <Button
                key={series}
                compact
                icon="flag-outline"
                kind={isOutOfRange({ flag }) ? 'danger' : 'secondary'}
                label={label}
                spoken={`Flag ${label}`}
                onPress={() => run(() => act('flag', { series }).then(openCase))}
              />
            );
          })}
      </Row>
      <Notice kind="danger" text={problem} />
    </Card>
  );
}

export function RecentTestsScreen(): ReactNode {
  return (
    <DoctorPage title="Recent lab tests">
      <Text tone="secondary">
        The last 30 days. Press a result to flag it for review. Each member can see that you looked.
      </Text>
      <Pages
        pageAt={recentTestsResource}
        empty={
          <EmptyState
            icon="flask-outline"
            title="No recent laboratory tests"
            text="A test shows here once its results are entered. Members' uploads do not."
          />
        }
      >
        {tests => tests.map(test => <RecentCard key={test.testId} test={test} />)}
      </Pages>
    </DoctorPage>
  );
}
