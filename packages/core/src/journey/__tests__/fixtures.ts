import { assess, startCycle, submitCheckIn } from '..';
import { addDays } from '../../dates';
import { ACTIONS, stepOf } from '../../knowledge';

export const START = '2027-01-06';

export function plannedDays({ id, step }) {
  return stepOf(ACTIONS[id], step).perWeek;
}

export function onDay(member, day) {
  return assess({ ...member, today: addDays(START, day) });
}

export function begin(member, plan) {
  const cycle = startCycle(null, onDay(member, 0));
  const slots = plan && Object.entries(plan).map(([id, step]) => ({ id, step }));
  return slots ? { ...cycle, plan: slots, firstPlan: slots } : cycle;
}

/** A perfect week, but for the answers given, filled in on the week's last day. */
export function checkIn(cycle, member, weekNo, answers = {}) {
  const adherence = {
    ...Object.fromEntries(cycle.plan.map(slot => [slot.id, plannedDays(slot)])),
    ...answers.adherence,
  };
  return submitCheckIn(
    cycle,
    { weekNo, mood: 4, energy: 4, sleep: 4, barriers: {}, ...answers, adherence },
    onDay(member, weekNo * 7 - 1)
  );
}
