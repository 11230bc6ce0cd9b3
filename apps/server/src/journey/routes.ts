import {
  applyMove,
  checkInSchema,
  JourneyRefusal,
  moveSchema,
  startCycle,
  submitCheckIn,
  swapAction,
  swapSchema,
  tickAction,
  tickSchema,
  undoChange,
  viewCycle,
  viewJourney,
  type Cycle,
  type CycleView,
  type Situation,
} from '@vena/core/journey';

import type { Scope } from '../access';
import { invalid, notFound, route, type Route } from '../http';
import { loadLatestCycle, openJourney, saveCycle } from './store';

/** Runs a rule, and turns its refusal into a 422. */
function obey<Result>(rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    throw error instanceof JourneyRefusal ? invalid(error.code, error.message) : error;
  }
}

function started(cycle: Cycle | null): Cycle {
  if (!cycle) throw invalid('no_cycle', 'Start a Journey first.');
  return cycle;
}

async function revise(
  me: Scope,
  rule: (cycle: Cycle | null, situation: Situation) => Cycle
): Promise<CycleView> {
  const { cycle, situation } = await openJourney(me);
  const revised = obey(() => rule(cycle, situation));
  await saveCycle(me, revised);
  return viewCycle(revised, situation);
}

export const routes: Route[] = [
  route({
    method: 'GET',
    url: '/me/journey',
    role: 'member',
    summary: 'The latest cycle, or the one that starting now would give',
    async handle({ me }) {
      const { cycle, situation } = await openJourney(me);
      return viewJourney(cycle, situation);
    },
  }),
  route({
    method: 'POST',
    url: '/me/journey',
    role: 'member',
    summary: 'Start a cycle',
    handle: ({ me }) => revise(me, startCycle),
  }),
  route({
    method: 'POST',
    url: '/me/journey/check-ins',
    role: 'member',
    summary: 'Check in for a week, and adapt the plan',
    body: checkInSchema,
    async handle({ me, body }) {
      const { cycle: before, situation } = await openJourney(me);
      const { cycle, outcome } = obey(() => submitCheckIn(started(before), body, situation));
      await saveCycle(me, cycle);
      return outcome;
    },
  }),
  route({
    method: 'PUT',
    url: '/me/journey/ticks',
    role: 'member',
    summary: 'Mark an action as done, or not done, on a day',
    body: tickSchema,
    async handle({ me, body }) {
      const cycle = started(await loadLatestCycle(me));
      await saveCycle(
        me,
        obey(() => tickAction(cycle, body))
      );
    },
  }),
  route({
    method: 'POST',
    url: '/me/journey/moves',
    role: 'member',
    summary: 'Pause, resume, carry on after misses, or abandon',
    body: moveSchema,
    handle: ({ me, body }) =>
      revise(me, cycle => applyMove(started(cycle), body.move, body.on ?? me.today)),
  }),
  route({
    method: 'POST',
    url: '/me/journey/swaps',
    role: 'member',
    summary: 'Swap an action for another',
    body: swapSchema,
    handle: ({ me, body }) =>
      revise(me, (cycle, situation) =>
        swapAction(started(cycle), body.actionId, body.forActionId, situation)
      ),
  }),
  route({
    method: 'POST',
    url: '/me/journey/changes/:number/undo',
    role: 'member',
    summary: 'Undo a change to the plan',
    handle: ({ me, params }) =>
      revise(me, (cycle, situation) => {
        const changeId = Number(params.number);
        if (!cycle?.changes.some(({ id }) => id === changeId)) throw notFound();
        return undoChange(cycle, changeId, situation);
      }),
  }),
];
