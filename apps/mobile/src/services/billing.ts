import { randomUUID } from 'expo-crypto';

import type { List } from '@vena/core/api';
import type { Product } from '@vena/core/shop';

import { readSealed, writeSealed } from './device/vault';
import { call } from './http';

export interface Receipt {
  status: 'paid';
  paymentRef: string;
  orderId: string;
}

/** A payment service. The server has set the order's price before `purchase` is called. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (
    productId: string,
    order: { id: string; totalCents: number }
  ) => Promise<Receipt | { status: 'cancelled' | 'failed'; paymentRef: null }>;
  /** The latest payments, so that one whose receipt never reached the server is not lost. */
  restore: () => Promise<Receipt[]>;
}

const RECEIPTS = 'vena.receipts';
const KEPT_RECEIPTS = 20;

async function restore(): Promise<Receipt[]> {
  return JSON.parse((await readSealed(RECEIPTS)) ?? '[]') as Receipt[];
}

/** Approves at once and moves no money. A server in production mode waits for staff to confirm it. */
export const billing: Billing = {
  getProducts: async () => (await call<List<Product>>({ url: '/products' })).items,
  async purchase(_productId, order) {
    const receipt: Receipt = {
      status: 'paid',
      paymentRef: `local-${randomUUID()}`,
      orderId: order.id,
    };
    await writeSealed(
      RECEIPTS,
      JSON.stringify([...(await restore()), receipt].slice(-KEPT_RECEIPTS))
    );
    return receipt;
  },
  restore,
};
