import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Disclosure,
  Divider,
  Notice,
  Row,
  Section,
  SplitRow,
  Text,
} from '@/components/common';
import { Conversation, Retest } from '@/components/doctor/Conversation';
import { Letter } from '@/components/doctor/Letter';
import { Amount, RangeBar, Sparkline, StatusBadge, toneOf } from '@/components/health';
import { ReportPage } from '@/components/health/ReportPage';
import { useTask } from '@/hooks';
import { caseResource } from '@/services/doctorConsole';
import { describeContext, describeRangeSource, type MarkerSummary } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import type { DoctorCase } from '@vena/core/doctor';
import { MARKERS } from '@vena/core/markers';
import { formatAmount, presentResult, type Result } from '@vena/core/results';

import { useCaseAction } from './queues';

function Fact({ name, text }: { name: string; text: string }): ReactNode {
  return (
    <Text type="small">
      <Text type="small" tone="muted">{`${name}: `}</Text>
      {text || 'None given'}
    </Text>
  );
}

function Finding({ result, trend }: { result: Result; trend?: MarkerSummary }): ReactNode {
  const { series, range, guideline, critical, calculated } = result;
  const shown = presentResult(result, 'si');
  const earlier = trend?.recent.slice(0, -1).reverse() ?? [];
  return (
    <Card outline={critical ? 'error' : undefined}>
      <SplitRow>
        <Column flexShrink={1}>
          <Text type="strong">{MARKERS[series].name + (calculated ? ' (calculated)' : '')}</Text>
          <StatusBadge result={result} />
        </Column>
        <Row gap="md" flexWrap="wrap" flexShrink={1}>
          {trend && earlier.length > 0 && (
            <Sparkline
              tone={toneOf(result)}
              points={trend.recent.map(({ drawnAt, siValue }) => ({
                day: drawnAt,
                amount: siValue,
              }))}
            />
          )}
          <Amount {...shown} />
        </Row>
      </SplitRow>
      <RangeBar result={result} />
      <Column gap="xs">
        {shown.reference ? (
          <Fact name="Reference" text={`${shown.reference} · ${describeRangeSource(range)}`} />
        ) : null}
        {shown.printed ? <Fact name="Printed as" text={shown.printed} /> : null}
        <Fact
          name="Earlier"
          text={
            earlier
              .map(
                ({ drawnAt, siValue, comparator }) =>
                  `${comparator ?? ''}${formatAmount(series, siValue, 'si')} on ${formatDay(drawnAt)}`
              )
              .join(' · ') || 'No earlier result'
          }
        />
        {[trend?.change?.text, guideline?.text, range.note].filter(Boolean).map(text => (
          <Text key={text} type="small" tone="secondary">
            {text}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

function OtherResults({ testId, results }: { testId: string; results: Result[] }): ReactNode {
  const act = useCaseAction(testId);
  const { run, problem } = useTask();
  return (
    <Card>
      <Notice kind="danger" text={problem} />
      <Column>
        {results.map((result, index) => {
          const { series } = result;
          const { text, reference } = presentResult(result, 'si');
          return (
            <Column key={series}>
              {index > 0 && <Divider />}
              <Row gap="between" flexWrap="wrap">
                <Text type="small" fill>
                  {MARKERS[series].name}
                </Text>
                <Text type="smallStrong">{text}</Text>
                {reference ? <Text type="caption" tone="muted">{`Ref. ${reference}`}</Text> : null}
                <StatusBadge result={result} />
                <Button
                  kind="link"
                  label="Flag"
                  spoken={`Flag ${MARKERS[series].name}`}
                  onPress={() => run(() => act('flag', { series }))}
                />
              </Row>
            </Column>
          );
        })}
      </Column>
    </Card>
  );
}

export function CaseFacts({ current }: { current: DoctorCase }): ReactNode {
  const { testId, member, memberName, test, drawnAt, reviewed, trends, patterns, earlierThreads } =
    current;
  const { results = [], others = [], originalPages = 0 } = test ?? {};
  const rest = results.filter(({ series }) => !reviewed.includes(series));
  return (
    <>
      <Card feature>
        <Text type="strong">{`${member.age === null ? 'Age not given' : `${member.age} years`} · ${member.sex ?? 'sex not given'}${member.pregnant ? ' · pregnant' : ''}`}</Text>
        <Column gap="xs">
          <Fact name="Conditions" text={member.conditions.join(', ')} />
          <Fact name="Medicines" text={member.medicines.join(', ')} />
          <Fact name="Allergies" text={member.allergies.join(', ')} />
          <Fact name="Email" text={member.email} />
          <Fact
            name="Drawn"
            text={`${formatDay(drawnAt)}${test ? (test.source === 'lab' ? ' · entered by the laboratory' : ' · entered by the member') : ''}`}
          />
          {test && <Fact name="At the draw" text={describeContext(test.context)} />}
        </Column>
      </Card>
      {results
        .filter(result => !rest.includes(result))
        .map(result => (
          <Finding
            key={result.series}
            result={result}
            trend={trends.find(({ series }) => series === result.series)}
          />
        ))}
      {others.length > 0 && (
        <Section title="Not interpreted by Vena">
          {others.map(({ name, value, unit, range, flag }, index) => (
            <Notice
              key={index}
              kind={flag ? 'attention' : 'info'}
              title={`${name} ${value} ${unit ?? ''}`}
              text={`${flag ? `Marked ${flag}` : 'Not marked'} by the laboratory. ${range ? `Range: ${range}` : 'No range printed.'}`}
            />
          ))}
        </Section>
      )}
      {patterns.map(({ title, text }) => (
        <Notice key={title} icon="git-network-outline" title={title} text={text} />
      ))}
      {rest.length > 0 && (
        <Disclosure title={`The other results (${rest.length})`}>
          <OtherResults testId={testId} results={rest} />
        </Disclosure>
      )}
      {Array.from({ length: originalPages }, (_, index) => (
        <Disclosure key={index} title={`The original report, page ${index + 1}`}>
          <ReportPage enlarged url={`${caseResource(testId).path}/pages/${index}`} />
        </Disclosure>
      ))}
      {earlierThreads.map(thread => (
        <Disclosure
          key={thread.testId}
          title={`The thread on the test of ${formatDay(thread.drawnAt)}`}
        >
          <Letter thread={thread} />
          <Retest thread={thread} />
          <Conversation thread={thread} memberName={memberName} />
        </Disclosure>
      ))}
    </>
  );
}
