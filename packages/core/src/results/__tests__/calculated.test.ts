import { describe, expect, it } from 'vitest';

import * as core from '..';
import { MAN, printed, testOf } from './fixtures';

const YOUNG = {
  ALBUMIN: 45,
  CREATININE: 80,
  GLUCOSE: 5,
  CRP: 1,
  LYMPH_PCT: 30,
  MCV: 90,
  RDW: 12.8,
  ALP: 65,
  WBC: 6,
};
const OLD = {
  ALBUMIN: 41,
  CREATININE: 95,
  GLUCOSE: 6.2,
  CRP: 4,
  LYMPH_PCT: 22,
  MCV: 93,
  RDW: 14.2,
  ALP: 90,
  WBC: 7.8,
};

const calculated = (...args) =>
  Object.fromEntries(
    testOf(...args)
      .results.filter(result => result.calculated)
      .map(result => [result.markerCode, result.siValue])
  );

describe('the formulas', () => {
  it.each([
    ['egfr', [70, 45, 'female'], 93.684],
    ['egfr', [110, 62, 'male'], 65.462],
    ['ldlFriedewald', [5.2, 1.3, 1.5], 3.218],
    ['ldlFriedewald', [6.5, 1, 4], 3.682],
    ['ldlSampson', [5.2, 1.3, 1.5], 3.287],
    ['ldlSampson', [6.5, 1, 4], 3.803],
    ['ldlSampson', [6.5, 1, 6], 3.065],
    ['ldlSampson', [200 / 38.67, 50 / 38.67, 150 / 88.57], 123.4 / 38.67],
    ['homaIr', [5, 8 * 6], 1.778],
    ['homaIr', [6.1, 15 * 6], 4.067],
    ['transferrinSaturation', [18, 60], 30],
    ['fib4', [45, 25, 30, 250], 0.8216],
    ['fib4', [61, 48, 40, 160], 2.8935],
    ['adjustedCalcium', [2.1, 32], 2.26],
    ['adjustedCalcium', [2.5, 48], 2.34],
    ['freeTestosterone', [7.93, 40], 135.158],
    ['phenoAge', [40, YOUNG], 32.152],
    ['phenoAge', [60, OLD], 65.846],
  ])('%s%j is %d', (name, inputs, expected) => {
    expect(core[name](...inputs)).toBeCloseTo(expected, 3);
  });

  it('match the examples that are given to two places', () => {
    expect(core.freeTestosterone(10, 40, 43)).toBeCloseTo(173.88, 2);
    expect(calculated({ IRON: 8, TRANSFERRIN: 3.2 }).TSAT).toBeCloseTo(9.96, 2);
  });

  it('refuse triglycerides beyond their limits', () => {
    expect(core.ldlFriedewald(6.5, 1, 6)).toBeNull();
    expect(core.ldlSampson(6.5, 1, 9.1)).toBeNull();
  });
});

describe('calculated results', () => {
  it('follow from a lipid panel, by Sampson where Friedewald does not hold', () => {
    expect(calculated({ CHOL: 5.2, HDL: 1.3, TRIG: 1.5 })).toMatchObject({
      NON_HDL: 3.9,
      LDL: 3.2182,
      CHOL_HDL_RATIO: 4,
    });
    expect(calculated({ CHOL: 6.5, HDL: 1, TRIG: 6 })).toMatchObject({
      NON_HDL: 5.5,
      LDL: expect.closeTo(3.065, 3),
    });
  });

  it("never replace the laboratory's own", () => {
    expect(calculated({ CHOL: 5.2, HDL: 1.3, TRIG: 1.5, LDL: 3 })).not.toHaveProperty('LDL');
    expect(
      calculated([printed('CREATININE', 70), printed('EGFR', 90, { comparator: '>' })])
    ).toEqual({});
  });

  it('are withheld for inexact, impossible or unsuitable inputs', () => {
    expect(calculated([printed('CREATININE', 20, { comparator: '<' })])).toEqual({});
    expect(calculated({ CHOL: 1.5, HDL: 1.6, TRIG: 1 })).toEqual({});
    expect(calculated({ IRON: 45, TIBC: 40 })).toEqual({});
    expect(
      calculated({ CREATININE: 70 }, { person: { sex: 'other', birthDate: '1980-01-01' } })
    ).toEqual({});
    expect(calculated({ CREATININE: 70 }, { context: { pregnant: true } })).toEqual({});
    expect(calculated({ GLUCOSE: 5, INSULIN: 48 }, { context: { fasted: false } })).toEqual({});
    expect(calculated({ CREATININE: 110 }, { person: MAN })).toEqual({ EGFR: 65.462 });
  });
});

describe('PhenoAge', () => {
  const assess = values => {
    const test = testOf(values);
    return core.assessPhenoAge(test.results, { sex: 'female', age: 40, context: test.context });
  };

  it('names the missing input', () => {
    const { RDW, ...eight } = YOUNG;
    expect(assess(eight)).toMatchObject({ years: null, missing: ['RDW'] });
    expect(assess({ ...eight, RDW }).years).toBeCloseTo(32.152, 3);
  });

  it('never reads a low glucose as youth, nor an infection as age', () => {
    expect(assess({ ...YOUNG, GLUCOSE: 2.2 }).years).toBeNull();
    expect(assess({ ...YOUNG, CRP: 11 }).years).toBeNull();
  });
});
