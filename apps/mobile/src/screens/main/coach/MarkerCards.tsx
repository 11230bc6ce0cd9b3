import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Row, Text } from '@/components/common';
import { Amount, Sparkline, StatusBadge, toneOf } from '@/components/health';
import { useResource, useUnits } from '@/hooks';
import { BODY } from '@/services/body';
import { nameStatus, type MarkerSummary } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { MARKERS, type SeriesCode } from '@vena/core/markers';
import { presentResult } from '@vena/core/results';

const MOST_CARDS = 3;

function MarkerCard({ series, latest, recent }: MarkerSummary): ReactNode {
  const { navigate } = useNavigation();
  const shown = presentResult(latest, useUnits());
  const { name } = MARKERS[series];
  const drawn = `Latest, ${formatDay(latest.drawnAt)}`;
  return (
    <Card
      spoken={[name, shown.text, nameStatus(latest), drawn].join(', ')}
      onPress={() => navigate('Marker', { series })}
    >
      <Row flexWrap="wrap" gap="between">
        <Column flexGrow={1} flexShrink={1} flexBasis={140}>
          <Text type="label">{name}</Text>
          <Row flexWrap="wrap" rowGap={0} columnGap="between">
            <Amount {...shown} />
            <StatusBadge result={latest} />
          </Row>
          <Text type="caption" tone="muted">
            {drawn}
          </Text>
        </Column>
        {recent.length > 1 && (
          <Sparkline
            tone={toneOf(latest)}
            points={recent.map(({ drawnAt, siValue }) => ({ day: drawnAt, amount: siValue }))}
          />
        )}
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Card>
  );
}

/** They show the marker as it stands now, with its date, so a corrected or deleted result never lingers. */
export function MarkerCards({ codes }: { codes: SeriesCode[] }): ReactNode {
  const markers = useResource(BODY).data?.markers ?? [];
  return codes
    .flatMap(code => markers.find(({ series }) => series === code) ?? [])
    .slice(0, MOST_CARDS)
    .map(summary => <MarkerCard key={summary.series} {...summary} />);
}
