import {
  linkToThread,
  MAX_REPLIES,
  readSchema,
  replySchema,
  screenReply,
  type DoctorThread,
  type Inbox,
  type Review,
} from '@vena/core/doctor';

import type { Scope } from '../access';
import { invalid, notFound, route } from '../http';
import { dismissNotifications } from '../notifications';
import { composeMessage } from './answer';
import {
  announceChange,
  isClaimed,
  loadCase,
  loadCases,
  saveCase,
  viewThread,
  type Case,
  type StoredThread,
} from './cases';
import { alertDoctors, hasDoctors } from './doctors';

function lastWordOf({ messages, sentAt }: DoctorThread): string {
  return messages.at(-1)?.createdAt ?? sentAt;
}

export async function loadInbox(me: Scope): Promise<Inbox> {
  const cases = await loadCases(me);
  const open = cases.filter(({ reviewAt, summary }) => reviewAt && !summary.withdrawn);
  const unclaimed = open.length > 0 && (await hasDoctors(me)) ? 'waiting' : 'no_doctor';
  return {
    items: cases
      .flatMap(current => viewThread(current) ?? [])
      .sort(
        (a, b) => Number(b.unread) - Number(a.unread) || lastWordOf(b).localeCompare(lastWordOf(a))
      ),
    waiting: open
      .map((current): Review => ({
        testId: current.testId,
        drawnAt: current.summary.drawnAt,
        state: isClaimed(current, me.now) ? 'claimed' : unclaimed,
      }))
      .sort((a, b) => b.drawnAt.localeCompare(a.drawnAt)),
  };
}

async function loadThread(
  me: Scope,
  testId: string
): Promise<{ current: Case; thread: StoredThread }> {
  const current = await loadCase(me, testId);
  if (!current.thread) throw notFound();
  return { current, thread: current.thread };
}

export const inboxRoutes = [
  route({
    method: 'GET',
    url: '/me/doctor-threads',
    role: 'member',
    summary: 'The doctors’ threads, one per test, and the tests that wait for review',
    handle: ({ me }) => loadInbox(me),
  }),
  route({
    method: 'POST',
    url: '/me/doctor-threads/:id/read',
    role: 'member',
    body: readSchema,
    summary: 'Mark a test’s thread as read',
    async handle({ me, params, body }) {
      const { current, thread } = await loadThread(me, params.id);
      if (
        thread.messages.slice(body.messages ?? Infinity).some(({ author }) => author === 'doctor')
      )
        return;
      await dismissNotifications(me, linkToThread(params.id));
      if (!thread.unread) return;
      await saveCase(me, { ...current, thread: { ...thread, unread: false }, unreadAt: null });
      announceChange(me);
    },
  }),
  route({
    method: 'POST',
    url: '/me/doctor-threads/:id/messages',
    role: 'member',
    body: replySchema,
    perMinute: 30,
    summary: 'Answer a question, or write to the doctor',
    async handle({ me, params, body }) {
      const { current, thread } = await loadThread(me, params.id);
      const { messages } = thread;
      if (
        body.replyTo &&
        !messages.some(({ id, kind }) => id === body.replyTo && kind === 'question')
      )
        throw invalid('no_such_question', 'This question is not in the thread.');
      if (messages.filter(({ author }) => author === 'member').length >= MAX_REPLIES)
        throw invalid(
          'thread_full',
          `A thread takes at most ${MAX_REPLIES} of your messages. If you feel unwell, contact your own doctor or emergency services.`
        );
      const emergency = screenReply(body.text, messages) !== null;
      if (emergency && !current.summary.emergency) await alertDoctors(me);
      const message = composeMessage(me, { ...body, author: 'member', emergency });
      messages.push(message);
      current.summary.emergency ||= emergency;
      current.summary.revision += 1;
      current.repliedAt ??= me.now;
      await saveCase(me, current);
      announceChange(me);
      return message;
    },
  }),
];
