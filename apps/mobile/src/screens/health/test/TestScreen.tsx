import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Card, Column, Notice, Screen, Section, Text } from '@/components/common';
import { ReviewNotice } from '@/components/doctor/ReviewNotice';
import { CriticalNotice, ResultCard, StatusMix } from '@/components/health';
import { useResource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { testResource } from '@/services/body';
import { DISCLAIMER } from '@vena/core/api';
import { countOf, describeUnjudged, summariseTest } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { needsAttention } from '@vena/core/results';
import type { TestView } from '@vena/core/tests';

import { Advice } from './Advice';
import { OtherResults } from './OtherResults';
import { PhenoAgeNote } from './PhenoAgeNote';
import { RemainingResults } from './RemainingResults';
import { TestActions } from './TestActions';

function Headline({ test }: { test: TestView }): ReactNode {
  const counts = summariseTest(test);
  const { flagged, optimal, results } = counts;
  const calculated = test.results.filter(
    result => result.calculated && needsAttention(result)
  ).length;
  return (
    <Card feature>
      <Column gap="xs">
        <Text
          type="small"
          tone="secondary"
        >{`${formatDay(test.drawnAt)} · ${test.source === 'lab' ? 'Vena test' : 'Uploaded report'}`}</Text>
        <Text type="heading">
          {flagged ? `${countOf(flagged, 'result')} flagged` : 'No measured result is flagged'}
        </Text>
        {calculated > 0 && (
          <Text tone="secondary">{`${countOf(calculated, 'calculated value')} ${flagged ? 'flagged too' : 'flagged'}`}</Text>
        )}
      </Column>
      <Column gap="sm">
        <StatusMix {...counts} />
        <Text
          type="small"
          tone="secondary"
        >{`${optimal} of ${countOf(results, 'measured result')} optimal`}</Text>
      </Column>
    </Card>
  );
}

function Results({ test }: { test: TestView }): ReactNode {
  const flagged = test.results.filter(needsAttention);
  return (
    <>
      <CriticalNotice
        results={test.results.map(result => ({ ...result, drawnAt: test.drawnAt }))}
      />
      <Headline test={test} />
      <ReviewNotice testId={test.id} />
      <Notice
        text={`${DISCLAIMER} A doctor reads results together with your symptoms and history.`}
      />
      {flagged.length > 0 && (
        <Section title="Flagged">
          {flagged.map(result => (
            <ResultCard key={result.series} result={result} />
          ))}
        </Section>
      )}
      <OtherResults
        title="Flagged by the laboratory"
        results={test.others.filter(other => other.flag)}
      />
      <Notice text={describeUnjudged(test.results)} />
      <Advice test={test} />
      <RemainingResults results={test.results.filter(result => !needsAttention(result))} />
      <OtherResults title="Also on the report" results={test.others.filter(other => !other.flag)} />
      <PhenoAgeNote test={test} />
      <TestActions test={test} />
    </>
  );
}

export function TestScreen({ route: { params } }: ScreenProps<'Test'>): ReactNode {
  const test = useResource(testResource(params.id));
  return (
    <Screen
      title="Test results"
      refreshing={test.loading && Boolean(test.data)}
      onRefresh={test.refresh}
    >
      <Loaded state={test}>{data => <Results test={data} />}</Loaded>
    </Screen>
  );
}
