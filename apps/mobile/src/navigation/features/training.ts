import { RecordingKeeper } from '@/components/app/RecordingKeeper';

import type { Feature } from '../types';

declare module '../types' {
  interface TabRoutes {
    Training: undefined;
  }
  interface StackRoutes {
    Tracker: undefined;
    Workout: { id: string };
  }
}

export const training: Feature = {
  tabs: {
    Training: {
      path: 'training',
      label: 'Training',
      icon: 'barbell',
      load: async () => (await import('@/screens/main/training/TrainingScreen')).TrainingScreen,
    },
  },
  screens: {
    Tracker: {
      path: 'tracker',
      load: async () => (await import('@/screens/main/training/TrackerScreen')).TrackerScreen,
    },
    Workout: {
      path: 'workouts/:id',
      load: async () => (await import('@/screens/main/training/WorkoutScreen')).WorkoutScreen,
    },
  },
  background: RecordingKeeper,
};
