import { randomUUID } from 'node:crypto';

import { habitSchema } from '@vena/core/habits';

import { route } from '../http';
import type { Subject } from '../services';
import { deleteHabit, loadHabits, saveHabit } from './store';

export { loadHabits, saveHabit };

export const habits: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/habits',
      summary: 'Habits and supplements, earliest start first',
      role: 'member',
      handle: async ({ me }) => ({ items: await loadHabits(me) }),
    }),
    route({
      method: 'POST',
      url: '/me/habits',
      summary: 'Add a habit',
      role: 'member',
      body: habitSchema,
      handle: ({ me, body }) => saveHabit(me, { ...body, id: randomUUID() }),
    }),
    route({
      method: 'PUT',
      url: '/me/habits/:id',
      summary: 'Replace a habit, or add one under an id that the app chose',
      role: 'member',
      body: habitSchema,
      handle: ({ me, params, body }) => saveHabit(me, { ...body, id: params.id }),
    }),
    route({
      method: 'DELETE',
      url: '/me/habits/:id',
      summary: 'Delete a habit',
      role: 'member',
      handle: ({ me, params }) => deleteHabit(me, params.id),
    }),
  ],
};
