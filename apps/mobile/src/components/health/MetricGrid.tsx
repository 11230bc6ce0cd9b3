import type { ReactNode } from 'react';

import { Column, Icon, Row, Text, type IconName } from '@/components/common';
import { formatMetric, METRIC_LABELS, type WearableAverages } from '@vena/core/body';
import { WEARABLE_METRICS, type WearableMetric } from '@vena/core/wearables';

const ICONS: Record<WearableMetric, IconName> = {
  sleepMin: 'moon-outline',
  hrvMs: 'pulse-outline',
  restingHr: 'heart-outline',
  steps: 'footsteps-outline',
};

interface MetricGridProps {
  averages: WearableAverages;
  /** The line under a metric that has a reading. */
  describe: (metric: WearableMetric) => string;
}

export function MetricGrid({ averages, describe }: MetricGridProps): ReactNode {
  return (
    <Row flexWrap="wrap" alignItems="flex-start" rowGap="between">
      {WEARABLE_METRICS.map(metric => {
        const reading = averages[metric];
        return (
          <Column key={metric} flexGrow={1} flexBasis="45%">
            <Row gap={6}>
              <Icon name={ICONS[metric]} size={16} tone="muted" />
              <Text type="small" tone="muted" fill>
                {METRIC_LABELS[metric]}
              </Text>
            </Row>
            <Text type="strong">{reading ? formatMetric(metric, reading.average) : '—'}</Text>
            <Text type="caption" tone="secondary">
              {reading ? describe(metric) : 'No readings'}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
