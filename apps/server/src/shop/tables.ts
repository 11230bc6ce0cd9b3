import type { Generated } from 'kysely';

import type { Day } from '@vena/core/dates';
import type { OrderContent, OrderStatus } from '@vena/core/shop';

import type { Sealed } from '../sealing';

export interface OrdersTable {
  id: string;
  userId: string;
  position: Generated<string>;
  status: OrderStatus;
  content: Sealed<OrderContent>;
  totalCents: number;
  creditsUsedCents: number;
  paymentRef: string | null;
  startsMembership: boolean;
  /** The membership whose test the order took. */
  membershipId: string | null;
  testId: string | null;
  createdAt: Date;
  changedAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    orders: OrdersTable;
    wallets: {
      userId: string;
      referralCode: string;
      creditsCents: Generated<number>;
      referredBy: string | null;
      /** The member's first lab test has been resulted. */
      referralClosed: Generated<boolean>;
    };
    memberships: {
      id: string;
      userId: string;
      startsOn: Day;
      endsOn: Day;
      testsRemaining: number;
      source: 'purchase' | 'gift';
    };
    spentPayments: { fingerprint: string };
    giftCodes: {
      id: Generated<string>;
      fingerprint: string;
      position: Generated<string>;
      ending: string;
      productId: string;
      expiresOn: Day;
      redeemed: Generated<boolean>;
    };
  }
}
