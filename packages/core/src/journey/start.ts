import { ACTIONS, findExclusion } from '../knowledge';
import { hasEnded, measureAdherence, readCalendar } from './calendar';
import { choosePlan } from './choose';
import { chooseFocus } from './focus';
import { JourneyRefusal } from './refusal';
import type { Situation } from './situation';
import type { Cycle, Slot } from './types';

const STUCK_SHARE = 0.7;
const STUCK_CHECK_INS = 3;
const MAX_CARRIED = 2;

/** The actions still in the plan that were mostly done, over three check-ins or more. Best kept first. */
export function listStuck({ plan, checkIns }: Cycle): { slot: Slot; share: number }[] {
  return plan
    .flatMap(slot => {
      const efforts = checkIns
        .flatMap(checkIn => checkIn.efforts)
        .filter(({ id }) => id === slot.id);
      const share = measureAdherence({ efforts });
      return efforts.length >= STUCK_CHECK_INS && share >= STUCK_SHARE ? { slot, share } : [];
    })
    .sort((a, b) => b.share - a.share);
}

/** A new cycle keeps up to two actions that stuck, and never brings back one that did harm. */
export function startCycle(previous: Cycle | null, situation: Situation): Cycle {
  const { today, tests } = situation.member;
  if (previous && !hasEnded(readCalendar(previous, today).status))
    throw new JourneyRefusal('cycle_running', 'You already have a cycle under way.');
  const { harmful = [], disliked = [] } = previous ?? {};
  const carried = (previous ? listStuck(previous) : [])
    .map(({ slot }) => slot)
    .filter(({ id }) => findExclusion(ACTIONS[id], situation.screening) === null)
    .slice(0, MAX_CARRIED);
  const focus = chooseFocus(situation);
  const plan = choosePlan(
    focus.domain,
    carried,
    { barred: harmful, reluctant: disliked },
    situation
  );
  return {
    number: (previous?.number ?? 0) + 1,
    startsOn: today,
    focus,
    harmful,
    disliked,
    plan,
    firstPlan: plan,
    baselineTestIds: tests.map(({ id }) => id),
    pauses: [],
    abandonedOn: null,
    freshStartWeek: 1,
    changes: [],
    checkIns: [],
    ticks: {},
  };
}
