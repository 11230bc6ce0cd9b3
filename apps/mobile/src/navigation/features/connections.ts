import { WearableSync } from '@/components/app/WearableSync';

import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Connections: undefined;
  }
}

export const connections: Feature = {
  screens: {
    Connections: {
      path: 'profile/connections',
      load: async () => (await import('@/screens/health/ConnectionsScreen')).ConnectionsScreen,
    },
  },
  background: WearableSync,
};
