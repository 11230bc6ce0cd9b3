import { formatMetric } from '../body';
import {
  ACTIONS,
  describeResults,
  DOMAIN_NAMES,
  findHabitAction,
  findHelped,
  listAllowedActions,
  STANDARD_STEP,
  weighAction,
  type Action,
  type ActionId,
  type Domain,
} from '../knowledge';
import { needsAttention, type Result } from '../results';
import { readCalendar } from './calendar';
import type { Situation } from './situation';
import type { Cycle, Slot } from './types';

export const MIN_ACTIONS = 3;
export const MAX_ACTIONS = 5;
const EASIER_STEP = 1;
const ENOUGH_SLEEP_MIN = 420;
const ENOUGH_STEPS = 7000;

function helpedBy(action: Action, { screening }: Situation): Result[] {
  return findHelped(action, screening.latest.values());
}

/** What the member's sleep or steps say in favour of an action, in words. */
function findDailyNeed(action: Action, { wearables, member }: Situation): string | null {
  const average = (metric: 'sleepMin' | 'steps') =>
    (wearables?.recent[metric] ?? wearables?.baseline[metric])?.average;
  const sleep = average('sleepMin') ?? (member.profile.sleepHours ?? Infinity) * 60;
  const steps = average('steps') ?? Infinity;
  if (action.metrics?.includes('sleepMin') && sleep < ENOUGH_SLEEP_MIN)
    return `You sleep about ${formatMetric('sleepMin', sleep)} a night, under the seven hours advised.`;
  if (action.metrics?.includes('steps') && steps < ENOUGH_STEPS)
    return `You average ${formatMetric('steps', steps)} steps a day.`;
  return null;
}

export function explainChoice(action: Action, focus: Domain, situation: Situation): string {
  const helped = helpedBy(action, situation);
  if (helped.length > 0) return describeResults(helped, situation.member.profile.units);
  const domain = action.domains.includes(focus) ? focus : (action.domains[0] ?? focus);
  return (
    findDailyNeed(action, situation) ??
    `For ${domain === focus ? 'your focus' : 'a neighbouring area'}, ${DOMAIN_NAMES[domain].toLowerCase()}. ${action.expected}`
  );
}

export function overlaps(action: Action, plan: Slot[]): boolean {
  return plan.some(
    ({ id }) =>
      id === action.id || (action.family !== undefined && ACTIONS[id].family === action.family)
  );
}

/** Where no result points to an action, these suit most people. */
const STAPLES: Record<Domain, ActionId[]> = {
  cardiometabolic: ['mediterranean', 'easy_cardio', 'oats'],
  inflammation: ['mediterranean', 'easy_cardio', 'quiet_bedroom'],
  nutrients: ['leafy_greens', 'oily_fish', 'fortified_foods'],
  sleep_recovery: ['regular_sleep', 'early_caffeine', 'quiet_bedroom'],
  fitness: ['easy_cardio', 'strength'],
};

const WEIGHT_STAPLES: ActionId[] = ['lighter_meals', 'easy_cardio', 'mediterranean'];

function isStaple({ id }: Action, focus: Domain, { member }: Situation): boolean {
  const forWeight = focus === 'cardiometabolic' && member.profile.goals.includes('weight');
  return (forWeight ? WEIGHT_STAPLES : STAPLES[focus]).includes(id);
}

const IN_FOCUS = 20;
const STAPLE = 0.8;
const DAILY_NEED = 1.2;
/** Taken off for each action of the same kind, or for the same marker, that the plan already has. */
const SAMENESS = 0.7;

interface Preferences {
  barred: ActionId[];
  /** Each mention sends an action further back. */
  reluctant: ActionId[];
}

/** The actions that could join a plan, best first. */
function rankAdditions(
  plan: Slot[],
  focus: Domain,
  { barred, reluctant }: Preferences,
  situation: Situation
): Action[] {
  const { member, screening } = situation;
  const kept = member.habits
    .filter(habit => (habit.endsOn ?? member.today) >= member.today)
    .map(findHabitAction);
  const planned = plan.map(({ id }) => ACTIONS[id]);
  const served = planned.map(action => helpedBy(action, situation)[0]?.series);
  const score = (action: Action) => {
    const helped = helpedBy(action, situation);
    const repeats =
      planned.filter(({ kind }) => kind === action.kind).length +
      served.filter(series => series && series === helped[0]?.series).length;
    return (
      (action.domains.includes(focus) ? IN_FOCUS - repeats * SAMENESS : 0) +
      (helped.length > 0
        ? weighAction(action, helped)
        : STAPLE * Number(isStaple(action, focus, situation))) +
      (findDailyNeed(action, situation) ? DAILY_NEED : 0)
    );
  };
  return listAllowedActions(screening)
    .filter(
      action =>
        action.kind !== 'medical' &&
        !barred.includes(action.id) &&
        !kept.includes(action) &&
        !overlaps(action, plan)
    )
    .map(action => ({
      action,
      score: score(action),
      doubts: reluctant.filter(id => id === action.id).length,
    }))
    .sort((a, b) => a.doubts - b.doubts || b.score - a.score)
    .map(({ action }) => action);
}

/** Training starts by how active the member is. Anything else starts easy, unless a result calls for it. */
export function chooseFirstStep(action: Action, situation: Situation): number {
  const { activity } = situation.member.profile;
  if (action.kind === 'training')
    return activity === 'moderate' || activity === 'high' ? STANDARD_STEP : EASIER_STEP;
  return action.kind === 'supplement' || helpedBy(action, situation).length > 0
    ? STANDARD_STEP
    : EASIER_STEP;
}

/** Three new actions for the focus beside those carried over, then up to two for needs that are still unmet. */
export function choosePlan(
  focus: Domain,
  carried: Slot[],
  preferences: Preferences,
  situation: Situation
): Slot[] {
  const plan = [...carried];
  const add = (fits: (action: Action) => boolean) => {
    const action = rankAdditions(plan, focus, preferences, situation).find(fits);
    if (action && plan.length < MAX_ACTIONS)
      plan.push({ id: action.id, step: chooseFirstStep(action, situation) });
  };
  for (let count = 0; count < MIN_ACTIONS; count += 1) add(() => true);
  const isWelcome = ({ id }: Action) => !preferences.reluctant.includes(id);
  const covered = plan.flatMap(({ id }) => helpedBy(ACTIONS[id], situation));
  add(
    action =>
      isWelcome(action) &&
      helpedBy(action, situation).some(
        result => needsAttention(result) && !covered.includes(result)
      )
  );
  const hasNeed = (action: Action) => findDailyNeed(action, situation) !== null;
  if (!plan.some(({ id }) => hasNeed(ACTIONS[id])))
    add(action => isWelcome(action) && hasNeed(action));
  return plan;
}

/** For this many weeks an action that was eased does not rise, and one that left does not return. */
export const SETTLING_WEEKS = 4;

/** What could take an action's place: untried actions, best first, then those that left a while ago. */
export function rankReplacements(cycle: Cycle, leaving: ActionId, situation: Situation): Action[] {
  const { week } = readCalendar(cycle, situation.member.today);
  const changedSince = (weekNo: number) =>
    cycle.changes.filter(change => change.weekNo > weekNo).flatMap(({ from }) => from?.id ?? []);
  const rest = cycle.plan.filter(({ id }) => id !== leaving);
  const barred = [leaving, ...changedSince(week - SETTLING_WEEKS), ...cycle.harmful];
  return rankAdditions(
    rest,
    cycle.focus.domain,
    { barred, reluctant: [...new Set(changedSince(0)), ...cycle.disliked] },
    situation
  );
}
