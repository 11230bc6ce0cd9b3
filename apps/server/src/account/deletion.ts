import type { Scope } from '../access';
import type { Services } from '../services';

declare module '../database/tables' {
  interface Tables {
    deletedUsers: { id: string; deletedAt: Date; filesRemoved: boolean };
  }
}

/** The row holds the member's only key, and every table of member data cascades from it. */
export async function deleteAccount(me: Scope): Promise<void> {
  await me.emit('accountDeleting', null);
  await me.unrestricted.deleteFrom('users').where('id', '=', me.id).execute();
  await me.unrestricted
    .insertInto('deletedUsers')
    .values({ id: me.id, deletedAt: me.now, filesRemoved: false })
    .execute();
}

export async function wasDeleted({ unrestricted }: Services, id: string): Promise<boolean> {
  return Boolean(
    await unrestricted
      .selectFrom('deletedUsers')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst()
  );
}
