import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, Card, Column, Section, Text } from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { useAccount, useResource } from '@/hooks';
import { HABITS } from '@/services/habits';
import { explainContext, explainHabits, type Influence } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';

import type { MarkerView } from './useMarker';

/** What the draw's circumstances and the member's habits are expected to do, and what happened. */
export function Influences({
  series,
  view: { context, points },
}: {
  series: SeriesCode;
  view: MarkerView;
}): ReactNode {
  const { navigate } = useNavigation();
  const reader = useAccount();
  const habits = useResource(HABITS).data?.items ?? [];
  // The brief points that stand in offline may lack the result from before a habit.
  const history = points.filter(point => 'calculated' in point);
  const influences: (Influence & { happened?: string })[] = [
    ...(context ? explainContext(series, context) : []),
    ...(history.length ? explainHabits(series, history, habits, reader) : []),
  ];
  if (!influences.length) return null;
  return (
    <Section
      title="What may play a part"
      aside={<Button kind="link" label="Habits" onPress={() => navigate('Habits')} />}
    >
      {influences.map(({ title, expected, happened, evidenceId }, index) => (
        <Card key={index}>
          <Text type="strong">{title}</Text>
          {Object.entries({ 'What to expect': expected, 'What happened': happened }).map(
            ([label, text]) =>
              text && (
                <Column key={label}>
                  <Text type="smallStrong">{label}</Text>
                  <Text type="small" tone="secondary">
                    {text}
                  </Text>
                </Column>
              )
          )}
          <SourceLink evidenceId={evidenceId} />
        </Card>
      ))}
    </Section>
  );
}
