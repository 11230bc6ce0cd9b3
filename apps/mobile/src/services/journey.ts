import type { Day } from '@vena/core/dates';
import type { CheckIn, CheckInInput, CycleView, JourneyView, Move } from '@vena/core/journey';
import { applyMove, setTick } from '@vena/core/journey/calendar';
import type { ActionId } from '@vena/core/knowledge';

import { preview, resource, type Edit, type Preview } from './resource';

export const JOURNEY = resource<JourneyView>('/me/journey');

function previewCycle(apply: (cycle: CycleView) => CycleView): Preview[] {
  return [preview(JOURNEY, view => (view.status === 'none' ? view : apply(view)))];
}

export function startJourney(): Edit {
  return { method: 'POST', path: JOURNEY.path, label: 'Starting your Journey' };
}

export function tickAction(date: Day, actionId: ActionId, done: boolean): Edit {
  return {
    method: 'PUT',
    path: `${JOURNEY.path}/ticks`,
    body: { date, actionId, done },
    label: 'Your tick',
    previews: previewCycle(cycle => setTick(cycle, date, actionId, done)),
  };
}

export function moveJourney(move: Move, on: Day): Edit {
  return {
    method: 'POST',
    path: `${JOURNEY.path}/moves`,
    body: { move, on },
    label: 'The change to your Journey',
    previews: previewCycle(cycle => applyMove(cycle, move, on)),
  };
}

export function swapPlannedAction(actionId: ActionId, forActionId: ActionId): Edit {
  return {
    method: 'POST',
    path: `${JOURNEY.path}/swaps`,
    body: { actionId, forActionId },
    label: 'Your swap',
  };
}

export function undoPlanChange(id: number): Edit {
  return {
    method: 'POST',
    path: `${JOURNEY.path}/changes/${id}/undo`,
    label: 'Undoing the change',
  };
}

export const WAITING_SUMMARY =
  'Saved on this device. It counts for this week, and your plan adapts once you are back online.';

export function sendCheckIn(answers: CheckInInput, filledOn: Day, draftKey: string): Edit {
  const { weekNo, mood, energy, sleep, adherence, barriers, note = null } = answers;
  const record = ({ actions }: CycleView): CheckIn => ({
    weekNo,
    filledOn,
    mood,
    energy,
    sleep,
    note,
    summary: WAITING_SUMMARY,
    efforts: actions.map(({ id, frequencyPerWeek }) => ({
      id,
      done: adherence[id] ?? 0,
      planned: frequencyPerWeek,
      barrier: barriers[id] ?? null,
    })),
  });
  return {
    method: 'POST',
    path: `${JOURNEY.path}/check-ins`,
    body: { ...answers, filledOn },
    label: 'Your check-in',
    draftKey,
    previews: previewCycle(cycle => ({ ...cycle, checkIns: [...cycle.checkIns, record(cycle)] })),
  };
}
