import type { ReactNode } from 'react';

import { Card, Column, Row, SplitRow, Text } from '@/components/common';
import { PALETTE } from '@/constants';
import { countOf, formatMetric, METRIC_LABELS, type WearablePanel } from '@vena/core/body';
import { addDays, type Day } from '@vena/core/dates';
import type { WearableDay, WearableMetric } from '@vena/core/wearables';

const CHART_DAYS = 28;
const CHART_HEIGHT = 56;

interface MetricCardProps {
  metric: WearableMetric;
  days: WearableDay[];
  panel: WearablePanel;
  today: Day;
}

/** Four weeks as bars from zero, so that a day without a reading shows as a gap. */
export function MetricCard({ metric, days, panel, today }: MetricCardProps): ReactNode {
  const [recent, usual] = [panel.recent[metric], panel.baseline[metric]];
  const byDate = new Map(days.map(day => [day.date, day[metric]]));
  const amounts = Array.from(
    { length: CHART_DAYS },
    (_, index) => byDate.get(addDays(today, index + 1 - CHART_DAYS)) ?? null
  );
  const heightOf = (amount: number) =>
    Math.max(2, (amount / Math.max(1, usual?.average ?? 0, ...amounts.map(Number))) * CHART_HEIGHT);
  return (
    <Card testID={`metric-${metric}`}>
      <SplitRow>
        <Text type="label">{METRIC_LABELS[metric]}</Text>
        <Text type="value">{recent ? formatMetric(metric, recent.average) : '—'}</Text>
      </SplitRow>
      {amounts.some(amount => amount !== null) && (
        <Column aria-hidden gap="xs">
          <Row height={CHART_HEIGHT} alignItems="flex-end" gap={3} position="relative">
            {amounts.map((amount, index) => (
              <Column
                key={index}
                flex={1}
                borderRadius={3}
                height={amount === null ? 1 : heightOf(amount)}
                backgroundColor={amount === null ? PALETTE.line : PALETTE.referenceBar}
              />
            ))}
            {usual && (
              <Column
                position="absolute"
                left={0}
                right={0}
                bottom={heightOf(usual.average) - 1}
                height={2}
                backgroundColor={PALETTE.mint}
              />
            )}
          </Row>
          <SplitRow>
            <Text type="caption" tone="muted">
              4 weeks ago
            </Text>
            <Text type="caption" tone="muted">
              Today
            </Text>
          </SplitRow>
        </Column>
      )}
      <Text type="small" tone="secondary">
        {recent
          ? `Average of ${countOf(recent.days, 'day')} in the last week. `
          : 'No reading in the last week. '}
        {usual
          ? `Your usual is ${formatMetric(metric, usual.average)}, from ${usual.days} earlier days.`
          : 'Too few earlier days for a baseline.'}
      </Text>
    </Card>
  );
}
