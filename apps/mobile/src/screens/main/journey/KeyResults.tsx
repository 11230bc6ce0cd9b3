import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Column, ListRow, Pill, Row, Section, SplitRow, Text } from '@/components/common';
import { PALETTE } from '@/constants';
import type { KeyResult } from '@vena/core/journey';

const KINDS: Record<KeyResult['kind'], string> = {
  marker: 'Blood',
  wearable: 'Wearable',
  feeling: 'Feeling',
};
const FIGURES = { baseline: 'Baseline', current: 'Now', target: 'Target' } as const;

function KeyResultCard({ result }: { result: KeyResult }): ReactNode {
  return (
    <Card testID="key-result">
      <SplitRow>
        <Text type="label">{result.name}</Text>
        <Pill label={KINDS[result.kind]} />
      </SplitRow>
      <Column
        role="progressbar"
        aria-label={`${result.name}, towards the target`}
        aria-valuenow={Math.round(result.progress * 100)}
        height={8}
        borderRadius="pill"
        backgroundColor={PALETTE.inset}
      >
        {/* A marker's progress is mint only once it is beyond noise. */}
        <Column
          height={8}
          minWidth={8}
          width={`${result.progress * 100}%`}
          borderRadius="pill"
          backgroundColor={
            result.change === 'within_noise' || result.change === 'unknown'
              ? PALETTE.referenceBar
              : PALETTE.mint
          }
        />
      </Column>
      <Row justifyContent="space-between" flexWrap="wrap" alignItems="flex-start">
        {(['baseline', 'current', 'target'] as const).map(figure => (
          <Column key={figure} maxWidth="100%">
            <Text type="caption" tone="muted">
              {FIGURES[figure]}
            </Text>
            <Text type={figure === 'current' ? 'smallStrong' : 'small'}>
              {result.shown[figure]}
            </Text>
          </Column>
        ))}
      </Row>
      <Column gap="xs">
        <Text type="small" tone="secondary">
          {result.standing}
        </Text>
        <Text type="caption" tone="muted">
          {result.basis}
        </Text>
      </Column>
    </Card>
  );
}

export function KeyResults({ results }: { results: KeyResult[] }): ReactNode {
  const { navigate } = useNavigation();
  const lacks = (kind: KeyResult['kind']) => !results.some(result => result.kind === kind);
  return (
    <Section title="Key Results">
      {results.map(result => (
        <KeyResultCard key={result.metric} result={result} />
      ))}
      {lacks('marker') && (
        <ListRow
          icon="water-outline"
          title="Add a blood test"
          detail="A marker that your plan moves becomes a Key Result"
          onPress={() => navigate('Upload')}
        />
      )}
      {lacks('wearable') && (
        <ListRow
          icon="watch-outline"
          title="Add sleep or steps"
          detail="Optional, for a wearable Key Result"
          onPress={() => navigate('Wearables')}
        />
      )}
    </Section>
  );
}
