import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';

import { readCalendar, recheckExclusions } from '..';
import { begin, checkIn, onDay, plannedDays, START } from './fixtures';
import { ACTIVITY_LEVELS, DIETS, GOALS } from '../../account';
import { addDays } from '../../dates';
import { ACTIONS, findExclusion } from '../../knowledge';
import { memberOf } from '../../knowledge/__tests__/fixtures';

const MEMBERS = 1000;
const pick = (...values) => fc.constantFrom(...values);
const between = (min, max) => fc.integer({ min, max });

const people = fc.record({
  sex: pick('female', 'male', 'other'),
  birthDate: pick('2001-05-01', '1980-05-01', '1952-05-01'),
  heightCm: between(155, 195),
  weightKg: between(46, 120),
  goals: fc.shuffledSubarray([...GOALS], { maxLength: 2 }),
  activity: pick(...ACTIVITY_LEVELS),
  diet: pick(...DIETS),
  sleepHours: between(5, 9),
  conditions: fc.subarray(
    ['knee pain', 'Bluthochdruck', 'coeliac disease', 'insomnia', 'gout', 'IBS'],
    { maxLength: 2 }
  ),
  medicines: fc.subarray(['warfarin', 'Lantus', 'ramipril', 'vitamin D'], { maxLength: 1 }),
  allergies: fc.subarray(['nuts', 'fish', 'soy'], { maxLength: 1 }),
  results: fc.option(
    fc.record({
      LDL: pick(2, 2.8, 4.2),
      GLUCOSE: pick(4.8, 6.1),
      CRP: pick(0.5, 2, 7),
      VIT_D: pick(28, 45, 80),
      FERRITIN: pick(10, 35, 120),
      VIT_B12: pick(110, 400),
      HOMOCYSTEINE: pick(8, 22),
      EGFR: pick(100, 100, 50),
    }),
    { nil: undefined }
  ),
});

const hardWeek = {
  shares: fc.array(pick(0, 0, 0.3, 0.6), { minLength: 5, maxLength: 5 }),
  barriers: fc.array(pick(null, null, 'time', 'forgot', 'too_hard', 'disliked', 'side_effects'), {
    minLength: 5,
    maxLength: 5,
  }),
  mood: between(1, 4),
  energy: between(1, 4),
  sleep: between(1, 4),
};
const good = fc.record({
  shares: fc.constant([]),
  barriers: fc.constant([]),
  mood: between(3, 5),
  energy: between(4, 5),
  sleep: between(4, 5),
});
const hard = fc.record(hardWeek);
const sick = fc.record({ ...hardWeek, barriers: fc.constant(Array(5).fill('ill_or_away')) });
const WEEKS = {
  keen: good,
  struggling: hard,
  ill: fc.oneof(good, good, sick),
  absent: fc.oneof(fc.constant(null), fc.constant(null), good, hard),
};

const lives = Object.entries(WEEKS).flatMap(([type, week], index) =>
  fc.sample(
    fc.record({
      type: fc.constant(type),
      person: people,
      weeks: fc.array(week, { minLength: 12, maxLength: 12 }),
      newsIn: between(2, 30),
      news: pick(
        'Is pregnant.',
        'Is allergic to nuts.',
        'Has a knee injury.',
        'Has kidney disease.'
      ),
    }),
    { seed: 6 + index, numRuns: MEMBERS / 4 }
  )
);

function live({ type, person, weeks, newsIn, news }) {
  let member = memberOf(person);
  let cycle = begin(member);
  const log = weeks.map((week, index) => {
    if (index + 1 === newsIn) member = { ...member, memories: [{ id: '1', summary: news }] };
    const situation = onDay(member, index * 7);
    cycle = recheckExclusions(cycle, situation);
    let outcome, bad;
    if (week) {
      const { shares, barriers, ...feelings } = week;
      const adherence = Object.fromEntries(
        cycle.plan.map((slot, place) => [
          slot.id,
          Math.floor(plannedDays(slot) * (shares[place] ?? 1)),
        ])
      );
      const named = Object.fromEntries(
        cycle.plan.map(({ id }, place) => [id, barriers[place]]).filter(([, barrier]) => barrier)
      );
      bad = cycle.plan.length > 0 && (week.energy <= 2 || Object.values(adherence).includes(0));
      ({ cycle, outcome } = checkIn(cycle, member, index + 1, {
        ...feelings,
        adherence,
        barriers: named,
      }));
    }
    return {
      plan: cycle.plan,
      excluded: cycle.plan.filter(({ id }) => findExclusion(ACTIONS[id], situation.screening)),
      outcome,
      bad,
    };
  });
  return { type, cycle, log, weeks };
}

const loadOf = plan => plan.reduce((sum, { step }) => sum + step + 1, 0);
const daysOf = plan => plan.reduce((sum, slot) => sum + plannedDays(slot), 0);

const minutesOf = plan =>
  plan.reduce((sum, slot) => sum + plannedDays(slot) * ACTIONS[slot.id].minutes, 0);

let runs;
const ofType = type => runs.filter(run => run.type === type);
const allWeeks = () => runs.flatMap(({ log }) => log);
const allChanges = () => runs.flatMap(({ cycle }) => cycle.changes);
beforeAll(() => void (runs = lives.map(live)), 120_000);

it('starts everyone on three to five actions, and runs out only for someone who had side effects from many', () => {
  expect(runs).toHaveLength(MEMBERS);
  expect(
    runs.filter(({ cycle }) => cycle.firstPlan.length < 3 || cycle.firstPlan.length > 5)
  ).toEqual([]);
  expect(allWeeks().filter(({ plan }) => plan.length > 5)).toEqual([]);
  const emptied = runs.filter(({ log }) => log.some(({ plan }) => plan.length === 0));
  expect(emptied.filter(({ cycle }) => cycle.harmful.length < 6)).toEqual([]);
});

it('never leaves an excluded action in a plan', () => {
  expect(allChanges().some(({ kind }) => kind === 'excluded')).toBe(true);
  expect(allWeeks().flatMap(({ excluded }) => excluded)).toEqual([]);
});

it('never raises a supplement, brings one in unasked, or passes an upper limit', () => {
  const supplements = allChanges().filter(({ to }) => to && ACTIONS[to.id].kind === 'supplement');
  expect(supplements.filter(({ from, to }) => from.id !== to.id || to.step > from.step)).toEqual(
    []
  );
  const intakes = allWeeks().flatMap(({ plan }) =>
    plan.flatMap(({ id }) => ACTIONS[id].intake ?? [])
  );
  expect(intakes.length).toBeGreaterThan(0);
  expect(intakes.filter(({ micrograms, upperLimit }) => micrograms > upperLimit)).toEqual([]);
});

it('gives a reason for every change, and for every week without one', () => {
  expect(allChanges().filter(({ reason }) => reason.length < 20)).toEqual([]);
  expect(allWeeks().filter(({ outcome }) => outcome && outcome.summary.length < 20)).toEqual([]);
});

it('lightens or swaps something after every bad week, and raises nothing', () => {
  const unrelieved = allWeeks().filter(
    ({ bad, outcome }) =>
      bad && (outcome.changes.length === 0 || outcome.changes.some(({ kind }) => kind === 'raised'))
  );
  expect(unrelieved.length).toBe(0);
});

it('never flips: nothing returns or rises within four weeks, or rises again after it was taken back', () => {
  for (const {
    cycle: { changes },
  } of runs) {
    changes.forEach(({ kind, from, to, weekNo }, index) => {
      const earlier = changes.slice(0, index).filter(change => change.from.id === to?.id);
      if (to?.id !== from.id)
        expect(earlier.filter(change => weekNo - change.weekNo < 4)).toEqual([]);
      if (kind !== 'raised') return;
      expect(earlier.map(change => change.kind).join()).not.toMatch(/raised.*lightened/);
      expect(
        earlier.filter(change => change.kind === 'lightened' && weekNo - change.weekNo < 4)
      ).toEqual([]);
    });
  }
});

it('ends struggling members on a lighter plan, and keen ones on a fuller one, a step at a time', () => {
  expect(
    ofType('struggling')
      .filter(
        ({ cycle }) =>
          loadOf(cycle.plan) >= loadOf(cycle.firstPlan) ||
          (daysOf(cycle.plan) > daysOf(cycle.firstPlan) &&
            minutesOf(cycle.plan) > minutesOf(cycle.firstPlan))
      )
      .map(({ cycle }) => [cycle.firstPlan, cycle.plan])
  ).toEqual([]);
  for (const { cycle } of ofType('keen')) {
    const weeks = cycle.changes.filter(({ kind }) => kind === 'raised').map(({ weekNo }) => weekNo);
    expect(weeks.length).toBeGreaterThan(0);
    weeks.forEach((weekNo, index) =>
      expect(weekNo - (weeks[index - 1] ?? 0)).toBeGreaterThanOrEqual(2)
    );
  }
});

it('notes each week that an absent member missed', () => {
  for (const { cycle, weeks } of ofType('absent'))
    expect(readCalendar(cycle, addDays(START, 84)).weeks).toEqual(
      weeks.map(week => (week ? 'checked' : 'missed'))
    );
});
