import { MARKER_TEXTS } from '@vena/core/content';
import {
  findMarkerActions,
  findMetricActions,
  joinWithAnd,
  sideOfRange,
} from '@vena/core/knowledge';
import { needsAttention } from '@vena/core/results';
import type { WearableMetric } from '@vena/core/wearables';

import { nameOf, subjectFor, type MarkerSubject } from '../language/lexicon';
import { phrases } from '../language/text';
import { findStrangers, hasCue, type Question } from '../question';
import { findTopic, findTopicById } from '../search';
import { pickActions, sayActions } from './actions';
import type { Composer } from './composer';
import { SAYS_HIGH, SAYS_LOW } from './explain';
import { findFoodList, findMeal, notePregnancy, sayFoods } from './food';
import { sayTopic, touchesAny } from './general';
import { objectToFood, omitAvoided } from './limits';
import { findFlagged, lacksTests, warnOfSerious } from './overview';
import { ENOUGH_SLEEP_MIN, METRICS, summariseRecent } from './readings';
import { answerWorkout } from './training';
import { isNearMiss, leadResult, mention, sayNotMeasured, stateResult } from './wording';

const FOR_SOMEONE_ELSE = phrases('treatments?|in general|generally|people|someone');

export function adviseOnMarker(
  composer: Composer,
  question: Question,
  subject: MarkerSubject
): void {
  const { text } = question;
  const point = leadResult(composer, subject);
  const series = point?.series ?? subject.series[0];
  if (!series) return;
  const about = MARKER_TEXTS[series];
  if (point) composer.say(...stateResult(composer, point));
  else sayNotMeasured(composer, subject);
  if (point?.critical) return;
  const settled = point?.flag && !needsAttention(point) && !isNearMiss(point);
  composer.say(
    settled &&
      !FOR_SOMEONE_ELSE.test(text) &&
      'It needs no change, so this is about keeping it there.'
  );
  const asked =
    SAYS_LOW.test(text) === SAYS_HIGH.test(text) ? null : SAYS_LOW.test(text) ? 'low' : 'high';
  if (asked && FOR_SOMEONE_ELSE.test(text) && (!point || sideOfRange(point) !== asked)) {
    // About a result that the member does not have: what it can mean, and who treats it.
    composer.say(about[asked], `Treatment depends on the cause. ${about.seeDoctor}`);
    return;
  }
  const named = findTopic(findStrangers(question));
  if (
    named &&
    touchesAny(named, [subject]) &&
    !findMeal(text) &&
    !/^(?:iron-foods|plant-based)$/.test(named.id)
  )
    sayTopic(composer, named);
  const aboutFood = hasCue(text, 'food');
  const foods = findFoodList(composer, series);
  const actions = findMarkerActions(series, composer.screening).filter(
    ({ kind }) => !aboutFood || kind !== 'training'
  );
  if (hasCue(text, 'workout')) answerWorkout(composer, question);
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
  composer.say(
    foods?.tip,
    !foods && !habits.length && `${about.what} ${omitAvoided(composer, about.movedBy)}`
  );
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

export const MAX_SUBJECTS = 3;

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
      `After that, look at your ${joinWithAnd(next.map(point => mention(composer, point)))}.`
  );
  warnOfSerious(
    composer,
    next.filter(({ critical }) => critical)
  );
}
