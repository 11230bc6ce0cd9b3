import { findLesson, progressSchema, withProgress, type Progress } from '@vena/core/learning';

import type { Scope } from '../access';
import { notFound, route } from '../http';
import type { Sealed } from '../sealing';
import type { Subject } from '../services';

declare module '../database/tables' {
  interface Tables {
    /** Sealed, since what someone reads says something of their health. */
    learningProgress: { userId: string; percents: Sealed<Progress> };
  }
}

async function loadProgress(me: Scope): Promise<Progress> {
  const row = await me.selectFrom('learningProgress').select('percents').executeTakeFirst();
  return row ? me.open(row.percents) : {};
}

export const learning: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/learning',
      summary: 'The percent reached, by lesson',
      role: 'member',
      handle: ({ me }) => loadProgress(me),
    }),
    route({
      method: 'PUT',
      url: '/me/learning/:lesson',
      summary: 'Record progress in a lesson; it never goes back',
      role: 'member',
      body: progressSchema,
      async handle({ me, params, body }) {
        if (!findLesson(params.lesson)) throw notFound();
        const percents = me.seal(withProgress(await loadProgress(me), params.lesson, body.percent));
        await me
          .insertInto('learningProgress', { percents })
          .onConflict(conflict => conflict.column('userId').doUpdateSet({ percents }))
          .execute();
      },
    }),
  ],
};
