import type { ReactNode } from 'react';

import { Disclaimer, Screen } from '@/components/common';
import { LESSONS } from '@vena/core/learning';

import { LessonRows } from './LessonRows';

export function ExploreScreen(): ReactNode {
  return (
    <Screen title="Explore">
      <LessonRows title="Short modules" lessons={LESSONS.filter(({ kind }) => kind === 'course')} />
      <LessonRows title="Explainers" lessons={LESSONS.filter(({ kind }) => kind === 'explainer')} />
      <Disclaimer />
    </Screen>
  );
}
