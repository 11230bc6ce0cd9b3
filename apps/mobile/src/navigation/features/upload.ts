import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Upload: undefined;
    EditTest: { id: string };
    Original: { fileId: string };
  }
}

export const upload: Feature = {
  screens: {
    Upload: {
      path: 'upload',
      load: async () => (await import('@/screens/health/upload/UploadScreen')).UploadScreen,
    },
    EditTest: {
      path: 'tests/:id/edit',
      load: async () => (await import('@/screens/health/upload/EditTestScreen')).EditTestScreen,
    },
    Original: {
      path: 'reports/:fileId',
      load: async () => (await import('@/screens/health/upload/OriginalScreen')).OriginalScreen,
    },
  },
};
