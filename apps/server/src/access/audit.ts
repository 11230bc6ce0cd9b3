import type { Generated } from 'kysely';

import { forbidden, notFound } from '../http/errors';
import { openScope } from './open';
import type { Scope } from './scope';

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
