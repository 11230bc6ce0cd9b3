import { describe, expect, it } from 'vitest';

import {
  applyMove,
  countTicks,
  explainLastChange,
  explainPlan,
  readCalendar,
  setTick,
  startCycle,
  submitCheckIn,
  undoChange,
  viewCycle,
} from '..';
import { begin, checkIn, onDay, START } from './fixtures';
import { addDays } from '../../dates';
import { memberOf } from '../../knowledge/__tests__/fixtures';

const member = memberOf({ results: { LDL: 4.2 }, activity: 'moderate' });
const PLAN = { oats: 2, easy_cardio: 2, psyllium: 2 };
const day = offset => addDays(START, offset);
const kinds = ({ changes }) => changes.map(({ kind, actionId }) => `${kind} ${actionId}`);

function after(weeks, who = member) {
  return weeks.reduce(({ cycle }, answers, index) => checkIn(cycle, who, index + 1, answers), {
    cycle: begin(who, PLAN),
  });
}

describe('the focus', () => {
  it.each([
    [
      'the most markers out of optimal',
      { results: { LDL: 2.8, VIT_D: 30, FERRITIN: 20 }, goals: ['heart_health'] },
      'nutrients',
    ],
    [
      'the goal in a tie',
      { results: { LDL: 4, VIT_D: 30 }, goals: ['sleep', 'energy'] },
      'nutrients',
    ],
    ['the goal in a tie at zero', { results: { LDL: 2 }, goals: ['fitness'] }, 'fitness'],
    [
      'neither Lp(a) nor calculated markers',
      {
        results: { LPA: 200, CHOL: 7, HDL: 1.6, TRIG: 1, VIT_D: 30, FERRITIN: 20 },
        goals: ['heart_health'],
      },
      'nutrients',
    ],
  ])('follows %s', (_name, options, domain) => {
    expect(begin(memberOf(options)).focus.domain).toBe(domain);
  });

  it('follows the goal without a test, and says so', () => {
    const untested = memberOf({ goals: ['sleep'] });
    expect(viewCycle(begin(untested), onDay(untested, 0))).toMatchObject({
      focusDomain: 'sleep_recovery',
      focusReason: expect.stringMatching(/no blood test.*your goal/),
    });
  });
});

describe('a check-in', () => {
  it.each([
    ['too hard', { adherence: { oats: 4 }, barriers: { oats: 'too_hard' } }, ['lightened oats']],
    [
      'no time',
      { adherence: { easy_cardio: 1 }, barriers: { easy_cardio: 'time' } },
      ['lightened easy_cardio'],
    ],
    ['disliked', { barriers: { oats: 'disliked' } }, ['swapped oats']],
    ['side effects', { barriers: { psyllium: 'side_effects' } }, ['stopped psyllium']],
    ['forgot at times', { adherence: { oats: 2 }, barriers: { oats: 'forgot' } }, []],
    [
      'forgot altogether',
      { adherence: { oats: 0 }, barriers: { oats: 'forgot' } },
      ['lightened oats'],
    ],
    ['ill', { adherence: { oats: 2, easy_cardio: 1 }, barriers: { oats: 'ill_or_away' } }, []],
    [
      'ill and did no training',
      { adherence: { easy_cardio: 0 }, barriers: { easy_cardio: 'ill_or_away' } },
      ['lightened easy_cardio'],
    ],
    ['low energy', { energy: 2 }, ['lightened easy_cardio']],
    ['poor sleep', { sleep: 1 }, ['lightened easy_cardio']],
    ['one good week', {}, []],
  ])('answers %s', (_name, answers, expected) => {
    expect(kinds(after([answers]).outcome)).toEqual(expected);
  });

  it('steps up one thing after two good weeks, but not straight after illness or with an alarming note', () => {
    expect(kinds(after([{}, {}]).outcome)).toEqual(['raised oats']);
    expect(kinds(after([{}, {}, {}]).outcome)).toEqual([]);
    expect(kinds(after([{ barriers: { oats: 'ill_or_away' } }, {}]).outcome)).toEqual([]);
    const { outcome } = after([
      {},
      { note: 'I have crushing chest pain right now and cannot breathe' },
    ]);
    expect(outcome).toMatchObject({
      changes: [],
      emergency: { text: expect.stringContaining('contact emergency services') },
    });
  });

  it('does not take check-ins on neighbouring days for two good weeks', () => {
    expect(kinds(after([{}, { filledOn: day(7) }]).outcome)).toEqual([]);
  });

  it('eases training when HRV falls', () => {
    const wearables = Array.from({ length: 30 }, (_, index) => ({
      date: day(index - 24),
      hrvMs: index < 23 ? 60 : 45,
      sleepMin: null,
      steps: null,
      restingHr: null,
      source: 'manual',
    }));
    expect(after([{}], { ...member, wearables }).outcome.changes).toMatchObject([
      { actionId: 'easy_cardio', reason: expect.stringContaining('HRV') },
    ]);
  });

  it('points to help after two weeks of low mood, not one', () => {
    expect(after([{}, { mood: 2 }]).outcome.support).toBeNull();
    expect(after([{ mood: 2 }, { mood: 1 }]).outcome.support).toContain('doctor');
  });

  it('records one that arrives after a later one, without adapting to it', () => {
    const { cycle } = checkIn(begin(member, PLAN), member, 2);
    const late = submitCheckIn(
      cycle,
      {
        weekNo: 1,
        filledOn: day(5),
        adherence: { oats: 0 },
        barriers: {},
        mood: 3,
        energy: 1,
        sleep: 3,
      },
      onDay(member, 13)
    );
    expect(late.cycle.checkIns.map(({ weekNo }) => weekNo)).toEqual([1, 2]);
    expect(late.cycle.plan).toEqual(cycle.plan);
  });

  it('can be undone, unless it stopped something for side effects', () => {
    const situation = onDay(member, 6);
    const undone = undoChange(after([{ energy: 2 }]).cycle, 1, situation);
    expect(undone.plan).toEqual(begin(member, PLAN).plan);
    expect(undone.changes).toHaveLength(2);
    const { cycle, outcome } = after([{ barriers: { psyllium: 'side_effects' } }]);
    expect(outcome.changes[0].reason).toContain('doctor');
    expect(() => undoChange(cycle, 1, situation)).toThrow('no longer');
  });

  it('can be explained by the coach', () => {
    const view = viewCycle(after([{ energy: 2 }, {}]).cycle, onDay(member, 13));
    expect(explainPlan(view)).toMatch(
      /week 2 of 12[^]*Oats at breakfast: 75 g, every day. Your LDL cholesterol is 4.2/
    );
    expect(explainLastChange(view)).toMatch(
      /week 2 check-in changed nothing[^]*Easy cardio. You rated your energy 2 of 5/
    );
  });
});

describe('the calendar', () => {
  const cycle = begin(member, PLAN);

  it('asks about a pause after three misses in a row, and not again at once', () => {
    expect([20, 21].map(offset => readCalendar(cycle, day(offset)).asksToPause)).toEqual([
      false,
      true,
    ]);
    const carriedOn = applyMove(cycle, 'carry_on', day(21));
    expect([28, 42].map(offset => readCalendar(carriedOn, day(offset)).asksToPause)).toEqual([
      false,
      true,
    ]);
  });

  it('does not count paused time', () => {
    const paused = applyMove(setTick(cycle, day(9), 'oats', true), 'pause', day(10));
    expect(readCalendar(paused, day(200))).toMatchObject({ status: 'paused', week: 2, due: false });
    const resumed = applyMove(paused, 'resume', day(40));
    expect(readCalendar(resumed, day(40))).toMatchObject({
      status: 'active',
      week: 2,
      nextOpensOn: day(44),
    });
    expect(countTicks(resumed, 'oats', day(41))).toBe(1);
    expect([113, 114].map(offset => readCalendar(resumed, day(offset)).status)).toEqual([
      'active',
      'completed',
    ]);
  });

  it('stays in a checked week when a new time zone turns the day back', () => {
    expect(readCalendar({ ...cycle, checkIns: [{ weekNo: 2 }] }, day(6))).toMatchObject({
      week: 2,
      checkedIn: true,
    });
  });
});

it('builds the next cycle on what stuck, and never brings back what caused side effects', () => {
  const { cycle } = after([{ barriers: { psyllium: 'side_effects' } }, ...Array(11).fill({})]);
  const situation = onDay(member, 83);
  expect(viewCycle(cycle, situation)).toMatchObject({
    status: 'completed',
    summary: { moved: [expect.stringContaining('not been retested')] },
  });
  const next = startCycle(cycle, situation);
  expect(next.plan.slice(0, 2)).toEqual(cycle.plan.slice(0, 2));
  expect(next.plan.map(({ id }) => id)).not.toContain('psyllium');
});
