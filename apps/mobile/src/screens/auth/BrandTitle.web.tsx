import type { ReactNode } from 'react';

import { Text } from '@/components/common';

/** The masked view has no web version. */
export function BrandTitle({ children }: { children: string }): ReactNode {
  return (
    <Text type="display" centred>
      {children}
    </Text>
  );
}
