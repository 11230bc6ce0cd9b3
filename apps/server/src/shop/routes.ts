import { codeSchema, orderSchema, paymentSchema } from '@vena/core/shop';

import { invalid, route } from '../http';
import { listProducts } from '../products';
import { endOrder, placeOrder, recordPayment, requireOrder } from './orders';
import { viewOrder, viewOrders } from './views';
import { acceptReferral, loadWallet } from './wallet';

const LISTED_ORDERS = 100;

export const memberRoutes = [
  route({
    method: 'GET',
    url: '/me/wallet',
    summary: 'Credits, referral code and membership',
    role: 'member',
    handle: ({ me }) => loadWallet(me),
  }),
  route({
    method: 'POST',
    url: '/me/referral',
    summary: "Enter a friend's code",
    role: 'member',
    body: codeSchema,
    perMinute: 10,
    handle: ({ me, body }) => acceptReferral(me, body.code),
  }),
  route({
    method: 'GET',
    url: '/me/orders',
    summary: 'The latest orders, newest first',
    role: 'member',
    async handle({ me }) {
      const rows = await me
        .selectFrom('orders')
        .selectAll()
        .orderBy('position', 'desc')
        .limit(LISTED_ORDERS)
        .execute();
      return {
        items: await viewOrders(
          me,
          rows.map(row => ({ row, member: me }))
        ),
      };
    },
  }),
  route({
    method: 'POST',
    url: '/me/orders',
    summary: 'Order one test and its add-ons; the server sets the price',
    role: 'member',
    body: orderSchema,
    async handle({ me, body: { productIds } }) {
      const products = (await listProducts(me.unrestricted)).filter(({ id }) =>
        productIds.includes(id)
      );
      if (products.length !== productIds.length)
        throw invalid('not_orderable', 'An item is repeated or no longer on sale.');
      return viewOrder(me, await placeOrder(me, products));
    },
  }),
  route({
    method: 'POST',
    url: '/me/orders/:id/payment',
    summary: "Hand in the billing service's reference",
    role: 'member',
    body: paymentSchema,
    handle: ({ me, params, body }) =>
      recordPayment(me, params.id, body.paymentRef).then(() => viewOrder(me, params.id)),
  }),
  route({
    method: 'POST',
    url: '/me/orders/:id/cancel',
    summary: 'Give up an order that has no payment',
    role: 'member',
    async handle({ me, params }) {
      const order = await requireOrder(me, params.id, 'awaiting_payment');
      if (order.paymentRef)
        throw invalid('already_paid', 'This order has a payment, so only our staff can cancel it.');
      await endOrder(me, order, 'cancelled');
    },
  }),
];
