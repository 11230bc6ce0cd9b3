import type { List } from '@vena/core/api';
import type { OrderView, StaffOrder } from '@vena/core/shop';

import { openMemberAsStaff, openRowsAsStaff, type Scope } from '../access';
import { notFound } from '../http';
import { viewOrders } from './views';

const PAGE_SIZE = 25;
const DAY_MS = 86_400_000;

/** Work lists come longest-waiting first, and all orders newest first. */
export async function listOrdersForStaff(
  staff: Scope,
  { view, email, cursor }: { view: OrderView; email?: string; cursor: number }
): Promise<List<StaffOrder>> {
  let found = staff.unrestricted
    .selectFrom('orders')
    .selectAll()
    .offset(cursor)
    .limit(PAGE_SIZE + 1);
  if (email)
    found = found.where('userId', 'in', eb =>
      eb.selectFrom('users').select('users.id').where('email', '=', email)
    );
  if (view === 'payment')
    found = found.where('status', '=', 'awaiting_payment').where('paymentRef', 'is not', null);
  if (view === 'booked') found = found.where('status', '=', 'scheduled');
  if (view === 'drawn' || view === 'overdue') found = found.where('status', '=', 'drawn');
  if (view === 'overdue')
    found = found.where('changedAt', '<', new Date(staff.now.getTime() - DAY_MS));
  const rows = await (
    view === 'all'
      ? found.orderBy('position', 'desc')
      : found.orderBy('changedAt').orderBy('position')
  ).execute();
  const opened = await openRowsAsStaff(
    staff,
    rows.slice(0, PAGE_SIZE),
    'order_listed',
    row => row.id
  );
  const orders = await viewOrders(staff, opened);
  const items = orders.map((order, index) => ({
    ...order,
    memberName: opened[index]?.member.profile.name ?? null,
    memberEmail: opened[index]?.member.email ?? '',
  }));
  return { items, next: rows.length > PAGE_SIZE ? String(cursor + PAGE_SIZE) : undefined };
}

/** Operations staff reach a member only through an order. */
export async function openOrderOwner(
  staff: Scope,
  orderId: string,
  action: string
): Promise<Scope> {
  const { userId } = await staff.unrestricted
    .selectFrom('orders')
    .select('userId')
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(notFound);
  return openMemberAsStaff(staff, userId, action, orderId);
}
