import { randomUUID } from 'node:crypto';

import type { Generated } from 'kysely';
import { createTransport } from 'nodemailer';

import { openScope, type Scope } from '../access';
import type { Sealed } from '../sealing';
import type { Services } from '../services';

/** Plain text only, and never a health value: mail crosses servers that are not ours. */
export interface Mail {
  subject: string;
  text: string;
}

declare module '../database/tables' {
  interface Tables {
    mails: {
      id: string;
      userId: string;
      content: Sealed<Mail>;
      attempts: Generated<number>;
      dueAt: Date;
    };
  }
}

const RETRY_MS = 5 * 60_000;
const MAX_ATTEMPTS = 300;
const TIMEOUT_MS = 10_000;

/** Stores a mail to this account in the scope's transaction. Without SMTP it does nothing. */
export async function queueMail(to: Scope, mail: Mail): Promise<void> {
  if (!to.services.settings.smtp || to.sample) return;
  await to
    .insertInto('mails', { id: randomUUID(), content: to.seal(mail), dueAt: to.now })
    .execute();
  to.afterCommit(() => void sendDueMail(to.services));
}

/** Moving the due time is the lease: no other process takes the mail, and a crash only delays it. */
function leaseNext({ unrestricted, clock }: Services) {
  const next = unrestricted
    .selectFrom('mails')
    .select('id')
    .where('dueAt', '<=', clock())
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return unrestricted
    .updateTable('mails')
    .set(eb => ({
      dueAt: new Date(clock().getTime() + RETRY_MS),
      attempts: eb('attempts', '+', 1),
    }))
    .where('id', '=', next)
    .returningAll()
    .executeTakeFirst();
}

async function drain(services: Services): Promise<void> {
  const { smtp } = services.settings;
  if (!smtp) return;
  const transport = createTransport({
    url: smtp.url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  for (let row = await leaseNext(services); row; row = await leaseNext(services)) {
    const owner = await openScope(services, row.userId);
    const remove = owner.deleteFrom('mails').where('id', '=', row.id);
    if (row.attempts >= MAX_ATTEMPTS) await remove.execute();
    try {
      // The same Message-ID on every attempt lets a mailbox drop the copy that a crash can cause.
      await transport.sendMail({
        ...owner.open(row.content),
        from: smtp.from,
        to: { name: '', address: owner.email },
        messageId: `<${row.id}@vena.invalid>`,
      });
      await remove.execute();
    } catch (err) {
      // A refused address must not hold up the others. With no answer at all, the rest would fail too.
      if (!(err as { responseCode?: number }).responseCode) throw err;
      services.log.error({ err }, 'a mail was refused');
    }
  }
}

const sending = new WeakMap<Services, Promise<void>>();

export function waitForMail(services: Services): Promise<void> {
  return sending.get(services) ?? Promise.resolve();
}

export function sendDueMail(services: Services): Promise<void> {
  const run = waitForMail(services)
    .then(() => drain(services))
    .catch((err: unknown) => services.log.error({ err }, 'mail could not be sent'));
  sending.set(services, run);
  return run;
}
