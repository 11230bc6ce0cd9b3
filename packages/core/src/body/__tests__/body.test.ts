import { describe, expect, it } from 'vitest';

import {
  averageBeforeDraw,
  collectSeries,
  compareTests,
  findYearEarlier,
  summariseMarkers,
  summariseWearables,
} from '..';
import { addDays } from '../../dates';
import { printed, testOf } from '../../results/__tests__/fixtures';

describe('a series', () => {
  it('runs by draw date, whatever order the tests were added in', () => {
    const tests = [
      [2025, 2.4],
      [2022, 4.4],
      [2024, 3.6],
    ].map(([year, LDL]) => testOf({ LDL }, { drawnAt: `${year}-05-01` }));
    const [ldl] = summariseMarkers(collectSeries(tests), 'female');
    expect(ldl.recent.map(point => point.siValue)).toEqual([4.4, 3.6, 2.4]);
    expect(ldl.change.verdict).toBe('real_fall');
  });

  it('has one point for a result saved twice, and two for two results', () => {
    const twice = [testOf({ CALCIUM: 2.4 }), testOf([printed('CALCIUM', 96, { unit: 'mg/L' })])];
    expect(collectSeries(twice).get('CALCIUM')).toHaveLength(1);
    expect(
      collectSeries([testOf({ GLUCOSE: 5 }), testOf({ GLUCOSE: 8 })]).get('GLUCOSE')
    ).toHaveLength(2);
  });
});

describe('two tests', () => {
  it('are compared as better, worse or unchanged only beyond noise', () => {
    const before = testOf(
      { LDL: 4.4, FERRITIN: 60, TSH: 2, ALT: 10, MAGNESIUM: 0.6, ESR: 4 },
      { drawnAt: '2025-12-01' }
    );
    const after = testOf({ LDL: 3.1, FERRITIN: 12, TSH: 2.2, ALT: 25, MAGNESIUM: 0.9, ESR: 9 });
    const outcomes = compareTests(after, before, 'female').markers.map(
      ({ series, outcome }) => `${series} ${outcome}`
    );
    expect(outcomes).toEqual([
      'FERRITIN worse',
      'LDL better',
      'MAGNESIUM better',
      'ALT moved',
      'ESR unknown',
      'TSH unchanged',
    ]);
  });

  it('are a year apart only within six months', () => {
    const tests = ['2026-10-01', '2026-01-20', '2025-08-01'].map(drawnAt => ({ drawnAt }));
    expect(findYearEarlier(tests, '2026-12-14')).toEqual({ drawnAt: '2026-01-20' });
    expect(findYearEarlier(tests.slice(0, 1), '2026-12-14')).toBeUndefined();
  });
});

describe('wearable averages', () => {
  const today = '2027-01-06';
  const day = (ago, values) => ({
    date: addDays(today, -ago),
    sleepMin: null,
    hrvMs: null,
    restingHr: null,
    steps: null,
    source: 'manual',
    ...values,
  });

  it('leave missing days missing, and the day of the draw out', () => {
    const days = [
      day(15, { steps: 1 }),
      day(14, { steps: 4000 }),
      day(2, { sleepMin: 420 }),
      day(1, { steps: 8000 }),
      day(0, { steps: 5 }),
    ];
    expect(averageBeforeDraw(days, today)).toEqual({
      steps: { average: 6000, days: 2 },
      sleepMin: { average: 420, days: 1 },
      hrvMs: null,
      restingHr: null,
    });
  });

  it("never set one source's HRV against another's", () => {
    const earlier = [14, 13, 12, 11, 10].map(ago =>
      day(ago, { hrvMs: 80, steps: 9000, source: 'healthkit' })
    );
    const panel = summariseWearables(
      [...earlier, day(1, { hrvMs: 40, source: 'health_connect' })],
      today
    );
    expect(panel).toMatchObject({
      recent: { hrvMs: { average: 40 } },
      baseline: { hrvMs: null, steps: { average: 9000 } },
    });
  });
});
