import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Explore: undefined;
    Lesson: { id: string };
  }
}

export const learning: Feature = {
  screens: {
    Explore: {
      path: 'explore',
      load: async () => (await import('@/screens/main/explore/ExploreScreen')).ExploreScreen,
    },
    Lesson: {
      path: 'explore/:id',
      load: async () => (await import('@/screens/main/explore/LessonScreen')).LessonScreen,
    },
  },
};
