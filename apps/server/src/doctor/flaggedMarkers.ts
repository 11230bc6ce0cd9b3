import type { Generated } from 'kysely';

import { DEFAULT_FLAGGED_MARKERS, flaggedMarkersSchema } from '@vena/core/doctor';
import type { MarkerCode } from '@vena/core/markers';

import type { Scope } from '../access';
import { route } from '../http';

declare module '../database/tables' {
  interface Tables {
    /** Every version is kept, to show who chose the list that a test was assessed by. */
    flaggedMarkerLists: {
      id: Generated<string>;
      markers: MarkerCode[];
      doctorId: string;
      savedAt: Date;
    };
  }
}

export async function loadFlaggedMarkers(scope: Scope): Promise<MarkerCode[]> {
  const latest = await scope.unrestricted
    .selectFrom('flaggedMarkerLists')
    .select('markers')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.markers ?? DEFAULT_FLAGGED_MARKERS;
}

export const flaggedMarkerRoutes = [
  route({
    method: 'GET',
    url: '/doctor/flagged-markers',
    role: 'doctor',
    summary: 'The markers whose high or low result goes to review',
    handle: async ({ me }) => ({ markers: await loadFlaggedMarkers(me) }),
  }),
  route({
    method: 'PUT',
    url: '/doctor/flagged-markers',
    role: 'doctor',
    body: flaggedMarkersSchema,
    summary: 'Replace that list, for tests saved or corrected from now on',
    async handle({ me, body }) {
      const markers = [...new Set(body.markers)];
      await me.unrestricted
        .insertInto('flaggedMarkerLists')
        .values({ markers, doctorId: me.id, savedAt: me.now })
        .execute();
      return { markers };
    },
  }),
];
