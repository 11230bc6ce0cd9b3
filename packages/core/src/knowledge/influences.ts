import type { Sex } from '../account';
import { daysBetween, formatDay, type Day } from '../dates';
import type { Habit } from '../habits';
import type { SeriesCode } from '../markers';
import { formatAmount, judgeChange, type DrawContext, type Observation } from '../results';
import type { UnitSystem } from '../units';
import { ALL_ACTIONS, effectOn, findAction, type Action } from './actions';
import { foldText } from './cautions';
import type { EvidenceId } from './evidence';

/** Something around a draw, or a habit, that can move a marker. */
export interface Influence {
  title: string;
  /** What the literature expects. */
  expected: string;
  evidenceId: EvidenceId | null;
}

export interface HabitInfluence extends Influence {
  habit: Habit;
  /** What the member's results did, with no cause claimed. */
  happened: string;
}

interface Distortion extends Influence {
  markers: SeriesCode[];
  applies: (context: DrawContext) => boolean;
  words?: RegExp;
}

const DISTORTIONS: Distortion[] = [
  {
    title: 'Not fasting',
    applies: context => context.fasted === false,
    markers: ['GLUCOSE', 'INSULIN', 'TRIG', 'HOMA_IR', 'TRIG_HDL_RATIO'],
    evidenceId: 'ADA2026',
    expected:
      'A meal raises this marker for hours, and the limits are for a fasting sample. Repeat it fasted before reading much into it.',
  },
  {
    title: 'Hard training',
    applies: context => context.hardTraining,
    words: /strength|lifting|weights|\bgym|kraft|crossfit/,
    markers: ['AST', 'ALT', 'CK', 'LDH'],
    evidenceId: 'PETTERSSON2008',
    expected:
      'Worked muscle leaks this enzyme. In men unused to lifting, levels stayed raised for at least seven days after one session.',
  },
  {
    title: 'Illness',
    applies: context => context.illness,
    markers: ['CRP', 'ESR', 'WBC', 'NEUT_ABS', 'PHENOAGE'],
    evidenceId: 'PEARSON2003',
    expected:
      'An infection or injury raises markers of inflammation for a while. Repeat the test two weeks after you are well.',
  },
  {
    title: 'Illness',
    applies: context => context.illness,
    markers: ['FERRITIN'],
    evidenceId: 'WHO_FERRITIN2020',
    expected: 'Inflammation raises ferritin, so iron stores can look fuller than they are.',
  },
  {
    title: 'Biotin',
    applies: context => context.biotin,
    words: /biotin/,
    markers: ['TSH', 'FT3', 'FT4', 'T3_TOTAL', 'T4_TOTAL'],
    evidenceId: 'LI2017',
    expected:
      'Biotin can make this test read falsely high or low, depending on the laboratory’s method. Tell the laboratory that you take it.',
  },
  {
    title: 'Creatine',
    applies: context => context.creatine,
    words: /[ck]reatine?\b/,
    markers: ['CREATININE', 'EGFR'],
    evidenceId: 'NAEINI2025',
    expected:
      'Creatine can raise creatinine a little, which lowers the calculated eGFR. Cystatin C can tell that from a kidney problem.',
  },
  {
    title: 'Not a morning draw',
    applies: context => context.morning === false,
    markers: ['CORTISOL', 'TESTOSTERONE', 'FREE_TESTOSTERONE'],
    evidenceId: null,
    expected: 'This hormone peaks in the morning, and its range is for a morning sample.',
  },
  {
    title: 'Cycle phase',
    applies: context => context.cyclePhase !== null,
    markers: ['ESTRADIOL', 'PROGESTERONE', 'LH', 'FSH'],
    evidenceId: null,
    expected:
      'This hormone changes through the cycle. Compare it only with a draw from the same phase.',
  },
];

/** What the noted circumstances of a draw are expected to do to one marker. */
export function explainContext(series: SeriesCode, context: DrawContext): Influence[] {
  return DISTORTIONS.filter(
    ({ markers, applies }) => markers.includes(series) && applies(context)
  ).map(({ title, expected, evidenceId }) => ({ title, expected, evidenceId }));
}

/** The action of the library that a habit amounts to: the linked one, else by its name. */
export function findHabitAction(habit: Habit): Action | undefined {
  const name = foldText(habit.name);
  return findAction(habit.actionId) ?? ALL_ACTIONS.find(action => action.words?.test(name));
}

function expectFrom(habit: Habit, series: SeriesCode): Omit<Influence, 'title'> | undefined {
  const action = findHabitAction(habit);
  if (action && effectOn(action, series)) return action;
  return DISTORTIONS.find(
    ({ markers, words }) => markers.includes(series) && words?.test(foldText(habit.name))
  );
}

/** The markers that a habit is expected to move. */
export function listHabitMarkers(habit: Habit): SeriesCode[] {
  const distorted = DISTORTIONS.filter(({ words }) => words?.test(foldText(habit.name))).flatMap(
    ({ markers }) => markers
  );
  return [
    ...new Set([
      ...(findHabitAction(habit)?.effects ?? []).map(({ series }) => series),
      ...distorted,
    ]),
  ];
}

/** A draw this soon after a habit began cannot show its effect yet. */
const SETTLING_DAYS = 14;

function showsHabit(habit: Habit, drawnAt: Day): boolean {
  return (
    daysBetween(habit.startsOn, drawnAt) >= SETTLING_DAYS &&
    (habit.endsOn === null || daysBetween(habit.endsOn, drawnAt) <= SETTLING_DAYS)
  );
}

export interface Reader {
  sex: Sex | null;
  units: UnitSystem | null;
}

function describeOutcome(
  habit: Habit,
  series: SeriesCode,
  points: Observation[],
  { sex, units }: Reader
): string {
  const before = points.filter(point => point.drawnAt <= habit.startsOn).at(-1);
  const during = points.filter(point => showsHabit(habit, point.drawnAt)).at(-1);
  if (!during) {
    return points.every(point => point.drawnAt <= habit.startsOn)
      ? 'You began this after your last draw, so no result can reflect it yet.'
      : 'No draw was taken two weeks or more into this habit, so your results say nothing about it.';
  }
  if (!before)
    return 'There is no result from before you began, so there is nothing to compare with.';
  const show = ({ comparator, siValue, drawnAt }: Observation) =>
    `${comparator ?? ''}${formatAmount(series, siValue, units ?? 'si')} on ${formatDay(drawnAt)}`;
  return `It was ${show(before)}, before you began, and ${show(during)}. ${judgeChange(series, before, during, sex).text} Two results cannot show what caused a change.`;
}

/** For each habit that bears on a marker: what is expected, and what happened. Points come oldest first. */
export function explainHabits(
  series: SeriesCode,
  points: Observation[],
  habits: Habit[],
  reader: Reader
): HabitInfluence[] {
  return habits.flatMap(habit => {
    const source = expectFrom(habit, series);
    if (!source) return [];
    return {
      habit,
      title: habit.name,
      expected: source.expected,
      evidenceId: source.evidenceId,
      happened: describeOutcome(habit, series, points, reader),
    };
  });
}
