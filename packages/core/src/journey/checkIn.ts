import { addDays, type Day } from '../dates';
import { ACTIONS, stepOf } from '../knowledge';
import { adviseOnEmergency, screenEmergency } from '../safety';
import { adaptPlan } from './adapt';
import { countTicks, CYCLE_WEEKS, readCalendar, setTick, weekOn } from './calendar';
import { JourneyRefusal } from './refusal';
import type { CheckInInput, TickInput } from './schemas';
import { offerSupport, type Report } from './signals';
import type { Situation } from './situation';
import type { Cycle, Effort, Slot } from './types';
import { viewChange } from './view';
import type { CheckInOutcome } from './viewTypes';

/** Every action that this cycle has held, each at the step that it last had. */
function listKnownSlots({ plan, changes }: Cycle): Slot[] {
  const slots = [...changes.flatMap(({ from }) => from ?? []), ...plan];
  return [...new Map(slots.map(slot => [slot.id, slot])).values()];
}

/** With a day's grace at the start, for a member whose time zone has moved west. */
function requireWithin(cycle: Cycle, day: Day): void {
  if (cycle.abandonedOn || weekOn(cycle, day) > CYCLE_WEEKS || day < addDays(cycle.startsOn, -1))
    throw new JourneyRefusal('outside_cycle', 'That day is not part of a cycle under way.');
}

export function tickAction(cycle: Cycle, { date, actionId, done }: TickInput): Cycle {
  requireWithin(cycle, date);
  const slot = listKnownSlots(cycle).find(({ id }) => id === actionId);
  if (!slot) throw new JourneyRefusal('unknown_action', 'That action is not in your plan.');
  return setTick(cycle, date, slot.id, done);
}

function requireOpen(cycle: Cycle, weekNo: number, filledOn: Day, today: Day): void {
  if (cycle.checkIns.some(checkIn => checkIn.weekNo === weekNo))
    throw new JourneyRefusal(
      'already_checked_in',
      `You have already checked in for week ${weekNo}.`
    );
  const openWeek = weekOn(cycle, filledOn);
  requireWithin(cycle, filledOn);
  if (filledOn === today && readCalendar(cycle, today).status === 'paused')
    throw new JourneyRefusal('cycle_paused', 'Your Journey is paused. Resume it to check in.');
  if (openWeek !== weekNo)
    throw new JourneyRefusal(
      'wrong_week',
      `The check-in for week ${weekNo} is not open. This is week ${openWeek}.`
    );
}

/** An action that the answers leave out counts by its ticks, unless the member cannot have seen it yet. */
function readEfforts(cycle: Cycle, { adherence, barriers }: CheckInInput, filledOn: Day): Effort[] {
  const known = listKnownSlots(cycle);
  if (
    Object.keys({ ...adherence, ...barriers }).some(named => !known.some(({ id }) => id === named))
  )
    throw new JourneyRefusal('unknown_action', 'One of these actions is not in your plan.');
  const isNew = ({ id }: Slot) =>
    cycle.changes.some(({ from, to, on }) => to?.id === id && from?.id !== id && on >= filledOn);
  return known
    .filter(slot => slot.id in adherence || (cycle.plan.includes(slot) && !isNew(slot)))
    .map(({ id, step }) => ({
      id,
      done: adherence[id] ?? countTicks(cycle, id, filledOn),
      planned: stepOf(ACTIONS[id], step).perWeek,
      barrier: barriers[id] ?? null,
    }));
}

const OVERTAKEN =
  'This check-in arrived after a later one. It is recorded, and your plan follows the later one.';

/** Records a check-in for the week in which it was filled in, and adapts the plan to it. */
export function submitCheckIn(
  before: Cycle,
  input: CheckInInput,
  situation: Situation
): { cycle: Cycle; outcome: CheckInOutcome } {
  const { today, profile } = situation.member;
  const { weekNo, mood, energy, sleep, filledOn = today } = input;
  requireOpen(before, weekNo, filledOn, today);
  const note = input.note?.length ? input.note : null;
  const report: Report = {
    weekNo,
    filledOn,
    mood,
    energy,
    sleep,
    note,
    efforts: readEfforts(before, input, filledOn),
  };
  const emergency = note === null ? null : screenEmergency(note);
  const hadSideEffects = report.efforts.some(({ barrier }) => barrier === 'side_effects');
  const overtaken = before.checkIns.some(checkIn => checkIn.weekNo > weekNo) && !hadSideEffects;
  const { cycle: adapted, summary } = overtaken
    ? { cycle: before, summary: OVERTAKEN }
    : adaptPlan(before, report, situation, emergency !== null);
  const cycle = {
    ...adapted,
    checkIns: [...before.checkIns, { ...report, summary }].sort((a, b) => a.weekNo - b.weekNo),
  };
  return {
    cycle,
    outcome: {
      summary,
      changes: cycle.changes
        .slice(before.changes.length)
        .map(change => viewChange(cycle, change, situation)),
      support: offerSupport(cycle.checkIns),
      emergency: emergency && adviseOnEmergency(emergency, profile.country),
    },
  };
}
