import { DAYS_BEFORE_DRAW } from '@vena/core/body';
import { addDays, formatDay } from '@vena/core/dates';
import type { WearableMetric } from '@vena/core/wearables';

import { phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer } from './composer';
import { findReadings } from './readings';
import { daysBefore, lastDays, type Period } from '../question/period';

const BEFORE_DRAW = phrases(
  '(?:before|leading up to|around|vor) (?:my|the|meinem|meiner|dem|der) ~ (?:test|draw|bloods|bluttest|blutabnahme)'
);

export const EVER = phrases('ever|all time|on record|jemals|je');

export function findPeriod(
  { member }: Composer,
  { text, periods }: Question,
  days: number
): Period {
  const drawnAt = member.tests.at(-1)?.drawnAt;
  if (drawnAt && BEFORE_DRAW.test(text)) {
    const span = daysBefore(
      { from: drawnAt },
      /\b(?:night|nacht|day|tag)\b/.test(text)
        ? 1
        : /\b(?:week|woche)\b/.test(text)
          ? 7
          : DAYS_BEFORE_DRAW
    );
    return {
      ...span,
      label: `${span.label.replace('1 day', 'day')} your test on ${formatDay(drawnAt)}`,
    };
  }
  const yesterday = addDays(member.today, -1);
  const [period] = periods;
  const start =
    /\b(?:since|seit)\b/.test(text) && (period?.from ?? (hasCue(text, 'results') && drawnAt));
  if (start && start < yesterday)
    return { from: start, to: yesterday, label: `since ${formatDay(start)}` };
  const earlier = periods[1];
  if (period && earlier && /\b(?:between|zwischen|bis|from \S+ (?:\S+ )?to)\b/.test(text))
    return {
      from: earlier.from,
      to: period.to,
      label: `from ${formatDay(earlier.from)} to ${formatDay(period.to)}`,
    };
  const oldest = EVER.test(text) && member.wearables?.[0]?.date;
  return (
    period ??
    (oldest
      ? { from: oldest, to: member.today, label: `since ${formatDay(oldest)}` }
      : lastDays(days, member.today))
  );
}

/** A night is filed under the day that it ends on, so "last night" is today's where that has arrived. */
export function settleNight(
  composer: Composer,
  { text }: Question,
  metric: WearableMetric,
  period: Period
): Period {
  const { today } = composer.member;
  const tonight = { from: today, to: today, label: `on ${formatDay(today)}` };
  return /\b(?:last night|letzte nacht|heute nacht)/.test(text) &&
    findReadings(composer, metric, tonight).length
    ? tonight
    : period;
}
