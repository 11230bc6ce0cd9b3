import { MARKER_TEXTS } from '@vena/core/content';
import { formatDay } from '@vena/core/dates';
import { type SeriesCode } from '@vena/core/markers';
import { formatNumber } from '@vena/core/results';
import { fromSi } from '@vena/core/units';

import { nameOf } from '../language/lexicon';
import { unique } from '../language/text';
import { type Question } from '../question';
import type { Composer } from './composer';
import { pickDated } from './draws';
import { sayResults } from './values';
import { amountOf, collectLatest, scaleFor } from './wording';

const STORED_RATIOS: Partial<Record<string, SeriesCode>> = {
  'CHOL HDL': 'CHOL_HDL_RATIO',
  'LDL HDL': 'LDL_HDL_RATIO',
  'TRIG HDL': 'TRIG_HDL_RATIO',
  'APOB APOA1': 'APOB_APOA1_RATIO',
};

export function answerRatio(composer: Composer, question: Question): void {
  const named = unique(
    question.markers.flatMap(({ series, label }) =>
      label === 'blood fats' ? 'CHOL' : (series[0] ?? [])
    )
  );
  const [top = 'CHOL', bottom = 'HDL'] = named[0] === 'HDL' && named.length === 1 ? [] : named;
  const [over, under] = collectLatest(
    composer,
    [top, bottom].map(series => ({ label: nameOf(series), series: [series] }))
  );
  if (!over || !under) return;
  const shared = composer
    .pointsOf(top)
    .filter(({ testId }) => composer.pointsOf(bottom).some(other => other.testId === testId));
  const upper =
    shared.find(point => point === pickDated(composer, question, top).point) ?? shared.at(-1);
  const lower = composer.pointsOf(bottom).find(({ testId }) => testId === upper?.testId);
  const [upperScale, lowerScale] = [
    scaleFor(composer, top, question.unit),
    scaleFor(composer, bottom, question.unit),
  ];
  const stored = STORED_RATIOS[`${top} ${bottom}`];
  if (
    !upper ||
    !lower ||
    upper.comparator ||
    lower.comparator ||
    !lower.siValue ||
    upperScale.unit !== lowerScale.unit
  ) {
    sayResults(
      composer,
      question,
      [over, under],
      'A ratio needs two exact results in one unit from the same draw, which I don’t have for these.'
    );
    return;
  }
  const ratio =
    fromSi(upper.siValue, upperScale.conversion) / fromSi(lower.siValue, lowerScale.conversion);
  composer.show(stored && composer.latestOf(stored) ? stored : top);
  composer.say(
    `Your ratio of ${nameOf(top)} to ${nameOf(bottom)} was ${formatNumber(ratio)} on ${formatDay(upper.drawnAt)}: ${amountOf(upper, upperScale)} divided by ${amountOf(lower, lowerScale)}.`,
    stored && MARKER_TEXTS[stored].why
  );
}
