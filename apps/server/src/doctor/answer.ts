import { randomUUID } from 'node:crypto';

import {
  CLAIM_MINUTES,
  composeThread,
  linkToThread,
  suggestRetestMarkers,
  suggestUrgency,
  unreadLimitDays,
  type DoctorMessage,
  type DoctorMessageInput,
  type LetterInput,
  type SettleInput,
} from '@vena/core/doctor';

import type { Scope } from '../access';
import { invalid } from '../http';
import { notify } from '../notifications';
import { listTests, loadTest, setTestStatus } from '../tests';
import { findingsOf, removeCase } from './assess';
import {
  announceChange,
  isClaimed,
  QUEUE_COLUMNS,
  saveCase,
  type Case,
  type StoredThread,
} from './cases';
import { nameOf } from './doctors';
import { scheduleRetest } from './retests';

export const LETTER_SENT = invalid(
  'letter_sent',
  'This test already has a letter, which cannot change. Add an addendum instead.'
);

export function holdCase(doctor: Scope, current: Case): void {
  if (isClaimed(current, doctor.now) && current.claimedBy !== doctor.id)
    throw invalid('claimed', `${current.summary.takenUpBy ?? ''} is working on this case.`);
  current.claimedBy = doctor.id;
  current.claimedUntil = new Date(doctor.now.getTime() + CLAIM_MINUTES * 60_000);
  current.summary.takenUpBy = nameOf(doctor);
}

export async function releaseCase(member: Scope, current: Case): Promise<void> {
  await saveCase(member, { ...current, claimedBy: null, claimedUntil: null });
  announceChange(member);
}

export function checkRevision({ summary }: Case, revision: number | undefined): void {
  if (revision !== undefined && revision !== summary.revision)
    throw invalid(
      'case_changed',
      'This case changed while you were writing. Read it again, then send.'
    );
}

export function composeMessage(
  member: Scope,
  fields: Pick<DoctorMessage, 'author' | 'text'> & Partial<DoctorMessage>
): DoctorMessage {
  return {
    id: randomUUID(),
    authorName: null,
    kind: 'message',
    replyTo: null,
    emergency: false,
    createdAt: member.now.toISOString(),
    ...fields,
  };
}

async function endReview(member: Scope, current: Case): Promise<void> {
  current.reviewAt = null;
  current.summary.changed = false;
  if (!current.summary.withdrawn)
    await setTestStatus(member, current.testId, current.thread ? 'reviewed' : 'resulted');
}

function endReplies(current: Case): void {
  current.repliedAt = null;
  current.summary.emergency = false;
}

/** The case returns to a queue unless the member reads in time. A further message never postpones that. */
async function deliver(
  member: Scope,
  current: Case,
  thread: StoredThread,
  pressing: boolean
): Promise<void> {
  const limit =
    member.now.getTime() + unreadLimitDays(pressing || current.summary.critical) * 86_400_000;
  thread.unread = true;
  current.unreadAt = new Date(Math.min(limit, current.unreadAt?.getTime() ?? limit));
  await releaseCase(member, current);
  await notify(member, {
    title: 'You have a message from your doctor',
    body: 'Open Vena to read it.',
    link: linkToThread(current.testId),
  });
}

export async function sendLetter(
  authorName: string,
  member: Scope,
  current: Case,
  input: LetterInput
): Promise<void> {
  if (current.thread) throw LETTER_SENT;
  if (current.summary.withdrawn) throw invalid('withdrawn', 'The member has deleted this test.');
  const test = await loadTest(member, current.testId);
  const findings = findingsOf(test, current);
  const thread: StoredThread = {
    ...composeThread(
      {
        ...input,
        urgency: input.urgency ?? suggestUrgency(findings, test.drawnAt, member.today),
        retestMarkers: input.retestMarkers ?? suggestRetestMarkers(findings),
      },
      {
        doctorName: authorName,
        markers: test.results.map(result => result.series),
        now: member.now,
        makeId: randomUUID,
      }
    ),
    knownTests: (await listTests(member))
      .filter(({ drawnAt }) => drawnAt > test.drawnAt)
      .map(({ id }) => id),
  };
  current.thread = thread;
  current.draft = null;
  current.summary.takenUpBy = authorName;
  scheduleRetest(current, member.now);
  await endReview(member, current);
  await deliver(member, current, thread, thread.urgency === 'urgent');
}

/** Any message answers the member's replies. Only an addendum answers a test that changed after its letter. */
export async function sendMessage(
  doctor: Scope,
  member: Scope,
  current: Case,
  { kind, text }: DoctorMessageInput
): Promise<void> {
  const { thread, summary } = current;
  if (!thread) throw invalid('no_letter', 'Send the letter first.');
  const pressing = summary.emergency;
  thread.messages.push(
    composeMessage(member, { author: 'doctor', authorName: nameOf(doctor), kind, text })
  );
  endReplies(current);
  if (kind === 'addendum') await endReview(member, current);
  await deliver(member, current, thread, pressing);
}

export async function settleCase(
  doctor: Scope,
  member: Scope,
  current: Case,
  { queue, note }: SettleInput
): Promise<void> {
  const { summary, thread } = current;
  const since = current[QUEUE_COLUMNS[queue]];
  if (!since || since > member.now)
    throw invalid('not_queued', 'The case is no longer in this queue.');
  if (queue === 'review') {
    if (!thread && summary.findings.length > 0)
      throw invalid('needs_letter', 'A flagged result is answered with a letter.');
    await endReview(member, current);
    if (!thread && summary.withdrawn) return removeCase(member, current.testId);
  }
  if (queue === 'replied') endReplies(current);
  current[QUEUE_COLUMNS[queue]] = null;
  summary.notes.push({ queue, note, doctorName: nameOf(doctor), at: member.now.toISOString() });
  await releaseCase(member, current);
}
