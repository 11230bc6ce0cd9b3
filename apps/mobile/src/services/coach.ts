import type { List } from '@vena/core/api';
import type { Exchange, KeptMemory } from '@vena/core/coach';

import { call } from './http';
import { preview, resource, type Edit } from './resource';

export const CONVERSATION = resource<List<Exchange>>('/me/coach/messages');
export const SUGGESTIONS = resource<List<string>>('/me/coach/suggestions');
export const MEMORIES = resource<List<KeptMemory>>('/me/memories');

export function fetchEarlier(cursor: string): Promise<List<Exchange>> {
  return call({ url: CONVERSATION.path, params: { cursor } });
}

export function deleteMemory(id: string): Edit {
  return {
    method: 'DELETE',
    path: `${MEMORIES.path}/${id}`,
    label: 'Deleting a memory',
    previews: [
      preview(MEMORIES, ({ items }) => ({ items: items.filter(memory => memory.id !== id) })),
    ],
  };
}

export function clearConversation(): Edit {
  return {
    method: 'DELETE',
    path: CONVERSATION.path,
    label: 'Clearing the conversation',
    previews: [preview(CONVERSATION, () => ({ items: [] }))],
  };
}
