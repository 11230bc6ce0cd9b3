import {
  doctorMessageSchema,
  draftSchema,
  letterSchema,
  queueQuerySchema,
  settleSchema,
  type AuditAction,
} from '@vena/core/doctor';

import { openMemberAsStaff, type Scope } from '../access';
import { notFound, route } from '../http';
import { loadTest } from '../tests';
import { loadReport, sendPage } from '../uploads';
import {
  checkRevision,
  holdCase,
  LETTER_SENT,
  releaseCase,
  sendLetter,
  sendMessage,
  settleCase,
} from './answer';
import { announceChange, loadCase, saveCase, type Case } from './cases';
import { viewCase } from './caseView';
import { nameOf } from './doctors';
import { countQueues, listQueue } from './queues';

/** A doctor's way to a member: through a case, audited. In a write, the member's lock orders rival doctors. */
async function reach(
  doctor: Scope,
  testId: string,
  action: AuditAction
): Promise<{ member: Scope; current: Case }> {
  const { userId } = await doctor.unrestricted
    .selectFrom('doctorCases')
    .select('userId')
    .where('testId', '=', testId)
    .executeTakeFirstOrThrow(notFound);
  const member = await openMemberAsStaff(doctor, userId, action, testId);
  return { member, current: await loadCase(member, testId) };
}

async function hold(
  doctor: Scope,
  testId: string,
  action: AuditAction,
  revision?: number
): Promise<{ member: Scope; current: Case }> {
  const reached = await reach(doctor, testId, action);
  holdCase(doctor, reached.current);
  checkRevision(reached.current, revision);
  return reached;
}

// No write returns a member's data: a kept answer is sealed with the doctor's key, and would outlive the member's.
export const caseRoutes = [
  route({
    method: 'GET',
    url: '/doctor/queue',
    role: 'doctor',
    query: queueQuerySchema,
    summary: 'One page of a queue, most urgent first',
    handle: ({ me, query }) => listQueue(me, query),
  }),
  route({
    method: 'GET',
    url: '/doctor/counts',
    role: 'doctor',
    summary: 'How many cases each queue holds',
    handle: ({ me }) => countQueues(me),
  }),
  route({
    method: 'GET',
    url: '/doctor/tests/:id',
    role: 'doctor',
    summary: 'A case',
    async handle({ me, params }) {
      const { member, current } = await reach(me, params.id, 'case_read');
      return viewCase(me, member, current);
    },
  }),
  route({
    method: 'GET',
    url: '/doctor/tests/:id/pages/:index',
    role: 'doctor',
    perMinute: 120,
    summary: 'A page of the uploaded report as a JPEG, counted from 0',
    async handle({ me, params, services, reply }) {
      const { member } = await reach(me, params.id, 'report_read');
      const { fileId } = await loadTest(member, params.id);
      if (!fileId) throw notFound();
      return sendPage(services, reply, await loadReport(member, fileId), params.index);
    },
  }),
  route({
    method: 'POST',
    url: '/doctor/tests/:id/claim',
    role: 'doctor',
    summary: 'Claim a case, or renew the claim',
    async handle({ me, params }) {
      const { member, current } = await hold(me, params.id, 'case_claimed');
      await saveCase(member, current);
      announceChange(member);
    },
  }),
  route({
    method: 'DELETE',
    url: '/doctor/tests/:id/claim',
    role: 'doctor',
    summary: 'Give up one’s own claim',
    async handle({ me, params }) {
      const { member, current } = await reach(me, params.id, 'case_released');
      if (current.claimedBy === me.id) await releaseCase(member, current);
    },
  }),
  route({
    method: 'PUT',
    url: '/doctor/tests/:id/draft',
    role: 'doctor',
    body: draftSchema,
    summary: 'Save the draft letter, which renews the claim',
    async handle({ me, params, body }) {
      const { member, current } = await hold(me, params.id, 'draft_saved');
      if (current.thread) throw LETTER_SENT;
      if (current.summary.withdrawn) throw notFound();
      await saveCase(member, {
        ...current,
        draft: { ...body, revision: body.revision ?? current.summary.revision },
      });
    },
  }),
  route({
    method: 'POST',
    url: '/doctor/tests/:id/letter',
    role: 'doctor',
    body: letterSchema,
    summary: 'Send the letter; it claims an unclaimed case',
    async handle({ me, params, body }) {
      const { member, current } = await hold(me, params.id, 'letter_sent', body.revision);
      await sendLetter(nameOf(me), member, current, body);
    },
  }),
  route({
    method: 'POST',
    url: '/doctor/tests/:id/messages',
    role: 'doctor',
    body: doctorMessageSchema,
    summary: 'Follow a letter with a message, a question or an addendum',
    async handle({ me, params, body }) {
      const { member, current } = await hold(me, params.id, 'message_sent', body.revision);
      await sendMessage(me, member, current, body);
    },
  }),
  route({
    method: 'POST',
    url: '/doctor/tests/:id/settle',
    role: 'doctor',
    body: settleSchema,
    summary: 'Take a case out of a queue, with a note',
    async handle({ me, params, body }) {
      const { member, current } = await hold(me, params.id, 'case_settled', body.revision);
      await settleCase(me, member, current, body);
    },
  }),
];
