import type { ReactNode } from 'react';

import { Column, Row } from '@/components/common';
import { PALETTE } from '@/constants';
import type { Counts } from '@vena/core/body';

/** The shares of flagged, other and optimal results, to go with the counts in words. */
export function StatusMix({ results, optimal, flagged }: Counts): ReactNode {
  const shares = [
    ['high', flagged],
    ['referenceBar', results - optimal - flagged],
    ['optimal', optimal],
  ] as const;
  return (
    <Row aria-hidden gap={3}>
      {shares.map(
        ([tone, count]) =>
          count > 0 && (
            <Column
              key={tone}
              flexGrow={count}
              minWidth={8}
              height={8}
              borderRadius="pill"
              backgroundColor={PALETTE[tone]}
            />
          )
      )}
    </Row>
  );
}
