import type { ReactNode } from 'react';

import { Notice } from '@/components/common';
import { useToday, useUnits } from '@/hooks';
import type { MarkerPoint } from '@vena/core/body';
import { MARKERS } from '@vena/core/markers';
import { criticalAdvice, presentResult } from '@vena/core/results';

/** The fixed advice for whichever of these results are critical. The newest of them sets its urgency. */
export function CriticalNotice({ results }: { results: Omit<MarkerPoint, 'testId'>[] }): ReactNode {
  const [today, units] = [useToday(), useUnits()];
  const critical = results.filter(result => result.critical);
  const newest = critical
    .map(result => result.drawnAt)
    .sort()
    .at(-1);
  if (!newest) return null;
  const names = critical.map(
    result => `${MARKERS[result.series].name} ${presentResult(result, units).text}`
  );
  return <Notice kind="danger" title={names.join(', ')} text={criticalAdvice(newest, today)} />;
}
