import type { ConsoleScreens } from '../types';
import { GiftsPage } from './GiftsPage';
import { LocationsPage } from './LocationsPage';
import { OrdersPage } from './OrdersPage';
import { ProductsPage } from './ProductsPage';

declare module '@/navigation/types' {
  interface StackRoutes {
    AdminOrders: undefined;
    AdminLocations: undefined;
    AdminProducts: undefined;
    AdminGifts: undefined;
  }
}

export const ADMIN_CONSOLE: ConsoleScreens = {
  AdminOrders: { path: '', Component: OrdersPage },
  AdminLocations: { path: 'locations', Component: LocationsPage },
  AdminProducts: { path: 'catalogue', Component: ProductsPage },
  AdminGifts: { path: 'gifts', Component: GiftsPage },
};
