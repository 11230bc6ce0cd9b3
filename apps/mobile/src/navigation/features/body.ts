import type { SeriesCode } from '@vena/core/markers';

import type { Feature } from '../types';

declare module '../types' {
  interface TabRoutes {
    Body: undefined;
  }
  interface StackRoutes {
    Marker: { series: SeriesCode };
    Test: { id: string };
    Tests: undefined;
    /** By default the latest test, beside that of a year earlier. */
    Compare: { id?: string } | undefined;
    Habits: undefined;
    Wearables: undefined;
  }
}

export const body: Feature = {
  tabs: {
    Body: {
      path: 'body',
      label: 'My Body',
      icon: 'body',
      load: async () => (await import('@/screens/health/body/BodyScreen')).BodyScreen,
    },
  },
  screens: {
    Marker: {
      path: 'markers/:series',
      load: async () => (await import('@/screens/health/marker/MarkerScreen')).MarkerScreen,
    },
    Test: {
      path: 'tests/:id',
      load: async () => (await import('@/screens/health/test/TestScreen')).TestScreen,
    },
    Tests: {
      path: 'tests',
      load: async () => (await import('@/screens/health/test/TestsScreen')).TestsScreen,
    },
    Compare: {
      path: 'compare',
      load: async () => (await import('@/screens/health/compare/CompareScreen')).CompareScreen,
    },
    Habits: {
      path: 'habits',
      load: async () => (await import('@/screens/health/habits/HabitsScreen')).HabitsScreen,
    },
    Wearables: {
      path: 'wearables',
      load: async () =>
        (await import('@/screens/health/wearables/WearablesScreen')).WearablesScreen,
    },
  },
};
