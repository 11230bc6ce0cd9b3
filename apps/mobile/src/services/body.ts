import type { List } from '@vena/core/api';
import type { BodyOverview, Comparison, MarkerDetail, TestSummary } from '@vena/core/body';
import type { SeriesCode } from '@vena/core/markers';
import type { DrawContext } from '@vena/core/results';
import type { TestView } from '@vena/core/tests';

import { preview, resource, type Edit, type Resource } from './resource';

export const BODY = resource<BodyOverview>('/me/body');
export const TEST_SUMMARIES = resource<List<TestSummary>>('/me/test-summaries');

export function markerResource(series: SeriesCode): Resource<MarkerDetail> {
  return resource(`/me/markers/${series}`);
}

export function testResource(id: string): Resource<TestView> {
  return resource(`/me/tests/${encodeURIComponent(id)}`);
}

export function comparisonResource(id: string, otherId: string): Resource<Comparison> {
  return resource(`${testResource(id).path}/comparison?with=${encodeURIComponent(otherId)}`);
}

export function noteDrawContext(id: string, context: Partial<DrawContext>): Edit {
  const test = testResource(id);
  return {
    method: 'PUT',
    path: `${test.path}/context`,
    body: context,
    label: 'Your notes on the draw',
    previews: [preview(test, data => ({ ...data, context: { ...data.context, ...context } }))],
  };
}

export function deleteTest(id: string): Edit {
  const without = (tests: TestSummary[]) => tests.filter(test => test.id !== id);
  return {
    method: 'DELETE',
    path: testResource(id).path,
    label: 'Deleting your test',
    previews: [
      preview(TEST_SUMMARIES, ({ items }) => ({ items: without(items) })),
      preview(BODY, body => ({
        ...body,
        tests: without(body.tests),
        testCount: body.testCount - 1,
      })),
    ],
  };
}
