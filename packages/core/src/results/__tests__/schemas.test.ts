import { expect, it } from 'vitest';

import { testSchema } from '..';

const options = { context: { today: '2027-01-06' }, abortEarly: false };
const ldl = { markerCode: 'LDL', value: 4.2, unit: 'mmol/L' };

function errorsOf(test) {
  try {
    testSchema.validateSync({ drawnAt: '2027-01-06', ...test }, options);
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}

it.each([
  ['4,2', 4.2],
  [' 4.2 ', 4.2],
  ['0,125', 0.125],
  ['.5', 0.5],
])('reads a typed "%s" as %d', (value, expected) => {
  expect(
    testSchema.validateSync({ drawnAt: '2027-01-06', results: [{ ...ldl, value }] }, options)
      .results[0].value
  ).toBe(expected);
});

it.each([
  [{ value: 'abc' }, 'value', /Enter a number/],
  [{ value: '4 2' }, 'value', /Enter a number/],
  [{ value: '1,250' }, 'value', /decimals or thousands/],
  [{ value: '' }, 'value', /Enter the value/],
  [{ value: 0 }, 'value', /greater than 0/],
  [{ value: -1 }, 'value', /greater than 0/],
  [{ unit: 'furlongs' }, 'unit', /Unknown unit/],
  [{ unit: 'U/L' }, 'unit', /Unknown unit/],
  [{ markerCode: 'UREA', value: 30, unit: 'mg/dL' }, 'unit', /BUN/],
  [{ markerCode: 'WBC', value: 6200, unit: '10^9/L' }, 'value', /far from any usual/],
  [{ markerCode: 'LYMPH_PCT', value: 0.31, unit: '%' }, 'value', /far from any usual/],
  [{ markerCode: 'PHENOAGE' }, 'markerCode', /Choose a marker/],
  [{ refLow: 3, refHigh: 1 }, 'refHigh', /upper limit/],
])('refuses %j', (change, field, message) => {
  expect(errorsOf({ results: [{ ...ldl, ...change }] })).toEqual({
    [`results[0].${field}`]: expect.stringMatching(message),
  });
});

it('accepts zero where reports print it, and an extreme value once confirmed', () => {
  const results = [
    { markerCode: 'BASO_ABS', value: 0, unit: '/nl' },
    { ...ldl, value: 30, confirmed: true },
  ];
  expect(errorsOf({ results })).toEqual({});
});

it('refuses a future or impossible date, an empty test and a repeated marker', () => {
  expect(errorsOf({ drawnAt: '2027-01-07', results: [ldl] })).toEqual({
    drawnAt: 'The date cannot be in the future',
  });
  expect(errorsOf({ drawnAt: '2026-02-30', results: [ldl] })).toHaveProperty('drawnAt');
  expect(errorsOf({ results: [] })).toEqual({ results: 'Add at least one result' });
  expect(errorsOf({ results: [ldl, ldl] })).toEqual({
    'results[1].markerCode': 'This marker is already in the test',
  });
});
