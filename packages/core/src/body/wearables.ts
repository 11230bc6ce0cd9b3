import { addDays, type Day } from '../dates';
import { WEARABLE_METRICS, type WearableDay, type WearableMetric } from '../wearables';
import type { MetricAverage, WearableAverages, WearablePanel } from './types';

const RECENT_DAYS = 7;
const BASELINE_DAYS = 60;
const MIN_BASELINE_DAYS = 5;
export const DAYS_BEFORE_DRAW = 14;
/** How far back from today `summariseWearables` reads. */
export const PANEL_DAYS = RECENT_DAYS + BASELINE_DAYS;

/** Sources measure HRV in different ways, so only the latest source's readings are kept together. */
export function keepOneHrvMeasure(days: WearableDay[]): WearableDay[] {
  const source = days.filter(day => day.hrvMs !== null).at(-1)?.source;
  return days.map(day => (day.source === source ? day : { ...day, hrvMs: null }));
}

function averageOf(
  days: WearableDay[],
  metric: WearableMetric,
  minDays: number
): MetricAverage | null {
  const values = days.flatMap(day => day[metric] ?? []);
  if (values.length < minDays) return null;
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  return { average: Math.round(average * 10) / 10, days: values.length };
}

/** Averages over the days that have a reading, from `from` to `to` inclusive. Days come oldest first. */
export function averageWearables(
  days: WearableDay[],
  from: Day,
  to: Day,
  minDays = 1
): WearableAverages {
  const within = keepOneHrvMeasure(days.filter(day => day.date >= from && day.date <= to));
  return Object.fromEntries(
    WEARABLE_METRICS.map(metric => [metric, averageOf(within, metric, minDays)])
  ) as WearableAverages;
}

/** The last seven whole days against the 60 before. Today is left out, as its steps are unfinished. */
export function summariseWearables(days: WearableDay[], today: Day): WearablePanel {
  const comparable = keepOneHrvMeasure(days);
  const recent = averageWearables(comparable, addDays(today, -RECENT_DAYS), addDays(today, -1));
  const todayAlone = averageWearables(comparable, today, today);
  for (const metric of WEARABLE_METRICS) recent[metric] ??= todayAlone[metric];
  return {
    recent,
    baseline: averageWearables(
      comparable,
      addDays(today, -PANEL_DAYS),
      addDays(today, -RECENT_DAYS - 1),
      MIN_BASELINE_DAYS
    ),
  };
}

export function averageBeforeDraw(days: WearableDay[], drawnAt: Day): WearableAverages {
  return averageWearables(days, addDays(drawnAt, -DAYS_BEFORE_DRAW), addDays(drawnAt, -1));
}
