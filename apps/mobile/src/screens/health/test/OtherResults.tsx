import type { ReactNode } from 'react';

import { Card, Column, Section, SplitRow, Text } from '@/components/common';
import type { OtherResult } from '@vena/core/results';

/** Results from outside the catalogue, exactly as printed. */
export function OtherResults({
  title,
  results,
}: {
  title: string;
  results: OtherResult[];
}): ReactNode {
  if (!results.length) return null;
  return (
    <Section title={title}>
      <Card>
        {results.map(({ name, value, unit, range, flag }, index) => (
          <Column key={index}>
            <SplitRow>
              <Text>{name}</Text>
              <Text type="label">{[value, unit].filter(Boolean).join(' ')}</Text>
            </SplitRow>
            <SplitRow>
              {range ? <Text type="caption" tone="muted">{`Ref. ${range}`}</Text> : null}
              {flag && <Text type="smallStrong" tone="attention">{`Marked ${flag}`}</Text>}
            </SplitRow>
          </Column>
        ))}
        <Text type="small" tone="secondary">
          {`Shown as printed, and not interpreted by Vena.${results.some(result => result.flag) ? ' Ask a doctor about anything that the laboratory marked.' : ''}`}
        </Text>
      </Card>
    </Section>
  );
}
