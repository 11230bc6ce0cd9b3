import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { criticalAdvice, presentResult } from '..';
import { judge, MAN, WOMAN } from './fixtures';
import { MARKER_CODES, MARKERS } from '../../markers';

describe('the flag', () => {
  it.each([
    ['LDL', 4.2, { refLow: 0, refHigh: 3 }, 'high'],
    ['LDL', 3, { refHigh: 3 }, 'normal'],
    ['LDL', 2.6, {}, 'optimal'],
    ['EGFR', 104, { refLow: 60 }, 'optimal'],
    ['EGFR', 90, { comparator: '>' }, 'optimal'],
    ['EGFR', 60, { comparator: '>' }, 'normal'],
    ['CRP', 0.5, { comparator: '<' }, 'optimal'],
    ['CRP', 5, { comparator: '<' }, 'normal'],
    ['TSH', 100, { comparator: '>' }, 'high'],
    ['TSH', 0.01, { comparator: '<' }, 'low'],
    ['TSH', 1, { comparator: '<' }, 'normal'],
    ['HBA1C', 5.7, { unit: '%', refLow: 4, refHigh: 5.7 }, 'normal'],
    ['HGB', 12, { unit: 'g/dL' }, 'optimal'],
    ['HDL', 2.4, {}, 'optimal'],
    ['LPA', 60, { unit: 'mg/dL' }, 'high'],
    ['LPA', 60, {}, 'optimal'],
    ['PSA', 1, {}, null],
    ['FREE_TESTOSTERONE', 8, {}, null],
  ])('of %s %d %o is %s', (code, value, rest, flag) => {
    expect(judge(code, value, rest).flag).toBe(flag);
  });

  it('depends on sex, and is raised only outside all candidate ranges where that is unknown', () => {
    const unknown = { person: { sex: 'other', birthDate: null } };
    expect(judge('HGB', 125, {}, { person: MAN }).flag).toBe('low');
    expect(judge('HGB', 125).flag).toBe('optimal');
    expect(judge('HGB', 125, {}, unknown)).toMatchObject({
      flag: 'normal',
      range: { candidates: [{ label: 'Women' }, { label: 'Men' }] },
    });
    expect(judge('HGB', 110, {}, unknown).flag).toBe('low');
  });

  it('narrows to the cycle phase once it is known', () => {
    expect(judge('LH', 40).flag).toBe('normal');
    expect(judge('LH', 40, {}, { context: { cyclePhase: 'follicular' } }).flag).toBe('high');
  });

  it('says whose range it used, and what it assumed', () => {
    expect(judge('FERRITIN', 18).range).toMatchObject({
      source: 'catalogue',
      ref: [15, 200],
      citation: expect.stringContaining('Cornwall'),
    });
    expect(judge('FERRITIN', 18, { refLow: 10, refHigh: 291 }).range).toMatchObject({
      source: 'lab',
      optimal: [50, 200],
    });
    expect(judge('GLUCOSE', 5).range.note).toMatch(/fasting/);
    expect(judge('GLUCOSE', 6.5, {}, { context: { fasted: false } }).flag).toBeNull();
    expect(judge('TSH', 2, {}, { context: { pregnant: true } })).toMatchObject({
      flag: null,
      range: { note: expect.stringContaining('pregnancy') },
    });
  });

  it('never falls as the value rises', () => {
    const rank = { low: 0, normal: 1, optimal: 1, high: 2 };
    const share = fc.double({ min: 0, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        fc.constantFrom(...MARKER_CODES),
        fc.constantFrom(WOMAN, MAN, { sex: null, birthDate: null }),
        share,
        share,
        (code, person, a, b) => {
          const [low, high] = MARKERS[code].plausible;
          const ranks = [a, b]
            .sort((x, y) => x - y)
            .map(
              at =>
                rank[
                  judge(code, (low + 0.001) * (high / (low + 0.001)) ** at, {}, { person }).flag
                ] ?? 1
            );
          expect(ranks[0]).toBeLessThanOrEqual(ranks[1]);
        }
      ),
      { seed: 1, numRuns: 2000 }
    );
  });
});

describe('a guideline threshold', () => {
  it.each([
    ['FERRITIN', 12, { refLow: 10, refHigh: 291 }],
    ['HBA1C', 6.5, { unit: '%', refHigh: 7 }],
    ['GLUCOSE', 126, { unit: 'mg/dL', refHigh: 140 }],
    ['HGB', 11.6, { unit: 'g/dL', refLow: 11.5, refHigh: 16 }],
    ['LDL', 5, { refHigh: 5.2 }],
  ])('shows through the printed range for %s %d', (code, value, rest) => {
    expect(judge(code, value, rest)).toMatchObject({
      flag: 'normal',
      guideline: { text: expect.any(String) },
    });
  });

  it('is not passed just short of it', () => {
    expect(judge('HBA1C', 47).guideline).toBeUndefined();
    expect(judge('GLUCOSE', 125, { unit: 'mg/dL' }).guideline).toBeUndefined();
    expect(judge('FERRITIN', 15).guideline).toBeUndefined();
  });
});

describe('a critical value', () => {
  it('is one past a limit, whatever range was printed', () => {
    expect(judge('POTASSIUM', 6.8, { refHigh: 7 })).toMatchObject({
      critical: true,
      flag: 'normal',
    });
    expect(judge('POTASSIUM', 6).critical).toBe(false);
    expect(judge('GLUCOSE', 40, { unit: 'mg/dL' }).critical).toBe(true);
  });

  it('applies to cortisol only in a confirmed morning draw', () => {
    expect(judge('CORTISOL', 80).critical).toBe(false);
    expect(judge('CORTISOL', 80, {}, { context: { morning: true } }).critical).toBe(true);
  });

  it('asks for care today for 30 days', () => {
    expect(criticalAdvice('2026-12-01', '2026-12-31')).toMatch(
      /^This result can be dangerous\. Seek medical care today/
    );
    expect(criticalAdvice('2026-12-01', '2027-01-01')).toMatch(/a doctor has seen it/);
  });
});

describe('a result on screen', () => {
  it('keeps its sign, and names the printed form once converted', () => {
    const crp = judge('CRP', 0.5, { comparator: '<' });
    expect(presentResult(crp, 'si')).toMatchObject({
      text: '<0.5 mg/L',
      reference: 'up to 5',
      printed: null,
    });
    expect(presentResult(crp, 'conventional')).toMatchObject({
      text: '<0.05 mg/dL',
      printed: '<0.5 mg/L',
    });
  });

  it('is never rounded onto the limit that it passed', () => {
    const shown = presentResult(judge('LDL', 116.1, { unit: 'mg/dL' }), 'si');
    expect(shown).toMatchObject({ value: '3.002', reference: '0–3' });
  });
});
