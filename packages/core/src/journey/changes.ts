import { ACTIONS, findExclusion, STANDARD_STEP, stepOf, type Action } from '../knowledge';
import { hasEnded, readCalendar } from './calendar';
import { chooseFirstStep, MAX_ACTIONS, MIN_ACTIONS, overlaps, rankReplacements } from './choose';
import { JourneyRefusal } from './refusal';
import type { Situation } from './situation';
import type { Cycle, PlanChange, Slot } from './types';

export type NewChange = Pick<PlanChange, 'kind' | 'cause' | 'from' | 'to' | 'reason'> & {
  weekNo?: number;
};

/** The only way that a plan changes, so that its history is complete. */
export function changePlan(
  cycle: Cycle,
  change: NewChange,
  { member: { today } }: Situation
): Cycle {
  const { from, to, weekNo = readCalendar(cycle, today).week } = change;
  const arriving = to ? [to] : [];
  return {
    ...cycle,
    plan: from
      ? cycle.plan.flatMap(slot => (slot.id === from.id ? arriving : slot))
      : [...cycle.plan, ...arriving],
    changes: [
      ...cycle.changes,
      { ...change, weekNo, id: cycle.changes.length + 1, on: today, undone: false },
    ],
  };
}

/** A replacement that the rules choose is never a supplement, and never at a harder step. */
export function findReplacement(
  cycle: Cycle,
  slot: Slot,
  situation: Situation,
  prefers: (action: Action) => boolean = () => true
): Slot | null {
  const ranked = rankReplacements(cycle, slot.id, situation).filter(
    action => action.kind !== 'supplement'
  );
  const step = Math.min(slot.step, STANDARD_STEP - 1);
  const days = stepOf(ACTIONS[slot.id], slot.step).perWeek;
  const asRare = ranked.filter(action => stepOf(action, step).perWeek <= days);
  const action = asRare.find(prefers) ?? ranked.find(prefers) ?? ranked[0];
  return action ? { id: action.id, step } : null;
}

/** Takes an action out, and puts another in only if the plan would otherwise be too short. */
export function removeAction(
  cycle: Cycle,
  from: Slot,
  change: Omit<NewChange, 'from' | 'to'>,
  situation: Situation
): Cycle {
  const to =
    cycle.plan.length > MIN_ACTIONS
      ? null
      : findReplacement(cycle, from, situation, action => action.kind !== ACTIONS[from.id].kind);
  return changePlan(cycle, { ...change, from, to }, situation);
}

/**
 * Takes out whatever a new result, profile detail or memory rules out. The reason that is stored
 * names no fact, so that a deleted memory leaves no trace in the plan's history.
 */
export function recheckExclusions(cycle: Cycle, situation: Situation): Cycle {
  if (hasEnded(readCalendar(cycle, situation.member.today).status)) return cycle;
  const change = {
    kind: 'excluded',
    cause: 'safety',
    reason: 'It did not fit what we knew of you at the time.',
  } as const;
  return cycle.plan
    .filter(({ id }) => findExclusion(ACTIONS[id], situation.screening))
    .reduce((current, slot) => removeAction(current, slot, change, situation), cycle);
}

function requireRunning(cycle: Cycle, situation: Situation): void {
  if (hasEnded(readCalendar(cycle, situation.member.today).status))
    throw new JourneyRefusal('cycle_ended', 'This cycle has ended. Start a new one to go on.');
}

export function swapAction(
  cycle: Cycle,
  actionId: string,
  forActionId: string | undefined,
  situation: Situation
): Cycle {
  requireRunning(cycle, situation);
  const from = cycle.plan.find(({ id }) => id === actionId);
  if (!from) throw new JourneyRefusal('unknown_action', 'That action is not in your plan.');
  const action = rankReplacements(cycle, from.id, situation).find(
    ({ id }) => id === (forActionId ?? id)
  );
  if (!action)
    throw new JourneyRefusal(
      'no_alternative',
      'That swap does not fit your plan or your health details.'
    );
  const to = { id: action.id, step: chooseFirstStep(action, situation) };
  return changePlan(
    cycle,
    { kind: 'swapped', cause: 'member', from, to, reason: 'You chose this swap.' },
    situation
  );
}

/** Only the latest change to an action can be undone, and never one that was made for safety. */
export function canUndo(
  cycle: Cycle,
  change: PlanChange,
  { screening, member }: Situation
): boolean {
  const { from, to, kind } = change;
  if (!from || change.undone || kind === 'stopped' || kind === 'excluded' || kind === 'undone')
    return false;
  const superseded = cycle.changes.some(
    later => later.id > change.id && later.from && later.from.id === to?.id
  );
  const others = cycle.plan.filter(({ id }) => id !== to?.id);
  return (
    !superseded &&
    others.length < MAX_ACTIONS &&
    !overlaps(ACTIONS[from.id], others) &&
    findExclusion(ACTIONS[from.id], screening) === null &&
    !hasEnded(readCalendar(cycle, member.today).status)
  );
}

export function undoChange(cycle: Cycle, changeId: number, situation: Situation): Cycle {
  const change = cycle.changes.find(({ id }) => id === changeId);
  if (!change || !canUndo(cycle, change, situation))
    throw new JourneyRefusal('cannot_undo', 'This change can no longer be undone.');
  const marked = {
    ...cycle,
    changes: cycle.changes.map(other => (other === change ? { ...other, undone: true } : other)),
    disliked: cycle.disliked.filter(id => id !== change.from?.id),
  };
  return changePlan(
    marked,
    {
      kind: 'undone',
      cause: 'member',
      from: change.to,
      to: change.from,
      reason: `You undid a change from week ${change.weekNo}.`,
    },
    situation
  );
}
