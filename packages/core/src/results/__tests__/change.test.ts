import { expect, it } from 'vitest';

import { judgeChange, referenceChange } from '..';

const at = (siValue, rest) => ({
  drawnAt: '2026-01-10',
  siValue,
  comparator: null,
  calculated: false,
  ...rest,
});

it.each([
  [8.46, 1.77, -0.213, 0.27],
  [29.4, 11.1, -0.575, 1.351],
])('gives the log-normal limits for CVs of %d and %d', (within, analytical, fall, rise) => {
  expect(referenceChange(within, analytical)).toEqual({
    fall: expect.closeTo(fall, 3),
    rise: expect.closeTo(rise, 3),
  });
});

it.each([
  ['LDL', at(3), at(4.2), 'real_rise'],
  ['LDL', at(4.2), at(3), 'real_fall'],
  ['LDL', at(3), at(3.4), 'within_noise'],
  ['CRP', at(1), at(2), 'within_noise'],
  ['HBA1C', at(36), at(38), 'within_noise'],
  ['HBA1C', at(36), at(39), 'real_rise'],
  ['CRP', at(0.5, { comparator: '<' }), at(9), 'unknown'],
  ['MAGNESIUM', at(0.7), at(1), 'unknown'],
  ['EOS_ABS', at(0), at(0.4), 'unknown'],
  ['LH', at(4), at(40), 'unknown'],
  ['LDL', at(3, { calculated: true }), at(4.2), 'unknown'],
  ['VIT_D', at(30), at(80, { drawnAt: '2026-07-20' }), 'unknown'],
  ['VIT_D', at(30), at(80, { drawnAt: '2026-12-20' }), 'real_rise'],
])('judges %s from %j to %j as %s', (series, before, after, verdict) => {
  expect(judgeChange(series, before, after, 'female').verdict).toBe(verdict);
});
