import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components/common';
import { PALETTE, type Tone } from '@/constants';

export interface LegendEntry {
  tone: Tone;
  label: string;
  hollow?: boolean;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <Row flexWrap="wrap" flexShrink={1} columnGap="between" rowGap="xs">
      {entries.map(({ tone, label, hollow }) => (
        <Row key={label} gap={6} maxWidth="100%">
          <Column
            width={16}
            height={8}
            borderRadius="pill"
            borderWidth={1}
            borderColor={PALETTE[tone]}
            backgroundColor={PALETTE[hollow ? 'clear' : tone]}
          />
          <Column flexShrink={1}>
            <Text type="caption" tone="secondary">
              {label}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}
