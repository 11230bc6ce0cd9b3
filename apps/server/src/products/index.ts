import type { Generated } from 'kysely';

import type { Product } from '@vena/core/shop';

import type { Database } from '../database';
import { ANY_ROLE, route } from '../http';
import type { Subject } from '../services';
import { FIRST_PRODUCTS } from './catalogue';

declare module '../database/tables' {
  interface Tables {
    products: Product & { position: Generated<number>; onSale: Generated<boolean> };
  }
}

export function listProducts(db: Database): Promise<Product[]> {
  return db
    .selectFrom('products')
    .select(['id', 'kind', 'name', 'description', 'priceCents', 'currency', 'markerCodes'])
    .where('onSale', '=', true)
    .orderBy('position')
    .execute();
}

export const products: Subject = {
  async setUp(_app, { unrestricted }) {
    // Fixed ids make this safe at every start, and leave the operator's changes alone.
    const rows = FIRST_PRODUCTS.map((product, index) => ({
      ...product,
      id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
      currency: 'EUR',
    }));
    await unrestricted
      .insertInto('products')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  },
  routes: [
    route({
      method: 'GET',
      url: '/products',
      summary: 'What is on sale',
      role: ANY_ROLE,
      handle: async ({ me }) => ({ items: await listProducts(me.unrestricted) }),
    }),
  ],
};
