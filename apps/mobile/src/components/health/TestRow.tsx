import type { ReactNode } from 'react';

import { ListRow } from '@/components/common';
import { describeCounts, type TestSummary } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';

export function TestRow({
  test,
  onPress,
}: {
  test: TestSummary;
  onPress: () => unknown;
}): ReactNode {
  return (
    <ListRow
      icon={
        test.critical
          ? 'warning-outline'
          : test.source === 'lab'
            ? 'flask-outline'
            : 'document-text-outline'
      }
      iconTone={test.critical ? 'error' : 'mint'}
      title={formatDay(test.drawnAt)}
      detail={`${test.critical ? `${test.critical} critical · ` : ''}${describeCounts(test)}`}
      onPress={onPress}
    />
  );
}
