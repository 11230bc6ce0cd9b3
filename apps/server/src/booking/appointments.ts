import { randomUUID } from 'node:crypto';

import type { Appointment, Location } from '@vena/core/shop';

import type { Scope } from '../access';
import type { Database } from '../database';
import { invalid } from '../http';
import { listStarts } from './slots';

declare module '../database/tables' {
  interface Tables {
    appointments: {
      id: string;
      userId: string;
      orderId: string;
      locationId: string;
      startsAt: Date;
      seat: number;
      status: Appointment['status'];
    };
  }
}

/** Each order's latest appointment that was not cancelled. */
export async function loadAppointments(
  db: Database,
  orderIds: string[]
): Promise<Map<string, Appointment>> {
  if (!orderIds.length) return new Map();
  const rows = await db
    .selectFrom('appointments')
    .innerJoin('locations', 'locations.id', 'locationId')
    .select([
      'appointments.id',
      'orderId',
      'startsAt',
      'status',
      'locationId',
      'name',
      'address',
      'postcode',
      'town',
      'timeZone',
    ])
    .where('orderId', 'in', orderIds)
    .where('status', '<>', 'cancelled')
    .orderBy('startsAt')
    .execute();
  return new Map(
    rows.map(({ id, orderId, startsAt, status, locationId, ...place }) => [
      orderId,
      { id, status, startsAt: startsAt.toISOString(), location: { id: locationId, ...place } },
    ])
  );
}

export async function listFreeSlots(me: Scope, location: Location): Promise<string[]> {
  const full = await me.unrestricted
    .selectFrom('appointments')
    .select('startsAt')
    .where('locationId', '=', location.id)
    .where('status', '<>', 'cancelled')
    .where('startsAt', '>', me.now)
    .groupBy('startsAt')
    .having(eb => eb.fn.countAll(), '>=', location.seats)
    .execute();
  const taken = new Set(full.map(({ startsAt }) => startsAt.getTime()));
  return listStarts(location, me.now).flatMap(start =>
    taken.has(start) ? [] : new Date(start).toISOString()
  );
}

/** The unique index on place, time and seat is what stops a slot being overbooked. */
export async function takeSeat(
  me: Scope,
  orderId: string,
  location: Location,
  startsAt: Date
): Promise<void> {
  const offered = (await listFreeSlots(me, location)).includes(startsAt.toJSON());
  for (let seat = 0; offered && seat < location.seats; seat++) {
    const taken = await me
      .insertInto('appointments', {
        id: randomUUID(),
        orderId,
        locationId: location.id,
        startsAt,
        seat,
        status: 'booked',
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (taken) return;
  }
  throw invalid('slot_taken', 'That time is not free. Please choose another.');
}

/** Ends the order's booked appointment, if it has one, and returns when that was to start. */
export async function closeAppointment(
  me: Scope,
  orderId: string,
  status: Exclude<Appointment['status'], 'booked'>
): Promise<Date | undefined> {
  const closed = await me
    .updateTable('appointments')
    .set({ status })
    .where('orderId', '=', orderId)
    .where('status', '=', 'booked')
    .returning('startsAt')
    .executeTakeFirst();
  return closed?.startsAt;
}
