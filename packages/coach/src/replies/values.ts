import type { MarkerPoint } from '@vena/core/body';
import { MARKER_TEXTS } from '@vena/core/content';
import { formatDay } from '@vena/core/dates';
import {
  findMarkerActions,
  formatFrequency,
  joinWithAnd,
  sideOfRange,
  stepOf,
} from '@vena/core/knowledge';
import { needsAttention } from '@vena/core/results';

import { pickActions } from './actions';
import type { Composer, Sentence } from './composer';
import { pickDated } from './draws';
import { omitAvoided } from './limits';
import { answerQuoted } from './quoted';
import {
  wantedUnit,
  amountOf,
  collectLatest,
  itemFor,
  meaningOf,
  scaleFor,
  stateResult,
  warnAbout,
} from './wording';
import { nameOf } from '../language/lexicon';
import { uncapitalise, capitalise, joinWithOr, phrases } from '../language/text';
import { findStrangers, hasCue, type Question } from '../question';
import { findQuantities } from '../question/quantity';

const YES_NO = phrases('^(?:(?:and|so|but|und) )?(?:is|are|am|ist|sind|should i)');

const TWO_SIDED = phrases('or|not|oder|nicht|enough|genug|optimal|than|cholesterol (?:high|low)');

const ALARM = phrases(
  'bad(?! (?:chol|one|kind))|worr*|concern*|dangerous|serious|problem|scared|panic|schlimm|schlecht|gefährlich|bedenklich|sorgen?'
);

/** The one word that a yes-or-no question is owed, where there is no doubt about it. */
function sayYesOrNo(text: string, points: MarkerPoint[]): Sentence {
  const [point] = points;
  if (
    !point ||
    points.some(({ flag, comparator }) => !flag || comparator) ||
    !YES_NO.test(text) ||
    TWO_SIDED.test(text)
  )
    return null;
  const flagged = points.some(needsAttention);
  if (ALARM.test(text))
    return flagged ? !points.some(({ critical }) => critical) && 'It is worth acting on.' : 'No.';
  const side = /\b(?:high|elevated|raised|hoch|erhoeht)$/.test(text)
    ? 'high'
    : /\b(?:low|deficient|niedrig)(?: too)?$/.test(text)
      ? 'low'
      : null;
  if (side) return points.length === 1 && (sideOfRange(point) === side ? 'Yes.' : 'No.');
  return (
    /\b(?:ok|okay|alright|all right|fine|good|normal|healthy|in range|in ordnung|gut)(?: now)?$/.test(
      text
    ) && (flagged ? (points.length === 1 ? 'No.' : 'Not entirely.') : 'Yes.')
  );
}

export function sayResults(
  composer: Composer,
  question: Question,
  points: MarkerPoint[],
  lead: Sentence = null
): void {
  const [first] = points;
  if (!first) return;
  if (points.length === 1) {
    composer.say(lead, ...stateResult(composer, first, wantedUnit(question, first.series)));
    return;
  }
  const sameDay = points.every(({ drawnAt }) => drawnAt === first.drawnAt);
  composer.list(
    [lead, sameDay ? `From your test on ${formatDay(first.drawnAt)}:` : 'Your results:']
      .filter(Boolean)
      .join(' '),
    points.map(point => itemFor(composer, point, wantedUnit(question, point.series), !sameDay))
  );
  for (const point of points.filter(
    one => one === composer.latestOf(one.series) && (one.critical || one.guideline)
  )) {
    composer.say(
      `Your ${nameOf(point.series)} needs a doctor’s attention.`,
      ...warnAbout(composer, point).map(text => text && text.replace(/^That/, 'It'))
    );
  }
}

function explainUnit(
  composer: Composer,
  { unit, text }: Question,
  { series }: MarkerPoint
): Sentence {
  if (
    !unit?.includes('/') ||
    !findQuantities(text).length ||
    scaleFor(composer, series, unit).unit.startsWith(unit)
  )
    return null;
  return series.startsWith('LPA')
    ? 'Lipoprotein(a) cannot be converted between nmol/L and mg/dL, because its particles differ in size from person to person.'
    : `${capitalise(nameOf(series))} is not measured in ${unit}, so I kept the usual unit.`;
}

function answerEarlier(composer: Composer, question: Question, latest: MarkerPoint[]): void {
  const picks = latest.map(({ series }) => ({ series, ...pickDated(composer, question, series) }));
  const points = picks.flatMap(({ point }) => point ?? []);
  const missed = picks.filter(({ exact }) => !exact).map(({ series }) => nameOf(series));
  const lead =
    missed.length > 0 &&
    `I have no result for ${joinWithOr(missed)} from then${points.length ? ', so this is the nearest' : ''}.`;
  sayResults(composer, question, points, lead);
  composer.say(lead && !points.length && lead);
  const later = latest.filter(point => !points.includes(point));
  const now = later.map(
    point =>
      `${later.length > 1 ? `${nameOf(point.series)} ` : ''}${amountOf(point, scaleFor(composer, point.series, wantedUnit(question, point.series)))} on ${formatDay(point.drawnAt)}`
  );
  composer.say(
    now.length > 0 && `Your latest is ${joinWithAnd(now)}.`,
    ...later.filter(({ critical }) => critical).flatMap(point => warnAbout(composer, point))
  );
}

function recallEarlier(composer: Composer, { series }: MarkerPoint): Sentence {
  const earlier = composer.pointsOf(series).slice(-3, -1).toReversed();
  const dated = earlier.map(
    point => `${amountOf(point, scaleFor(composer, series))} on ${formatDay(point.drawnAt)}`
  );
  return dated.length > 0 && `Before that: ${joinWithAnd(dated)}.`;
}

function isPlainLookUp(question: Question): boolean {
  const { text } = question;
  const known = findStrangers(question).length === 0 && !/\b(?:why|warum|wieso)\b/.test(text);
  return known && (hasCue(text, 'own', 'pointer', 'continuation') || text.split(' ').length <= 4);
}

/** Where the wording may have asked for more than the value: what the marker is, and one thing that helps. */
function sayInBrief(composer: Composer, point: MarkerPoint): void {
  const { what, why } = MARKER_TEXTS[point.series];
  const habits = needsAttention(point)
    ? findMarkerActions(point.series, composer.screening).filter(
        ({ kind }) => kind === 'food' || kind === 'training'
      )
    : [];
  composer.say(what, why);
  for (const action of pickActions(composer, habits, 1)) {
    const { dose, perWeek } = stepOf(action);
    composer.say(
      `One habit that helps is ${uncapitalise(action.title)} (${dose}, ${formatFrequency(perWeek)}).`,
      omitAvoided(composer, action.how)
    );
    composer.cite(action.evidenceId);
  }
}

export function answerValue(composer: Composer, question: Question): void {
  if (answerQuoted(composer, question)) return;
  const latest = collectLatest(composer, question.markers);
  if (question.draws.length || question.periods.length) {
    answerEarlier(composer, question, latest);
    return;
  }
  // "Is gelatin an ingredient of vitamin D?" names a marker, but asks something else.
  const beyond =
    question.asked &&
    !hasCue(question.whole, 'own', 'pointer') &&
    findStrangers(question).length >= 3;
  if (beyond)
    composer.say(
      'I don’t know the answer to that, so please ask a doctor or pharmacist. Here is what I do have.'
    );
  sayResults(
    composer,
    question,
    latest,
    !beyond && question.markers.length === 1 && sayYesOrNo(question.text, latest)
  );
  composer.say(...latest.map(point => explainUnit(composer, question, point)));
  const [only] = latest;
  if (only && latest.length === 1 && !question.unit) composer.say(recallEarlier(composer, only));
  const flagged = latest.filter(point => needsAttention(point) && !point.critical);
  const point = flagged.find(({ series }) => series === 'LDL') ?? flagged[0];
  const unusual =
    only && latest.length === 1 && !beyond && !question.unit && !isPlainLookUp(question);
  if (unusual && !only.critical) sayInBrief(composer, only);
  if (point && hasCue(question.text.replace(/\b(?:good|bad) chol|wie hoch/g, ''), 'verdict')) {
    composer.say(meaningOf(point), MARKER_TEXTS[point.series].seeDoctor);
  }
}
