import { randomUUID } from 'node:crypto';

import type { Generated } from 'kysely';

import type { KeptMemory } from '@vena/core/coach';
import type { Memory } from '@vena/core/member';

import type { Scope } from '../access';
import type { Sealed } from '../sealing';

declare module '../database/tables' {
  interface Tables {
    memories: {
      id: string;
      userId: string;
      position: Generated<string>;
      summary: Sealed<string>;
      createdAt: Date;
    };
  }
}

declare module '../access/events' {
  interface MemberEvents {
    /** `erased`: a memory went without a newer one taking its place. */
    memoriesChanged: { erased: boolean };
  }
}

/** Oldest first. */
export async function loadMemories(me: Scope): Promise<KeptMemory[]> {
  const rows = await me
    .selectFrom('memories')
    .select(['id', 'summary', 'createdAt'])
    .orderBy('position')
    .execute();
  return rows.map(({ id, summary, createdAt }) => ({
    id,
    summary: me.open(summary),
    createdAt: createdAt.toISOString(),
  }));
}

/** Deletes memories by id and keeps new ones. Returns the new ones, and how many went. */
export async function changeMemories(
  me: Scope,
  { remember = [], forget = [] }: { remember?: string[]; forget?: string[] }
): Promise<{ kept: Memory[]; deleted: number }> {
  const gone = forget.length
    ? await me.deleteFrom('memories').where('id', 'in', forget).returning('id').execute()
    : [];
  const kept = remember.map(summary => ({ id: randomUUID(), summary }));
  if (kept.length > 0)
    await me
      .insertInto(
        'memories',
        kept.map(({ id, summary }) => ({ id, summary: me.seal(summary), createdAt: me.now }))
      )
      .execute();
  if (kept.length + gone.length > 0)
    await me.emit('memoriesChanged', { erased: gone.length > kept.length });
  return { kept, deleted: gone.length };
}
