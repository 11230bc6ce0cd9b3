import { sql } from 'kysely';

import type { List } from '@vena/core/api';
import { accessQuerySchema, type AccessEntry } from '@vena/core/doctor';

import { route } from '../http';
import { nameOf, openStaff } from './doctors';

const PAGE_SIZE = 100;

export const accessLogRoute = route({
  method: 'GET',
  url: '/me/access-log',
  role: 'member',
  query: accessQuerySchema,
  summary:
    'Which staff read or wrote the member’s data, newest first; repeats within an hour are one entry',
  async handle({ me, query }): Promise<List<AccessEntry>> {
    const rows = await me
      .selectFrom('auditEntries')
      .select([
        'staffId',
        'action',
        sql<string>`max(id)`.as('id'),
        sql<Date>`max(at)`.as('at'),
        sql<number>`count(*)::int`.as('times'),
      ])
      .groupBy(['staffId', 'action', 'targetId', sql`date_trunc('hour', at)`])
      .$if(query.cursor !== undefined, grouped => grouped.having(sql`max(id)`, '<', query.cursor))
      .orderBy(sql`max(id)`, 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    const staff = rows.length > 0 ? await openStaff(me) : [];
    const items = rows.slice(0, PAGE_SIZE).map(({ staffId, at, ...entry }) => {
      const person = staff.find(({ id }) => id === staffId);
      return {
        ...entry,
        at: at.toISOString(),
        staffName: person ? nameOf(person) : 'Former staff',
        role: person?.role ?? null,
      };
    });
    return { items, next: rows.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
  },
});
