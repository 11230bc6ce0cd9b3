import { countOf, keepOneHrvMeasure } from '@vena/core/body';
import { daysBetween, formatDay, type Day } from '@vena/core/dates';
import type { WearableMetric } from '@vena/core/wearables';

import {} from '../language/text';
import type { Composer } from './composer';
import { lastDays, type Period } from '../question/period';

export interface Reading {
  date: Day;
  value: number;
}

export function formatMinutes(minutes: number): string {
  const whole = Math.round(minutes);
  return [
    whole >= 60 && `${Math.floor(whole / 60)} h`,
    (whole % 60 || whole < 60) && `${whole % 60} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

function oneDecimal(value: number): number {
  return Math.round(value * 10) / 10;
}

interface MetricWording {
  name: string;
  /** What one reading covers. */
  span: 'night' | 'day';
  /** Follows an average. */
  rate: string;
  format: (value: number) => string;
  moreIsBetter: boolean;
  topicId: string;
}

export const METRICS: Record<WearableMetric, MetricWording> = {
  sleepMin: {
    name: 'sleep',
    span: 'night',
    rate: ' a night',
    format: formatMinutes,
    moreIsBetter: true,
    topicId: 'sleep-length',
  },
  hrvMs: {
    name: 'HRV',
    span: 'day',
    rate: '',
    format: value => `${oneDecimal(value)} ms`,
    moreIsBetter: true,
    topicId: 'hrv',
  },
  restingHr: {
    name: 'resting heart rate',
    span: 'day',
    rate: '',
    format: value => `${oneDecimal(value)} bpm`,
    moreIsBetter: false,
    topicId: 'resting-pulse',
  },
  steps: {
    name: 'step count',
    span: 'day',
    rate: ' a day',
    format: value => `${Math.round(value).toLocaleString('en-GB')} steps`,
    moreIsBetter: true,
    topicId: 'steps',
  },
};

export const USUAL_DAYS = 14;

/** Oldest first. A day without a reading is left out, never counted as zero. */
export function findReadings(
  { member }: Composer,
  metric: WearableMetric,
  { from, to }: Pick<Period, 'from' | 'to'>
): Reading[] {
  const days = (member.wearables ?? []).filter(({ date }) => date >= from && date <= to);
  return keepOneHrvMeasure(days).flatMap(day => {
    const value = day[metric];
    return value === null ? [] : { date: day.date, value };
  });
}

export function totalOf(readings: Reading[]): number {
  return readings.reduce((sum, { value }) => sum + value, 0);
}

export function meanOf(readings: Reading[]): number {
  return totalOf(readings) / readings.length;
}

/** ", from the 5 nights with a reading" where some of the period is missing. */
export function describeCoverage(
  metric: WearableMetric,
  readings: Reading[],
  { from, to }: Period
): string {
  const complete = readings.length > daysBetween(from, to);
  return complete
    ? ''
    : `, from the ${countOf(readings.length, METRICS[metric].span)} with a reading`;
}

export function describeAverage(
  metric: WearableMetric,
  readings: Reading[],
  period: Period
): string {
  const { name, format, rate } = METRICS[metric];
  return `${metric === 'steps' ? 'You' : `Your ${name}`} averaged ${format(meanOf(readings))}${rate} ${period.label}${describeCoverage(metric, readings, period)}.`;
}

/** The average of the last days, in a sentence and as a number; null without a reading. */
export function summariseRecent(
  composer: Composer,
  metric: WearableMetric,
  days = 7
): { text: string; mean: number } | null {
  const period = lastDays(days, composer.member.today);
  const readings = findReadings(composer, metric, period);
  return readings.length
    ? { text: describeAverage(metric, readings, period), mean: meanOf(readings) }
    : null;
}

export const ENOUGH_SLEEP_MIN = 420;

export function describeReading(metric: WearableMetric, { date, value }: Reading): string {
  const { name, format } = METRICS[metric];
  const lead =
    metric === 'sleepMin' ? 'You slept' : metric === 'steps' ? 'You walked' : `Your ${name} was`;
  return `${lead} ${format(value)} on ${formatDay(date)}.`;
}
