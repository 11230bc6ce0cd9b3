import { MARKER_TEXTS } from '@vena/core/content';
import {
  sideOfRange,
  findMarkerActions,
  findMetricActions,
  listAllowedActions,
  effectOn,
} from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import { needsAttention } from '@vena/core/results';
import type { WearableMetric } from '@vena/core/wearables';

import { pickActions, sayActions } from './actions';
import type { Composer } from './composer';
import { findFoodList, findMeal, notePregnancy, sayFoods } from './food';
import { sayTopic } from './general';
import { objectToFood, omitAvoided } from './limits';
import { findFlagged, lacksTests, warnOfSerious } from './overview';
import { ENOUGH_SLEEP_MIN, METRICS, summariseRecent } from './readings';
import { answerWorkout } from './training';
import { leadResult, mention, sayNotMeasured, isNearMiss, stateResult } from './wording';
import { nameOf, subjectFor, type MarkerSubject } from '../language/lexicon';
import { joinWords, phrases, unique } from '../language/text';
import { hasCue, type Question } from '../question';
import { findTopicById } from '../search';

const FOR_SOMEONE_ELSE = phrases('treatments?|in general|generally|people|someone');

function adviseOnMarker(composer: Composer, question: Question, subject: MarkerSubject): void {
  const { text } = question;
  const point = leadResult(composer, subject);
  const series = point?.series ?? subject.series[0];
  if (!series) return;
  const about = MARKER_TEXTS[series];
  if (point) composer.say(...stateResult(composer, point));
  else sayNotMeasured(composer, subject);
  if (point?.critical) return;
  if (composer.screening.cautions.has('critical')) {
    warnOfSerious(
      composer,
      findFlagged(composer).filter(({ critical }) => critical)
    );
    return;
  }
  const settled = point?.flag && !needsAttention(point) && !isNearMiss(point);
  composer.say(
    settled &&
      !FOR_SOMEONE_ELSE.test(text) &&
      'It needs no change, so this is about keeping it there.'
  );
  const aboutFood = hasCue(text, 'food');
  const foods = findFoodList(composer, series);
  const actions = findMarkerActions(series, composer.screening).filter(
    ({ kind }) => !aboutFood || kind !== 'training'
  );
  if (hasCue(text, 'workout') && !aboutFood) answerWorkout(composer, question);
  if (foods && (aboutFood || foods.series[0] === 'FERRITIN' || !actions.length)) {
    const meal = findMeal(text);
    sayFoods(
      composer,
      question,
      meal && ['LDL', 'FERRITIN'].includes(foods.series[0] ?? '')
        ? { ...meal, tip: foods.tip }
        : foods
    );
  }
  // The food list for iron has said what the library's habits for it would say again.
  const habits =
    foods?.series[0] === 'FERRITIN' ? [] : actions.filter(({ kind }) => kind !== 'medical');
  const offered = [
    ...pickActions(composer, habits, aboutFood || settled ? 2 : 3),
    ...actions.filter(({ kind }) => kind === 'medical').slice(0, 1),
  ];
  sayActions(
    composer,
    `What helps your ${nameOf(series)}:`,
    offered.filter(({ kind }) => kind !== 'medical')
  );
  composer.say(foods?.tip, !foods && !habits.length && omitAvoided(composer, about.movedBy));
  sayActions(
    composer,
    '',
    offered.filter(({ kind }) => kind === 'medical')
  );
  composer.cite(...(offered.length ? [] : about.evidenceIds.slice(0, 1)));
  notePregnancy(composer, `your ${nameOf(series)}`);
  const referred = offered.some(({ kind }) => kind === 'medical');
  composer.say(
    !referred &&
      ((point && needsAttention(point)) || FOR_SOMEONE_ELSE.test(text) || subject.condition) &&
      about.seeDoctor
  );
}

function adviseOnMetric(composer: Composer, { text }: Question, metric: WearableMetric): void {
  const recent = summariseRecent(composer, metric);
  const short = metric === 'sleepMin' && recent && recent.mean < ENOUGH_SLEEP_MIN;
  const restless = /\b(?:cant|cannot|trouble|insomnia|wake|waking|nicht)\b/.test(text);
  composer.say(
    recent?.text,
    short && 'That is short of the 7 hours or more that adults are advised to get.'
  );
  const actions = pickActions(composer, findMetricActions(metric, composer.screening), 3);
  if (actions.length) sayActions(composer, `What helps your ${METRICS[metric].name}:`, actions);
  if (metric === 'sleepMin' && restless) sayTopic(composer, findTopicById('insomnia'));
  else if (!actions.length)
    sayTopic(
      composer,
      findTopicById(metric === 'sleepMin' ? 'sleep-better' : METRICS[metric].topicId)
    );
}

const MAX_SUBJECTS = 3;

/** One subject for each kind of problem: LDL speaks for ApoB and total cholesterol. */
function pickDistinct(composer: Composer, subjects: MarkerSubject[]): MarkerSubject[] {
  const groupOf = ({ series }: MarkerSubject) =>
    series.some(code => ['LDL', 'CHOL', 'APOB', 'NON_HDL'].includes(code))
      ? 'LDL'
      : (leadResult(composer, { label: '', series })?.series ?? series[0]);
  const ordered = subjects.toSorted(
    (a, b) => Number(b.series.includes('LDL')) - Number(a.series.includes('LDL'))
  );
  return subjects
    .filter(subject => ordered.find(other => groupOf(other) === groupOf(subject)) === subject)
    .slice(0, MAX_SUBJECTS);
}

export function answerAdvice(composer: Composer, question: Question): void {
  if (!question.markers.length && !question.metrics.length) {
    answerPriority(composer, question);
    return;
  }
  objectToFood(composer, question);
  for (const subject of pickDistinct(composer, question.markers))
    adviseOnMarker(composer, question, subject);
  for (const metric of question.metrics) adviseOnMetric(composer, question, metric);
}

export function answerPriority(composer: Composer, question: Question): void {
  if (lacksTests(composer)) return;
  const flagged = findFlagged(composer);
  const candidates = flagged.length
    ? flagged
    : composer.latestResults().filter(point => !point.calculated && isNearMiss(point));
  const [first, ...later] = pickDistinct(
    composer,
    candidates.map(({ series }) => subjectFor(series))
  );
  if (!first) {
    composer.say(
      'None of your results needs attention, so the best thing is to keep up the basics: regular movement, enough sleep and mostly whole foods.'
    );
    const sleep = summariseRecent(composer, 'sleepMin');
    composer.say(
      sleep && sleep.mean < ENOUGH_SLEEP_MIN && `Sleep has the most room. ${sleep.text}`
    );
    return;
  }
  composer.say(`Start with your ${first.label}.`);
  adviseOnMarker(composer, { ...question, text: '' }, first);
  const next = later.flatMap(subject => leadResult(composer, subject) ?? []);
  for (const { series } of next) composer.show(series);
  composer.say(
    next.length > 0 &&
      `After that, look at your ${joinWords(next.map(point => mention(composer, point)))}.`
  );
  warnOfSerious(
    composer,
    next.filter(({ critical }) => critical)
  );
}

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

function adviseOnSupplement(composer: Composer, question: Question, subject: MarkerSubject): void {
  const point = leadResult(composer, subject);
  const series = point?.series ?? subject.series[0];
  if (!series) return;
  if (!SUPPLIED.includes(series)) {
    adviseOnMarker(composer, question, subject);
    return;
  }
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
    direction === 'high'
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
      `Your ${joinWords(fine)} ${fine.length > 1 ? 'are' : 'is'} in range, so your results show no need for more of ${fine.length > 1 ? 'those' : 'that'}.`
  );
  if (composer.screening.cautions.has('vegan'))
    adviseOnSupplement(composer, question, subjectFor('VIT_B12'));
  if (!lacking.length) sayTopic(composer, findTopicById('supplements'));
  notePregnancy(composer, 'supplements');
}
