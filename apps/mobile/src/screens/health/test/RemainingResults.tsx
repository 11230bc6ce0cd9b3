import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Column, Divider, Section, SplitRow, Text, Touchable } from '@/components/common';
import { StatusBadge } from '@/components/health';
import { useUnits } from '@/hooks';
import { CATEGORIES, CATEGORY_NAMES, MARKERS } from '@vena/core/markers';
import { presentResult, type Result } from '@vena/core/results';

function ResultLine({ result }: { result: Result }): ReactNode {
  const { navigate } = useNavigation();
  const { text, reference } = presentResult(result, useUnits());
  return (
    <Touchable
      testID={`result-${result.series}`}
      onPress={() => navigate('Marker', { series: result.series })}
    >
      <SplitRow>
        <Text>{MARKERS[result.series].name}</Text>
        <Text type="label">{text}</Text>
      </SplitRow>
      <SplitRow>
        <Text type="caption" tone="muted">
          {[result.calculated && 'Calculated', reference && `Ref. ${reference}`]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <StatusBadge result={result} />
      </SplitRow>
    </Touchable>
  );
}

/** What is not flagged, a line each, by category. */
export function RemainingResults({ results }: { results: Result[] }): ReactNode {
  return CATEGORIES.map(category => {
    const listed = results.filter(({ series }) => MARKERS[series].category === category);
    return (
      listed.length > 0 && (
        <Section key={category} title={CATEGORY_NAMES[category]}>
          <Card>
            {listed.map((result, index) => (
              <Column key={result.series} gap="between">
                {index > 0 && <Divider />}
                <ResultLine result={result} />
              </Column>
            ))}
          </Card>
        </Section>
      )
    );
  });
}
