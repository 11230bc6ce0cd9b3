import {
  CAUTIONS,
  effectOn,
  joinWithAnd,
  listAllowedActions,
  sideOfRange,
} from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import { needsAttention } from '@vena/core/results';

import { nameOf, subjectFor, type MarkerSubject } from '../language/lexicon';
import { unique } from '../language/text';
import { type Question } from '../question';
import { findTopicById } from '../search';
import { sayActions } from './actions';
import { adviseOnMarker, MAX_SUBJECTS } from './advice';
import type { Composer } from './composer';
import { findFoodList, notePregnancy, sayFoods } from './food';
import { sayTopic } from './general';
import { lacksTests } from './overview';
import { leadResult, sayNotMeasured, stateResult } from './wording';

const SUPPLIED: SeriesCode[] = [
  'FERRITIN',
  'VIT_D',
  'VIT_B12',
  'HOLO_TC',
  'FOLATE',
  'MAGNESIUM',
  'ZINC',
  'SELENIUM',
  'CALCIUM',
  'IRON',
  'POTASSIUM',
];

/** EFSA 2023. */
const VITAMIN_D_LIMIT_IU = 4000;

function adviseOnSupplement(composer: Composer, question: Question, subject: MarkerSubject): void {
  const point = leadResult(composer, subject);
  const series = point?.series ?? subject.series[0];
  if (!series) return;
  if (!SUPPLIED.includes(series)) {
    if (!point || !needsAttention(point)) sayTopic(composer, findTopicById('supplements'));
    adviseOnMarker(composer, question, subject);
    return;
  }
  const dose = Number(/(\d+) (?:iu|ie)\b/.exec(question.whole)?.[1]);
  if (series === 'VIT_D' && dose > VITAMIN_D_LIMIT_IU)
    composer.say(
      'Taken daily, that is above the upper limit, so only take it if a doctor has prescribed it.'
    );
  const { cautions } = composer.screening;
  const direction = point ? sideOfRange(point) : null;
  const isIron = series === 'FERRITIN' || series === 'IRON';
  const actions = listAllowedActions(composer.screening).filter(
    action => action.kind === 'supplement' && effectOn(action, series)?.direction === 'raises'
  );
  const taking =
    cautions.has(
      isIron
        ? 'takes_iron'
        : series === 'VIT_D'
          ? 'takes_vitamin_d'
          : series === 'FOLATE'
            ? 'takes_folic_acid'
            : 'takes_b12'
    ) &&
    (isIron || /^(?:VIT|FOL)/.test(series));
  const vegan = series === 'VIT_B12' && cautions.has('vegan');
  const verdict =
    isIron && cautions.has('iron_overload')
      ? `Take no iron unless your doctor prescribes it, because ${CAUTIONS.iron_overload}.`
      : direction === 'high'
        ? 'Please take no more of it before you have asked a doctor.'
        : direction === 'low'
          ? isIron
            ? 'Iron may well help, but see a doctor first: the cause needs finding, and the dose is theirs to set.'
            : actions.length
              ? 'A supplement is reasonable.'
              : 'Ask a doctor whether and how much to take.'
          : vegan
            ? 'As you are vegan, you need a supplement or fortified foods whatever the level is today.'
            : !point?.flag || cautions.has('pregnant')
              ? null
              : taking
                ? 'What you take now is enough, and there is no reason to take more.'
                : 'This result shows no need for a supplement.';
  if (point) composer.say(...stateResult(composer, point), !point.critical && verdict);
  else {
    sayNotMeasured(composer, subject);
    composer.say(
      verdict ??
        (isIron
          ? 'Take iron only once a test has shown that you lack it, as too much does harm.'
          : 'Without a result I cannot say that you need it, and food is the safer source.')
    );
  }
  if (point?.critical) return;
  if (actions.length) sayActions(composer, 'What fits:', actions.slice(0, 1));
  if (series === 'VIT_D') sayTopic(composer, findTopicById('vitamin-d-dose'));
  const foods = (!point || (isIron && direction === 'low')) && findFoodList(composer, series);
  if (foods) sayFoods(composer, question, foods);
  notePregnancy(composer, subject.label);
}

export function answerSupplement(composer: Composer, question: Question): void {
  if (question.markers.length) {
    for (const subject of question.markers.slice(0, MAX_SUBJECTS))
      adviseOnSupplement(composer, question, subject);
    return;
  }
  if (lacksTests(composer)) return;
  const measured = SUPPLIED.filter(series => series !== 'POTASSIUM').flatMap(
    series => composer.latestOf(series) ?? []
  );
  const lacking = measured.filter(point => sideOfRange(point) === 'low');
  const fine = measured
    .filter(point => point.flag && !needsAttention(point))
    .map(({ series }) => nameOf(series));
  for (const series of unique(lacking.map(point => point.series)).slice(0, MAX_SUBJECTS))
    adviseOnSupplement(composer, question, subjectFor(series));
  composer.say(
    fine.length > 0 &&
      `Your ${joinWithAnd(fine)} ${fine.length > 1 ? 'are' : 'is'} in range, so your results show no need for more of ${fine.length > 1 ? 'those' : 'that'}.`
  );
  if (composer.screening.cautions.has('vegan'))
    adviseOnSupplement(composer, question, subjectFor('VIT_B12'));
  if (!lacking.length) sayTopic(composer, findTopicById('supplements'));
  notePregnancy(composer, 'supplements');
}
