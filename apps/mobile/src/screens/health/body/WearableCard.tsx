import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Icon, ListRow, Row, Text } from '@/components/common';
import { MetricGrid } from '@/components/health';
import { describeUsual, type WearablePanel } from '@vena/core/body';

/** The last week against the member's own norm, or the way to begin. */
export function WearableCard({ panel }: { panel: WearablePanel | null }): ReactNode {
  const { navigate } = useNavigation();
  const open = () => navigate('Wearables');
  if (!panel || !Object.values(panel.recent).some(Boolean)) {
    return (
      <ListRow
        icon="watch-outline"
        title="Sleep, HRV and steps"
        detail={panel ? 'No readings in the last week' : 'Add them beside your blood results'}
        onPress={open}
      />
    );
  }
  return (
    <Card onPress={open} testID="wearables">
      <Row>
        <Text type="label" fill>
          Last 7 days, on average
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <MetricGrid averages={panel.recent} describe={metric => describeUsual(panel, metric)} />
    </Card>
  );
}
