import type { MarkerPoint } from '@vena/core/body';
import { MARKER_TEXTS, type MarkerText } from '@vena/core/content';
import { addDays, formatDay } from '@vena/core/dates';
import { joinWithAnd, sideOfRange } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import { needsAttention } from '@vena/core/results';

import { nameOf, subjectFor, type MarkerSubject } from '../language/lexicon';
import { phrases, unique } from '../language/text';
import { hasCue, type Question } from '../question';
import { findTopic, findTopicById } from '../search';
import type { Composer } from './composer';
import { findFoodList, sayFoods } from './food';
import { sayTopic, touchesAny } from './general';
import { objectToFood, omitAvoided } from './limits';
import { findFlagged, lacksTests, warnOfSerious } from './overview';
import { METRICS, summariseRecent } from './readings';
import { describeLink, describeShift } from './shifts';
import { describeChange, judgeMove } from './trends';
import { sayResults } from './values';
import { collectLatest, leadResult, mention, scaleFor, stateResult } from './wording';

const MAX_SUBJECTS = 3;
export const SAYS_LOW = phrases(
  'low|lower|deficien*|drop*|f[ae]ll*|down|lack|niedrig*|mangel|gesunken|gefallen'
);
export const SAYS_HIGH = phrases(
  'high|higher|elevated|raised|ris*|rose|up|increas*|too much|hoch|hohe*|erhöht*|gestiegen'
);

interface Lead {
  series: SeriesCode;
  point: MarkerPoint | undefined;
  about: MarkerText;
  side: 'low' | 'high' | null;
}

/** Each subject's leading marker, with its latest result and the side of the range in question. */
function listLeads(composer: Composer, { markers, text }: Question): Lead[] {
  const [low, high] = [SAYS_LOW.test(text), SAYS_HIGH.test(text)];
  return markers.slice(0, MAX_SUBJECTS).flatMap(subject => {
    const point =
      markers.length > 1 && subject.label === 'cholesterol'
        ? composer.latestOf('CHOL')
        : leadResult(composer, subject);
    const series = point?.series ?? subject.series[0];
    const asked = low === high ? null : low ? 'low' : 'high';
    return series
      ? {
          series,
          point,
          about: MARKER_TEXTS[series],
          side: asked ?? (point && sideOfRange(point)) ?? null,
        }
      : [];
  });
}

export function answerExplain(composer: Composer, question: Question): void {
  if (
    /\bstages?\b/.test(question.text) &&
    question.markers.some(({ series }) => series.includes('EGFR'))
  )
    sayTopic(composer, findTopicById('kidney-stages'));
  for (const { series, point, about, side } of listLeads(composer, question)) {
    composer.say(about.what, about.why, side && about[side]);
    composer.say(
      ...(point ? stateResult(composer, point) : [`Your ${nameOf(series)} has not been measured.`])
    );
    composer.cite(...about.evidenceIds.slice(0, 1));
  }
  for (const metric of question.metrics) {
    sayTopic(composer, findTopicById(METRICS[metric].topicId));
    composer.say(summariseRecent(composer, metric)?.text);
  }
}

export function answerCause(composer: Composer, question: Question): void {
  for (const { series, point, about, side } of listLeads(composer, question)) {
    if (!hasCue(question.text, 'own', 'pointer')) composer.say(about.what, about.why);
    const before = composer.pointsOf(series).at(-2);
    const moved = point && before && hasCue(question.text, 'trend');
    if (moved)
      composer.say(
        describeChange(before, point, scaleFor(composer, series)),
        ...judgeMove(composer, before, point)
      );
    else
      composer.say(
        ...(point
          ? stateResult(composer, point)
          : [`Your ${nameOf(series)} has not been measured, so I can only answer in general.`])
      );
    composer.show(series);
    composer.say(side && about[side], omitAvoided(composer, about.movedBy), about.distortedBy);
    composer.say(
      point &&
        needsAttention(point) &&
        `A blood test cannot show which of these applies to you. ${about.seeDoctor}`
    );
    composer.cite(...about.evidenceIds.slice(0, 1));
  }
  for (const metric of question.metrics) {
    composer.say(...describeShift(composer, question, metric));
    const others =
      metric === 'hrvMs' || metric === 'restingHr' ? summariseRecent(composer, 'sleepMin') : null;
    sayTopic(
      composer,
      findTopicById(metric === 'sleepMin' ? 'sleep-better' : METRICS[metric].topicId)
    );
    composer.say(others?.text);
  }
}

/** "Does coffee affect my iron?": what is known about the one, and what moves the other. */
export function answerInfluence(composer: Composer, question: Question): void {
  const { markers, metrics, rest, whole } = question;
  const refused = objectToFood(composer, question);
  const topic = refused
    ? undefined
    : findTopic(
        rest.length > 0 && hasCue(question.text, 'pointer')
          ? [...whole.split(' ').filter(word => !question.text.includes(word)), ...rest]
          : rest
      );
  const leads = listLeads(composer, question);
  const fits = topic && (!leads.length || touchesAny(topic, markers));
  if (fits) sayTopic(composer, topic);
  for (const { series, point, about } of leads) {
    const foods =
      (refused || (!fits && point && needsAttention(point) && !point.critical)) &&
      findFoodList(composer, series);
    if (!fits && !refused)
      composer.say(
        `Here is what is known to move ${nameOf(series)}.`,
        leads.length > 1 && about.why,
        omitAvoided(composer, about.movedBy),
        about.distortedBy
      );
    composer.say(...(point ? stateResult(composer, point) : []));
    if (foods) sayFoods(composer, question, foods);
  }
  if (metrics.length > 1) composer.say(...describeLink(composer, metrics));
  for (const metric of metrics) {
    if (!fits && !leads.length && metrics.length === 1)
      sayTopic(
        composer,
        findTopicById(metric === 'sleepMin' ? 'sleep-better' : METRICS[metric].topicId)
      );
    composer.say(summariseRecent(composer, metric)?.text);
  }
}

const RETEST_DAYS = 84;
const ONCE_ONLY: SeriesCode[] = ['LPA', 'LPA_MASS'];

export function answerRetest(composer: Composer, question: Question): void {
  if (!question.markers.length && lacksTests(composer)) return;
  const flagged = findFlagged(composer);
  const subjects: MarkerSubject[] = question.markers.length
    ? question.markers
    : flagged
        .filter(
          ({ series }) =>
            !['CHOL', 'APOB'].includes(series) || !flagged.some(other => other.series === 'LDL')
        )
        .map(({ series }) => subjectFor(series));
  const due = composer.member.letters?.find(
    ({ retestDate, retestDone }) => retestDate && !retestDone
  );
  composer.say(
    due?.retestDate &&
      `${due.doctorName} has asked for a retest on ${formatDay(due.retestDate)}, and that advice comes first.`
  );
  if (!subjects.length)
    composer.say(
      'None of your results is flagged, so a test once a year is a reasonable rhythm, and sooner if you feel unwell.'
    );
  for (const { series, point, about } of listLeads(composer, { ...question, markers: subjects })) {
    if (!point) collectLatest(composer, [subjectFor(series)]);
    else if (point.critical) composer.say(...stateResult(composer, point));
    else {
      composer.show(series);
      const from = addDays(point.drawnAt, RETEST_DAYS);
      const dated =
        needsAttention(point) &&
        /about 12 weeks|three months/.test(about.retest) &&
        from > composer.member.today;
      composer.say(
        [
          `For your ${mention(composer, point)} of ${formatDay(point.drawnAt)}: ${about.retest.charAt(0).toLowerCase()}${about.retest.slice(1)}`,
          dated && `Counted from that test, 12 weeks is ${formatDay(from)}.`,
          point.flag &&
            !needsAttention(point) &&
            !ONCE_ONLY.includes(series) &&
            'As it is in range, your yearly test is enough unless something changes.',
        ]
          .filter(Boolean)
          .join(' ')
      );
    }
  }
}

export function answerDoctor(composer: Composer, question: Question): void {
  if (!question.markers.length && lacksTests(composer)) return;
  const points = question.markers.length
    ? collectLatest(composer, question.markers)
    : findFlagged(composer);
  const flagged = points.filter(needsAttention).slice(0, 4);
  if (!flagged.length) {
    composer.say(
      `${question.markers.length ? 'This gives' : 'Your results give'} no reason to see a doctor, but do go if you feel unwell: blood tests miss many things.`
    );
    sayResults(composer, question, points);
    return;
  }
  composer.say(
    `Yes, it is worth showing a doctor your ${joinWithAnd(flagged.map(point => mention(composer, point)))}.`
  );
  warnOfSerious(
    composer,
    flagged.filter(({ critical }) => critical)
  );
  composer.say(...unique(flagged.slice(0, 2).map(({ series }) => MARKER_TEXTS[series].seeDoctor)));
  for (const { series } of flagged) composer.show(series);
}
