import { daysBetween, formatDay } from '@vena/core/dates';
import { WEARABLE_DAYS } from '@vena/core/member';
import type { WearableMetric } from '@vena/core/wearables';

import { phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer, Sentence } from './composer';
import { sayCount } from './counts';
import {
  describeAverage,
  describeCoverage,
  describeReading,
  ENOUGH_SLEEP_MIN,
  findReadings,
  meanOf,
  METRICS,
  summariseRecent,
  totalOf,
  USUAL_DAYS,
  type Reading,
} from './readings';
import { describeShift } from './shifts';
import { EVER, findPeriod, settleNight } from './windows';
import { lastDays, type Period } from '../question/period';

const LATEST = phrases('latest|most recent|current(?:ly)?|right now|last reading|aktuell*');

function sayMissing(composer: Composer, metric: WearableMetric, period: Period): void {
  const latest = findReadings(composer, metric, { from: '', to: composer.member.today }).at(-1);
  composer.say(
    `I have no ${METRICS[metric].name} data ${latest ? period.label.replace(/^on/, 'for') : 'for you yet'}.`,
    latest
      ? `The latest reading is ${METRICS[metric].format(latest.value)}, from ${formatDay(latest.date)}.`
      : 'You can connect a wearable in Profile, or add days by hand in My Body.'
  );
}

function judgeSleep(composer: Composer, minutes: number): string {
  composer.cite('WATSON2015');
  return minutes < ENOUGH_SLEEP_MIN
    ? 'That is short of the 7 hours or more that adults are advised to get.'
    : 'That meets the 7 hours or more that adults are advised to get.';
}

function describeSpread(metric: WearableMetric, readings: Reading[]): Sentence {
  const sorted = readings.toSorted((a, b) => a.value - b.value);
  const [low, high] = [sorted[0], sorted.at(-1)].map(
    reading => reading && `${METRICS[metric].format(reading.value)} on ${formatDay(reading.date)}`
  );
  return readings.length > 2 && `It ranged from ${low} to ${high}.`;
}

function sayAverage(
  composer: Composer,
  question: Question,
  metric: WearableMetric,
  period: Period,
  readings: Reading[]
): void {
  const mean = meanOf(readings);
  const open =
    !question.periods.length && period.label === lastDays(USUAL_DAYS, composer.member.today).label;
  const last = readings.at(-1);
  const { format, rate } = METRICS[metric];
  const recent = open && readings.length > 7 && summariseRecent(composer, metric);
  const sumWanted =
    metric === 'steps' &&
    !hasCue(question.text, 'average') &&
    /\b(?:how many|wie viele)\b/.test(question.text);
  composer.say(
    open && last && LATEST.test(question.text) && describeReading(metric, last),
    sumWanted && `You walked ${format(totalOf(readings))} in total ${period.label}.`,
    describeAverage(metric, readings, period),
    metric === 'sleepMin' && judgeSleep(composer, mean),
    question.operation === 'value' && describeSpread(metric, readings),
    recent && `The last 7 days alone averaged ${format(recent.mean)}${rate}.`,
    open &&
      question.operation === 'value' &&
      last &&
      !LATEST.test(question.text) &&
      `The latest reading is ${format(last.value)}, from ${formatDay(last.date)}.`
  );
  if (metric === 'steps' && hasCue(question.text, 'verdict')) {
    composer.say(
      'In studies, the benefit levelled off at about 8,000 to 10,000 steps a day, and at 6,000 to 8,000 from the age of 60.'
    );
    composer.cite('PALUCH2022');
  }
}

function sayExtremes(
  composer: Composer,
  question: Question,
  metric: WearableMetric,
  period: Period,
  readings: Reading[]
): void {
  const { name, format, moreIsBetter } = METRICS[metric];
  const asks = (cue: 'highest' | 'lowest' | 'best' | 'worst') =>
    question.operation === cue || hasCue(question.text, cue);
  const sorted = readings.toSorted((a, b) => a.value - b.value);
  const sides = [
    {
      wanted: asks('highest') || asks(moreIsBetter ? 'best' : 'worst'),
      word: metric === 'sleepMin' ? 'longest' : 'highest',
      reading: sorted.at(-1),
    },
    {
      wanted: asks('lowest') || asks(moreIsBetter ? 'worst' : 'best'),
      word: metric === 'sleepMin' ? 'shortest' : 'lowest',
      reading: sorted[0],
    },
  ];
  composer.say(
    ...sides.map(
      ({ wanted, word, reading }) =>
        wanted &&
        reading &&
        `Your ${word} ${name} ${period.label} was ${format(reading.value)}, on ${formatDay(reading.date)}.`
    )
  );
}

export function lacksConsent(composer: Composer): boolean {
  if (composer.member.wearables) return false;
  composer.say(
    'I have no wearable data for you, because that consent is off. You can turn it on in Profile, and I will then use your sleep, HRV, resting heart rate and steps.'
  );
  return true;
}

const MAX_LISTED_DAYS = 14;

export function answerReadings(composer: Composer, question: Question): void {
  if (lacksConsent(composer)) return;
  const { operation } = question;
  for (const metric of question.metrics) {
    const shift = operation === 'trend' ? describeShift(composer, question, metric) : [];
    const period = settleNight(
      composer,
      question,
      metric,
      findPeriod(composer, question, USUAL_DAYS)
    );
    const readings = findReadings(composer, metric, period);
    const { name, format } = METRICS[metric];
    const [first] = readings;
    const beyond =
      daysBetween(period.from, composer.member.today) > WEARABLE_DAYS ||
      (EVER.test(question.text) &&
        daysBetween(period.from, composer.member.today) > WEARABLE_DAYS - 7);
    composer.say(beyond && `I can see only the last ${WEARABLE_DAYS} days of your wearable data.`);
    if (shift.length) composer.say(...shift);
    else if (!first) sayMissing(composer, metric, period);
    else if (period.from === period.to)
      composer.say(
        describeReading(metric, first),
        metric === 'sleepMin' && judgeSleep(composer, first.value)
      );
    else if (['highest', 'lowest', 'best', 'worst'].includes(operation))
      sayExtremes(composer, question, metric, period, readings);
    else if (operation === 'count') sayCount(composer, question, metric, period, readings);
    else if (operation === 'list') {
      const shown = readings.slice(-MAX_LISTED_DAYS);
      composer.list(
        `Your ${name} ${shown.length < readings.length ? `on the last ${shown.length} recorded days` : period.label}:`,
        shown.map(({ date, value }) => `${formatDay(date)}: ${format(value)}`)
      );
    } else if (operation === 'total' && (metric === 'steps' || metric === 'sleepMin')) {
      composer.say(
        `You ${metric === 'steps' ? 'walked' : 'slept'} ${format(totalOf(readings))} in total ${period.label}${describeCoverage(metric, readings, period)}.`,
        `That is ${format(meanOf(readings))}${METRICS[metric].rate} on average.`
      );
    } else sayAverage(composer, question, metric, period, readings);
  }
}
