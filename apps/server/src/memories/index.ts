import type { List } from '@vena/core/api';
import type { KeptMemory } from '@vena/core/coach';

import { notFound, route } from '../http';
import type { Subject } from '../services';
import { changeMemories, loadMemories } from './store';

export { changeMemories, loadMemories } from './store';

export const memories: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/memories',
      role: 'member',
      summary: 'What the coach remembers, newest first',
      handle: async ({ me }): Promise<List<KeptMemory>> => ({
        items: (await loadMemories(me)).reverse(),
      }),
    }),
    route({
      method: 'DELETE',
      url: '/me/memories/:id',
      role: 'member',
      summary: 'Delete one memory',
      async handle({ me, params }) {
        const { deleted } = await changeMemories(me, { forget: [params.id] });
        if (deleted === 0) throw notFound();
      },
    }),
  ],
};
