import { nameStaff } from '@vena/core/doctor';

import { Scope } from '../access';
import { queueMail } from '../mail';

export function nameOf(staff: Scope): string {
  return nameStaff(staff.role, staff.profile.name);
}

/** Takes no lock: a doctor's request locks doctor then member, and the reverse order would deadlock. */
export async function openStaff(scope: Scope, role?: 'doctor'): Promise<Scope[]> {
  const rows = await scope.unrestricted
    .selectFrom('users')
    .select(['id', 'email', 'role', 'sample', 'wrappedKey', 'details'])
    .where('role', 'in', role ? [role] : ['doctor', 'admin'])
    .$if(role !== undefined, doctors => doctors.where('disabled', '=', false))
    .execute();
  return rows.map(row => new Scope(scope.services, scope.unit, row));
}

export async function hasDoctors(scope: Scope): Promise<boolean> {
  return Boolean(
    await scope.unrestricted
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'doctor')
      .where('disabled', '=', false)
      .limit(1)
      .executeTakeFirst()
  );
}

export async function alertDoctors(member: Scope): Promise<void> {
  if (!member.services.settings.smtp || member.sample) return;
  for (const doctor of await openStaff(member, 'doctor'))
    await queueMail(doctor, {
      subject: 'An urgent case is waiting',
      text: 'An urgent case is waiting at the top of a queue. Please open the Vena Doctor Console.',
    });
}
