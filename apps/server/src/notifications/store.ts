import { randomUUID } from 'node:crypto';

import type { Generated } from 'kysely';

import type { Notification } from '@vena/core/doctor';

import type { Scope } from '../access';
import { queueMail } from '../mail';
import { signal } from './signals';

declare module '../database/tables' {
  interface Tables {
    notifications: Omit<Notification, 'createdAt'> & {
      userId: string;
      position: Generated<string>;
      /** The sign-ins whose device has shown it. */
      shownTo: Generated<string[]>;
      /** The member has seen what it points to, so no further device shows it. */
      dismissed: Generated<boolean>;
      createdAt: Date;
    };
  }
}

/** Stored in the caller's transaction, so it exists exactly when its cause does. No health value. */
export async function notify(
  member: Scope,
  content: Pick<Notification, 'title' | 'body' | 'link'>
): Promise<void> {
  await member
    .insertInto('notifications', { ...content, id: randomUUID(), createdAt: member.now })
    .execute();
  await queueMail(member, { subject: content.title, text: content.body });
  signal(member, member.id);
}

export async function dismissNotifications(member: Scope, link: string): Promise<void> {
  await member
    .updateTable('notifications')
    .set({ dismissed: true })
    .where('link', '=', link)
    .execute();
}
