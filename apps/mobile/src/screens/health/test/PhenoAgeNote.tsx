import type { ReactNode } from 'react';

import { Notice } from '@/components/common';
import { useAccount } from '@/hooks';
import { assessPhenoAge, subjectOf, type InterpretedTest } from '@vena/core/results';

/** Says that PhenoAge is a research estimate, or why this test has none. */
export function PhenoAgeNote({ test }: { test: InterpretedTest }): ReactNode {
  const outcome = assessPhenoAge(test.results, subjectOf(useAccount(), test));
  const about = 'PhenoAge is a research estimate of biological age, not a clinical test.';
  return (
    <Notice
      icon="hourglass-outline"
      text={outcome.years === null ? `${about} ${outcome.reason}` : about}
    />
  );
}
