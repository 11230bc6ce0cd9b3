import type { QueueName } from '@vena/core/doctor';

import type { ConsoleScreens } from '../types';
import { CaseScreen } from './CaseScreen';
import { FlaggedMarkersScreen } from './FlaggedMarkersScreen';
import { QueueScreen } from './QueueScreen';
import { RecentTestsScreen } from './RecentTestsScreen';

declare module '@/navigation/types' {
  interface StackRoutes {
    Queues: { queue?: QueueName } | undefined;
    Case: { id: string };
    RecentTests: undefined;
    FlaggedMarkers: undefined;
  }
}

export const DOCTOR_CONSOLE: ConsoleScreens = {
  Queues: { path: '', Component: QueueScreen },
  Case: { path: 'cases/:id', Component: CaseScreen },
  RecentTests: { path: 'recent', Component: RecentTestsScreen },
  FlaggedMarkers: { path: 'markers', Component: FlaggedMarkersScreen },
};
