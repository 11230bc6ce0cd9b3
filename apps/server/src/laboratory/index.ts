import { labResultsSchema, patientSchema, staffOrdersQuerySchema } from '@vena/core/shop';
import type { Upload } from '@vena/core/uploads';

import type { Scope } from '../access';
import { closeAppointment } from '../booking';
import { invalid, notFound, route, type Route } from '../http';
import { notify } from '../notifications';
import type { Subject } from '../services';
import {
  endOrder,
  listOrdersForStaff,
  markPaid,
  openOrderOwner,
  requireOrder,
  rewardInviter,
  updateOrder,
} from '../shop';
import { listTests, saveTest } from '../tests';
import { loadReport, receiveReport, sendPage, storeReport } from '../uploads';
import { checkPatient } from './patient';

const ORDERS_LINK = '/app/orders';

function step(
  name: string,
  summary: string,
  take: (member: Scope, orderId: string) => Promise<void>
): Route {
  return route({
    method: 'POST',
    url: `/admin/orders/:id/${name}` as '/admin/orders/:id/step',
    summary,
    role: 'admin',
    handle: async ({ me, params }) =>
      take(await openOrderOwner(me, params.id, 'order_changed'), params.id),
  });
}

function tell(member: Scope, body: string): Promise<void> {
  return notify(member, { title: 'News of your order', body, link: ORDERS_LINK });
}

const steps = [
  step('confirm-payment', 'Confirm that the payment has arrived', async (member, id) => {
    await markPaid(member, id);
    await tell(member, 'Your payment has arrived. You can book your appointment.');
  }),
  step('complete', 'Record that the blood was drawn', async (member, id) => {
    await requireOrder(member, id, 'scheduled');
    await closeAppointment(member, id, 'completed');
    await updateOrder(member, id, { status: 'drawn' });
  }),
  step('miss', 'Record that the member did not come', async (member, id) => {
    await requireOrder(member, id, 'scheduled');
    const startsAt = await closeAppointment(member, id, 'missed');
    if (startsAt && startsAt > member.now)
      throw invalid('too_early', 'This appointment has not started yet.');
    await updateOrder(member, id, { status: 'paid' });
    await tell(member, 'We missed you. You can book a new appointment.');
  }),
  step('cancel', 'Cancel an order that has no results', async (member, id) => {
    await endOrder(
      member,
      await requireOrder(member, id, 'awaiting_payment', 'paid', 'scheduled', 'drawn'),
      'cancelled'
    );
    await tell(member, 'Your order was cancelled.');
  }),
  step('refund', 'Record that the money was paid back', async (member, id) => {
    await endOrder(
      member,
      await requireOrder(member, id, 'paid', 'scheduled', 'drawn', 'cancelled'),
      'refunded'
    );
    await tell(member, 'Your order was refunded.');
  }),
];

/** What operations staff do with an order, from payment to results. */
export const laboratory: Subject = {
  routes: [
    ...steps,
    route({
      method: 'POST',
      url: '/admin/orders/:id/patient',
      summary: 'Check a name and birth date against the member of an order',
      role: 'admin',
      body: patientSchema,
      handle: async ({ me, params, body }) =>
        checkPatient((await openOrderOwner(me, params.id, 'identity_checked')).profile, body),
    }),
    route({
      method: 'GET',
      url: '/admin/orders/:id/uploads/:fileId/pages/:index',
      summary: 'A page of the report that is being entered, as a JPEG',
      role: 'admin',
      perMinute: 120,
      async handle({ me, params, reply, services }) {
        const member = await openOrderOwner(me, params.id, 'results_entered');
        await requireOrder(member, params.id, 'drawn');
        // A report that belongs to a saved test is the member's and the doctor's alone.
        if ((await listTests(member)).some(test => test.fileId === params.fileId.toLowerCase()))
          throw notFound();
        return sendPage(services, reply, await loadReport(member, params.fileId), params.index);
      },
    }),
    route({
      method: 'GET',
      url: '/admin/orders',
      summary: 'Orders, by what they wait for',
      role: 'admin',
      query: staffOrdersQuerySchema,
      handle: ({ me, query }) => listOrdersForStaff(me, query),
    }),
    route({
      method: 'POST',
      url: '/admin/orders/:id/uploads',
      summary: "Read the laboratory's report for an order",
      role: 'admin',
      perMinute: 30,
      prepare: ({ me, request, reply }) => receiveReport(me, request, reply),
      async handle({ me, params, prepared: { report, reading } }): Promise<Upload> {
        const member = await openOrderOwner(me, params.id, 'results_entered');
        await requireOrder(member, params.id, 'drawn');
        const { birthDates, ...found } = reading;
        if (birthDates.length && !birthDates.includes(member.profile.birthDate ?? '')) {
          throw invalid('wrong_patient', "The birth date on this report is not the member's.");
        }
        return {
          ...found,
          fileId: (await storeReport(member, report, reading.pageCount)).id,
          warnings: [],
        };
      },
    }),
    route({
      method: 'POST',
      url: '/admin/orders/:id/results',
      summary: "Enter an order's results, naming whom the report is about",
      role: 'admin',
      body: labResultsSchema,
      async handle({ me, params, body: { patient, ...test } }) {
        const member = await openOrderOwner(me, params.id, 'results_entered');
        await requireOrder(member, params.id, 'drawn');
        checkPatient(member.profile, patient);
        const testId = await saveTest(member, test, 'lab');
        await updateOrder(member, params.id, { status: 'resulted', testId });
        await rewardInviter(member);
        await notify(member, {
          title: 'Your results are in',
          body: 'Open Vena to read them.',
          link: `/app/tests/${testId}`,
        });
        return { testId };
      },
    }),
  ],
};
