import type { ReactNode } from 'react';

import type { NextAction } from './nextAction';

export function useCriticalAction(): NextAction | null {
  return null;
}
export function useBaselineAction(): NextAction | null {
  return null;
}
export function LatestResults(): ReactNode {
  return null;
}
