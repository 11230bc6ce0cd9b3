import { formatDay } from '../dates';
import type { OrderContent, Wallet } from './orders';
import type { Product } from './types';

export interface Quote extends OrderContent {
  /** The order takes the test of the running membership, or starts a membership and takes its test. */
  membership: 'use' | 'start' | null;
  creditsUsedCents: number;
  totalCents: number;
}

/** The price of a basket for this member, or why it cannot be ordered. The server's answer is the one that counts. */
export function quoteOrder(
  products: Product[],
  { membership, creditsCents }: Pick<Wallet, 'membership' | 'creditsCents'>
): Quote | { refusal: string } {
  const [test, another] = products.filter(product => product.kind !== 'addon');
  if (!test) return { refusal: 'Choose a test. Add-ons are drawn together with one.' };
  if (another) return { refusal: 'An order holds one test.' };
  const running = test.kind === 'membership' ? membership : null;
  if (running?.testsRemaining === 0) {
    return {
      refusal: `You have used this year's membership test. You can renew after ${formatDay(running.endsOn)}, or buy a single test now.`,
    };
  }
  const items = [test, ...products.filter(product => product !== test)].map(
    ({ id, kind, name, priceCents }) =>
      running && id === test.id
        ? { id, kind, name: 'Membership test', priceCents: 0 }
        : { id, kind, name, priceCents }
  );
  const price = items.reduce((sum, item) => sum + item.priceCents, 0);
  const creditsUsedCents = Math.min(creditsCents, price);
  return {
    items,
    markerCodes: [...new Set(products.flatMap(product => product.markerCodes))],
    membership: test.kind === 'membership' ? (running ? 'use' : 'start') : null,
    creditsUsedCents,
    totalCents: price - creditsUsedCents,
  };
}
