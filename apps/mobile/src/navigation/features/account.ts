import { HomeScreen } from '@/screens/main/home/HomeScreen';

import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Profile: undefined;
    Lifestyle: undefined;
    Privacy: undefined;
    Security: undefined;
    Export: undefined;
    DeleteAccount: undefined;
  }
}

export const account: Feature = {
  tabs: {
    Home: { path: 'home', label: 'Home', icon: 'home', load: () => Promise.resolve(HomeScreen) },
  },
  screens: {
    Profile: {
      path: 'profile',
      load: async () => (await import('@/screens/main/profile/ProfileScreen')).ProfileScreen,
    },
    Lifestyle: {
      path: 'profile/about',
      load: async () => (await import('@/screens/main/profile/LifestyleScreen')).LifestyleScreen,
    },
    Security: {
      path: 'profile/security',
      load: async () => (await import('@/screens/main/profile/SecurityScreen')).SecurityScreen,
    },
    Export: {
      path: 'profile/export',
      load: async () => (await import('@/screens/main/profile/ExportScreen')).ExportScreen,
    },
    DeleteAccount: {
      path: 'profile/delete',
      load: async () =>
        (await import('@/screens/main/profile/DeleteAccountScreen')).DeleteAccountScreen,
    },
    Privacy: {
      path: 'profile/privacy',
      load: async () => (await import('@/screens/main/profile/PrivacyScreen')).PrivacyScreen,
    },
  },
};
