import type { ReactNode } from 'react';

import { Card, Column, Pill, Row, Section, Text } from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { OfferList } from '@/screens/health/habits/OfferList';
import type { TestView } from '@vena/core/tests';

const URGENCIES = {
  doctor: { label: 'One for a doctor', tone: 'attention' },
  retest: { label: 'Worth a retest', tone: 'low' },
  note: { label: 'Good to know', tone: 'secondary' },
} as const;

/** What the results can mean together, and what to do. Critical values have the top of the screen. */
export function Advice({ test: { patterns, recommendations } }: { test: TestView }): ReactNode {
  return (
    <>
      {patterns.some(({ urgency }) => urgency !== 'critical') && (
        <Section title="What it can mean">
          {patterns.map(
            ({ id, title, urgency, text, advice, evidenceId }) =>
              urgency !== 'critical' && (
                <Card key={id} testID="pattern">
                  <Column gap="sm" marginBottom={-8}>
                    <Row>
                      <Pill {...URGENCIES[urgency]} />
                    </Row>
                    <Text type="strong">{title}</Text>
                    <Text type="small" tone="secondary">
                      {text}
                    </Text>
                    <Text type="smallStrong">{advice}</Text>
                    <SourceLink evidenceId={evidenceId} />
                  </Column>
                </Card>
              )
          )}
        </Section>
      )}
      {recommendations.length > 0 && (
        <Section title="Recommendations">
          <OfferList offers={recommendations} />
        </Section>
      )}
    </>
  );
}
