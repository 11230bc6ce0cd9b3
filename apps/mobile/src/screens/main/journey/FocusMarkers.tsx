import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row, SplitRow, Text, Touchable } from '@/components/common';
import { StatusBadge } from '@/components/health';
import type { FocusView } from '@vena/core/journey';

/** Why this focus, and the results behind it. */
export function FocusMarkers({ focus }: { focus: FocusView }): ReactNode {
  const { navigate } = useNavigation();
  return (
    <>
      <Text type="small" tone="secondary">
        {focus.focusReason}
      </Text>
      {focus.focusMarkers.map(({ series, name, value, flag }) => (
        <Touchable key={series} onPress={() => navigate('Marker', { series })}>
          <SplitRow>
            <Text type="small">{name}</Text>
            <Row gap="between" flexWrap="wrap" maxWidth="100%">
              <Text type="smallStrong">{value}</Text>
              <StatusBadge result={{ flag }} />
            </Row>
          </SplitRow>
        </Touchable>
      ))}
    </>
  );
}
