import { summariseWearables } from '@vena/core/body';
import { CAUTIONS, joinWithAnd, sideOfRange, type Caution } from '@vena/core/knowledge';
import { NEEDS_CLEARANCE } from '@vena/core/trainingPlan';

import { joinWithOr, phrases } from '../language/text';
import type { Question } from '../question';
import type { Composer } from './composer';
import { listCircumstances, nameInjury, namePregnancy } from './limits';
import { ENOUGH_SLEEP_MIN, METRICS } from './readings';
import { saySessions } from './sessions';
import { lacksConsent } from './wearables';
import { mention } from './wording';

const LOWER_BODY = /knee|ankle|foot|leg|hip|menisc|achilles/;
const UPPER_BODY = /shoulder|wrist|elbow/;
const LIMITING: Caution[] = ['joint', 'pregnant', ...NEEDS_CLEARANCE];
const IMPACT = phrases('run|running|jog*|jump*|squats?|lunges?|marathon|laufen|joggen');

function chooseSessions(composer: Composer): { cardio: string[]; strength: string } {
  const known = listCircumstances(composer);
  const injured = composer.screening.cautions.has('joint');
  const [lower, upper] = [injured && LOWER_BODY.test(known), injured && UPPER_BODY.test(known)];
  const all =
    namePregnancy(composer) || (injured && !lower && !upper)
      ? ['walking', 'swimming', 'stationary cycling']
      : lower
        ? ['easy stationary cycling', ...(upper ? [] : ['swimming'])]
        : upper
          ? ['brisk walking', 'stationary cycling']
          : ['brisk walking', 'easy running', 'cycling', 'swimming'];
  const liked = all.filter(sport => !known.includes(`dislikes ${sport.split(' ').at(-1)}`));
  const strength = lower
    ? upper
      ? 'gentle core work'
      : 'upper-body and core strength work'
    : upper
      ? 'leg and core strength work'
      : injured || namePregnancy(composer)
        ? 'light strength work'
        : 'strength work for legs, pushing and pulling';
  return { cardio: liked.length ? liked : all, strength };
}

/** A week of training that respects injuries, pregnancy and results. */
export function answerWorkout(composer: Composer, { text }: Question): void {
  const { cautions } = composer.screening;
  const injury = nameInjury(composer);
  const pregnancy = namePregnancy(composer);
  const clearance = NEEDS_CLEARANCE.find(caution => cautions.has(caution));
  if (clearance) {
    composer.say(
      `Ask your doctor what training is safe first, because ${CAUTIONS[clearance]}. Until then, keep to gentle movement that causes no symptoms.`
    );
    composer.fix();
    return;
  }
  saySessions(composer);
  const { cardio, strength } = chooseSessions(composer);
  const daysOff = [...listCircumstances(composer).matchAll(/does not train on (\w)(\w+)/g)].map(
    ([, first = '', rest]) => `${first.toUpperCase()}${rest}`
  );
  const ferritin = composer.latestOf('FERRITIN');
  if (injury && IMPACT.test(text) && !UPPER_BODY.test(injury))
    composer.say(
      `I would hold off on that until a physiotherapist or doctor has cleared ${injury}.`
    );
  composer.list(
    injury
      ? `With ${injury}, keep it low-impact. A week could hold:`
      : pregnancy
        ? `As ${pregnancy}, keep it moderate. A week could hold:`
        : 'A good week could hold:',
    [
      `3 to 5 sessions of about 30 minutes of ${joinWithOr(cardio)}, at a pace where you can still talk`,
      `2 short sessions of ${strength}`,
      `At least one day of rest${daysOff.length ? `, with ${joinWithAnd(daysOff)} kept free` : ''}`,
    ]
  );
  composer.say(
    injury
      ? 'Stop anything that hurts, and let a physiotherapist or doctor guide the build-up.'
      : pregnancy
        ? 'Check the plan with your midwife or doctor.'
        : 'Build towards 150 minutes a week, which is what the WHO advises.',
    ferritin &&
      sideOfRange(ferritin) === 'low' &&
      `Your low ${mention(composer, ferritin)} can make effort feel harder, so go easy for now.`
  );
  composer.cite('BULL2020');
}

const NOTABLE_SHARE = 0.05;

/** Whether the last week's recovery argues for an easy day. */
export function answerReadiness(composer: Composer, question: Question): void {
  const { member, screening } = composer;
  if (LIMITING.some(caution => screening.cautions.has(caution))) {
    answerWorkout(composer, question);
    return;
  }
  if (lacksConsent(composer)) return;
  const { recent, baseline } = summariseWearables(member.wearables ?? [], member.today);
  const signs = (['hrvMs', 'restingHr'] as const).flatMap(metric => {
    const [now, usual] = [recent[metric]?.average, baseline[metric]?.average];
    const { name, format, moreIsBetter } = METRICS[metric];
    const worse = now && usual && ((usual - now) / usual) * (moreIsBetter ? 1 : -1) > NOTABLE_SHARE;
    return worse ? `your ${name} averaged ${format(now)} against your usual ${format(usual)}` : [];
  });
  const sleep = recent.sleepMin?.average;
  if (sleep && sleep < ENOUGH_SLEEP_MIN)
    signs.push(`you slept ${METRICS.sleepMin.format(sleep)} a night`);
  if (signs.length)
    composer.say(
      `I would keep today easy. Over the last 7 days ${joinWithAnd(signs)}.`,
      'A walk or an easy session suits that better than a hard one.'
    );
  else if (!baseline.hrvMs && !baseline.restingHr)
    composer.say(
      'I have too few days of wearable data to judge your recovery, so go by how you feel.'
    );
  else
    composer.say(
      'Your last 7 days show no sign of poor recovery, so train as planned if you feel well.'
    );
}
