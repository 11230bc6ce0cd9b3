import { withProgress, type Progress } from '@vena/core/learning';

import { preview, resource, type Edit } from './resource';

export const PROGRESS = resource<Progress>('/me/learning');

export function reach(id: string, percent: number): Edit {
  return {
    method: 'PUT',
    path: `/me/learning/${id}`,
    body: { percent },
    label: 'Your progress',
    previews: [preview(PROGRESS, progress => withProgress(progress, id, percent))],
  };
}
