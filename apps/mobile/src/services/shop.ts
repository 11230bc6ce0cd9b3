import type { List } from '@vena/core/api';
import type { Location, Order, Product, Wallet } from '@vena/core/shop';

import { resource, type Resource } from './resource';

export const PRODUCTS = resource<List<Product>>('/products');
export const WALLET = resource<Wallet>('/me/wallet');
export const ORDERS = resource<List<Order>>('/me/orders');

export function locationsResource(search: string): Resource<List<Location>> {
  return resource(search ? `/locations?search=${encodeURIComponent(search)}` : '/locations');
}

export function slotsResource(locationId: string): Resource<List<string>> {
  return resource(`/locations/${locationId}/slots`);
}
