import type { List } from '@vena/core/api';
import type { DoctorCase, QueueCounts, QueueItem, QueueQuery, RecentTest } from '@vena/core/doctor';
import type { MarkerCode } from '@vena/core/markers';

import { call, client } from './http';
import { resource, type Resource } from './resource';

export const COUNTS = resource<QueueCounts>('/doctor/counts');
export const FLAGGED_MARKERS = resource<{ markers: MarkerCode[] }>('/doctor/flagged-markers');

export function queueResource(params: QueueQuery): Resource<List<QueueItem>> {
  return resource(client.getUri({ baseURL: '', url: '/doctor/queue', params }));
}

export function recentTestsResource(cursor?: string): Resource<List<RecentTest>> {
  return resource(`/doctor/recent-tests${cursor ? `?cursor=${cursor}` : ''}`);
}

export function caseResource(testId: string): Resource<DoctorCase> {
  return resource(`/doctor/tests/${testId}`);
}

const ACTIONS = {
  claim: ['POST', 'claim'],
  release: ['DELETE', 'claim'],
  saveDraft: ['PUT', 'draft'],
  sendLetter: ['POST', 'letter'],
  sendMessage: ['POST', 'messages'],
  settle: ['POST', 'settle'],
  flag: ['POST', 'flags'],
} as const;

export type CaseAction = keyof typeof ACTIONS;

/** Never queued: a doctor must know at once whether a letter has gone. */
export function actOnCase(testId: string, action: CaseAction, data: object = {}): Promise<void> {
  const [method, part] = ACTIONS[action];
  return call({ method, url: `${caseResource(testId).path}/${part}`, data });
}

export function saveFlaggedMarkers(markers: MarkerCode[]): Promise<unknown> {
  return call({ method: 'PUT', url: FLAGGED_MARKERS.path, data: { markers } });
}
