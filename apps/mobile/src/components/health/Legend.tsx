import type { ReactNode } from 'react';

import { Column, Row, Text } from '@/components/common';
import { PALETTE, type Tone } from '@/constants';

export interface LegendEntry {
  tone: Tone;
  label: string;
  outline?: Tone;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <Row flexWrap="wrap" flexShrink={1} columnGap="between" rowGap="xs">
      {entries.map(({ tone, label, outline = tone }) => (
        <Row key={label} gap={6} maxWidth="100%">
          <Column
            width={16}
            height={8}
            borderRadius="pill"
            borderWidth={1}
            borderColor={PALETTE[outline]}
            backgroundColor={PALETTE[tone]}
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
