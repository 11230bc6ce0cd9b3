import { MARKER_TEXTS } from '@vena/core/content';
import { joinWithAnd, sideOfRange } from '@vena/core/knowledge';
import { needsAttention } from '@vena/core/results';

import { nameOf } from '../language/lexicon';
import { unique } from '../language/text';
import type { Question } from '../question';
import type { Composer } from './composer';
import { ENOUGH_SLEEP_MIN, summariseRecent } from './readings';
import { collectLatest, mention, stateResult } from './wording';
import { findSymptoms } from '../vocabulary/symptoms';

/** Sets a symptom against the results that could explain it, without claiming that they do. */
export function answerSymptom(composer: Composer, question: Question): void {
  const symptoms = findSymptoms(question.whole).slice(0, 3);
  const label = joinWithAnd(symptoms.map(symptom => symptom.label));
  const related = unique(symptoms.flatMap(({ low, high }) => [...low, ...high]));
  const points = related.flatMap(series => composer.latestOf(series) ?? []);
  const suspects = points
    .filter(
      point =>
        symptoms.some(symptom => symptom[sideOfRange(point) ?? 'low'].includes(point.series)) &&
        sideOfRange(point)
    )
    .slice(0, 3);
  const clear = points.filter(point => point.flag && !needsAttention(point)).slice(0, 4);
  const untested = related.filter(series => !composer.latestOf(series)).slice(0, 3);

  if (suspects.length) {
    composer.say(
      `Your ${joinWithAnd(suspects.map(point => `${sideOfRange(point)} ${nameOf(point.series)}`))} could contribute to ${label}.`,
      ...suspects.flatMap(point => stateResult(composer, point))
    );
    composer.cite(
      ...suspects.flatMap(({ series }) => MARKER_TEXTS[series].evidenceIds.slice(0, 2))
    );
  } else
    composer.say(
      points.length
        ? `Nothing in your results points to a cause for ${label}.`
        : `I have no results that bear on ${label}.`
    );
  for (const point of collectLatest(composer, question.markers).filter(
    one => !suspects.includes(one) && !clear.includes(one)
  ))
    composer.say(...stateResult(composer, point));

  const sleep =
    symptoms.some(symptom => symptom.sleep) || question.metrics.includes('sleepMin')
      ? summariseRecent(composer, 'sleepMin')
      : null;
  composer.say(
    clear.length > 0 &&
      `Your ${joinWithAnd(clear.map(point => mention(composer, point)))} ${clear.length > 1 ? 'are' : 'is'} in range.`,
    untested.length > 0 && `Not measured so far: ${joinWithAnd(untested.map(nameOf))}.`,
    sleep &&
      sleep.mean < ENOUGH_SLEEP_MIN &&
      `${sleep.text} That is under 7 hours, and may play a part${suspects.length ? ' too' : ''}.`
  );
  composer.say(
    suspects.length
      ? 'Only a doctor can find the cause, so please take these results to one.'
      : 'A blood test misses many causes, so see a doctor if it lasts or gets worse.'
  );
}
