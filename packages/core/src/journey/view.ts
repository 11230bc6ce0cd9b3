import { countOf } from '../body';
import {
  ACTIONS,
  DOMAIN_NAMES,
  findExclusion,
  findLatestResults,
  formatFrequency,
  offerAction,
  stepOf,
  type Domain,
} from '../knowledge';
import { MARKERS } from '../markers';
import { presentResult } from '../results';
import {
  CYCLE_WEEKS,
  hasEnded,
  measureAdherence,
  readCalendar,
  RETEST_WEEK,
  weekOn,
} from './calendar';
import { canUndo } from './changes';
import { chooseFirstStep, explainChoice, rankReplacements } from './choose';
import { explainFocus } from './focus';
import { trackKeyResults } from './keyResults';
import { offerSupport } from './signals';
import type { Situation } from './situation';
import { listStuck, startCycle } from './start';
import type { ChangeKind, Cycle, PlanChange, Slot } from './types';
import type {
  ActionView,
  ChangeView,
  CycleSummary,
  CycleView,
  FocusView,
  JourneyView,
  KeyResult,
  PlannedAction,
  Proposal,
} from './viewTypes';

const MAX_ALTERNATIVES = 3;

function describeSlot({ id, step }: Slot): string {
  const { dose, perWeek } = stepOf(ACTIONS[id], step);
  return `${dose}, ${formatFrequency(perWeek)}`;
}

function viewAction({ id, step }: Slot, focus: Domain, situation: Situation): ActionView {
  const offer = offerAction(ACTIONS[id], step);
  return {
    ...offer,
    id,
    frequency: formatFrequency(offer.frequencyPerWeek),
    why: explainChoice(ACTIONS[id], focus, situation),
    evidenceRef: offer.sourceRef,
  };
}

function viewPlanned(cycle: Cycle, slot: Slot, situation: Situation): PlannedAction {
  const { domain } = cycle.focus;
  const ladder = [
    ...new Set(ACTIONS[slot.id].steps.map((_, step) => describeSlot({ id: slot.id, step }))),
  ];
  return {
    ...viewAction(slot, domain, situation),
    step: ladder.indexOf(describeSlot(slot)),
    ladder,
    alternatives: rankReplacements(cycle, slot.id, situation)
      .slice(0, MAX_ALTERNATIVES)
      .map(action =>
        viewAction({ id: action.id, step: chooseFirstStep(action, situation) }, domain, situation)
      ),
  };
}

const CHANGE_WORDS: Record<ChangeKind, string> = {
  lightened: 'Lighter',
  raised: 'A step up',
  swapped: 'Swapped',
  dropped: 'Set aside',
  stopped: 'Stopped',
  excluded: 'Taken out',
  undone: 'Back to',
};

function describeOutcome({ from, to, kind }: PlanChange): string {
  if (!to) return 'No longer in your plan.';
  if (kind === 'undone' || !from) return `${describeSlot(to)}.`;
  return from.id === to.id
    ? `Now: ${describeSlot(to)}. Before: ${describeSlot(from)}.`
    : `In its place: ${ACTIONS[to.id].title}. ${describeSlot(to)}.`;
}

export function viewChange(cycle: Cycle, change: PlanChange, situation: Situation): ChangeView {
  const { id, weekNo, on, kind, cause, undone, from, to } = change;
  const subject = (kind === 'undone' ? to : from) ?? from ?? to;
  if (!subject) throw new Error('A change names no action');
  const exclusion =
    kind === 'excluded' ? findExclusion(ACTIONS[subject.id], situation.screening) : null;
  return {
    id,
    weekNo,
    on,
    kind,
    cause,
    undone,
    actionId: subject.id,
    title: `${CHANGE_WORDS[kind]}: ${ACTIONS[subject.id].title}`,
    detail: describeOutcome(change),
    reason: exclusion ? `It is not for you now, because ${exclusion}.` : change.reason,
    canUndo: canUndo(cycle, change, situation),
  };
}

function viewFocus({ focus, baselineTestIds }: Cycle, { member }: Situation): FocusView {
  const atStart = findLatestResults(member.tests.filter(({ id }) => baselineTestIds.includes(id)));
  return {
    focusDomain: focus.domain,
    focusName: DOMAIN_NAMES[focus.domain],
    focusReason: explainFocus(focus),
    focusMarkers: focus.markers.flatMap(series => {
      const result = atStart.get(series);
      return result
        ? {
            series,
            name: MARKERS[series].name,
            value: presentResult(result, member.profile.units ?? 'si').text,
            flag: result.flag,
          }
        : [];
    }),
  };
}

function propose(previous: Cycle | null, situation: Situation): Proposal {
  const cycle = startCycle(previous, situation);
  const stuck = previous ? listStuck(previous).map(({ slot }) => slot) : [];
  return {
    ...viewFocus(cycle, situation),
    actions: cycle.plan.map(slot => viewAction(slot, cycle.focus.domain, situation)),
    kept: cycle.plan.filter(slot => stuck.includes(slot)).map(({ id }) => ACTIONS[id].title),
  };
}

function describeMovement({
  kind,
  name,
  shown,
  baseline,
  current,
  change,
  standing,
}: KeyResult): string[] {
  if (kind === 'marker' && change === null)
    return [`${name} has not been retested, so we cannot say whether it moved.`];
  if (current === null || current === baseline) return [];
  return [
    `${name} went from ${shown.baseline} to ${shown.current}.${kind === 'marker' ? ` ${standing}` : ''}`,
  ];
}

function summarise(cycle: Cycle, keyResults: KeyResult[]): CycleSummary {
  const { checkIns } = cycle;
  const percent = Math.round(
    100 * measureAdherence({ efforts: checkIns.flatMap(({ efforts }) => efforts) })
  );
  return {
    text:
      checkIns.length > 0
        ? `You made ${countOf(checkIns.length, 'check-in')} of ${CYCLE_WEEKS}, and did ${percent}% of your plan in those weeks.`
        : 'This cycle had no check-ins. A new one starts fresh.',
    stuck: listStuck(cycle).map(({ slot, share }) => ({
      title: ACTIONS[slot.id].title,
      percent: Math.round(share * 100),
    })),
    moved: keyResults.flatMap(describeMovement),
  };
}

export function viewCycle(cycle: Cycle, situation: Situation): CycleView {
  const { today, tests } = situation.member;
  const { number, startsOn, pauses, abandonedOn, freshStartWeek, ticks, checkIns } = cycle;
  const { status, week, checkedIn } = readCalendar(cycle, today);
  const keyResults = trackKeyResults(cycle, situation);
  return {
    number,
    startsOn,
    pauses,
    abandonedOn,
    freshStartWeek,
    ticks,
    checkIns,
    status,
    week,
    checkedIn,
    keyResults,
    ...viewFocus(cycle, situation),
    actions: cycle.plan.map(slot => viewPlanned(cycle, slot, situation)),
    changes: cycle.changes.map(change => viewChange(cycle, change, situation)).reverse(),
    wearables: situation.wearables,
    needsRetest:
      keyResults.some(({ kind }) => kind === 'marker') &&
      !tests.some(({ drawnAt }) => weekOn(cycle, drawnAt) >= RETEST_WEEK - 1),
    support: offerSupport(checkIns),
    summary: hasEnded(status) ? summarise(cycle, keyResults) : null,
    next: hasEnded(status) ? propose(cycle, situation) : null,
  };
}

export function viewJourney(cycle: Cycle | null, situation: Situation): JourneyView {
  return cycle ? viewCycle(cycle, situation) : { status: 'none', next: propose(null, situation) };
}
