import { object } from 'yup';

import { dayField, pastDayField } from '@vena/core/api';
import { addDays } from '@vena/core/dates';
import { wearablesSchema } from '@vena/core/wearables';

import { route } from '../http';
import type { Subject } from '../services';
import { eraseWearables, loadWearables, saveWearables } from './store';

export { loadWearables, saveWearables };

const DEFAULT_DAYS = 90;

export const wearables: Subject = {
  routes: [
    route({
      method: 'PUT',
      url: '/me/wearables',
      summary: 'Add or replace days of wearable readings',
      role: 'member',
      body: wearablesSchema,
      handle: ({ me, body }) => saveWearables(me, body.days),
    }),
    route({
      method: 'GET',
      url: '/me/wearables',
      summary: 'Wearable days, oldest first; the last 90 by default',
      role: 'member',
      query: object({ from: pastDayField(), to: dayField() }),
      async handle({ me, query }) {
        const to = query.to && query.to < me.today ? query.to : me.today;
        return {
          items:
            (await loadWearables(me, [[query.from ?? addDays(to, 1 - DEFAULT_DAYS), to]])) ?? [],
        };
      },
    }),
    route({
      method: 'DELETE',
      url: '/me/wearables',
      summary: 'Erase all wearable data',
      role: 'member',
      handle: ({ me }) => eraseWearables(me),
    }),
  ],
};
