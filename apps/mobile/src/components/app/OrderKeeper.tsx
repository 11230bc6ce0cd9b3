import { useEffect } from 'react';

import { useAppDispatch, useResource } from '@/hooks';
import { useReminders } from '@/hooks/useReminders';
import type { Reminder } from '@/services/reminders';
import { ORDERS } from '@/services/shop';
import { restorePurchases } from '@/store/api/checkout';
import { fastingReminders, formatSlot, type Order } from '@vena/core/shop';

function remindersFor({ appointment }: Order): Reminder[] {
  if (appointment?.status !== 'booked') return [];
  const { evening, fastFrom } = fastingReminders(new Date(appointment.startsAt));
  const { time } = formatSlot(appointment.startsAt, appointment.location.timeZone);
  const link = '/app/orders';
  return [
    {
      at: evening,
      link,
      title: 'Your appointment is tomorrow',
      body: `It is at ${time}. Remember to come fasting.`,
    },
    {
      at: fastFrom,
      link,
      title: 'Time to start fasting',
      body: 'Only water from now until your appointment.',
    },
  ];
}

/** Keeps the fasting reminders in step with the appointments, and recovers a purchase that was cut off. */
export function OrderKeeper(): null {
  const dispatch = useAppDispatch();
  const orders = useResource(ORDERS, { always: true }).data?.items;
  useReminders('fasting', orders?.flatMap(remindersFor));
  useEffect(() => {
    if (orders) dispatch(restorePurchases(orders)).catch(() => undefined);
    // Once per change of the orders' states: a failure refetches them, and must not start another try.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [dispatch, orders?.map(order => order.id + order.status).join()]);
  return null;
}
