import { expect, it } from 'vitest';

import { mergeWearableDay, readTypedDay, typedDaySchema, writeTypedDay } from '..';

const date = '2026-06-01';
const read = (typed, old) =>
  readTypedDay(
    typedDaySchema.validateSync(
      { date, ...writeTypedDay(old), ...typed },
      { context: { today: date } }
    ),
    old
  );

it.each([
  ['7:30', 450],
  ['7.5', 450],
  ['7,5', 450],
  ['7h 12m', 432],
  ['8', 480],
])('reads a sleep of %s', (sleep, sleepMin) => {
  expect(read({ sleep })).toEqual({ date, source: 'manual', sleepMin });
});

it.each(['8000', '8,000', '8.000', '8 000'])('reads %s steps', steps => {
  expect(read({ steps }).steps).toBe(8000);
});

it.each([
  { sleep: '450' },
  { sleep: '7:75' },
  { steps: 'many' },
  { steps: '8.4' },
  { restingHr: '5' },
])('refuses %o', typed => {
  expect(() => read(typed)).toThrow(/^Enter /);
});

it('sends nothing for a blank form, and only the changes to a day', () => {
  const old = { date, sleepMin: 432, hrvMs: 51.5, restingHr: 60, steps: 900, source: 'healthkit' };
  expect([read({}), read({}, old)]).toEqual([null, null]);
  expect(mergeWearableDay(old, read({ steps: '9000', restingHr: '' }, old))).toEqual({
    ...old,
    steps: 9000,
    restingHr: null,
  });
});
