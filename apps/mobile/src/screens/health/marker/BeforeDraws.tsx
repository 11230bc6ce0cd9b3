import type { ReactNode } from 'react';

import { Card, Section, Text } from '@/components/common';
import { MetricGrid } from '@/components/health';
import { DAYS_BEFORE_DRAW, type MarkerDetail } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';

export function BeforeDraws({ draws }: { draws: MarkerDetail['beforeDraws'] }): ReactNode {
  if (!draws.length) return null;
  return (
    <Section title={`The ${DAYS_BEFORE_DRAW} days before`}>
      {draws.map(({ drawnAt, averages }) => (
        <Card key={drawnAt}>
          <Text type="label">{`Before ${formatDay(drawnAt)}`}</Text>
          <MetricGrid
            averages={averages}
            describe={metric => `${averages[metric]?.days ?? 0} of ${DAYS_BEFORE_DRAW} days`}
          />
        </Card>
      ))}
    </Section>
  );
}
