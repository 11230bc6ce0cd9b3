import { countOf, DAYS_BEFORE_DRAW } from '@vena/core/body';
import { addDays, daysBetween, formatDay } from '@vena/core/dates';
import type { WearableMetric } from '@vena/core/wearables';

import type { Composer, Sentence } from './composer';
import {
  describeAverage,
  describeCoverage,
  ENOUGH_SLEEP_MIN,
  findReadings,
  meanOf,
  METRICS,
  summariseRecent,
  totalOf,
  USUAL_DAYS,
  type Reading,
} from './readings';
import { joinWords, phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import { daysBefore, lastDays, NUMBER, readNumber, type Period } from '../question/period';

const BEFORE_DRAW = phrases(
  '(?:before|leading up to|around|vor) (?:my|the|meinem|meiner|dem|der) ~ (?:test|draw|bloods|bluttest|blutabnahme)'
);
const EVER = phrases('ever|all time|on record|jemals|je');
const LATEST = phrases('latest|most recent|current(?:ly)?|right now|last reading|aktuell*');

function findPeriod({ member }: Composer, { text, periods }: Question, days: number): Period {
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
      ? { from: oldest, to: member.today, label: 'in all your data' }
      : lastDays(days, member.today))
  );
}

/** A night is filed under the day that it ends on, so "last night" is today's where that has arrived. */
function settleNight(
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

function describeReading(metric: WearableMetric, { date, value }: Reading): string {
  const { name, format } = METRICS[metric];
  const lead =
    metric === 'sleepMin' ? 'You slept' : metric === 'steps' ? 'You walked' : `Your ${name} was`;
  return `${lead} ${format(value)} on ${formatDay(date)}.`;
}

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

const LIMIT = phrases(
  `(?<side>under|below|less than|fewer than|shorter than|unter|weniger als|<|over|above|more than|longer than|über|mehr als|>|at least|mindestens|hit|reach*|get|got|manage*|walk*|sle[ep]*|geschafft|break|crack*|top*|exceed*) (?:the |my )?(?!(?:an?|ein*) )(?<amount>${NUMBER})(?<thousands> ?k| thousand)?(?! (?:days|nights|weeks|tage*))(?<rest> \\w+(?: \\w+){0,2})?`
);

function sayCount(
  composer: Composer,
  { text }: Question,
  metric: WearableMetric,
  period: Period,
  readings: Reading[]
): void {
  const { name, format, span } = METRICS[metric];
  const plain = text.replace(/\b(?:in|over|for|of) the (?:last|past) \w+ \w+/, '');
  const typed =
    LIMIT.exec(plain)?.groups ??
    /(?<amount>\d{4,5}|\d+(?= ?k\b| h))(?<thousands> ?k)?(?<rest>.*)/.exec(plain)?.groups;
  const amount = typed && readNumber(typed.amount) * (typed.thousands ? 1000 : 1);
  const limit = amount
    ? metric === 'sleepMin' && amount <= 24
      ? amount * 60
      : amount
    : metric === 'sleepMin' && /enough|genug|short|too little|zu wenig/.test(text)
      ? ENOUGH_SLEEP_MIN
      : null;
  if (limit === null) {
    composer.say(
      `I have a ${name} reading for ${countOf(readings.length, span)} ${period.label}.`,
      describeAverage(metric, readings, period)
    );
    return;
  }
  const side = typed?.side ?? (/short|little|wenig/.test(text) ? 'under' : '');
  const below = /^(?:under|below|less|fewer|shorter|unter|weniger|<)/.test(side);
  const strict = /^(?:over|above|more|longer|ue?ber|mehr|>|exceed)/.test(side);
  const hits = readings.filter(({ value }) =>
    below ? value < limit : strict ? value > limit : value >= limit
  );
  const dates =
    hits.length > 0 && hits.length <= 4
      ? `: ${joinWords(hits.map(({ date, value }) => `${formatDay(date)} (${format(value)})`))}`
      : '';
  const lead =
    metric === 'sleepMin' ? 'You slept' : metric === 'steps' ? 'You walked' : `Your ${name} was`;
  composer.say(
    `${lead} ${below ? 'under' : strict ? 'over' : 'at least'} ${format(limit)} on ${hits.length} of the ${countOf(readings.length, span)} recorded ${period.label}${dates}.`
  );
}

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
