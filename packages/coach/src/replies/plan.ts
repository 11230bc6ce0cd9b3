import { formatDay } from '@vena/core/dates';
import {
  explainLastChange,
  explainPlan,
  hasEnded,
  measureAdherence,
  readCalendar,
  type CycleView,
} from '@vena/core/journey';
import { joinWithAnd } from '@vena/core/knowledge';

import { phrases, uncapitalise } from '../language/text';
import type { Question } from '../question';
import { answerPriority } from './advice';
import type { Composer } from './composer';
import { deferToCritical } from './referrals';
import { saySessions } from './sessions';

function sayCheckIns(composer: Composer, journey: CycleView): void {
  const last = journey.checkIns.at(-1);
  const { checkedIn, closesOn, nextOpensOn, status } = readCalendar(journey, composer.member.today);
  composer.say(
    last
      ? `In week ${last.weekNo} you did ${Math.round(measureAdherence(last) * 100)}% of your plan, and rated your mood ${last.mood}, energy ${last.energy} and sleep ${last.sleep} out of 5.`
      : 'You have not checked in yet, so I have no record of your mood, your energy or how much of the plan you did.',
    status === 'active' &&
      !checkedIn &&
      `This week’s check-in is open until ${formatDay(closesOn)}.`,
    checkedIn && nextOpensOn && `The next check-in opens on ${formatDay(nextOpensOn)}.`,
    journey.support
  );
}

function sayKeyResults(composer: Composer, { keyResults }: CycleView): void {
  composer.list(
    'Your Key Results:',
    keyResults.map(
      ({ name, shown, standing, current }) =>
        `${name}: ${current === null ? '' : `now ${shown.current}, `}target ${shown.target}. ${standing}`
    )
  );
}

/** All of the Journey, for a language model's facts. */
export function describePlan(composer: Composer): void {
  const { journey } = composer.member;
  composer.say(explainPlan(journey));
  if (!journey) return;
  sayKeyResults(composer, journey);
  sayCheckIns(composer, journey);
  composer.say(explainLastChange(journey));
}

const ABOUT_CHANGE = phrases(
  'chang*|swap*|replac*|lighter|easier|harder|dropped|removed|geändert|änder*'
);
const ABOUT_CHECK_IN = phrases(
  'check ?in*|adherence|mood|stick*|stuck|how much of|percent*|stimmung'
);
const ABOUT_PROGRESS = phrases(
  'key results?|on track|progress*|targets?|going|doing(?! today)|fortschritt*'
);

export function answerPlan(composer: Composer, question: Question): void {
  const { journey } = composer.member;
  const { text } = question;
  if (![ABOUT_CHECK_IN, ABOUT_CHANGE, ABOUT_PROGRESS].some(subject => subject.test(text)))
    saySessions(composer);
  if (!journey || hasEnded(journey.status)) {
    composer.say(
      journey?.summary?.text,
      explainPlan(journey),
      /mood|stimmung/.test(text) && !journey && 'Without check-ins I have no record of your mood.'
    );
    if (composer.member.tests.length && !ABOUT_CHECK_IN.test(text) && !deferToCritical(composer))
      answerPriority(composer, question);
  } else if (ABOUT_CHECK_IN.test(text) && !/\b(?:why|warum)\b/.test(text))
    sayCheckIns(composer, journey);
  else if (ABOUT_CHANGE.test(text)) composer.say(explainLastChange(journey));
  else if (ABOUT_PROGRESS.test(text)) {
    sayKeyResults(composer, journey);
    sayCheckIns(composer, journey);
  } else {
    composer.say(explainPlan(journey));
    const ticked = journey.actions.filter(({ id }) =>
      journey.ticks[composer.member.today]?.includes(id)
    );
    composer.say(
      ticked.length > 0 &&
        `Already ticked off today: ${joinWithAnd(ticked.map(({ title }) => uncapitalise(title)))}.`
    );
    composer.cite(...journey.actions.map(({ evidenceId }) => evidenceId));
  }
}
