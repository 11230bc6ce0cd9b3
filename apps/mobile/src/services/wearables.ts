import type { List } from '@vena/core/api';
import { mergeWearableDay, type WearableDay, type WearableDayInput } from '@vena/core/wearables';

import { preview, resource, type Edit } from './resource';

/** The last 90 days, oldest first. */
export const WEARABLE_DAYS = resource<List<WearableDay>>('/me/wearables');

export function saveWearableDay(input: WearableDayInput): Edit {
  return {
    method: 'PUT',
    path: WEARABLE_DAYS.path,
    body: { days: [input] },
    label: 'Your readings',
    previews: [
      preview(WEARABLE_DAYS, ({ items }) => {
        const merged = mergeWearableDay(
          items.find(day => day.date === input.date),
          input
        );
        const others = items.filter(day => day.date !== input.date);
        return {
          items: [...others, ...(merged ? [merged] : [])].sort((a, b) =>
            a.date.localeCompare(b.date)
          ),
        };
      }),
    ],
  };
}
