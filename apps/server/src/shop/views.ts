import { CURRENCY, type Order } from '@vena/core/shop';

import type { Scope } from '../access';
import { requireOrder, type OrderRow } from './orders';
import { loadAppointments } from '../booking/appointments';

/** Each row is opened with its own member's key. */
export async function viewOrders(
  reader: Scope,
  rows: { row: OrderRow; member: Scope }[]
): Promise<Order[]> {
  const appointments = await loadAppointments(
    reader.unrestricted,
    rows.map(({ row }) => row.id)
  );
  return rows.map(({ row, member }) => {
    const { id, status, totalCents, creditsUsedCents, paymentRef, testId } = row;
    return {
      ...member.open(row.content),
      id,
      status,
      totalCents,
      creditsUsedCents,
      currency: CURRENCY,
      paymentRef,
      testId,
      appointment: appointments.get(id) ?? null,
      createdAt: row.createdAt.toISOString(),
      changedAt: row.changedAt.toISOString(),
    };
  });
}

export async function viewOrder(me: Scope, id: string): Promise<Order | undefined> {
  return (await viewOrders(me, [{ row: await requireOrder(me, id), member: me }]))[0];
}
