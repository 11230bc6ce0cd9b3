import {
  averageBeforeDraw,
  DAYS_BEFORE_DRAW,
  PANEL_DAYS,
  summariseWearables,
  type BodyOverview,
  type MarkerDetail,
} from '@vena/core/body';
import { addDays } from '@vena/core/dates';
import { isSeriesCode } from '@vena/core/markers';

import type { Scope } from '../access';
import { notFound, route } from '../http';
import { loadWearables } from '../wearables';
import { offerForMarker } from './advice';
import { readView } from './views';

const DRAWS_WITH_WEARABLES = 3;

async function describeBody(me: Scope): Promise<BodyOverview> {
  const { today } = me;
  const days = await loadWearables(me, [[addDays(today, -PANEL_DAYS), today]]);
  return {
    ...(await readView(me, 'overview')),
    wearables: days && summariseWearables(days, today),
  };
}

async function describeMarker(me: Scope, code: string): Promise<MarkerDetail> {
  if (!isSeriesCode(code)) throw notFound();
  const history = await readView(me, code);
  const draws = [...new Set(history.points.map(point => point.drawnAt))]
    .slice(-DRAWS_WITH_WEARABLES)
    .reverse();
  const days = await loadWearables(
    me,
    draws.map(drawnAt => [addDays(drawnAt, -DAYS_BEFORE_DRAW), drawnAt])
  );
  const beforeDraws = draws
    .map(drawnAt => ({ drawnAt, averages: averageBeforeDraw(days ?? [], drawnAt) }))
    .filter(({ averages }) => Object.values(averages).some(Boolean));
  return { ...history, beforeDraws, actions: await offerForMarker(me, code) };
}

export const routes = [
  route({
    method: 'GET',
    url: '/me/body',
    summary: 'The latest result of every marker, recent tests and the wearable panel',
    role: 'member',
    handle: ({ me }) => describeBody(me),
  }),
  route({
    method: 'GET',
    url: '/me/markers/:code',
    summary: 'One marker across all tests',
    role: 'member',
    handle: ({ me, params }) => describeMarker(me, params.code),
  }),
  route({
    method: 'GET',
    url: '/me/test-summaries',
    summary: 'One line for every test, newest draw first',
    role: 'member',
    handle: async ({ me }) => ({ items: await readView(me, 'summaries') }),
  }),
];
