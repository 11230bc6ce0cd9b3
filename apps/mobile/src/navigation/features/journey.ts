import { CheckInReminders } from '@/components/journey/CheckInReminders';

import type { Feature } from '../types';

declare module '../types' {
  interface TabRoutes {
    Journey: undefined;
  }
  interface StackRoutes {
    CheckIn: undefined;
    JourneyAction: { id: string };
    JourneyHistory: undefined;
  }
}

export const journey: Feature = {
  tabs: {
    Journey: {
      path: 'journey',
      label: 'Journey',
      icon: 'compass',
      load: async () => (await import('@/screens/main/journey/JourneyScreen')).JourneyScreen,
    },
  },
  screens: {
    CheckIn: {
      path: 'journey/check-in',
      load: async () =>
        (await import('@/screens/main/journey/checkIn/CheckInScreen')).CheckInScreen,
    },
    JourneyAction: {
      path: 'journey/actions/:id',
      load: async () => (await import('@/screens/main/journey/ActionScreen')).ActionScreen,
    },
    JourneyHistory: {
      path: 'journey/history',
      load: async () => (await import('@/screens/main/journey/HistoryScreen')).HistoryScreen,
    },
  },
  background: CheckInReminders,
};
