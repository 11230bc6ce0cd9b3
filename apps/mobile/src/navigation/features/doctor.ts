import { PushListener } from '@/components/app/PushListener';

import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Inbox: undefined;
    Thread: { id: string };
    AccessLog: undefined;
  }
}

export const doctor: Feature = {
  screens: {
    Inbox: {
      path: 'doctor',
      load: async () => (await import('@/screens/main/doctor/InboxScreen')).InboxScreen,
    },
    Thread: {
      path: 'doctor/:id',
      load: async () => (await import('@/screens/main/doctor/ThreadScreen')).ThreadScreen,
    },
    AccessLog: {
      path: 'profile/access',
      load: async () => (await import('@/screens/main/doctor/AccessLogScreen')).AccessLogScreen,
    },
  },
  background: PushListener,
};
