import type { SeriesCode } from '../markers';
import type { MemberRecord } from '../member';
import { needsAttention, type InterpretedTest, type Result } from '../results';
import {
  effectOn,
  formatFrequency,
  listAllowedActions,
  stepOf,
  type Action,
  type ActionId,
} from './actions';
import { screenMember, type Screening } from './cautions';
import { EVIDENCE, type EvidenceId } from './evidence';
import { findHabitAction } from './influences';
import { describeResults, sideOfOptimal, sideOfRange } from './latest';

/** An action at its standard step, ready to show. */
export interface Offer {
  actionId: ActionId;
  title: string;
  kind: Action['kind'];
  dose: string;
  /** 0 for something done once. */
  frequencyPerWeek: number;
  how: string;
  expected: string;
  evidenceId: EvidenceId;
  /** The DOI where there is one, else an address. */
  sourceRef: string;
  sourceUrl: string;
  citation: string;
}

export interface Recommendation extends Offer {
  /** The first of `markers`. */
  markerCode: Result['markerCode'];
  markers: SeriesCode[];
  /** Title, dose and frequency in one sentence. */
  text: string;
  /** Names the member's own values, in their units. */
  rationale: string;
}

export function offerAction(action: Action, level?: number): Offer {
  const { id, title, kind, how, expected, evidenceId } = action;
  const { dose, perWeek } = stepOf(action, level);
  const { ref, url, citation } = EVIDENCE[evidenceId];
  return {
    actionId: id,
    title,
    kind,
    dose,
    frequencyPerWeek: perWeek,
    how,
    expected,
    evidenceId,
    sourceRef: ref,
    sourceUrl: url,
    citation,
  };
}

/** Above this, CRP points to an infection or injury that no habit mends (Pearson 2003). */
export const ACUTE_CRP = 10;

/** The results that an action would move towards their optimal band. */
export function findHelped(action: Action, results: Iterable<Result>): Result[] {
  const all = [...results];
  return action.effects.flatMap(({ series, direction }) => {
    const result = all.find(candidate => candidate.series === series);
    if (!result || result.critical || (series === 'CRP' && result.siValue > ACUTE_CRP)) return [];
    const outOfRangeOnly = action.kind === 'medical' && series !== 'FERRITIN';
    const side = outOfRangeOnly ? sideOfRange(result) : sideOfOptimal(result);
    return side === (direction === 'lowers' ? 'high' : 'low') ? result : [];
  });
}

/** Enough to put a food before a supplement of similar effect. */
const FOOD_FIRST = 0.1;

/** How much an action offers for these results: more for urgent ones and for a measured effect. */
export function weighAction(action: Action, helped: Result[]): number {
  const weights = helped.map(result => {
    const { amount = 0, percent = 0 } = effectOn(action, result.series) ?? {};
    const share = Math.min(amount / result.siValue + percent / 100, 0.2);
    return (result.guideline ? 4 : needsAttention(result) ? 3 : 1) + (share > 0 ? 0.5 + share : 0);
  });
  const strongest = Math.max(0, ...weights);
  const others = weights.reduce((sum, weight) => sum + weight, 0) - strongest;
  return strongest + others / 10 - (action.kind === 'supplement' ? FOOD_FIRST : 0);
}

const MAX_RECOMMENDATIONS = 8;
const MAX_PER_MARKER = 3;
const DOCTOR_FIRST = 10;
/** Each further action for one marker counts for this much less, so that every marker gets its turn. */
const REPEAT_PENALTY = 1.5;

function withoutSkewed({ results, context }: InterpretedTest): Result[] {
  const skewed: SeriesCode[] = context.fasted === false ? ['GLUCOSE', 'INSULIN', 'TRIG'] : [];
  if (context.illness) skewed.push('CRP');
  return results.filter(result => !skewed.includes(result.series));
}

function explain(action: Action, helped: Result[], member: MemberRecord): Recommendation[] {
  const [first] = helped;
  if (!first) return [];
  const offer = offerAction(action);
  const dose = offer.dose.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase());
  const often = offer.frequencyPerWeek ? `, ${formatFrequency(offer.frequencyPerWeek)}` : '';
  return [
    {
      ...offer,
      markerCode: first.markerCode,
      markers: helped.map(result => result.series),
      text: `${action.title}: ${dose}${often}.`,
      rationale: `${describeResults(helped, member.profile.units)} ${action.expected}`,
    },
  ];
}

/** What to do about a test, most important first. Exclusions follow the member as they are today. */
export function recommend(test: InterpretedTest, member: MemberRecord): Recommendation[] {
  const tests = member.tests.some(({ id }) => id === test.id)
    ? member.tests
    : [...member.tests, test].sort((a, b) => a.drawnAt.localeCompare(b.drawnAt));
  const kept = member.habits
    .filter(habit => (habit.endsOn ?? member.today) >= member.today)
    .map(findHabitAction);
  const critical = test.results.filter(result => result.critical);
  const usable = withoutSkewed(test);
  const candidates = listAllowedActions(screenMember({ ...member, tests }))
    .filter(
      action =>
        (action.kind === 'medical' || !kept.includes(action)) &&
        !critical.some(result => effectOn(action, result.series))
    )
    .map(action => {
      const helped = findHelped(action, action.kind === 'medical' ? test.results : usable);
      const bonus = action.kind === 'medical' && helped.some(needsAttention) ? DOCTOR_FIRST : 0;
      return { action, helped, weight: weighAction(action, helped) + bonus };
    })
    .filter(({ helped }) => helped.length > 0)
    .sort((a, b) => b.weight - a.weight);

  const turns = new Map<SeriesCode | undefined, number>();
  const families = new Set<string>();
  return candidates
    .flatMap(candidate => {
      const { action, helped, weight } = candidate;
      if (action.kind === 'medical') return candidate;
      const turn = turns.get(helped[0]?.series) ?? 0;
      if (turn >= MAX_PER_MARKER || families.has(action.family ?? action.id)) return [];
      turns.set(helped[0]?.series, turn + 1);
      families.add(action.family ?? action.id);
      return { ...candidate, weight: weight - turn * REPEAT_PENALTY };
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_RECOMMENDATIONS)
    .flatMap(({ action, helped }) => explain(action, helped, member));
}

/**
 * The allowed actions for one marker. Where it is off its optimal band, only those that move it the
 * right way; otherwise the everyday habits that keep it there.
 */
export function findMarkerActions(series: SeriesCode, screening: Screening): Action[] {
  const result = screening.latest.get(series);
  const related = listAllowedActions(screening).filter(action => effectOn(action, series));
  if (!result || !sideOfOptimal(result))
    return related.filter(action => action.kind !== 'medical' && action.kind !== 'supplement');
  const weigh = (action: Action) =>
    action.kind === 'medical' ? DOCTOR_FIRST : weighAction(action, [result]);
  return related
    .filter(action => findHelped(action, [result]).length > 0)
    .sort((a, b) => weigh(b) - weigh(a));
}
