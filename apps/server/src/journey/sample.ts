import { addDays } from '@vena/core/dates';
import { assess, setTick, startCycle, submitCheckIn } from '@vena/core/journey';
import { ACTIONS, stepOf } from '@vena/core/knowledge';

import type { Scope } from '../access';
import { loadSituation, saveCycle } from './store';

const DAYS_IN = 23;
const ENERGY_BY_WEEK = [3, 3, 4];

/** Puts the sample member into week 4, by running the real rules over three good weeks. */
export async function fillSampleJourney(me: Scope): Promise<void> {
  const { member } = await loadSituation(me);
  const onDay = (day: number) => assess({ ...member, today: addDays(me.today, day - DAYS_IN) });
  let cycle = startCycle(null, onDay(0));
  for (const [index, energy] of ENERGY_BY_WEEK.entries()) {
    const adherence = Object.fromEntries(
      cycle.plan.map(({ id, step }, place) => [
        id,
        stepOf(ACTIONS[id], step).perWeek - Number(place === index),
      ])
    );
    const input = { weekNo: index + 1, adherence, barriers: {}, mood: 4, energy, sleep: 3 };
    cycle = submitCheckIn(cycle, input, onDay(index * 7 + 6)).cycle;
  }
  for (const [place, { id, step }] of cycle.plan.entries()) {
    const first = place === 0 ? 0 : 1;
    for (let ago = first; ago < stepOf(ACTIONS[id], step).perWeek; ago += 1)
      cycle = setTick(cycle, addDays(me.today, -ago), id, true);
  }
  await saveCycle(me, cycle);
}
