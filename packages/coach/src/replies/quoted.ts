import type { MarkerPoint } from '@vena/core/body';
import { joinWithAnd } from '@vena/core/knowledge';
import { isPlausible, type SeriesCode } from '@vena/core/markers';
import { judgeResult, subjectOf, UNSTATED_CONTEXT } from '@vena/core/results';
import { toSi } from '@vena/core/units';

import type { Composer } from './composer';
import { wantedUnit } from './wording';
import {
  amountOf,
  describeStatus,
  figureOf,
  scaleFor,
  stateResult,
  warnAbout,
  type Scale,
} from './wording';
import { nameOf } from '../language/lexicon';
import { capitalise } from '../language/text';
import { type Question } from '../question';
import { findQuantities } from '../question/quantity';

/** How a value would be judged for this member today. */
export function suppose(
  { member: { profile, today } }: Composer,
  series: SeriesCode,
  value: number,
  { unit }: Scale
): MarkerPoint {
  const subject = subjectOf(profile, {
    drawnAt: today,
    context: { ...UNSTATED_CONTEXT, pregnant: profile.pregnant },
  });
  const markerCode = series === 'LPA_MASS' ? 'LPA' : series;
  return {
    ...judgeResult(
      { markerCode, value, unit, comparator: null, refLow: null, refHigh: null },
      subject
    ),
    testId: '',
    drawnAt: today,
  };
}

/** A figure that the member typed, as a result of this marker. It is never stored or taken for theirs. */
function readQuoted(
  composer: Composer,
  { text }: Question,
  series: SeriesCode
): { point: MarkerPoint; scale: Scale } | null {
  const quoted = findQuantities(text).find(({ amount }) => amount !== null);
  const bare =
    /\b(?:is|was|ist|war|an?|of|von|ein|convert) (\d+(?:\.\d+)?)( %)?(?= (?!days?|weeks?|months?|years?|tests?|g\b|mg\b|iu\b)|$)/.exec(
      text
    );
  const value = quoted?.amount ?? Number(bare?.[1]);
  const scale = scaleFor(composer, series, quoted?.unit ?? (bare?.[2] ? '%' : null));
  if (
    !value ||
    (quoted && scale.unit !== quoted.unit) ||
    !isPlausible(series, toSi(value, scale.conversion))
  )
    return null;
  return { point: suppose(composer, series, value, scale), scale };
}

/** "Is a ferritin of 30 low?" and "convert 100 mg/dL": about a figure that need not be the member's. */
export function answerQuoted(composer: Composer, question: Question): boolean {
  const series = question.markers.length === 1 ? question.markers[0]?.series[0] : undefined;
  const quoted = series && readQuoted(composer, question, series);
  if (!quoted) return false;
  const { point, scale } = quoted;
  const own = composer.latestOf(series);
  if (own && figureOf(own, scale) === figureOf(point, scale)) return false;
  const wanted = scaleFor(composer, series, wantedUnit(question, series) ?? scale.unit);
  const status = describeStatus(point, wanted);
  const converted = wanted.unit !== scale.unit && `is ${amountOf(point, wanted)}`;
  const facts = [converted, status && `would be ${status}`].filter(
    fact => typeof fact === 'string'
  );
  const ownFirst = own && /\b(?:my|mein\w*)\b/.test(question.text) && !converted;
  if (ownFirst)
    composer.say('That is not the latest figure I have.', ...stateResult(composer, own));
  composer.say(
    facts.length > 0 &&
      `${capitalise(nameOf(series))} of ${amountOf(point, scale)} ${joinWithAnd(facts)}.`,
    ...warnAbout(composer, point)
  );
  if (own && !ownFirst) composer.say(...stateResult(composer, own, wanted.unit));
  return !composer.isEmpty;
}
