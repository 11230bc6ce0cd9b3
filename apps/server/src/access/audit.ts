import type { Generated } from 'kysely';

import { openScope } from './open';
import { Scope } from './scope';
import { forbidden, notFound } from '../http/errors';

declare module '../database/tables' {
  interface Tables {
    auditEntries: {
      id: Generated<string>;
      userId: string;
      staffId: string;
      action: string;
      targetId: string | null;
      at: Date;
    };
  }
}

/**
 * Staff's only way to a member's sealed data, recorded by id in the same transaction. The calling
 * subject decides first whether this member is theirs to see. `action` is a fixed word.
 */
export async function openMemberAsStaff(
  staff: Scope,
  memberId: string,
  action: string,
  targetId: string | null = null
): Promise<Scope> {
  if (staff.role === 'member') throw forbidden();
  const member = await openScope(staff.services, memberId, staff.unit);
  if (member.role !== 'member') throw notFound();
  await member
    .insertInto('auditEntries', { staffId: staff.id, action, targetId, at: staff.now })
    .execute();
  return member;
}

/** The same for the rows of a staff list, in two queries. It takes no lock, so it is for reading. */
export async function openRowsAsStaff<Row extends { userId: string }>(
  staff: Scope,
  rows: Row[],
  action: string,
  targetOf: (row: Row) => string
): Promise<{ row: Row; member: Scope }[]> {
  if (staff.role === 'member') throw forbidden();
  if (rows.length === 0) return [];
  const users = await staff.unrestricted
    .selectFrom('users')
    .select(['id', 'email', 'role', 'sample', 'wrappedKey', 'details'])
    .where(
      'id',
      'in',
      rows.map(row => row.userId)
    )
    .where('role', '=', 'member')
    .execute();
  const opened = rows.flatMap(row => {
    const user = users.find(({ id }) => id === row.userId);
    return user ? { row, member: new Scope(staff.services, staff.unit, user) } : [];
  });
  const entries = opened.map(({ row }) => ({
    userId: row.userId,
    staffId: staff.id,
    action,
    targetId: targetOf(row),
    at: staff.now,
  }));
  if (entries.length > 0)
    await staff.unrestricted.insertInto('auditEntries').values(entries).execute();
  return opened;
}
