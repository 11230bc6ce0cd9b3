import { createHmac } from 'node:crypto';

import type { Selectable } from 'kysely';

import type { Day } from '@vena/core/dates';
import type { CaseNote, DoctorCase, DoctorThread, QueueName } from '@vena/core/doctor';
import type { SeriesCode } from '@vena/core/markers';

import type { Scope } from '../access';
import type { Tables } from '../database';
import { notFound } from '../http';
import { signal } from '../notifications';
import { deriveKey, type Sealed } from '../sealing';
import type { Services } from '../services';

export interface CaseSummary {
  drawnAt: Day;
  findings: string[];
  reviewed: SeriesCode[];
  byHand: SeriesCode[];
  critical: boolean;
  emergency: boolean;
  changed: boolean;
  withdrawn: boolean;
  revision: number;
  /** Of the test as last assessed, to tell a change that matters from one that does not. */
  fingerprint: string;
  /** The last doctor to claim it. Once there is one, only a doctor closes the case. */
  takenUpBy: string | null;
  notes: CaseNote[];
}

export interface StoredThread extends Omit<DoctorThread, 'testId' | 'drawnAt'> {
  /** Later tests that the member already had when the letter was sent, which are no retest. */
  knownTests: string[];
}

declare module '../database/tables' {
  interface Tables {
    doctorCases: {
      testId: string;
      userId: string;
      summary: Sealed<CaseSummary>;
      draft: Sealed<NonNullable<DoctorCase['saved']>> | null;
      thread: Sealed<StoredThread> | null;
      nameKeys: string[];
      priority: number;
      claimedBy: string | null;
      claimedUntil: Date | null;
      /** Each of these four is the moment from which the case is in that queue; it may lie ahead. */
      reviewAt: Date | null;
      repliedAt: Date | null;
      unreadAt: Date | null;
      retestAt: Date | null;
      remindAt: Date | null;
    };
  }
}

export const QUEUE_COLUMNS = {
  review: 'reviewAt',
  replied: 'repliedAt',
  unread: 'unreadAt',
  retest: 'retestAt',
} as const satisfies Record<QueueName, string>;
export const PRIORITY = { emergency: 0, critical: 1, routine: 2 };

type CaseRow = Selectable<Tables['doctorCases']>;

/** A case with its seals opened. Change it under its member's lock, then pass it to `saveCase`. */
export interface Case extends Omit<
  CaseRow,
  'userId' | 'summary' | 'draft' | 'thread' | 'nameKeys' | 'priority'
> {
  summary: CaseSummary;
  draft: DoctorCase['saved'];
  thread: StoredThread | null;
}

function openCase(
  member: Scope,
  { summary, draft, thread, userId, nameKeys, priority, ...row }: CaseRow
): Case {
  return {
    ...row,
    summary: member.open(summary),
    draft: draft && member.open(draft),
    thread: thread && member.open(thread),
  };
}

export async function findCase(member: Scope, testId: string): Promise<Case | null> {
  const row = await member
    .selectFrom('doctorCases')
    .selectAll()
    .where('testId', '=', testId)
    .executeTakeFirst();
  return row ? openCase(member, row) : null;
}

export async function loadCase(member: Scope, testId: string): Promise<Case> {
  const found = await findCase(member, testId);
  if (!found) throw notFound();
  return found;
}

export async function loadCases(member: Scope): Promise<Case[]> {
  return (await member.selectFrom('doctorCases').selectAll().execute()).map(row =>
    openCase(member, row)
  );
}

/** Names are sealed, so a search compares keyed hashes of their words, without case or accents. */
export function hashNameWords({ keys }: Services, name: string | null): string[] {
  const key = deriveKey(keys.wrapping, 'name search');
  const words =
    name
      ?.normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map(word => createHmac('sha256', key).update(word).digest('base64url').slice(0, 12));
}

export async function saveCase(
  member: Scope,
  { summary, draft, thread, ...plain }: Case
): Promise<void> {
  const row = {
    ...plain,
    summary: member.seal(summary),
    draft: draft && member.seal(draft),
    thread: thread && member.seal(thread),
    nameKeys: hashNameWords(member.services, member.profile.name),
    priority: PRIORITY[summary.emergency ? 'emergency' : summary.critical ? 'critical' : 'routine'],
  };
  await member
    .insertInto('doctorCases', row)
    .onConflict(conflict =>
      conflict.column('testId').doUpdateSet(row).where('doctorCases.userId', '=', member.id)
    )
    .execute();
}

/** Tells the open consoles and the member's open apps. */
export function announceChange(member: Scope): void {
  signal(member, 'doctor');
  signal(member, member.id);
}

export function viewThread({ testId, summary, thread }: Case): DoctorThread | null {
  if (!thread) return null;
  const { knownTests, ...shown } = thread;
  return { ...shown, testId, drawnAt: summary.drawnAt };
}

export function isClaimed(
  { claimedBy, claimedUntil }: Pick<Case, 'claimedBy' | 'claimedUntil'>,
  now: Date
): boolean {
  return claimedBy !== null && claimedUntil !== null && claimedUntil > now;
}
