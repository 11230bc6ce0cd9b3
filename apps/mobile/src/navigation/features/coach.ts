import type { Feature } from '../types';

declare module '../types' {
  interface TabRoutes {
    /** `question` is asked on arrival. */
    Coach: { question?: string } | undefined;
  }
  interface StackRoutes {
    Memories: undefined;
  }
}

export const coach: Feature = {
  tabs: {
    Coach: {
      path: 'coach',
      label: 'Coach',
      icon: 'chatbubble-ellipses',
      load: async () => (await import('@/screens/main/coach/CoachScreen')).CoachScreen,
    },
  },
  screens: {
    Memories: {
      path: 'memories',
      load: async () => (await import('@/screens/main/coach/MemoriesScreen')).MemoriesScreen,
    },
  },
};
