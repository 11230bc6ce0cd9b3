import { sql } from 'kysely';

import { publicRoute } from './http';
import type { Subject } from './services';

export const health: Subject = {
  routes: [
    publicRoute({
      method: 'GET',
      url: '/health',
      summary: 'Whether the server and its database answer',
      async handle({ services }) {
        await sql`select 1`.execute(services.unrestricted);
        return { status: 'ok' };
      },
    }),
  ],
};
