import { Readable } from 'node:stream';

import { route } from '../http';
import type { Subject } from '../services';
import { loadTests } from '../tests';
import { listEntries, zipEntries } from './archive';
import { writePage } from './page';

export { CONSENTED } from './consented';

export const dataExport: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/export',
      summary: 'A ZIP of every row and original file, with results also as CSV and FHIR',
      role: 'member',
      perMinute: 5,
      async handle({ me, reply }) {
        const entries = await listEntries(me);
        void reply
          .type('application/zip')
          .header('content-disposition', `attachment; filename="vena-${me.today}.zip"`);
        return Readable.from(zipEntries(entries), { objectMode: false });
      },
    }),
    route({
      method: 'GET',
      url: '/me/export/page',
      summary: 'The readable record, as a page to print',
      role: 'member',
      perMinute: 20,
      handle: async ({ me }) => writePage(me, await loadTests(me)),
    }),
  ],
};
