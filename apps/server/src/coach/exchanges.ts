import type { Generated } from 'kysely';

import type { List } from '@vena/core/api';
import type { Exchange } from '@vena/core/coach';
import type { Memory } from '@vena/core/member';

import type { Scope } from '../access';
import type { Sealed } from '../sealing';

/** Memories are held by id, so that a deleted one leaves no copy of its summary here. */
type Content = Omit<Exchange, 'id' | 'createdAt' | 'remembered'> & { memoryIds: string[] };

declare module '../database/tables' {
  interface Tables {
    coachExchanges: {
      userId: string;
      id: string;
      position: Generated<string>;
      content: Sealed<Content>;
      createdAt: Date;
    };
    /** Exchanges up to this position stay readable, but reach no engine again. */
    coachHorizons: { userId: string; position: string };
  }
}

const PAGE_SIZE = 20;
const RECENT_EXCHANGES = 6;
const COLUMNS = ['id', 'position', 'content', 'createdAt'] as const;

function openExchange(
  me: Scope,
  row: { id: string; content: Sealed<Content>; createdAt: Date },
  memories: Memory[]
): Exchange {
  const { memoryIds, ...content } = me.open(row.content);
  const remembered = memories
    .filter(({ id }) => memoryIds.includes(id))
    .map(({ id, summary }) => ({ id, summary }));
  return { ...content, id: row.id, createdAt: row.createdAt.toISOString(), remembered };
}

function sealContent(
  me: Scope,
  { id, createdAt, remembered, ...content }: Exchange
): Sealed<Content> {
  return me.seal({ ...content, memoryIds: remembered.map(memory => memory.id) });
}

export async function addExchange(me: Scope, exchange: Exchange): Promise<void> {
  await me
    .insertInto('coachExchanges', {
      id: exchange.id,
      content: sealContent(me, exchange),
      createdAt: me.now,
    })
    .execute();
}

export async function updateExchange(me: Scope, exchange: Exchange): Promise<void> {
  await me
    .updateTable('coachExchanges')
    .set({ content: sealContent(me, exchange) })
    .where('id', '=', exchange.id)
    .execute();
}

export async function findExchange(
  me: Scope,
  id: string,
  memories: Memory[]
): Promise<Exchange | null> {
  const row = await me
    .selectFrom('coachExchanges')
    .select(COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? openExchange(me, row, memories) : null;
}

/** Newest first. */
export async function listExchanges(
  me: Scope,
  memories: Memory[],
  cursor?: string
): Promise<List<Exchange>> {
  const query = me
    .selectFrom('coachExchanges')
    .select(COLUMNS)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await (cursor ? query.where('position', '<', cursor) : query).execute();
  const page = rows.slice(0, PAGE_SIZE);
  return {
    items: page.map(row => openExchange(me, row, memories)),
    next: rows.length > PAGE_SIZE ? String(page.at(-1)?.position) : undefined,
  };
}

/** The last few exchanges, oldest first. `usable` is false for those behind the horizon. */
export async function loadRecentExchanges(me: Scope): Promise<(Exchange & { usable: boolean })[]> {
  const rows = await me
    .selectFrom('coachExchanges')
    .select(COLUMNS)
    .select(me.selectFrom('coachHorizons').select('coachHorizons.position').as('horizon'))
    .orderBy('position', 'desc')
    .limit(RECENT_EXCHANGES)
    .execute();
  return rows.reverse().map(row => ({
    ...openExchange(me, row, []),
    usable: Number(row.position) > Number(row.horizon ?? 0),
  }));
}

/**
 * Keeps everything said so far out of later prompts. Any earlier turn may repeat an erased fact in
 * other words, so none of them is safe to keep.
 */
export async function moveHorizon(me: Scope): Promise<void> {
  const last = await me
    .selectFrom('coachExchanges')
    .select('position')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last)
    await me
      .insertInto('coachHorizons', last)
      .onConflict(conflict => conflict.column('userId').doUpdateSet(last))
      .execute();
}
