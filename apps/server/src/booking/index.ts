import {
  appointmentSchema,
  CANCEL_HOURS,
  locationQuerySchema,
  locationSchema,
  mayCancel,
  searchLocations,
} from '@vena/core/shop';

import type { Scope } from '../access';
import { invalid, notFound, route } from '../http';
import type { Subject } from '../services';
import { requireOrder, updateOrder, viewOrder } from '../shop';
import { closeAppointment, listFreeSlots, takeSeat } from './appointments';
import { readLocationFile } from './locationFile';
import { findOpenLocation, listLocations, saveLocations } from './locations';
import { seedSampleLocations } from './sampleLocations';

export { closeAppointment };

const MAX_FILE_BYTES = 1_000_000;

async function cancelInTime(me: Scope, orderId: string): Promise<void> {
  const startsAt = await closeAppointment(me, orderId, 'cancelled');
  if (startsAt && !mayCancel(startsAt, me.now)) {
    throw invalid(
      'too_late',
      `An appointment can be changed until ${CANCEL_HOURS} hours before it starts.`
    );
  }
}

const memberRoutes = [
  route({
    method: 'GET',
    url: '/locations',
    summary: 'The open locations; with `search`, those of a town or postcode',
    role: 'member',
    query: locationQuerySchema,
    async handle({ me, query }) {
      const open = (await listLocations(me.unrestricted)).filter(location => location.open);
      return { items: query.search ? searchLocations(open, query.search) : open };
    },
  }),
  route({
    method: 'GET',
    url: '/locations/:id/slots',
    summary: 'The free starts of the next four weeks',
    role: 'member',
    handle: async ({ me, params }) => ({
      items: await listFreeSlots(me, await findOpenLocation(me.unrestricted, params.id)),
    }),
  }),
  route({
    method: 'PUT',
    url: '/me/orders/:id/appointment',
    summary: 'Book the draw, or move it',
    role: 'member',
    body: appointmentSchema,
    async handle({ me, params: { id }, body }) {
      await requireOrder(me, id, 'paid', 'scheduled');
      if (!me.profile.name || !me.profile.birthDate) {
        throw invalid(
          'profile_incomplete',
          'The laboratory needs your name and date of birth. Add them to your profile first.'
        );
      }
      await cancelInTime(me, id);
      await takeSeat(
        me,
        id,
        await findOpenLocation(me.unrestricted, body.locationId),
        new Date(body.startsAt)
      );
      await updateOrder(me, id, { status: 'scheduled' });
      return viewOrder(me, id);
    },
  }),
  route({
    method: 'DELETE',
    url: '/me/orders/:id/appointment',
    summary: 'Cancel the appointment; the order stays paid',
    role: 'member',
    async handle({ me, params: { id } }) {
      await requireOrder(me, id, 'scheduled');
      await cancelInTime(me, id);
      await updateOrder(me, id, { status: 'paid' });
      return viewOrder(me, id);
    },
  }),
];

const adminRoutes = [
  route({
    method: 'GET',
    url: '/admin/locations',
    summary: 'Every location',
    role: 'admin',
    handle: async ({ me }) => ({ items: await listLocations(me.unrestricted) }),
  }),
  route({
    method: 'POST',
    url: '/admin/locations',
    summary: 'Add a location',
    role: 'admin',
    body: locationSchema,
    handle: ({ me, body }) => saveLocations(me.unrestricted, [body]),
  }),
  route({
    method: 'PUT',
    url: '/admin/locations/:id',
    summary: 'Change or close a location',
    role: 'admin',
    body: locationSchema,
    async handle({ me, params, body }) {
      const others = (await listLocations(me.unrestricted)).filter(({ id }) => id !== params.id);
      if (others.some(({ name, postcode }) => name === body.name && postcode === body.postcode)) {
        throw invalid('duplicate', 'Another location has this name and postcode.');
      }
      await me.unrestricted
        .updateTable('locations')
        .set(body)
        .where('id', '=', params.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    },
  }),
  route({
    method: 'POST',
    url: '/admin/locations/import',
    summary: 'Add or update locations from a CSV file, as a multipart `file` part',
    role: 'admin',
    async prepare({ request }) {
      const file =
        request.isMultipart() && (await request.file({ limits: { fileSize: MAX_FILE_BYTES } }));
      if (!file) throw invalid('no_file', 'Send the CSV file as a multipart part named "file".');
      return readLocationFile(await file.toBuffer());
    },
    handle: ({ me, prepared }) =>
      saveLocations(me.unrestricted, prepared).then(() => ({ imported: prepared.length })),
  }),
];

export const booking: Subject = {
  routes: [...memberRoutes, ...adminRoutes],
  setUp: (_app, services) => seedSampleLocations(services),
  on: {
    orderEnded: async (me, { orderId }) => void (await closeAppointment(me, orderId, 'cancelled')),
  },
};
