import multipart from '@fastify/multipart';

import type { Upload } from '@vena/core/uploads';

import { route } from '../http';
import type { Subject } from '../services';
import { receiveReport } from './receive';
import { sendOriginal, sendPage } from './send';
import { describeUpload, loadReport, removeDueFiles, storeReport } from './storage';
import { warnAbout } from './warnings';

export { describeUpload, loadReport, receiveReport, sendOriginal, sendPage, storeReport };

export const uploads: Subject = {
  async setUp(app) {
    await app.register(multipart);
  },
  sweep: removeDueFiles,
  on: { accountDeleting: me => me.afterCommit(() => removeDueFiles(me.services)) },
  routes: [
    route({
      method: 'POST',
      url: '/uploads',
      summary: 'Read a report: multipart, with one or more `file` parts and an optional `password`',
      role: 'member',
      perMinute: 30,
      prepare: ({ me, request, reply }) => receiveReport(me, request, reply),
      async handle({ me, prepared: { report, reading } }): Promise<Upload> {
        const { id, twins } = await storeReport(me, report, reading.pageCount);
        const { birthDates, ...found } = reading;
        return { ...found, fileId: id, warnings: await warnAbout(me, reading, twins) };
      },
    }),
    route({
      method: 'GET',
      url: '/uploads/:id',
      summary: 'The media types of an upload’s files, and its number of pages',
      role: 'member',
      async handle({ me, params }) {
        const { types, pageCount } = await describeUpload(me, params.id);
        return { types, pageCount };
      },
    }),
    route({
      method: 'GET',
      url: '/uploads/:id/files/:index',
      summary: 'An original file, counted from 0',
      role: 'member',
      handle: async ({ me, params, reply }) =>
        sendOriginal(reply, await loadReport(me, params.id), params.index),
    }),
    route({
      method: 'GET',
      url: '/uploads/:id/pages/:index',
      summary: 'A page as a JPEG, counted from 0',
      role: 'member',
      perMinute: 120,
      handle: async ({ me, params, reply, services }) =>
        sendPage(services, reply, await loadReport(me, params.id), params.index),
    }),
  ],
};
