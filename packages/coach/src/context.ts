import { formatDay } from '@vena/core/dates';
import type { MemberRecord } from '@vena/core/member';
import { WEARABLE_METRICS } from '@vena/core/wearables';

import { lastDays } from './question/period';
import { Composer } from './replies/composer';
import { answerLetter, answerProfile } from './replies/personal';
import { describePlan } from './replies/plan';
import { findReadings, METRICS, summariseRecent, USUAL_DAYS } from './replies/readings';
import { saySessions } from './replies/sessions';
import { describeChange, judgeMove } from './replies/trends';
import { itemFor, scaleFor, warnAbout } from './replies/wording';

/** Everything that the coach knows of a member, as finished sentences. What is missing is said to be. */
export function describeMember(member: MemberRecord): string {
  const composer = new Composer(member);
  const { profile, today, tests, wearables, habits, memories } = member;
  const section = (title: string, items: string[], missing: string) =>
    composer.list(`${title}:`, items.length ? items : [missing]);
  const stated = (name: string, items: (string | null)[]) =>
    `${name}: ${items.filter(Boolean).join(', ') || 'not given'}.`;

  composer.say(
    `Today is ${formatDay(today)}.`,
    stated('Sex', [profile.sex]),
    stated('Diet', [profile.diet]),
    stated('Allergies', profile.allergies),
    stated('Conditions', profile.conditions),
    stated('Medicines', profile.medicines),
    profile.pregnant && 'Pregnant.'
  );
  answerProfile(composer, { text: 'profile' });
  section(
    'Latest results',
    composer.latestResults().map(point => {
      const before = composer.pointsOf(point.series).at(-2);
      const change = before
        ? [
            describeChange(before, point, scaleFor(composer, point.series)),
            ...judgeMove(composer, before, point),
          ]
        : [];
      return [`${itemFor(composer, point, null, true)}.`, ...warnAbout(composer, point), ...change]
        .filter(Boolean)
        .join(' ');
    }),
    'No blood test yet.'
  );
  composer.say(tests.length > 0 && 'No other marker has been measured.');
  section(
    'Wearable data',
    WEARABLE_METRICS.flatMap(metric => {
      const readings = findReadings(composer, metric, lastDays(USUAL_DAYS, today));
      const days = readings
        .map(({ date, value }) => `${formatDay(date)}: ${METRICS[metric].format(value)}`)
        .join('; ');
      return readings.length
        ? [
            summariseRecent(composer, metric)?.text,
            summariseRecent(composer, metric, USUAL_DAYS)?.text,
            days,
          ]
            .filter(Boolean)
            .join(' ')
        : [];
    }),
    wearables ? 'None in the last 14 days.' : 'Not shared: the consent is off.'
  );
  section(
    'Habits',
    habits.map(
      ({ name, startsOn, endsOn }) =>
        `${name}, from ${formatDay(startsOn)}${endsOn ? ` to ${formatDay(endsOn)}` : ''}`
    ),
    'None noted.'
  );
  section(
    'Memories',
    memories.map(({ summary }) => summary),
    'None kept.'
  );
  describePlan(composer);
  saySessions(composer);
  answerLetter(composer);
  return composer.finish().text;
}
