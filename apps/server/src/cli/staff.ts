import { createInterface } from 'node:readline/promises';

import { profileSchema, registerSchema } from '@vena/core/account';

import { createAccount } from '../account';
import { openServices } from '../services';
import { readSettings } from '../settings';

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
  const services = await openServices(readSettings(process.env), [], { share: true });
  try {
    await createAccount(services, { email, password, role, name: name ?? undefined });
  } finally {
    await services.close();
  }
  process.stdout.write(`Added ${email} as ${role}. Sign in at /console.\n`);
}
