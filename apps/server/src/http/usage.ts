import type { FastifyRequest } from 'fastify';

import { dayIn } from '@vena/core/dates';

import type { Scope } from '../access';

declare module '../database/tables' {
  interface Tables {
    usageCounts: { day: string; route: string; count: number };
  }
}

/** With the analytics consent, adds a write to the day's count for its route pattern, which names no one. */
export function countUse(me: Scope, { method, routeOptions }: FastifyRequest): void {
  if (!me.consents.analytics || me.sample) return;
  me.afterCommit(async () => {
    await me.services.unrestricted
      .insertInto('usageCounts')
      .values({ day: dayIn(null, me.now), route: `${method} ${routeOptions.url}`, count: 1 })
      .onConflict(conflict =>
        conflict
          .columns(['day', 'route'])
          .doUpdateSet(eb => ({ count: eb('usageCounts.count', '+', 1) }))
      )
      .execute();
  });
}
