import { sql } from 'kysely';

import type { List } from '@vena/core/api';
import { notificationsQuerySchema, type Notification } from '@vena/core/doctor';

import { callerOf, notFound, route } from '../http';

const KEPT_IN_LIST = 100;

export const routes = [
  route({
    method: 'GET',
    url: '/me/notifications',
    role: 'member',
    query: notificationsQuerySchema,
    summary: 'The latest notifications; with `pending`, those that this device has still to show',
    async handle({ me, query, request }): Promise<List<Notification>> {
      let found = me
        .selectFrom('notifications')
        .select(['id', 'title', 'body', 'link', 'createdAt'])
        .orderBy('position', 'desc')
        .limit(KEPT_IN_LIST);
      if (query.pending)
        found = found
          .where('dismissed', '=', false)
          .where(sql<boolean>`${callerOf(request).signInId} <> all(shown_to)`);
      return {
        items: (await found.execute()).map(row => ({
          ...row,
          createdAt: row.createdAt.toISOString(),
        })),
      };
    },
  }),
  route({
    method: 'POST',
    url: '/me/notifications/:id/shown',
    role: 'member',
    summary: 'Record that this device has shown a notification',
    async handle({ me, params, request }) {
      const { signInId } = callerOf(request);
      const { numUpdatedRows } = await me
        .updateTable('notifications')
        .set({ shownTo: sql`array_append(array_remove(shown_to, ${signInId}), ${signInId})` })
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows) throw notFound();
    },
  }),
];
