import { daysBetween } from '@vena/core/dates';
import type { WearableMetric } from '@vena/core/wearables';

import { type Question } from '../question';
import type { Composer, Sentence } from './composer';
import {
  describeAverage,
  describeCoverage,
  describeReading,
  findReadings,
  meanOf,
  METRICS,
} from './readings';
import { daysBefore, lastDays, type Period } from '../question/period';

/** The two stretches to set side by side, the later first. */
function findPair(composer: Composer, question: Question): [Period, Period] {
  const { today } = composer.member;
  const [first, second] = question.periods;
  if (first && second && second.to < first.from) return [first, second];
  if (first && second && first.from === first.to && first.from !== second.from)
    return [first, second];
  const week = lastDays(7, today);
  if (first && first.from === first.to && daysBetween(first.from, today) <= 1)
    return [first, daysBefore(first, 7)];
  const days = first?.to === week.to ? daysBetween(first.from, today) : 7;
  const whole = lastDays(days, today);
  if (
    days <= 7 ||
    findReadings(composer, question.metrics[0] ?? 'steps', daysBefore(whole, days)).length
  )
    return [whole, daysBefore(whole, days)];
  // With nothing before the period, its two halves show which way it went.
  const oldest =
    findReadings(composer, question.metrics[0] ?? 'steps', whole)[0]?.date ?? whole.from;
  const half = lastDays(Math.max(1, Math.floor(daysBetween(oldest, today) / 2)), today);
  return [half, daysBefore(half, daysBetween(half.from, today))];
}

export function describeShift(
  composer: Composer,
  question: Question,
  metric: WearableMetric
): Sentence[] {
  const [later, earlier] = findPair(composer, question);
  const [now, before] = [
    findReadings(composer, metric, later),
    findReadings(composer, metric, earlier),
  ];
  const { name, format, rate, moreIsBetter } = METRICS[metric];
  if (!now.length) return [];
  const opening =
    now[0] && later.from === later.to
      ? describeReading(metric, now[0])
      : describeAverage(metric, now, later);
  if (!before.length)
    return [opening, `I have no ${name} data ${earlier.label} to compare it with.`];
  const sources = (composer.member.wearables ?? [])
    .filter(({ date }) => date === now.at(-1)?.date || date === before.at(-1)?.date)
    .map(({ source }) => source);
  if (metric === 'hrvMs' && new Set(sources).size > 1)
    return [
      opening,
      'Your earlier HRV came from another source, which measures it differently, so the two cannot be compared.',
    ];
  const gap = meanOf(now) - meanOf(before);
  const percent = meanOf(before) ? Math.round((Math.abs(gap) / meanOf(before)) * 100) : 0;
  const then = `${format(meanOf(before))}${earlier.from === earlier.to ? '' : rate} ${earlier.label}${describeCoverage(metric, before, earlier)}`;
  if (format(Math.abs(gap)) === format(0)) return [opening, `That is the same as the ${then}.`];
  const verdict =
    percent < 3
      ? 'which is little change'
      : gap > 0 === moreIsBetter
        ? 'a change for the better'
        : 'a change for the worse';
  return [
    opening,
    `That is ${gap > 0 ? 'up' : 'down'} by ${format(Math.abs(gap))}${percent ? ` (${percent}%)` : ''} from ${then}, ${verdict}.`,
  ];
}

const MIN_PAIRED_DAYS = 6;

const PAIRED_DAYS = 60;

/** One measure on the days when another was low, against the days when it was high. */
export function describeLink(composer: Composer, [one, other]: WearableMetric[]): Sentence[] {
  if (!one || !other) return [];
  const [driver, follower] =
    other === 'sleepMin' || (other === 'steps' && one !== 'sleepMin') ? [other, one] : [one, other];
  const period = lastDays(PAIRED_DAYS, composer.member.today);
  const followed = findReadings(composer, follower, period);
  const pairs = findReadings(composer, driver, period)
    .toSorted((a, b) => a.value - b.value)
    .flatMap(({ date }) => followed.find(reading => reading.date === date) ?? []);
  if (pairs.length < MIN_PAIRED_DAYS)
    return ['I have too few days with both readings to compare them.'];
  const half = Math.floor(pairs.length / 2);
  const { name, format } = METRICS[follower];
  return [
    `On the ${half} days with your lowest ${METRICS[driver].name}, your ${name} averaged ${format(meanOf(pairs.slice(0, half)))}, against ${format(meanOf(pairs.slice(-half)))} on the ${half} with your highest.`,
    'That shows how they went together, and not that one caused the other.',
  ];
}
