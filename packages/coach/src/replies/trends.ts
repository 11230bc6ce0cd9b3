import { compareTests, type MarkerPoint } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { joinWithAnd } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import { formatNumber, judgeChange, needsAttention, UNSTATED_CONTEXT } from '@vena/core/results';
import { fromSi, tidy } from '@vena/core/units';

import { nameOf } from '../language/lexicon';
import { capitalise } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer, Sentence } from './composer';
import { pickSpan } from './draws';
import { wantedUnit } from './wording';
import {
  amountOf,
  collectLatest,
  describeStatus,
  figureOf,
  isPlural,
  scaleFor,
  stateResult,
  warnAbout,
  withUnit,
  type Scale,
} from './wording';

/** "rose by 0.8 mmol/L (21%)", worked out from the figures as shown, so that the sum can be checked. */
export function describeMove(before: MarkerPoint, after: MarkerPoint, scale: Scale): string {
  if (before.comparator ?? after.comparator) return 'went';
  const [from, to] = [Number(figureOf(before, scale)), Number(figureOf(after, scale))];
  if (from === to) return 'was unchanged';
  const gap = formatNumber(tidy(Math.abs(to - from)), 4);
  const size = scale.unit === '%' ? `${gap} percentage points` : withUnit(gap, scale.unit);
  const percent = from && scale.unit !== '%' ? Math.abs((to - from) / from) * 100 : 0;
  return `${to > from ? 'rose' : 'fell'} by ${size}${percent ? ` (${percent < 1 ? formatNumber(percent, 1) : Math.round(percent)}%)` : ''}`;
}

export function describeChange(before: MarkerPoint, after: MarkerPoint, scale: Scale): string {
  const dated = (point: MarkerPoint) => `${amountOf(point, scale)} on ${formatDay(point.drawnAt)}`;
  return `Your ${nameOf(after.series)} ${describeMove(before, after, scale)}, from ${dated(before)} to ${dated(after)}.`.replace(
    'went, from',
    'went from'
  );
}

/** Whether the change is real, and whether it is for the better. */
export function judgeMove(
  { member }: Composer,
  before: MarkerPoint,
  after: MarkerPoint
): Sentence[] {
  const asTest = (point: MarkerPoint) => ({
    id: point.testId,
    drawnAt: point.drawnAt,
    context: UNSTATED_CONTEXT,
    others: [],
    results: [point],
  });
  const outcome = compareTests(asTest(before), asTest(after), member.profile.sex).markers[0]
    ?.outcome;
  const { text } = judgeChange(after.series, before, after, member.profile.sex);
  return [
    outcome === 'better' && 'That is an improvement.',
    outcome === 'worse' && 'That is a change for the worse.',
    text,
  ];
}

const MAX_LISTED = 12;

function sayTrend(
  composer: Composer,
  question: Question,
  series: SeriesCode,
  brief: boolean
): void {
  const all = composer.pointsOf(series);
  const named = pickSpan(all, question, composer.member.today);
  const listing = hasCue(question.text, 'list');
  const points = named ?? all;
  const [first, previous, last] = [points[0], points.at(-2), points.at(-1)];
  const wanted = wantedUnit(question, series);
  if (!first || !last) return;
  if (!previous) {
    composer.say(
      ...stateResult(composer, last, wanted),
      `That is your only ${nameOf(series)} result, so there is no trend yet.`
    );
    return;
  }
  const scale = scaleFor(composer, series, wanted);
  const status = describeStatus(last, scale);
  const isCurrent = last === all.at(-1);
  const standing =
    status && `${isCurrent ? 'The latest result is' : 'The later result was'} ${status}.`;
  composer.show(series);
  if (listing) {
    const shown = points.slice(-MAX_LISTED);
    composer.list(
      `Your ${shown.length < points.length ? `last ${shown.length} of ${points.length} ` : ''}${nameOf(series)} results:`,
      shown.map(
        point =>
          `${formatDay(point.drawnAt)}: ${amountOf(point, scale)}${point.flag ? `, ${point.flag}` : ''}`
      )
    );
  }
  const between = !listing && !brief && previous !== first;
  // One string, as a second marker's verdict must not be dropped for being worded alike.
  composer.say(
    [
      describeChange(first, last, scale),
      ...judgeMove(composer, first, last),
      between &&
        `On ${formatDay(previous.drawnAt)} it was ${amountOf(previous, scale)}${(previous.comparator ?? last.comparator) ? '' : `, and since then it ${describeMove(previous, last, scale)}${judgeChange(series, previous, last, composer.member.profile.sex).verdict === 'within_noise' ? ', which by itself is within normal variation' : ''}`}.`,
      standing,
    ]
      .filter(Boolean)
      .join(' '),
    ...(isCurrent ? warnAbout(composer, last) : [])
  );
}

export function answerTrend(composer: Composer, question: Question): void {
  const latest = collectLatest(composer, question.markers);
  const shown =
    latest.length > 3
      ? [...latest.filter(needsAttention), ...latest.filter(point => !needsAttention(point))].slice(
          0,
          4
        )
      : latest;
  for (const { series } of shown) sayTrend(composer, question, series, shown.length > 2);
}

/** A marker's highest, lowest, best or worst result. */
export function answerExtreme(composer: Composer, question: Question): void {
  for (const latest of collectLatest(composer, question.markers)) {
    const { series, range } = latest;
    const points = composer.pointsOf(series).toSorted((a, b) => a.siValue - b.siValue);
    const { operation } = question;
    const moreIsBetter =
      range.ref[1] === null ||
      (['FERRITIN', 'VIT_D', 'VIT_B12', 'FOLATE', 'HGB'].includes(series) &&
        !points.some(({ flag }) => flag === 'high'));
    const high =
      operation === 'highest' ||
      (operation !== 'lowest' && (operation === 'best') === moreIsBetter);
    const point = points.at(high ? -1 : 0) ?? latest;
    const scale = scaleFor(composer, series, wantedUnit(question, series));
    composer.show(series);
    composer.say(
      `Your ${high ? 'highest' : 'lowest'} ${nameOf(series)} result was ${amountOf(point, scale)}, on ${formatDay(point.drawnAt)}${point === latest ? `, your ${points.length > 1 ? 'latest' : 'only'} one` : ''}.`,
      point !== latest &&
        `The latest is ${amountOf(latest, scale)}, from ${formatDay(latest.drawnAt)}.`,
      ...warnAbout(composer, latest)
    );
  }
}

export function answerAverage(composer: Composer, question: Question): void {
  for (const latest of collectLatest(composer, question.markers)) {
    const { series } = latest;
    const points = composer.pointsOf(series).filter(({ comparator }) => !comparator);
    const scale = scaleFor(composer, series, wantedUnit(question, series));
    const mean = points.reduce((sum, { siValue }) => sum + siValue, 0) / points.length;
    const figures =
      points.length <= 5 ? ` (${joinWithAnd(points.map(point => figureOf(point, scale)))})` : '';
    composer.say(
      points.length > 1 &&
        `${capitalise(nameOf(series))} ${isPlural(series) ? 'have' : 'has'} averaged ${withUnit(formatNumber(fromSi(mean, scale.conversion)), scale.unit)} over your ${points.length} results${figures}.`,
      ...stateResult(composer, latest, scale.unit)
    );
  }
}
