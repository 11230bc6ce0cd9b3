import { randomUUID } from 'node:crypto';

import type { Generated } from 'kysely';

import { CURRENCY, productSchema, type Product } from '@vena/core/shop';

import type { Database } from '../database';
import { ANY_ROLE, notFound, route } from '../http';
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

/** Also one that is no longer on sale, which a gift code may still name. */
export function findProduct(db: Database, id: string): Promise<Product> {
  return db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export const products: Subject = {
  async setUp(_app, { unrestricted }) {
    // Fixed ids make this safe at every start, and leave the operator's changes alone.
    const rows = FIRST_PRODUCTS.map((product, index) => ({
      ...product,
      id: `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`,
      currency: CURRENCY,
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
    route({
      method: 'GET',
      url: '/admin/products',
      summary: 'Every catalogue item, on sale or not',
      role: 'admin',
      handle: async ({ me }) => ({
        items: await me.unrestricted
          .selectFrom('products')
          .selectAll()
          .orderBy('position')
          .execute(),
      }),
    }),
    route({
      method: 'POST',
      url: '/admin/products',
      summary: 'Add a catalogue item',
      role: 'admin',
      body: productSchema,
      handle: ({ me, body }) =>
        me.unrestricted
          .insertInto('products')
          .values({ ...body, id: randomUUID(), currency: CURRENCY })
          .returning('id')
          .executeTakeFirstOrThrow(),
    }),
    route({
      method: 'PUT',
      url: '/admin/products/:id',
      summary: 'Change an item, apart from its kind; orders keep what they bought',
      role: 'admin',
      body: productSchema,
      handle: ({ me, params, body: { kind, ...changes } }) =>
        me.unrestricted
          .updateTable('products')
          .set(changes)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(notFound),
    }),
  ],
};
