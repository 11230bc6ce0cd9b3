import type { SeriesCode } from '../../markers';
import type { WearableMetric } from '../../wearables';
import { CAUTIONS, foldText, type Screening } from '../cautions';
import { FOOD } from './food';
import { MEDICAL } from './medical';
import { MOVEMENT } from './movement';
import { NUTRIENTS } from './nutrients';
import { REST } from './rest';
import type { ActionFacts, Step } from './types';

export type { MarkerEffect, Step } from './types';

const LIBRARY = { ...FOOD, ...NUTRIENTS, ...MOVEMENT, ...REST, ...MEDICAL };

export type ActionId = keyof typeof LIBRARY;

export interface Action extends ActionFacts {
  id: ActionId;
}

export const ALL_ACTIONS = Object.entries<ActionFacts>(LIBRARY).map(([id, facts]): Action => ({
  ...facts,
  id: id as ActionId,
}));
export const ACTIONS = Object.fromEntries(ALL_ACTIONS.map(action => [action.id, action])) as Record<
  ActionId,
  Action
>;

export function findAction(id: string | null): Action | undefined {
  return ALL_ACTIONS.find(action => action.id === id);
}

/** The step that a recommendation names, and that effect sizes refer to. */
export const STANDARD_STEP = 2;

export function stepOf(action: Action, level = STANDARD_STEP): Step {
  return action.steps[level] ?? action.steps[0];
}

/** "every day", "3 times a week"; "once" for a visit to a doctor. */
export function formatFrequency(perWeek: number): string {
  return (
    ['once', 'once a week', 'twice a week'][perWeek] ??
    (perWeek === 7 ? 'every day' : `${perWeek} times a week`)
  );
}

function mentions(action: Action, allergen: string): boolean {
  const words = foldText(`${action.title} ${action.how}`).split(/[^a-z]+/);
  const stem = (word: string) => word.replace(/(ies|es|s|e|y)$/, '');
  // "Strawberries" must also rule out "berries".
  return words
    .map(stem)
    .some(word => word === stem(allergen) || (word.length > 3 && stem(allergen).endsWith(word)));
}

/**
 * Why an action is withheld from a member, worded to follow "because"; null where it may be
 * offered. Results, the coach and the Journey all ask here.
 */
export function findExclusion(
  action: Action,
  { cautions, allergens, latest }: Screening
): string | null {
  const caution = action.excludedBy.find(candidate => cautions.has(candidate));
  if (caution) return CAUTIONS[caution];
  const taxing = action.kind === 'training' || action.kind === 'supplement';
  if (
    (taxing && cautions.has('critical')) ||
    action.effects.some(({ series }) => latest.get(series)?.critical)
  )
    return CAUTIONS.critical;
  const eaten = action.kind === 'food' || action.kind === 'supplement';
  return eaten && allergens.some(allergen => mentions(action, allergen))
    ? 'it may hold something that you are allergic to'
    : null;
}

export function listAllowedActions(screening: Screening): Action[] {
  return ALL_ACTIONS.filter(action => findExclusion(action, screening) === null);
}

export function findMetricActions(metric: WearableMetric, screening: Screening): Action[] {
  return listAllowedActions(screening).filter(action => action.metrics?.includes(metric));
}

export function effectOn(
  action: Action,
  series: SeriesCode
): Action['effects'][number] | undefined {
  return action.effects.find(effect => effect.series === series);
}
