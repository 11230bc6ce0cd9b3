import type { List } from '@vena/core/api';
import type { Habit } from '@vena/core/habits';

import { preview, resource, type Edit } from './resource';

export const HABITS = resource<List<Habit>>('/me/habits');

/** The app chooses the id, so that a habit added offline can be changed before it is sent. */
export function saveHabit({ id, ...habit }: Habit): Edit {
  return {
    method: 'PUT',
    path: `${HABITS.path}/${id}`,
    body: habit,
    label: 'Your habit',
    previews: [
      preview(HABITS, ({ items }) => ({
        items: [...items.filter(other => other.id !== id), { id, ...habit }],
      })),
    ],
  };
}

export function deleteHabit(id: string): Edit {
  return {
    method: 'DELETE',
    path: `${HABITS.path}/${id}`,
    label: 'Deleting your habit',
    previews: [preview(HABITS, ({ items }) => ({ items: items.filter(other => other.id !== id) }))],
  };
}
