import type { ReactNode } from 'react';

import { Card, Column, Row, Text } from '@/components/common';
import { formatClock, formatDistance, formatPace, type Sport } from '@vena/core/training';

interface FiguresProps {
  type: Sport;
  seconds: number;
  metres: number;
  rate: number | null;
  rateLabel: string;
}

export function Figures({ type, seconds, metres, rate, rateLabel }: FiguresProps): ReactNode {
  const figures = {
    Distance: formatDistance(metres),
    Time: formatClock(seconds),
    [type === 'run' ? 'Average pace' : 'Average speed']: formatPace(type, metres, seconds),
    [rateLabel]: rate === null ? '—' : `${rate} bpm`,
  };
  return (
    <Card feature>
      <Row flexWrap="wrap" alignItems="flex-start" rowGap="md">
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} minWidth="48%" maxWidth="100%">
            <Text type="small" tone="muted">
              {label}
            </Text>
            <Text type="value">{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
