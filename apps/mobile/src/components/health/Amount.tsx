import type { ReactNode } from 'react';

import { Row, Text } from '@/components/common';

export function Amount({
  value,
  unit,
  large,
}: {
  value: string;
  unit: string;
  large?: boolean;
}): ReactNode {
  return (
    <Row alignItems="baseline" flexWrap="wrap" columnGap={5} rowGap={0} maxWidth="100%">
      <Text type={large ? 'figure' : 'value'}>{value}</Text>
      {unit ? (
        <Text type={large ? 'body' : 'small'} tone="muted">
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}
