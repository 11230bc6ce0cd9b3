import { randomUUID } from 'node:crypto';

import type { Selectable, Updateable } from 'kysely';

import { quoteOrder, type OrderStatus, type Product } from '@vena/core/shop';

import type { Scope } from '../access';
import { invalid, notFound } from '../http';
import { fingerprintOf } from './codes';
import type { OrdersTable } from './tables';
import {
  addCredits,
  addMembershipTests,
  listRunningMemberships,
  loadWallet,
  startMembership,
} from './wallet';

export type OrderRow = Selectable<OrdersTable>;

declare module '../access/events' {
  interface MemberEvents {
    orderEnded: { orderId: string };
  }
}

const MAX_OPEN_ORDERS = 10;

/** The member's order, if it is in one of these states. */
export async function requireOrder(
  me: Scope,
  id: string,
  ...statuses: OrderStatus[]
): Promise<OrderRow> {
  const order = await me
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (statuses.length && !statuses.includes(order.status)) {
    throw invalid(
      'wrong_status',
      `That is not possible, as this order is ${order.status.replace('_', ' ')}.`
    );
  }
  return order;
}

export async function updateOrder(
  me: Scope,
  id: string,
  changes: Updateable<OrdersTable>
): Promise<void> {
  await me
    .updateTable('orders')
    .set({ ...changes, changedAt: me.now })
    .where('id', '=', id)
    .execute();
}

export async function markPaid(me: Scope, id: string): Promise<void> {
  const order = await requireOrder(me, id, 'awaiting_payment');
  const membershipId = order.startsMembership
    ? await startMembership(me, 'purchase', 0)
    : order.membershipId;
  await updateOrder(me, id, { status: 'paid', membershipId });
}

async function checkRoom(me: Scope, startsMembership: boolean): Promise<void> {
  const unbooked = await me
    .selectFrom('orders')
    .select(['status', 'startsMembership'])
    .where('status', 'in', ['awaiting_payment', 'paid'])
    .execute();
  if (unbooked.length >= MAX_OPEN_ORDERS)
    throw invalid('too_many_orders', 'Pay for or book your open orders first.');
  if (
    startsMembership &&
    unbooked.some(order => order.startsMembership && order.status === 'awaiting_payment')
  ) {
    throw invalid(
      'membership_pending',
      'A membership of yours is already waiting for its payment.'
    );
  }
}

/** Sets the price, and holds the credits and the membership's test until the order is paid or cancelled. */
export async function placeOrder(me: Scope, products: Product[]): Promise<string> {
  const quote = quoteOrder(products, await loadWallet(me));
  if ('refusal' in quote) throw invalid('not_orderable', quote.refusal);
  const { items, markerCodes, totalCents, creditsUsedCents, membership } = quote;
  await checkRoom(me, membership === 'start');
  const used =
    membership === 'use'
      ? (await listRunningMemberships(me)).find(({ testsRemaining }) => testsRemaining > 0)
      : undefined;
  if (used) await addMembershipTests(me, used.id, -1);
  await addCredits(me, -creditsUsedCents);
  const id = randomUUID();
  await me
    .insertInto('orders', {
      id,
      status: 'awaiting_payment',
      content: me.seal({ items, markerCodes }),
      totalCents,
      creditsUsedCents,
      startsMembership: membership === 'start',
      membershipId: used?.id,
      createdAt: me.now,
      changedAt: me.now,
    })
    .execute();
  if (totalCents === 0) await markPaid(me, id);
  return id;
}

export async function recordPayment(me: Scope, id: string, paymentRef: string): Promise<void> {
  const order = await requireOrder(me, id);
  // The app sends a receipt again when it could not tell whether the first one arrived.
  if (order.paymentRef === paymentRef) return;
  await requireOrder(me, id, 'awaiting_payment');
  if (order.paymentRef) throw invalid('already_paid', 'This order already has a payment.');
  const fresh = await me.unrestricted
    .insertInto('spentPayments')
    .values({ fingerprint: fingerprintOf(paymentRef) })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!fresh) throw invalid('payment_used', 'This payment has already been used.');
  await updateOrder(me, id, { paymentRef });
  // No billing service vouches for a reference, so in production staff confirm it.
  if (me.services.settings.mode === 'local') await markPaid(me, id);
}

/** Gives back credits and the membership's test. Ending the order that bought a membership ends that too. */
export async function endOrder(
  me: Scope,
  order: OrderRow,
  status: 'cancelled' | 'refunded'
): Promise<void> {
  await updateOrder(me, order.id, { status });
  if (order.status === 'cancelled') return;
  const { membershipId } = order;
  if (membershipId && order.startsMembership)
    await me.deleteFrom('memberships').where('id', '=', membershipId).execute();
  await addCredits(me, order.creditsUsedCents);
  if (membershipId && !order.startsMembership) await addMembershipTests(me, membershipId, 1);
  await me.emit('orderEnded', { orderId: order.id });
}
