import { sql } from 'kysely';

import type { List } from '@vena/core/api';
import {
  QUEUES,
  type QueueCounts,
  type QueueItem,
  type QueueName,
  type QueueQuery,
} from '@vena/core/doctor';

import { openRowsAsStaff, type Scope } from '../access';
import { hashNameWords, isClaimed, PRIORITY, QUEUE_COLUMNS, type Case } from './cases';
import { PAGE_SIZE, readCursor, writeCursor } from './paging';

export function nameMember(member: Scope): string {
  return member.profile.name ?? member.email;
}

export function viewItem(
  doctor: Scope,
  member: Scope,
  current: Pick<Case, 'testId' | 'summary' | 'claimedBy' | 'claimedUntil'>,
  since: Date
): QueueItem {
  const { critical, emergency, changed, withdrawn, drawnAt, findings, takenUpBy } = current.summary;
  const until = isClaimed(current, doctor.now) && current.claimedUntil?.toISOString();
  return {
    testId: current.testId,
    critical,
    emergency,
    changed,
    withdrawn,
    drawnAt,
    findings,
    memberName: nameMember(member),
    waitingSince: since.toISOString(),
    claim: until
      ? { doctorName: takenUpBy ?? '', mine: current.claimedBy === doctor.id, until }
      : null,
  };
}

function selectQueue(doctor: Scope, queue: QueueName) {
  return doctor.unrestricted
    .selectFrom('doctorCases')
    .where(QUEUE_COLUMNS[queue], '<=', doctor.now);
}

/** Most urgent first, then longest waiting: the order of each queue's index. */
export async function listQueue(
  doctor: Scope,
  { queue, search, mine, cursor }: QueueQuery
): Promise<List<QueueItem>> {
  const column = QUEUE_COLUMNS[queue];
  let query = selectQueue(doctor, queue)
    .select([
      'testId',
      'userId',
      'summary',
      'priority',
      'claimedBy',
      'claimedUntil',
      sql.ref<Date>(column).as('since'),
    ])
    .orderBy('priority')
    .orderBy(column)
    .orderBy('testId')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    const { rank, at, id } = readCursor(cursor);
    query = query.where(
      sql<boolean>`(priority, ${sql.ref(column)}, test_id) > (${rank}, ${at}, ${id})`
    );
  }
  if (mine) query = query.where('claimedBy', '=', doctor.id).where('claimedUntil', '>', doctor.now);
  if (search) {
    const words = hashNameWords(doctor.services, search);
    query = query.where(
      sql<boolean>`((${words.length > 0} and name_keys @> ${words}) or user_id in (select id from users where strpos(email, ${search.toLowerCase()}) > 0))`
    );
  }
  const rows = await query.execute();
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  const opened = await openRowsAsStaff(
    doctor,
    rows.slice(0, PAGE_SIZE),
    'case_listed',
    row => row.testId
  );
  return {
    items: opened.map(({ row, member }) =>
      viewItem(doctor, member, { ...row, summary: member.open(row.summary) }, row.since)
    ),
    next: last && writeCursor({ rank: last.priority, at: last.since, id: last.testId }),
  };
}

export async function countQueues(doctor: Scope): Promise<QueueCounts> {
  const count = (queue: QueueName, priority = PRIORITY.routine) =>
    selectQueue(doctor, queue)
      .where('priority', '<=', priority)
      .select(sql<number>`count(*)::int`.as('count'));
  return (await doctor.unrestricted
    .selectNoFrom([
      ...QUEUES.map(queue => count(queue).as(queue)),
      count('review', PRIORITY.critical).as('critical'),
      count('replied', PRIORITY.emergency).as('emergencies'),
    ])
    .executeTakeFirstOrThrow()) as QueueCounts;
}
