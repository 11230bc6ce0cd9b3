import { object } from 'yup';

import { decimalField, type List } from '@vena/core/api';
import {
  codeSchema,
  formatCode,
  giftCodeSchema,
  normaliseCode,
  type GiftCode,
} from '@vena/core/shop';

import type { Scope } from '../access';
import { invalid, notFound, route } from '../http';
import { findProduct } from '../products';
import { fingerprintOf, makeCode } from './codes';
import { placeOrder } from './orders';
import { loadWallet, startMembership } from './wallet';

/** Eighty bits. */
const CODE_LENGTH = 16;
const PAGE_SIZE = 50;

async function redeem(
  me: Scope,
  typed: string
): Promise<{ testsRemaining: number } | { orderId: string }> {
  const refuse = (code: string, message: string) => invalid(code, message, { code: message });
  const fingerprint = fingerprintOf(normaliseCode(typed));
  const gift = await me.unrestricted
    .selectFrom('giftCodes')
    .selectAll()
    .where('fingerprint', '=', fingerprint)
    .forUpdate()
    .executeTakeFirst();
  if (!gift) throw refuse('unknown_code', 'This is not a gift code. Check it for typing slips.');
  if (gift.redeemed) throw refuse('already_used', 'This code was already used.');
  if (gift.expiresOn < me.today) throw refuse('expired_code', 'This code has expired.');
  await me.unrestricted
    .updateTable('giftCodes')
    .set({ redeemed: true })
    .where('fingerprint', '=', fingerprint)
    .execute();
  const product = await findProduct(me.unrestricted, gift.productId);
  if (product.kind !== 'membership')
    return {
      orderId: await placeOrder(me, [
        { ...product, name: `${product.name} (gift)`, priceCents: 0 },
      ]),
    };
  await startMembership(me, 'gift', 1);
  return { testsRemaining: (await loadWallet(me)).membership?.testsRemaining ?? 1 };
}

export const giftRoutes = [
  route({
    method: 'POST',
    url: '/me/gift-codes',
    summary: 'Redeem a gift code',
    role: 'member',
    body: codeSchema,
    perMinute: 10,
    handle: ({ me, body }) => redeem(me, body.code),
  }),
  route({
    method: 'POST',
    url: '/admin/gift-codes',
    summary: 'Make a single-use code for a membership or a test',
    role: 'admin',
    body: giftCodeSchema,
    async handle({ me, body: { productId, expiresAt } }) {
      const { kind } = await findProduct(me.unrestricted, productId);
      if (kind === 'addon') throw invalid('not_giftable', 'An add-on cannot be given by itself.');
      const code = makeCode(CODE_LENGTH);
      // A code is money, so the database holds only its fingerprint.
      await me.unrestricted
        .insertInto('giftCodes')
        .values({
          fingerprint: fingerprintOf(code),
          ending: code.slice(-4),
          productId,
          expiresOn: expiresAt,
        })
        .execute();
      return { code: formatCode(code) };
    },
  }),
  route({
    method: 'GET',
    url: '/admin/gift-codes',
    summary: 'The gift codes, newest first',
    role: 'admin',
    query: object({ cursor: decimalField().integer().min(0) }),
    async handle({ me, query: { cursor } }): Promise<List<GiftCode>> {
      const rows = await me.unrestricted
        .selectFrom('giftCodes')
        .innerJoin('products', 'products.id', 'productId')
        .select([
          'giftCodes.id',
          'ending',
          'name as productName',
          'expiresOn as expiresAt',
          'redeemed',
          'giftCodes.position',
        ])
        .$if(Boolean(cursor), found => found.where('giftCodes.position', '<', String(cursor)))
        .orderBy('giftCodes.position', 'desc')
        .limit(PAGE_SIZE)
        .execute();
      const items = rows.map(({ position, ...gift }) => gift);
      return { items, next: rows[PAGE_SIZE - 1]?.position };
    },
  }),
  route({
    method: 'DELETE',
    url: '/admin/gift-codes/:id',
    summary: 'Withdraw a code that has not been used',
    role: 'admin',
    async handle({ me, params }) {
      await me.unrestricted
        .deleteFrom('giftCodes')
        .where('id', '=', params.id)
        .where('redeemed', '=', false)
        .returning('position')
        .executeTakeFirstOrThrow(notFound);
    },
  }),
];
