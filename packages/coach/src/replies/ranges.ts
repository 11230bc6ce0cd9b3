import type { MarkerPoint } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { formatNumber } from '@vena/core/results';
import { fromSi } from '@vena/core/units';

import { nameOf } from '../language/lexicon';
import { unique } from '../language/text';
import { type Question } from '../question';
import type { Composer } from './composer';
import { suppose } from './quoted';
import { wantedUnit } from './wording';
import { amountOf, describeBounds, scaleFor, warnAbout, withUnit, type Scale } from './wording';

export function answerRange(composer: Composer, question: Question): void {
  for (const series of unique(
    question.markers.flatMap(subject =>
      subject.series.filter((code, index) => !index || composer.latestOf(code))
    )
  )) {
    const own = composer.latestOf(series);
    const scale = scaleFor(composer, series, wantedUnit(question, series));
    // Any value finds the range that would apply.
    const { range } = own ?? suppose(composer, series, 1, scale);
    const reference = describeBounds(range.ref, scale);
    const band = range.optimal && describeBounds(range.optimal, scale);
    composer.say(
      reference
        ? `${range.source === 'lab' ? 'Your lab’s range' : 'Our reference range'} for ${nameOf(series)} is ${reference}${band && band !== reference ? `, and the optimal band is ${band}` : ''}.`
        : `I have no reference range for ${nameOf(series)}.`,
      !reference && range.note,
      ...(own
        ? [describeGap(composer, own, scale), ...warnAbout(composer, own)]
        : [`Your ${nameOf(series)} has not been measured.`])
    );
  }
}

function describeGap(composer: Composer, point: MarkerPoint, scale: Scale): string {
  composer.show(point.series);
  const yours = `Yours was ${amountOf(point, scale)} on ${formatDay(point.drawnAt)}`;
  const limit =
    point.flag === 'low' ? point.range.ref[0] : point.flag === 'high' ? point.range.ref[1] : null;
  if (limit === null)
    return `${yours}${point.flag && !point.comparator ? `, which is ${point.flag === 'optimal' && point.range.optimal ? 'in range and optimal' : 'in range'}` : ''}.`;
  const gap = Math.abs(fromSi(point.siValue, scale.conversion) - fromSi(limit, scale.conversion));
  const side = point.flag === 'low' ? 'below' : 'above';
  return `${yours}, which is ${point.flag}${point.comparator ? '' : `: ${withUnit(formatNumber(gap), scale.unit)} ${side} the limit`}.`;
}
