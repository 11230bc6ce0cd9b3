import fc from 'fast-check';
import { expect, it } from 'vitest';

import { conversionFor, fromSi, toSi, unitChoices } from '..';
import { MARKER_CODES } from '../../markers';

it.each([
  ['UREA', 14, 'mg/dL BUN', 4.998],
  ['UREA', 30, 'mg/dL urea', 4.995],
  ['CALCIUM', 96, 'mg/L', 2.395],
  ['CHOL', 2, 'g/l', 5.172],
  ['WBC', 6.2, 'G/L', 6.2],
  ['WBC', 6200, 'cells/cumm', 6.2],
  ['WBC', 6.2, 'x 10⁹/L', 6.2],
  ['WBC', 6.2, 'mil/mm3', 6.2],
  ['RBC', 4.5, 'mil/uL', 4.5],
  ['RBC', 4.5, '/pl', 4.5],
  ['PLT', 2.5, 'lakhs/cumm', 250],
  ['ALT', 0.5, 'µkat/L', 30],
  ['HGB', 8, 'mmol/l', 128.88],
  ['HCT', 42, '%', 0.42],
  ['HBA1C', 6.5, '%', 47.54],
  ['TSH', 2, 'mcIU/mL', 2],
  ['INSULIN', 8, 'mU/l', 48],
  ['TESTOSTERONE', 5, 'ng/mL', 17.335],
  ['EGFR', 1.5, 'mL/s', 90],
])('converts %s %d %s to %d', (code, value, unit, si) => {
  expect(toSi(value, conversionFor(code, unit))).toBeCloseTo(si, 2);
});

it.each([
  ['UREA', 'mg/dL'],
  ['NEUT_ABS', '%'],
  ['NEUT_PCT', '10^9/L'],
  ['RDW', 'fL'],
  ['LDL', ''],
  ['LDL', 'constructor'],
])('has no conversion for %s in "%s"', (code, unit) =>
  expect(conversionFor(code, unit)).toBeNull()
);

it('keeps Lp(a) by mass apart from Lp(a) by moles', () => {
  expect(conversionFor('LPA', 'mg/L')).toEqual({ series: 'LPA_MASS', factor: 0.1, offset: 0 });
  expect(conversionFor('LPA', 'nmol/l').series).toBe('LPA');
});

it('returns to the same value through every unit on offer', () => {
  const pairs = MARKER_CODES.flatMap(code =>
    unitChoices(code).map(unit => conversionFor(code, unit))
  );
  expect(pairs).not.toContain(null);
  fc.assert(
    fc.property(
      fc.constantFrom(...pairs),
      fc.double({ min: 0.01, max: 1e5, noNaN: true }),
      (conversion, value) => {
        expect(fromSi(toSi(value, conversion), conversion) / value).toBeCloseTo(1, 8);
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});
