import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Cycle: undefined;
  }
}

export const cycle: Feature = {
  screens: {
    Cycle: {
      path: 'cycle',
      load: async () => (await import('@/screens/health/cycle/CycleScreen')).CycleScreen,
    },
  },
};
