import { useState } from 'react';

import {
  useAppDispatch,
  useEdit,
  useResource,
  useTask,
  type ResourceState,
  type Task,
} from '@/hooks';
import { clearConversation, CONVERSATION, fetchEarlier } from '@/services/coach';
import { cached } from '@/store/slices/cache';
import { outdated } from '@/store/slices/requests';
import type { List } from '@vena/core/api';
import type { Exchange } from '@vena/core/coach';

export interface History {
  latest: ResourceState<List<Exchange>>;
  /** Oldest first. */
  exchanges: Exchange[];
  /** Null at the start of the conversation. */
  loadEarlier: (() => Promise<void>) | null;
  task: Task;
  add: (exchange: Exchange) => void;
  clear: () => Promise<void>;
}

function join(newer: Exchange[], older: Exchange[]): Exchange[] {
  return [...newer, ...older.filter(({ id }) => !newer.some(exchange => exchange.id === id))];
}

/** The stored conversation: its latest page from the cache, and earlier ones on request. */
export function useHistory(): History {
  const dispatch = useAppDispatch();
  const edit = useEdit();
  const task = useTask();
  const latest = useResource(CONVERSATION);
  // It holds the newer pages too, since the latest page moves on as the member writes.
  const [scrolledBack, setScrolledBack] = useState<List<Exchange> | null>(null);
  const items = join(latest.data?.items ?? [], scrolledBack?.items ?? []);
  const cursor = (scrolledBack ?? latest.data)?.next;

  async function loadEarlier(from: string): Promise<void> {
    const page = await fetchEarlier(from);
    setScrolledBack(back => ({
      items: join(join(back?.items ?? [], items), page.items),
      next: page.next,
    }));
  }

  return {
    latest,
    task,
    exchanges: [...items].reverse(),
    loadEarlier: cursor ? () => task.run(() => loadEarlier(cursor)) : null,
    add(exchange) {
      const data = { ...latest.data, items: join([exchange], latest.data?.items ?? []) };
      dispatch(cached({ path: CONVERSATION.path, data, fetchedAt: Date.now() }));
      setScrolledBack(back => back && { ...back, items: join([exchange], back.items) });
      // A reply may change the memories, and with them the advice on other screens.
      dispatch(outdated());
    },
    clear() {
      setScrolledBack(null);
      return task.run(() => edit(clearConversation()));
    },
  };
}
