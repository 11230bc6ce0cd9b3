import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, Column, Icon, Row, SplitRow, Text } from '@/components/common';
import { useUnits } from '@/hooks';
import { nameStatus, type Step } from '@vena/core/body';
import { MARKERS } from '@vena/core/markers';
import { presentResult, type Result } from '@vena/core/results';

import { Amount } from './Amount';
import { RangeBar } from './RangeBar';
import { StatusBadge } from './StatusBadge';

interface ResultCardProps {
  result: Result;
  step?: Step | null;
  /** A line under the name, such as the date of an older result. */
  note?: string;
}

/** One result with its range bar, leading to its marker. */
export function ResultCard({ result, step, note }: ResultCardProps): ReactNode {
  const { navigate } = useNavigation();
  const shown = presentResult(result, useUnits());
  const { name } = MARKERS[result.series];
  const notes = [result.calculated && 'Calculated', note].filter(Boolean).join(' · ');
  const spoken = [
    name,
    shown.text,
    nameStatus(result),
    shown.reference && `reference ${shown.reference}`,
    notes,
    step && `${step.direction ?? ''} ${step.text}`.trim(),
    result.guideline?.text,
  ];
  return (
    <Card
      testID={`result-${result.series}`}
      outline={result.critical ? 'error' : undefined}
      spoken={spoken.filter(Boolean).join(', ')}
      onPress={() => navigate('Marker', { series: result.series })}
    >
      <Column gap="sm">
        <SplitRow>
          <Column flexGrow={1} flexShrink={1} maxWidth="100%">
            <Text type="label">{name}</Text>
            {notes ? (
              <Text type="caption" tone="muted">
                {notes}
              </Text>
            ) : null}
          </Column>
          <Amount {...shown} />
        </SplitRow>
        <RangeBar result={result} />
        <SplitRow marginTop={2}>
          <Row flexWrap="wrap" rowGap={0} maxWidth="100%">
            <StatusBadge result={result} />
            {shown.reference ? (
              <Text type="caption" tone="muted">{`Ref. ${shown.reference}`}</Text>
            ) : null}
          </Row>
          {step && (
            <Row gap={2} maxWidth="100%">
              {step.direction && (
                <Icon
                  name={step.direction === 'Up' ? 'arrow-up' : 'arrow-down'}
                  size={13}
                  tone="secondary"
                />
              )}
              <Text type="caption" tone="secondary">
                {step.text}
              </Text>
            </Row>
          )}
        </SplitRow>
        {result.guideline && (
          <Text type="small" tone="secondary">
            {result.guideline.text}
          </Text>
        )}
      </Column>
    </Card>
  );
}
