import { ApiError } from '@/services/apiError';
import { billing, type Receipt } from '@/services/billing';
import type { Order } from '@vena/core/shop';

import type { Thunk } from '..';
import { sendNow } from './direct';

function handIn({ orderId, paymentRef }: Receipt): Thunk {
  return sendNow('POST', `/me/orders/${orderId}/payment`, { paymentRef });
}

export function isUnpaid({ status, paymentRef }: Order): boolean {
  return status === 'awaiting_payment' && !paymentRef;
}

/** Hands in the receipts of purchases that were cut off midway. Returns whether it found any. */
export function restorePurchases(orders: Order[]): Thunk<Promise<boolean>> {
  return async dispatch => {
    const lost = (await billing.restore()).filter(({ orderId }) =>
      orders.some(order => order.id === orderId && isUnpaid(order))
    );
    for (const receipt of lost) await dispatch(handIn(receipt));
    return lost.length > 0;
  };
}

const NOT_PAID = {
  cancelled: 'The payment was cancelled, and nothing was charged.',
  failed: 'The payment failed, and nothing was charged.',
};

export function payFor(order: Order): Thunk {
  return async dispatch => {
    if (!isUnpaid(order) || (await dispatch(restorePurchases([order])))) return;
    const outcome = await billing.purchase(order.items[0]?.id ?? '', order);
    if (outcome.status === 'paid') return dispatch(handIn(outcome));
    await dispatch(sendNow('POST', `/me/orders/${order.id}/cancel`));
    throw new ApiError(422, { code: outcome.status, message: NOT_PAID[outcome.status] });
  };
}
