import { createInterface } from 'node:readline/promises';

import { profileSchema, registerSchema } from '@vena/core/account';

import { createAccount } from '../account';
import { enrolAuthenticator, setStaffDisabled } from '../auth';
import type { Services } from '../services';
import { withServices } from './services';

export interface StaffOptions {
  role: 'doctor' | 'admin';
  email: string;
  name?: string;
}

async function askPassword(): Promise<string> {
  process.stderr.write('Password: ');
  // With no output stream, what is typed is not echoed.
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  try {
    for await (const line of lines) return line;
    return '';
  } finally {
    lines.close();
    process.stderr.write('\n');
  }
}

export async function addStaff({ role, ...given }: StaffOptions): Promise<void> {
  const { email, password } = registerSchema.validateSync({
    email: given.email,
    password: process.env.VENA_STAFF_PASSWORD ?? (await askPassword()),
  });
  const { name } = profileSchema.pick(['name']).validateSync(given);
  await withServices(async services => {
    await createAccount(services, { email, password, role, name: name ?? undefined });
    process.stdout.write(`Added ${email} as ${role}. Sign in at /console.\n`);
    if (services.settings.mode === 'production') await printEnrolment(services, email);
  });
}

async function printEnrolment(services: Services, email: string): Promise<void> {
  process.stdout.write(
    `Give this to ${email} alone, for their authenticator app:\n${await enrolAuthenticator(services, email)}\n`
  );
}

export function enrolStaff(email: string): Promise<void> {
  return withServices(services => printEnrolment(services, email.toLowerCase()));
}

export async function switchStaff(email: string, disabled: boolean): Promise<void> {
  await withServices(services => setStaffDisabled(services, email.toLowerCase(), disabled));
  process.stdout.write(
    disabled ? `Disabled ${email}, and signed them out.\n` : `Enabled ${email}.\n`
  );
}
