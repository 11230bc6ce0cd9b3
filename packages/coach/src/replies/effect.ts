import { MARKER_TEXTS } from '@vena/core/content';
import { daysBetween, formatDay, type Day } from '@vena/core/dates';
import type { Habit } from '@vena/core/habits';
import { explainHabits, listHabitMarkers } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';

import { readWords } from '../language/spelling';
import { phrases, toWords, uncapitalise } from '../language/text';
import type { Question } from '../question';
import { answerChanges } from './changes';
import type { Composer } from './composer';
import { describeChange, judgeMove } from './trends';
import {
  describeStatus,
  leadResult,
  sayNotMeasured,
  scaleFor,
  stateResult,
  warnAbout,
} from './wording';
import { findSubjects, nameOf, subjectFor, type MarkerSubject } from '../language/lexicon';
import { findPeriods } from '../question/period';
import { FILLERS } from '../vocabulary/cues';
import { findMedicines } from '../vocabulary/medicines';

/** Something that the member began, and the marker that it is meant to move. */
interface Attempt {
  name: string;
  startsOn: Day | null;
  subject: MarkerSubject | undefined;
  habit?: Habit;
}

const AIMS: [RegExp, SeriesCode][] = [
  [
    phrases(
      'oats?|porridge|psyllium|fib(?:re|er)|sterols?|\\w*statins?|ezetimibe?|saturated|mediterranean|hafer*|flohsamen*'
    ),
    'LDL',
  ],
  [phrases('omega|fish oil|fischöl'), 'TRIG'],
  [phrases('metformin|low carb'), 'HBA1C'],
  [phrases('\\w*thyroxine?'), 'TSH'],
  [phrases('alcohol|alkohol|dry january'), 'GGT'],
];

function findAim(words: string): MarkerSubject | undefined {
  const series = AIMS.find(([cue]) => cue.test(words))?.[1];
  return findSubjects(words).markers[0] ?? (series && subjectFor(series));
}

function listAttempts({ member }: Composer): Attempt[] {
  const habits = member.habits.map(habit => {
    const [series] = listHabitMarkers(habit);
    return {
      ...habit,
      habit,
      subject: series ? subjectFor(series) : findAim(readWords(habit.name)),
    };
  });
  const remembered = member.memories.flatMap(({ summary }) => {
    const [, name, since] = /^Takes (.+?)(?: \(since about (.+)\))?\.$/.exec(summary) ?? [];
    return name
      ? {
          name,
          startsOn: findPeriods(readWords(since ?? ''), member.today)[0]?.from ?? null,
          subject: findAim(readWords(name)),
        }
      : [];
  });
  return [...habits.toSorted((a, b) => b.startsOn.localeCompare(a.startsOn)), ...remembered];
}

function sayOutcome(
  composer: Composer,
  { name, startsOn, habit }: Attempt,
  subject: MarkerSubject
): void {
  const after = leadResult(composer, subject);
  if (!after) {
    composer.say('I can’t tell.');
    sayNotMeasured(composer, subject);
    return;
  }
  const { series } = after;
  const points = composer.pointsOf(series);
  if (startsOn && startsOn >= after.drawnAt) {
    composer.say(
      `It is not known yet: you started ${name} on ${formatDay(startsOn)}, and ${nameOf(series)} has not been measured since.`,
      ...stateResult(composer, after),
      MARKER_TEXTS[series].retest
    );
    return;
  }
  const [noted] = explainHabits(series, points, habit ? [habit] : [], composer.member.profile);
  if (noted) {
    composer.say(
      `About your ${nameOf(series)} and ${name}: ${uncapitalise(noted.happened)}`,
      ...stateResult(composer, after)
    );
    composer.say(noted.expected);
    if (noted.evidenceId) composer.cite(noted.evidenceId);
    return;
  }
  const before = startsOn
    ? points.findLast(({ drawnAt }) => drawnAt <= startsOn)
    : points.slice(-3, -1)[0];
  if (!before) {
    composer.say(
      `I can’t tell, as I have no ${nameOf(series)} result from before you started.`,
      ...stateResult(composer, after)
    );
    return;
  }
  const scale = scaleFor(composer, series);
  const status = describeStatus(after, scale);
  composer.show(series);
  composer.say(
    describeChange(before, after, scale),
    ...judgeMove(composer, before, after),
    status && `It is now ${status}.`,
    ...warnAbout(composer, after)
  );
  composer.say(
    startsOn
      ? `You started ${name} on ${formatDay(startsOn)}, between those tests.`
      : 'I don’t know when you started; add it under Habits in My Body and I can line it up with your tests.',
    startsOn &&
      daysBetween(startsOn, after.drawnAt) < 56 &&
      'That was under 8 weeks before the draw, which is early to judge.',
    'Other things move it too, so this cannot prove a cause.'
  );
}

/** "Did it work?" Nothing begun after a draw is credited with its result. */
export function answerEffect(composer: Composer, question: Question): void {
  const { whole, markers } = question;
  const attempts = listAttempts(composer);
  const subject = markers[0] ?? findAim(whole);
  const words = toWords(whole).filter(word => word.length > 3 && !FILLERS.has(word));
  const matching = attempts.filter(attempt =>
    subject
      ? attempt.subject?.series.some(series => subject.series.includes(series))
      : toWords(readWords(attempt.name)).some(word => words.includes(word))
  );
  const told = /\b(?:start\w*|began|been|since|seit|angefangen)\b/.test(whole)
    ? findPeriods(whole, composer.member.today).at(-1)?.from
    : undefined;
  const chosen = subject
    ? [
        {
          ...(told ? {} : matching[0]),
          name: matching[0]?.name ?? 'it',
          startsOn: told ?? matching.find(({ startsOn }) => startsOn)?.startsOn ?? null,
          subject,
        },
      ]
    : matching.length
      ? matching
      : attempts;
  const judged = chosen.filter(attempt => attempt.subject).slice(0, 2);
  for (const attempt of judged) if (attempt.subject) sayOutcome(composer, attempt, attempt.subject);
  composer.say(
    findMedicines(whole).length > 0 &&
      'Whether a medicine is doing its job is for your doctor to judge, so keep taking it as prescribed and show them this.'
  );
  if (judged.length) return;
  composer.say(
    'I don’t know what you started or when. Tell me, or add it under Habits in My Body, and I will line it up with your tests.'
  );
  if (composer.member.tests.length > 1)
    answerChanges(composer, { ...question, text: '', periods: [], draws: [] });
}
