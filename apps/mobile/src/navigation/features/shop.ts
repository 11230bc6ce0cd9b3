import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    Shop: undefined;
  }
}

export const shop: Feature = {
  screens: {
    Shop: {
      path: 'shop',
      load: async () => (await import('@/screens/main/shop/ShopScreen')).ShopScreen,
    },
  },
};
