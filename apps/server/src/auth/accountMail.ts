import { appendFile, mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Scope } from '../access';
import { invalid } from '../http';
import { queueMail, type Mail } from '../mail';
import type { Settings } from '../settings';

const outboxOf = (me: Scope): string =>
  join(me.services.settings.dataDir, 'outbox', `${me.id}.txt`);

export function requireMail({ smtp, mode }: Settings): void {
  if (!smtp && mode === 'production')
    throw invalid('no_mail', 'This service cannot send mail. Contact its operator.');
}

/** Through SMTP, or in local mode without it, to a file in the data folder. */
export async function sendAccountMail(to: Scope, mail: Mail): Promise<void> {
  const { smtp, mode } = to.services.settings;
  if (smtp || mode === 'production') return queueMail(to, mail);
  const path = outboxOf(to);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await appendFile(
    path,
    `To: ${to.email}\nDate: ${to.now.toUTCString()}\nSubject: ${mail.subject}\n\n${mail.text}\n\n`,
    { mode: 0o600 }
  );
}

export function emptyLocalOutbox(me: Scope): Promise<void> {
  return rm(outboxOf(me), { force: true });
}
