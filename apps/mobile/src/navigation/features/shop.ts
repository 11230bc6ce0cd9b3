import { OrderKeeper } from '@/components/app/OrderKeeper';

import type { Feature } from '../types';

declare module '../types' {
  interface StackRoutes {
    /** `markers` are the codes of a retest, joined by commas. */
    Shop: { markers?: string } | undefined;
    Orders: undefined;
    Booking: { orderId: string };
    Referral: undefined;
  }
}

export const shop: Feature = {
  screens: {
    Shop: {
      path: 'shop',
      load: async () => (await import('@/screens/main/shop/ShopScreen')).ShopScreen,
    },
    Orders: {
      path: 'orders',
      load: async () => (await import('@/screens/main/shop/OrdersScreen')).OrdersScreen,
    },
    Booking: {
      path: 'orders/:orderId/booking',
      load: async () => (await import('@/screens/main/shop/BookingScreen')).BookingScreen,
    },
    Referral: {
      path: 'profile/invite',
      load: async () => (await import('@/screens/main/shop/ReferralScreen')).ReferralScreen,
    },
  },
  background: OrderKeeper,
};
