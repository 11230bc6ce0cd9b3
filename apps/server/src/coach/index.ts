import { suggestQuestions } from '@vena/coach';
import type { List } from '@vena/core/api';
import { historyQuerySchema } from '@vena/core/coach';

import { route } from '../http';
import { loadMemories } from '../memories';
import type { Subject } from '../services';
import { loadContext } from './context';
import { listExchanges, moveHorizon } from './exchanges';
import { serveCoach } from './socket';

export { listExchanges } from './exchanges';

export const coach: Subject = {
  setUp: serveCoach,
  on: {
    async memoriesChanged(me, { erased }) {
      if (erased) await moveHorizon(me);
    },
    // Earlier replies may quote what has just been withdrawn.
    testDeleted: moveHorizon,
    async consentsChanged(me, { before }) {
      if (before.wearables && !me.consents.wearables) await moveHorizon(me);
    },
  },
  routes: [
    route({
      method: 'GET',
      url: '/me/coach/messages',
      role: 'member',
      query: historyQuerySchema,
      summary: 'The conversation with the coach, newest first',
      handle: async ({ me, query }) => listExchanges(me, await loadMemories(me), query.cursor),
    }),
    route({
      method: 'DELETE',
      url: '/me/coach/messages',
      role: 'member',
      summary: 'Clear the conversation; memories stay',
      async handle({ me }) {
        await me.deleteFrom('coachExchanges').execute();
      },
    }),
    route({
      method: 'GET',
      url: '/me/coach/suggestions',
      role: 'member',
      summary: "Questions that suit the member's data",
      handle: async ({ me }): Promise<List<string>> => ({
        items: suggestQuestions(await loadContext(me, await loadMemories(me))),
      }),
    }),
  ],
};
