import { expect, it } from 'vitest';

import { predictCycle } from '..';
import { addDays } from '../../dates';

const log = (...days) =>
  days.map(day => ({
    date: addDays('2026-01-01', Math.floor(day)),
    flow: day % 1 ? 'spotting' : 'medium',
  }));

it.each([
  ['one start', [0], 28],
  ['one complete cycle', [0, 35], 63],
  ['two complete cycles', [0, 30, 62], 93],
  ['only the last six', [0, 60, 90, 120, 150, 180, 210, 240], 270],
  ['a dry day and spotting', [0, 1, 3, 15.5, 30, 33, 60], 90],
  ['a gap over 90 days', [0, 30, 60, 200], 230],
])('predicts from %s', (_case, days, next) => {
  expect(predictCycle(log(...days)).nextPeriodOn).toBe(addDays('2026-01-01', next));
});

it('predicts nothing from spotting alone', () => {
  expect(predictCycle(log(0.5))).toMatchObject({ nextPeriodOn: null, predictedDays: [] });
});
